import Flag from 'lucide-react-native/icons/flag';
import Footprints from 'lucide-react-native/icons/footprints';
import Gauge from 'lucide-react-native/icons/gauge';
import Repeat from 'lucide-react-native/icons/repeat';
import Timer from 'lucide-react-native/icons/timer';
import Wind from 'lucide-react-native/icons/wind';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useUnits } from '../../data/useCurrentUser';
import {
  formatBlockDuration,
  formatBlockTarget,
  formatBlockTitle,
  getBlockTone,
} from '../../format/session';
import { createThemedStyles, useTheme } from '../../theme';

const ICON_BY_EFFORT = {
  tempo: Gauge,
  threshold: Gauge,
  intervals: Zap,
  strides: Zap,
  maximal: Timer,
  race: Flag,
};
// Heart rate lags behind the effort, so it is no guide for a shorter block.
const MIN_HEART_RATE_BLOCK_SEC = 240;

/** @param {{block: import('../../data/generated/schema').SessionBlock, note?: string}} props */
export function RunRow({ block, note }) {
  const { t } = useTranslation('plan');
  const { colors, isNarrow } = useTheme();
  const units = useUnits();
  const isMain = block.role === 'main' || block.role === 'work';
  const hasHeartRate = isMain && block.heartRate && block.durationSec >= MIN_HEART_RATE_BLOCK_SEC;
  const target = formatBlockTarget(block, units);
  const lines = [
    // A narrow row would otherwise wrap in the middle of the pace range.
    isNarrow ? target.replace(' · ', '\n') : target,
    hasHeartRate && t('session.heartRate', block.heartRate),
    note,
  ];

  return (
    <ListRow
      icon={block.role === 'recovery' ? Wind : (ICON_BY_EFFORT[block.effort] ?? Footprints)}
      tint={colors.blocks[getBlockTone(block)]}
      title={formatBlockTitle(block)}
      subtitle={lines.filter(Boolean).join('\n')}
      value={
        block.distanceM
          ? units.formatDistanceWithUnit(block.distanceM)
          : formatBlockDuration(block.durationSec)
      }
    />
  );
}

/** @param {{repeats: import('./groupBlocks').RepeatGroup}} props */
export function RepeatRows({ repeats: { setCount, efforts } }) {
  const { t } = useTranslation('plan');
  const { colors } = useTheme();
  const styles = useStyles();
  const [{ work: firstWork, recovery: firstRecovery }] = efforts;
  const formatRecovery = recovery =>
    recovery && t('session.thenRecover', { duration: formatBlockDuration(recovery.durationSec) });

  return (
    <View style={styles.group}>
      <View style={styles.heading}>
        <Repeat size={14} color={colors.textSecondary} />
        <Text variant="overline" color="textSecondary" style={styles.headingText}>
          {setCount > 1
            ? t('session.repeat', { count: setCount })
            : t('session.efforts', { count: efforts.length })}
        </Text>
      </View>
      {efforts.length === 1 ? (
        <>
          <RunRow block={firstWork} />
          <RunRow block={firstRecovery} />
        </>
      ) : (
        efforts.map(({ work, recovery }) => (
          <RunRow key={work.repeatNumber} block={work} note={formatRecovery(recovery)} />
        ))
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  group: {
    marginHorizontal: -spacing.sm,
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.md,
    borderRadius: radii.row,
    backgroundColor: colors.page,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingLeft: spacing.xs },
  headingText: { flexShrink: 1 },
}));
