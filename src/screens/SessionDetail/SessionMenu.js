import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pause from 'lucide-react-native/icons/pause';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { ConfirmSheet, Sheet } from '../../components/Sheet';
import { showErrorToast, showToast } from '../../components/toast';
import { useSkipSessionMutation } from '../../data/api/plan';
import { MoveOptions } from './MoveOptions';

/**
 * The top bar's buttons for an editable session, with their sheets.
 * @param {{session: import('../../data/generated/schema').Session}} props
 */
export function SessionMenu({ session }) {
  const { t } = useTranslation('plan');
  const navigation = useNavigation();
  const [sheetName, setSheetName] = useState(null);
  const [skipSession, { isLoading: isSkipping }] = useSkipSessionMutation();

  const canMove = session.type !== 'race';
  const closeSheet = () => setSheetName(null);

  async function handleSkip() {
    const { error } = await skipSession({ sessionId: session.id });
    if (error) {
      showErrorToast(error);
      return;
    }
    closeSheet();
    showToast(t('session.skip.done'));
  }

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
      <Sheet isVisible={sheetName === 'menu'} title={t('session.menu.title')} onClose={closeSheet}>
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
      </Sheet>
      <Sheet isVisible={sheetName === 'move'} title={t('session.menu.move')} onClose={closeSheet}>
        <MoveOptions sessionId={session.id} onMoved={closeSheet} />
      </Sheet>
      <ConfirmSheet
        isVisible={sheetName === 'skip'}
        title={t('session.skip.title')}
        message={t('session.skip.message')}
        confirmTitle={t('session.skip.confirm')}
        cancelTitle={t('session.skip.cancel')}
        isLoading={isSkipping}
        onConfirm={handleSkip}
        onClose={closeSheet}
      />
    </>
  );
}
