import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useRecorder, useRecording, useRecordingField } from '../../data/useRecording';
import { formatClock } from '../../format/time';
import { formatBlockName } from '../../recording/cueText';
import { completeSet, getCurrentSet } from '../../recording/exerciseBlock';
import { createThemedStyles, useTheme } from '../../theme';
import { useCurrentBlock } from './BlockProgress';
import { ExerciseFrame } from './ExerciseFrame';

function GuidedTimer({ block }) {
  const { t } = useTranslation('recording');
  const { colors, isLargeText, isNarrow } = useTheme();
  const styles = useStyles();
  const remainingSec = useRecordingField('remainingSec');
  const nextBlock = useRecording(snapshot => snapshot?.plan.blocks[snapshot.blockIndex + 1]);
  const isDynamic = useCurrentBlock().role === 'warmUp';

  const { phase, startMs, endMs } = block.timer;
  const { side } = getCurrentSet(block);
  const instruction = t(
    phase === 'hold' && isDynamic ? 'exercise.move' : `exercise.phases.${phase}`,
  );
  const nextName =
    block.exercises[block.exerciseIndex + 1]?.prescription.name ??
    (nextBlock && formatBlockName(nextBlock));
  const color = phase === 'hold' ? colors.blocks.mobility : colors.warning;

  return (
    <View style={styles.timer}>
      <View style={styles.row}>
        <View style={styles.labels}>
          <Text variant="overline" color={color}>
            {instruction}
          </Text>
          {side ? <Text variant="heading">{t(`exercise.sides.${side}`)}</Text> : null}
          <Text variant="caption" color="textSecondary">
            {nextName ? t('live.next', { name: nextName }) : t('exercise.last')}
          </Text>
        </View>
        <Text variant={isNarrow || isLargeText ? 'headline' : 'display'} role="timer" isTabular>
          {formatClock(remainingSec)}
        </Text>
      </View>
      <ProgressBar
        fraction={1 - (remainingSec * 1000) / (endMs - startMs)}
        color={color}
        label={t('exercise.timerProgress')}
      />
    </View>
  );
}

/** A timed sequence that needs no tap, unless an exercise is counted in repetitions. */
export function MobilityView({ onFinish }) {
  const { t } = useTranslation('recording');
  const { updateExercises } = useRecorder();
  const block = useRecordingField('exerciseBlock');
  const doneAction = { title: t('done'), onPress: () => updateExercises(completeSet) };
  return (
    <ExerciseFrame
      block={block}
      action={block.timer ? undefined : doneAction}
      timer={block.timer ? <GuidedTimer block={block} /> : null}
      onFinish={onFinish}
    />
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  timer: { gap: spacing.sm, paddingBottom: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flex: 1, gap: 2 },
}));
