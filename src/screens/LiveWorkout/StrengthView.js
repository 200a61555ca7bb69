import History from 'lucide-react-native/icons/history';
import Target from 'lucide-react-native/icons/target';
import Timer from 'lucide-react-native/icons/timer';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { useRecorder, useRecordingField } from '../../data/useRecording';
import { formatClock } from '../../format/time';
import {
  changeReps,
  completeSet,
  extendTimer,
  getCurrentExercise,
  getCurrentSetIndex,
  selectExercise,
  startHold,
  stopTimer,
  undoSet,
} from '../../recording/exerciseBlock';
import { createThemedStyles, useTheme } from '../../theme';
import { ExerciseFrame } from './ExerciseFrame';
import { SetRow } from './SetRow';

const REST_EXTENSION_MS = 15000;

function SetTimer({ phase }) {
  const { t } = useTranslation('recording');
  const { colors, isLargeText } = useTheme();
  const styles = useStyles();
  const { updateExercises } = useRecorder();
  return (
    <View style={styles.timer}>
      <Timer size={20} color={colors.blocks.strength} />
      <View style={styles.timerText}>
        <Text variant={isLargeText ? 'label' : 'body'} color="textSecondary">
          {t(`exercise.phases.${phase}`)}
        </Text>
        <Text variant="stat" role="timer" isTabular>
          {formatClock(useRecordingField('remainingSec'))}
        </Text>
      </View>
      {phase === 'rest' ? (
        <Button
          isSmall
          variant="secondary"
          title={t('exercise.addRest')}
          aria-label={t('exercise.addRestLabel')}
          onPress={() => updateExercises(block => extendTimer(block, REST_EXTENSION_MS))}
        />
      ) : null}
      <IconButton
        icon={X}
        label={t('exercise.stopTimer')}
        onPress={() => updateExercises(stopTimer)}
      />
    </View>
  );
}

function Targets({ prescription: { minReps, maxReps, holdSec, lastSetAmounts } }) {
  const { t } = useTranslation('recording');
  const styles = useStyles();
  const hasRange = maxReps > minReps;
  const amounts = lastSetAmounts?.join(', ');
  return hasRange || amounts ? (
    <View style={styles.targets}>
      {hasRange ? <Pill icon={Target} label={t('exercise.aim', { minReps, maxReps })} /> : null}
      {amounts ? (
        <Pill
          icon={History}
          label={t(holdSec ? 'exercise.lastHolds' : 'exercise.lastReps', { amounts })}
        />
      ) : null}
    </View>
  ) : null;
}

export function StrengthView({ onFinish }) {
  const { t } = useTranslation('recording');
  const { isLargeText, isNarrow } = useTheme();
  const styles = useStyles();
  const { updateExercises } = useRecorder();
  const block = useRecordingField('exerciseBlock');
  const { prescription, sets } = getCurrentExercise(block);
  const currentSetIndex = getCurrentSetIndex(block);
  const isChecklistFirst = isNarrow || isLargeText;
  const targets = <Targets prescription={prescription} />;

  function moveByExercises(count) {
    updateExercises((current, activeMs) =>
      selectExercise(current, activeMs, current.exerciseIndex + count),
    );
  }

  function toggleSet(setIndex) {
    updateExercises((current, activeMs) =>
      sets[setIndex].isDone ? undoSet(current, setIndex) : completeSet(current, activeMs, setIndex),
    );
  }

  function getAction() {
    if (currentSetIndex === -1) {
      return { title: t('exercise.nextExercise'), onPress: () => moveByExercises(1) };
    }
    if (!prescription.holdSec || block.timer?.phase === 'hold') {
      return { title: t('exercise.setDone'), onPress: () => toggleSet(currentSetIndex) };
    }
    const isDisabled = block.timer?.phase === 'prepare';
    return {
      title: t('exercise.startHold'),
      isDisabled,
      onPress: () => updateExercises(startHold),
    };
  }

  return (
    <ExerciseFrame
      block={block}
      action={getAction()}
      timer={block.timer ? <SetTimer phase={block.timer.phase} /> : null}
      onFinish={onFinish}
    >
      {isChecklistFirst ? null : targets}
      <View style={styles.sets}>
        {sets.map((set, setIndex) => (
          <SetRow
            key={setIndex}
            set={set}
            isPerSide={prescription.isPerSide}
            isCurrent={setIndex === currentSetIndex}
            onToggle={() => toggleSet(setIndex)}
            onRepsChange={reps => updateExercises(current => changeReps(current, setIndex, reps))}
          />
        ))}
      </View>
      {isChecklistFirst ? targets : null}
      {block.exerciseIndex > 0 ? (
        <Button
          isSmall
          variant="link"
          title={t('exercise.previous')}
          onPress={() => moveByExercises(-1)}
        />
      ) : null}
    </ExerciseFrame>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  targets: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  sets: { gap: spacing.sm },
  timer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: 6,
  },
  timerText: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
}));
