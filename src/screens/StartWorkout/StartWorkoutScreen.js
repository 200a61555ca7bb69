import { StackActions, useNavigation } from '@react-navigation/native';
import Timer from 'lucide-react-native/icons/timer';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { LocationPrompt } from '../../components/LocationPrompt';
import { QueryPlaceholder } from '../../components/QueryView';
import { useRecordingDestination } from '../../components/recording/useRecordingDestination';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { TopBar } from '../../components/TopBar';
import { usePermission } from '../../data/usePermission';
import { useRecording } from '../../data/useRecording';
import { hasRunning } from '../../recording/plans';
import { useKeepAliveGuide, useRequestedWorkout } from './useRequestedWorkout';
import { WorkoutSetup } from './WorkoutSetup';

const SKELETON = (
  <>
    <Skeleton height={34} width="60%" radius="tile" />
    <Skeleton height={46} />
    <Skeleton height={300} radius="hero" />
    <Skeleton height={130} />
  </>
);

function RecordingInProgress() {
  const { t } = useTranslation('recording');
  const navigation = useNavigation();
  const { title, screenName } = useRecordingDestination();
  return (
    <EmptyState
      icon={Timer}
      title={t('start.busyTitle')}
      message={t('start.busyMessage', { title })}
      action={{
        title: t('start.busyAction'),
        onPress: () => navigation.dispatch(StackActions.replace(screenName)),
      }}
    />
  );
}

/**
 * Leads to the start of a session, a routine, a test's warm-up or a free run.
 * Route parameters: `{sessionId?, routineId?, isTestWarmUp?, routeWorkoutId?}`.
 */
export function StartWorkoutScreen({ route: { params = {} } }) {
  const { t } = useTranslation('recording');
  const { workout, subtitle, query } = useRequestedWorkout(params);
  const guide = useKeepAliveGuide(params);
  const permission = usePermission('location');
  const isRecording = useRecording(snapshot => snapshot !== null);
  const [hasStarted, setHasStarted] = useState(false);
  const [skipsRunning, setSkipsRunning] = useState(false);

  const renderInFrame = content => <Screen header={<TopBar isClose />}>{content}</Screen>;
  if (isRecording && !hasStarted) {
    return renderInFrame(<RecordingInProgress />);
  }
  if (!workout || !permission.status) {
    return renderInFrame(<QueryPlaceholder query={query ?? {}} skeleton={SKELETON} />);
  }

  const exerciseBlocks = workout.blocks.filter(block => block.kind !== 'run');
  const blocks = skipsRunning ? exerciseBlocks : workout.blocks;
  if (hasRunning(blocks) && permission.status !== 'granted') {
    const hasStrength = exerciseBlocks.some(block => block.kind === 'strength');
    return renderInFrame(
      <LocationPrompt permission={permission}>
        {hasStrength ? (
          <Button
            variant="link"
            title={t('start.exercisesOnly')}
            onPress={() => setSkipsRunning(true)}
          />
        ) : null}
      </LocationPrompt>,
    );
  }
  return (
    <WorkoutSetup
      workout={{ ...workout, blocks, guide }}
      subtitle={skipsRunning ? t('start.withoutRun') : subtitle}
      onStart={() => setHasStarted(true)}
    />
  );
}
