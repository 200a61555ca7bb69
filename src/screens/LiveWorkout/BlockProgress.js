import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { WorkoutBars } from '../../components/WorkoutBars';
import { useUnits } from '../../data/useCurrentUser';
import { useRecording, useRecordingField } from '../../data/useRecording';
import {
  buildSessionBars,
  formatBlockDuration,
  formatBlockTitle,
  getBlockTone,
} from '../../format/session';
import { formatClock } from '../../format/time';
import { formatBlockName } from '../../recording/cueText';
import { createThemedStyles, useTheme } from '../../theme';

export const MIN_AVERAGE_PACE_DISTANCE_M = 50;

export function useCurrentBlock() {
  return useRecording(snapshot => snapshot?.plan.blocks[snapshot.blockIndex]);
}

/** The colour of the current block's name. The bar colour of a recovery is too dim for text. */
export function useBlockColor() {
  const { colors } = useTheme();
  const tone = getBlockTone(useCurrentBlock());
  return tone === 'recovery' ? colors.textSecondary : colors.blocks[tone];
}

export function SessionBars({ height = 26 }) {
  const { t } = useTranslation('recording');
  const { blocks } = useRecordingField('plan');
  const blockIndex = useRecordingField('blockIndex');
  if (blocks.length < 2) {
    return null;
  }
  const label = t('live.progressLabel', { number: blockIndex + 1, count: blocks.length });
  return (
    <WorkoutBars
      bars={buildSessionBars(blocks)}
      activeIndex={blockIndex}
      height={height}
      label={label}
    />
  );
}

/** The time left in a run block, the time past its end, or the time in a block without an end. */
export function selectBlockClock(snapshot) {
  if (!snapshot?.isOvertime) {
    return formatClock(snapshot?.remainingSec ?? snapshot?.blockElapsedSec);
  }
  const { plan, blockIndex, blockElapsedSec } = snapshot;
  return `+${formatClock(blockElapsedSec - plan.blocks[blockIndex].durationSec)}`;
}

function BlockClock() {
  return (
    <Text variant="headline" role="timer" isTabular>
      {useRecording(selectBlockClock)}
    </Text>
  );
}

function AveragePace() {
  const { t } = useTranslation('recording');
  const units = useUnits();
  const pace = useRecording(snapshot =>
    snapshot?.distanceM >= MIN_AVERAGE_PACE_DISTANCE_M
      ? units.formatAveragePace(snapshot.runDurationSec, snapshot.distanceM)
      : t('noValue'),
  );
  return t('live.averagePace', { pace, unit: units.paceUnit });
}

function NextBlock() {
  const { t } = useTranslation('recording');
  const nextBlock = useRecording(snapshot => snapshot?.plan.blocks[snapshot.blockIndex + 1]);
  if (useRecordingField('isOvertime')) {
    return t(nextBlock?.effort === 'race' ? 'live.awaitingRace' : 'live.overtime');
  }
  if (!nextBlock) {
    return t('live.lastBlock');
  }
  const duration = formatBlockDuration(nextBlock.durationSec);
  return t('live.nextRun', { name: formatBlockTitle(nextBlock), duration });
}

/** The name of the current run block and what follows it. */
export function BlockTitle() {
  const block = useCurrentBlock();
  const { source } = useRecordingField('plan');
  const freeRunCaption = source === 'gps' ? <AveragePace /> : null;
  return (
    <View>
      <Text variant="overline" role="heading" color={useBlockColor()}>
        {formatBlockName(block)}
      </Text>
      <Text variant="caption" color="textSecondary">
        {block.durationSec ? <NextBlock /> : freeRunCaption}
      </Text>
    </View>
  );
}

export function BlockHeader() {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <View style={styles.title}>
        <BlockTitle />
      </View>
      {useCurrentBlock().durationSec ? <BlockClock /> : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
}));
