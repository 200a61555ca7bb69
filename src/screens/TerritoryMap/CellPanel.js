import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Plus from 'lucide-react-native/icons/plus';
import Swords from 'lucide-react-native/icons/swords';
import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Pill } from '../../components/Pill';
import { useGetCellQuery } from '../../data/api/territory';
import { formatRunnerName } from '../../format/community';
import { formatTimeLeft } from '../../format/territory';
import { formatDate } from '../../format/time';
import { useTheme } from '../../theme';
import { Panel, PillRow } from './Panel';
import { QueryPanel } from './QueryPanel';
import { useKeepAliveAction } from './useKeepAliveAction';

/** Returns the key of the cell's wording, which also selects its appearance. */
function getSituation({ ownership, isAtRisk, wasMine }) {
  if (ownership === 'mine') {
    return isAtRisk ? 'atRisk' : 'mine';
  }
  if (ownership === 'rival') {
    return wasMine ? 'invaded' : 'rival';
  }
  return wasMine ? 'faded' : 'neutral';
}

function getAppearance({ ownership, isAtRisk }, colors) {
  if (ownership === 'mine') {
    return isAtRisk
      ? { icon: Hourglass, color: colors.cells.atRisk }
      : { icon: Flag, color: colors.blocks.easy };
  }
  return ownership === 'rival'
    ? { icon: Swords, color: colors.cells.rival }
    : { icon: Plus, color: colors.medals.silver };
}

/** What the cached territory knows of an own cell, for when its details cannot be loaded. */
function findOwnCell(territory, h3Index) {
  const day = territory?.expiryDays.find(({ h3Indexes }) => h3Indexes.includes(h3Index));
  return day && { ownership: 'mine', daysLeft: day.daysLeft, isAtRisk: day.isAtRisk };
}

/** A cell's owner, capture date and days left, with the way to take or keep it. */
export function CellPanel({ h3Index, territory, keepAlive, onClose }) {
  const { t } = useTranslation('territory');
  const { colors, isLargeText, isNarrow } = useTheme();
  const navigation = useNavigation();
  const query = useGetCellQuery({ h3Index });
  const isTarget = keepAlive?.targets.some(target => target.h3Index === h3Index);
  const suggestedAction = useKeepAliveAction(isTarget ? keepAlive : undefined);
  const cell = query.currentData ?? findOwnCell(territory, h3Index);

  if (!cell) {
    return <QueryPanel query={query} onClose={onClose} />;
  }

  const situation = getSituation(cell);
  const name = formatRunnerName(cell.owner);
  // Where space is short, the dates matter more than the explanation.
  const hasMessage = cell.ownership === 'neutral' || !(isLargeText || isNarrow);
  const action = {
    title: t(`cell.${situation}.action`),
    onPress: suggestedAction?.onPress ?? (() => navigation.navigate('StartWorkout')),
  };

  return (
    <Panel
      {...getAppearance(cell, colors)}
      title={t(`cell.${situation}.title`, { name })}
      message={hasMessage ? t(`cell.${situation}.message`) : undefined}
      action={situation === 'mine' ? undefined : action}
      onClose={onClose}
    >
      {cell.ownership === 'neutral' ? null : (
        <PillRow>
          {cell.capturedOn ? (
            <Pill icon={Flag} label={t('cell.captured', { date: formatDate(cell.capturedOn) })} />
          ) : null}
          <Pill
            icon={Hourglass}
            tone={cell.isAtRisk ? 'warning' : 'neutral'}
            label={formatTimeLeft(cell.daysLeft)}
          />
        </PillRow>
      )}
      {cell.ownership === 'rival' && cell.owner ? (
        <Button
          isSmall
          variant="tinted"
          icon={User}
          title={t('cell.viewProfile')}
          onPress={() => navigation.navigate('RunnerProfile', { userId: cell.owner.id })}
        />
      ) : null}
    </Panel>
  );
}
