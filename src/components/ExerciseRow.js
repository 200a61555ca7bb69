import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../data/useCurrentUser';
import { formatSuggestedDose, listConflictingAreas } from '../format/exercise';
import { useTheme } from '../theme';
import { ExerciseThumbnail } from './ExerciseFigure';
import { ListRow } from './ListRow';

/**
 * A catalogue exercise with its suggested dose, or a warning if the user's injury rules it out.
 * @param {{exercise: import('../data/generated/schema').Exercise}} props Other props go to ListRow.
 */
export function ExerciseRow({ exercise, ...rowProps }) {
  const { t } = useTranslation('learn');
  const { colors } = useTheme();
  const isExcluded = listConflictingAreas(exercise, useCurrentUser()).length > 0;
  return (
    <ListRow
      leading={<ExerciseThumbnail exercise={exercise} />}
      title={exercise.name}
      subtitle={isExcluded ? t('library.excluded') : formatSuggestedDose(exercise.dose)}
      trailing={isExcluded ? <TriangleAlert size={18} color={colors.warning} /> : undefined}
      {...rowProps}
    />
  );
}
