import { useNavigation } from '@react-navigation/native';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ExerciseThumbnail } from '../../components/ExerciseFigure';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { useExercisesById } from '../../data/api/content';
import { useTheme } from '../../theme';
import { groupSets } from './figures';

function SetRows({ groups }) {
  const { t } = useTranslation('workout');
  const { colors } = useTheme();
  const navigation = useNavigation();
  const exercisesById = useExercisesById();

  return groups.map(({ exerciseId, isTimed, amounts, setCount }) => (
    <ListRow
      key={exerciseId}
      icon={exercisesById.has(exerciseId) ? undefined : Dumbbell}
      leading={<ExerciseThumbnail exercise={exercisesById.get(exerciseId)} />}
      tint={colors.blocks.strength}
      title={exercisesById.get(exerciseId)?.name ?? t('sets.exercise')}
      subtitle={
        amounts.length > 0
          ? t(isTimed ? 'sets.holds' : 'sets.reps', { amounts: amounts.join(', ') })
          : t('sets.skipped')
      }
      value={t('summary.countOf', { done: amounts.length, total: setCount })}
      onPress={() => navigation.navigate('Exercise', { exerciseId })}
    />
  ));
}

/** @param {{sets: import('./figures').Workout['sets']}} props */
export function SetsCard({ sets }) {
  const { t } = useTranslation('workout');
  if (sets.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('sets.title')} />
      <Card isList>
        <SetRows groups={groupSets(sets)} />
      </Card>
    </>
  );
}
