import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card, HeroCard } from '../../components/Card';
import { ExerciseFigure, ExerciseThumbnail } from '../../components/ExerciseFigure';
import { Notice } from '../../components/Notice';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useExercisesById } from '../../data/api/content';
import { formatDuration } from '../../format/time';
import { createThemedStyles } from '../../theme';

const COVER_EXERCISE_ID = 'split-squat';
const THUMBNAIL_SIZE = 48;

/** A strength routine is described by its strength exercises, without its warm-up. */
function listMainExerciseIds(routine) {
  const mainBlocks = routine.blocks.filter(block => block.kind === routine.type);
  const doses = mainBlocks.flatMap(block => block.exercises ?? []);
  return [...new Set(doses.map(dose => dose.exerciseId))];
}

function RoutineCard({ routine, exercisesById }) {
  const { t } = useTranslation('learn');
  const navigation = useNavigation();
  const styles = useStyles();

  const name = t(`routines.names.${routine.id}`);
  const exerciseIds = listMainExerciseIds(routine);
  const exercises = exerciseIds.map(id => exercisesById.get(id)).filter(Boolean);

  return (
    <Card>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text variant="heading" role="heading">
            {name}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t('routines.details', {
              duration: formatDuration(Math.ceil(routine.durationSec / 60) * 60),
              count: exerciseIds.length,
            })}
          </Text>
        </View>
        <Button
          isSmall
          variant="tinted"
          icon={Play}
          title={t('routines.start')}
          aria-label={t('routines.startLabel', { name })}
          onPress={() => navigation.navigate('StartWorkout', { routineId: routine.id })}
        />
      </View>
      <View style={styles.thumbnails}>
        {exercises.map(exercise => (
          <Touchable
            key={exercise.id}
            aria-label={exercise.name}
            onPress={() => navigation.navigate('Exercise', { exerciseId: exercise.id })}
          >
            <ExerciseThumbnail exercise={exercise} size={THUMBNAIL_SIZE} />
          </Touchable>
        ))}
      </View>
    </Card>
  );
}

/** @param {{routines: import('../../data/generated/schema').Routine[]}} props */
export function RoutineList({ routines }) {
  const { t } = useTranslation('learn');
  const navigation = useNavigation();
  const styles = useStyles();
  const exercisesById = useExercisesById();

  return (
    <>
      <HeroCard>
        <View style={styles.heroTitles}>
          <Text variant="subtitle" role="heading">
            {t('library.title')}
          </Text>
          <Text color="textSecondary">{t('library.invitation')}</Text>
        </View>
        <ExerciseFigure exercise={exercisesById.get(COVER_EXERCISE_ID)} height={130} />
        <Button title={t('library.open')} onPress={() => navigation.navigate('ExerciseLibrary')} />
      </HeroCard>
      <SectionHeader title={t('routines.title')} note={t('routines.note')} />
      {routines.length === 0 ? <Notice icon={Info} message={t('routines.empty')} /> : null}
      {routines.map(routine => (
        <RoutineCard key={routine.id} routine={routine} exercisesById={exercisesById} />
      ))}
    </>
  );
}

const useStyles = createThemedStyles(({ isLargeText, spacing }) => ({
  heroTitles: { gap: spacing.xs },
  header: {
    flexDirection: isLargeText ? 'column' : 'row',
    alignItems: isLargeText ? 'stretch' : 'center',
    gap: spacing.md,
  },
  titles: { flexGrow: 1, flexShrink: 1 },
  thumbnails: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
}));
