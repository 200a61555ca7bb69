import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pause from 'lucide-react-native/icons/pause';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Confirmation } from '../../components/Confirmation';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { showToast } from '../../components/toast';
import { useSkipSessionMutation } from '../../data/api/plan';
import { MoveOptions } from './MoveOptions';

const TITLE_KEYS = {
  menu: 'session.menu.title',
  move: 'session.menu.move',
  skip: 'session.skip.title',
};

function SkipConfirmation({ sessionId, onClose }) {
  const { t } = useTranslation('plan');
  const [skipSession, { isLoading, error }] = useSkipSessionMutation();

  async function handleSkip() {
    const { data } = await skipSession({ sessionId });
    if (data) {
      onClose();
      showToast(t('session.skip.done'));
    }
  }

  return (
    <Confirmation
      message={t('session.skip.message')}
      confirmTitle={t('session.skip.confirm')}
      cancelTitle={t('session.skip.cancel')}
      isLoading={isLoading}
      error={error}
      onConfirm={handleSkip}
      onCancel={onClose}
    />
  );
}

/**
 * The top bar's buttons for an editable session. One sheet changes its content, because iOS can
 * refuse to present a modal while another is closing.
 * @param {{session: import('../../data/generated/schema').Session}} props
 */
export function SessionMenu({ session }) {
  const { t } = useTranslation('plan');
  const navigation = useNavigation();
  const [sheetName, setSheetName] = useState(null);

  const canMove = session.type !== 'race';
  const closeSheet = () => setSheetName(null);

  function handlePause() {
    closeSheet();
    navigation.navigate('PausePlan');
  }

  const actions = [
    canMove && { name: 'move', icon: CalendarClock, onPress: () => setSheetName('move') },
    { name: 'skip', icon: SkipForward, onPress: () => setSheetName('skip') },
    { name: 'pause', icon: Pause, onPress: handlePause },
  ].filter(Boolean);

  return (
    <>
      {canMove ? (
        <IconButton
          icon={CalendarClock}
          label={t('session.menu.move')}
          onPress={() => setSheetName('move')}
        />
      ) : null}
      <IconButton
        icon={Ellipsis}
        label={t('session.menu.title')}
        onPress={() => setSheetName('menu')}
      />
      <Sheet
        isVisible={sheetName !== null}
        title={t(TITLE_KEYS[sheetName ?? 'menu'])}
        onClose={closeSheet}
      >
        {sheetName === 'menu' ? (
          <Card isList>
            {actions.map(({ name, ...rowProps }) => (
              <ListRow
                key={name}
                title={t(`session.menu.${name}`)}
                subtitle={t(`session.menu.${name}Hint`)}
                {...rowProps}
              />
            ))}
          </Card>
        ) : null}
        {sheetName === 'move' ? <MoveOptions sessionId={session.id} onMoved={closeSheet} /> : null}
        {sheetName === 'skip' ? (
          <SkipConfirmation sessionId={session.id} onClose={closeSheet} />
        ) : null}
      </Sheet>
    </>
  );
}
