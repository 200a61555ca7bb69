import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ExerciseThumbnail } from '../../components/ExerciseFigure';
import { ListRow } from '../../components/ListRow';
import { useExercisesById } from '../../data/api/content';
import { formatBlockDuration, formatBlockTitle, formatDose } from '../../format/session';
import { formatDuration } from '../../format/time';
import { createThemedStyles, useTheme } from '../../theme';

function selectIcon({ kind, role }) {
  if (kind === 'strength') {
    return Dumbbell;
  }
  return role === 'warmUp' ? RotateCw : PersonStanding;
}

function formatSubtitle({ kind, exercises }, t) {
  const [{ sets, restSec }] = exercises;
  const summary = t('session:summary.exercises', { count: exercises.length });
  return kind === 'strength' && sets > 1
    ? t('session.strength', { exercises: summary, rest: formatDuration(restSec) })
    : summary;
}

/**
 * A strength or mobility block that unfolds into its exercises.
 * @param {{block: import('../../data/generated/schema').SessionBlock}} props
 */
export function ExerciseRows({ block }) {
  const { t } = useTranslation('plan');
  const navigation = useNavigation();
  const { colors } = useTheme();
  const styles = useStyles();
  const exercisesById = useExercisesById();
  const [isExpanded, setIsExpanded] = useState(block.role === 'main');
  const Chevron = isExpanded ? ChevronUp : ChevronDown;

  return (
    <>
      <ListRow
        aria-expanded={isExpanded}
        icon={selectIcon(block)}
        tint={colors.blocks[block.kind]}
        title={formatBlockTitle(block)}
        subtitle={formatSubtitle(block, t)}
        value={formatBlockDuration(block.durationSec)}
        trailing={<Chevron size={18} color={colors.textSecondary} style={styles.chevron} />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded ? (
        <View style={styles.exercises}>
          {block.exercises.map(({ exerciseId, ...dose }) => (
            <ListRow
              key={exerciseId}
              leading={<ExerciseThumbnail exercise={exercisesById.get(exerciseId)} size={40} />}
              title={exercisesById.get(exerciseId)?.name ?? t('session.exercise')}
              subtitle={formatDose(dose)}
              onPress={() => navigation.navigate('Exercise', { exerciseId })}
              style={styles.exercise}
            />
          ))}
        </View>
      ) : null}
    </>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  chevron: { marginLeft: -spacing.sm },
  exercises: {
    marginHorizontal: -spacing.sm,
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.row,
    backgroundColor: colors.page,
  },
  exercise: { minHeight: 52, paddingVertical: 6 },
}));
