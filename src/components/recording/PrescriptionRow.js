import { useExercisesById } from '../../data/api/content';
import { formatDose } from '../../format/session';
import { ExerciseThumbnail } from '../ExerciseFigure';
import { ListRow } from '../ListRow';

/**
 * @param {{prescription: import('../../recording/exerciseBlock').Prescription}} props Other props
 *   go to ListRow.
 */
export function PrescriptionRow({ prescription, ...rowProps }) {
  const exercise = useExercisesById().get(prescription.exerciseId);
  return (
    <ListRow
      leading={<ExerciseThumbnail exercise={exercise} size={48} />}
      title={prescription.name}
      subtitle={formatDose(prescription)}
      {...rowProps}
    />
  );
}
