import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { QueryPlaceholder } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { TopBar } from '../../components/TopBar';
import { useOpenScreen } from '../../components/useOpenScreen';
import { useGetWorkoutQuery } from '../../data/api/workout';
import { useUpload, useUploadQueue } from '../../data/useUploads';
import { toProvisionalWorkout } from '../../format/workout';
import { SetsCard } from './SetsCard';
import { SummaryHero } from './SummaryHero';
import { UploadNotice } from './UploadNotice';
import { WorkoutResults } from './WorkoutResults';

const skeleton = (
  <>
    <Skeleton height={400} radius="hero" />
    <Skeleton height={92} />
    <Skeleton height={150} />
  </>
);

export function WorkoutSummaryScreen({ route }) {
  const { t } = useTranslation('workout');
  const openScreen = useOpenScreen();
  const upload = useUpload(route.params.workoutId);
  const queue = useUploadQueue();
  const isQueued = upload !== undefined && upload.status !== 'uploaded';
  const workoutId = upload?.resultId ?? route.params.workoutId;
  const query = useGetWorkoutQuery({ workoutId }, { skip: isQueued });

  const storedWorkout = isQueued ? undefined : query.currentData;
  const shownWorkout = storedWorkout ?? (upload && toProvisionalWorkout(upload));
  const isJustFinished = upload !== undefined;

  return (
    <Screen
      header={<TopBar title={t('summary.title')} />}
      footer={
        isJustFinished ? <Button title={t('done')} onPress={() => openScreen('Tabs')} /> : null
      }
      onRefresh={isQueued ? queue.flush : query.refetch}
    >
      {shownWorkout ? <SummaryHero workout={shownWorkout} isAnimated={isJustFinished} /> : null}
      {isQueued ? (
        <>
          <UploadNotice upload={upload} />
          <SetsCard sets={shownWorkout.sets} />
        </>
      ) : null}
      {storedWorkout ? <WorkoutResults workout={storedWorkout} /> : null}
      {!isQueued && !storedWorkout ? <QueryPlaceholder query={query} skeleton={skeleton} /> : null}
    </Screen>
  );
}
