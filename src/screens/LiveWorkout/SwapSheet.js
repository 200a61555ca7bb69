import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { QueryView } from '../../components/QueryView';
import { PrescriptionRow } from '../../components/recording/PrescriptionRow';
import { Sheet } from '../../components/Sheet';
import { SkeletonRows } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useExercisesById } from '../../data/api/content';
import { useListExerciseAlternativesQuery } from '../../data/api/recording';
import { useRecorder } from '../../data/useRecording';
import { swapExercise } from '../../recording/exerciseBlock';
import { addExerciseName } from '../../recording/plans';

/** Fetches while it is closed too, so that the alternatives are at hand when it opens. */
export function SwapSheet({ prescription, isVisible, onClose }) {
  const { t } = useTranslation('recording');
  const { updateExercises } = useRecorder();
  const exercisesById = useExercisesById();
  const query = useListExerciseAlternativesQuery({ exerciseId: prescription.exerciseId });

  function handleSelect(alternative) {
    updateExercises((block, activeMs) => swapExercise(block, activeMs, alternative));
    onClose();
  }

  function renderAlternatives({ items }) {
    if (items.length === 0) {
      return <Text color="textSecondary">{t('exercise.swapEmpty')}</Text>;
    }
    const alternatives = items.map(item => addExerciseName(item, exercisesById));
    return (
      <>
        <Text color="textSecondary">{t('exercise.swapMessage')}</Text>
        <Card isList>
          {alternatives.map(alternative => (
            <PrescriptionRow
              key={alternative.exerciseId}
              prescription={alternative}
              onPress={() => handleSelect(alternative)}
            />
          ))}
        </Card>
      </>
    );
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={t('exercise.swapTitle', { name: prescription.name.toLowerCase() })}
      onClose={onClose}
    >
      <QueryView query={query} skeleton={<SkeletonRows count={2} />}>
        {renderAlternatives}
      </QueryView>
    </Sheet>
  );
}
