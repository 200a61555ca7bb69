import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles, useTheme } from '../../theme';

const MAX_REPS = 200;

/**
 * One line of the checklist. The current set's repetitions can be changed.
 * @param {object} props
 * @param {import('../../recording/exerciseBlock').ExerciseSet} props.set
 * @param {boolean} props.isPerSide
 * @param {boolean} props.isCurrent
 * @param {() => void} props.onToggle
 * @param {(reps: number) => void} props.onRepsChange
 */
export function SetRow({ set, isPerSide, isCurrent, onToggle, onRepsChange }) {
  const { t } = useTranslation('recording');
  const { colors, isLargeText, isNarrow } = useTheme();
  const styles = useStyles();
  const { setNumber, side, reps, holdSec, isDone } = set;

  const title = t('exercise.set', { number: setNumber });
  const sideName = side && t(`exercise.sides.${side}`);
  const amount =
    reps === undefined
      ? t('duration.seconds', { seconds: holdSec })
      : t('exercise.reps', { count: reps });
  const perSideAmount = side
    ? t('exercise.holdOnSide', { duration: amount, side: sideName })
    : t('exercise.eachSide', { amount });

  return (
    <View style={[styles.row, isCurrent && styles.currentRow]}>
      <View style={styles.labels}>
        <Text variant="bodyStrong">{title}</Text>
        <Text
          variant={isNarrow || isLargeText ? 'label' : 'body'}
          color={isCurrent ? 'text' : 'textSecondary'}
          isTabular
        >
          {isPerSide ? perSideAmount : amount}
        </Text>
      </View>
      {isCurrent && reps !== undefined ? (
        <>
          <IconButton
            icon={Minus}
            label={t('exercise.fewerReps')}
            isDisabled={reps <= 1}
            onPress={() => onRepsChange(reps - 1)}
          />
          <IconButton
            icon={Plus}
            label={t('exercise.moreReps')}
            isDisabled={reps >= MAX_REPS}
            onPress={() => onRepsChange(reps + 1)}
          />
        </>
      ) : null}
      <Touchable
        role="checkbox"
        aria-checked={isDone}
        aria-label={side ? t('exercise.setWithSide', { number: setNumber, side: sideName }) : title}
        onPress={onToggle}
        style={styles.checkTarget}
      >
        <View style={[styles.check, isDone && styles.doneCheck]}>
          {isDone ? <Check size={17} strokeWidth={3} color={colors.onBright} /> : null}
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.row,
    borderWidth: 1.5,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  currentRow: { borderColor: colors.blocks.strength },
  labels: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  checkTarget: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  check: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  doneCheck: { borderColor: colors.success, backgroundColor: colors.success },
}));
