import Flag from 'lucide-react-native/icons/flag';
import Repeat2 from 'lucide-react-native/icons/repeat-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ExerciseFigure } from '../../components/ExerciseFigure';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useExercisesById } from '../../data/api/content';
import { useRecorder, useRecordingField } from '../../data/useRecording';
import { formatClock } from '../../format/time';
import { formatBlockName } from '../../recording/cueText';
import { getCurrentExercise, selectExercise } from '../../recording/exerciseBlock';
import { createThemedStyles, useTheme } from '../../theme';
import { SessionBars, useBlockColor, useCurrentBlock } from './BlockProgress';
import { Controls } from './Controls';
import { LiveTopBar } from './LiveTopBar';
import { SwapSheet } from './SwapSheet';

const SHOWN_CUE_COUNT = 2;
const FIGURE_HEIGHTS = { guided: 230, checklist: 140 };

function WorkoutClock() {
  const { t } = useTranslation('recording');
  const clock = formatClock(useRecordingField('durationSec'));
  const isRecording = useRecordingField('status') === 'recording';
  return (
    <Text variant="heading" role="timer" color={isRecording ? 'text' : 'warning'} isTabular>
      {isRecording ? clock : t('live.pausedAt', { clock })}
    </Text>
  );
}

/**
 * What strength and mobility share: the position in the session, the drawing, the cues, Swap and
 * the controls.
 * @param {object} props
 * @param {import('../../recording/exerciseBlock').ExerciseBlock} props.block
 * @param {object} [props.action] The main button's props.
 * @param {import('react').ReactNode} [props.timer] Stays in view above the controls.
 */
export function ExerciseFrame({ block, action, timer, onFinish, children }) {
  const { t } = useTranslation('recording');
  const { isLargeText, isNarrow } = useTheme();
  const styles = useStyles();
  const { updateExercises } = useRecorder();
  // The sheet closes when a guided block moves on to the next exercise.
  const [prescriptionToSwap, setPrescriptionToSwap] = useState(null);
  const { prescription } = getCurrentExercise(block);
  const exercise = useExercisesById().get(prescription.exerciseId);
  const isLastBlock =
    useRecordingField('blockIndex') === useRecordingField('plan').blocks.length - 1;
  const position = {
    name: formatBlockName(useCurrentBlock()),
    number: block.exerciseIndex + 1,
    count: block.exercises.length,
  };
  // With little room the checklist comes before the cues.
  const isCramped = isNarrow || isLargeText;
  const isLastExercise = isLastBlock && position.number === position.count;

  function skipExercise() {
    updateExercises((current, activeMs) =>
      selectExercise(current, activeMs, current.exerciseIndex + 1),
    );
  }

  const finishButton = action ? (
    <IconButton icon={Flag} label={t('live.finish')} onPress={onFinish} />
  ) : null;
  const cues = exercise ? (
    <Text color="textSecondary">{exercise.cues.slice(0, SHOWN_CUE_COUNT).join(' ')}</Text>
  ) : null;
  const header = (
    <LiveTopBar trailing={useRecordingField('status') === 'recording' ? finishButton : null}>
      <Text variant="overline" color={useBlockColor()}>
        {t('exercise.position', position)}
      </Text>
      <WorkoutClock />
    </LiveTopBar>
  );
  const footer = (
    <>
      {timer ? <View style={styles.timer}>{timer}</View> : null}
      <Controls
        action={action}
        skip={{ label: t('exercise.skip'), onPress: isLastExercise ? onFinish : skipExercise }}
        onFinish={onFinish}
      />
    </>
  );

  return (
    <Screen key={block.exerciseIndex} header={header} footer={footer}>
      <SessionBars height={22} />
      <Card style={styles.figureCard}>
        <ExerciseFigure
          exercise={exercise}
          height={FIGURE_HEIGHTS[block.isGuided ? 'guided' : 'checklist'] * (isCramped ? 0.5 : 1)}
        />
      </Card>
      <View style={styles.titleRow}>
        <Text variant={isCramped ? 'subtitle' : 'title'} role="heading" style={styles.title}>
          {prescription.name}
        </Text>
        <Button
          isSmall
          variant="secondary"
          icon={Repeat2}
          title={t('exercise.swap')}
          onPress={() => setPrescriptionToSwap(prescription)}
        />
      </View>
      {isCramped ? null : cues}
      {children}
      {isCramped ? cues : null}
      <SwapSheet
        prescription={prescription}
        isVisible={prescriptionToSwap === prescription}
        onClose={() => setPrescriptionToSwap(null)}
      />
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  figureCard: { flexGrow: 1, justifyContent: 'center', paddingVertical: spacing.sm },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  timer: { paddingTop: spacing.sm, borderTopWidth: 1, borderColor: colors.track },
}));
