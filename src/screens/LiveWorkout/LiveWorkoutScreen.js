import {
  StackActions,
  useFocusEffect,
  useIsFocused,
  useNavigation,
} from '@react-navigation/native';
import Footprints from 'lucide-react-native/icons/footprints';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { useRecorder, useRecording, useRecordingField } from '../../data/useRecording';
import { useUpload } from '../../data/useUploads';
import { useServices } from '../../services/ServicesContext';
import { InkTheme } from '../../theme';
import { CountdownView } from './CountdownView';
import { FinishSheet } from './FinishSheet';
import { MobilityView } from './MobilityView';
import { RunView } from './RunView';
import { StrengthView } from './StrengthView';
import { TreadmillView } from './TreadmillView';

function selectView(snapshot) {
  if (!snapshot || snapshot.status === 'countdown') {
    return CountdownView;
  }
  if (snapshot.exerciseBlock) {
    return snapshot.exerciseBlock.isGuided ? MobilityView : StrengthView;
  }
  return snapshot.plan.source === 'treadmill' ? TreadmillView : RunView;
}

/** Exercises and treadmill runs are followed on screen, hands off. */
function useKeepAwake(isNeeded) {
  const { screen } = useServices();
  useFocusEffect(
    useCallback(() => (isNeeded ? screen.keepAwake() : undefined), [screen, isNeeded]),
  );
}

function ActiveWorkout({ startsFinishing }) {
  const recorder = useRecorder();
  const WorkoutView = useRecording(selectView);
  const isComplete = useRecording(snapshot => snapshot?.status === 'complete');
  const [finishRequest, setFinishRequest] = useState(
    startsFinishing ? { wasRecording: false } : null,
  );
  useKeepAwake(WorkoutView !== RunView);

  function handleFinishRequest() {
    // The pause below ends an auto-pause, after which moving on would no longer resume.
    const { status, isAutoPaused } = recorder.getSnapshot();
    setFinishRequest({ wasRecording: status === 'recording' || isAutoPaused });
    recorder.pause();
  }

  function handleFinishCancel() {
    if (finishRequest?.wasRecording) {
      recorder.resume();
    }
    setFinishRequest(null);
  }

  useEffect(() => {
    if (isComplete) {
      setFinishRequest({ wasRecording: false });
    }
  }, [isComplete]);

  return (
    <>
      <WorkoutView onFinish={handleFinishRequest} />
      <FinishSheet isVisible={finishRequest !== null} onCancel={handleFinishCancel} />
    </>
  );
}

function NoWorkout() {
  const { t } = useTranslation('recording');
  const navigation = useNavigation();
  const startFreeRun = () => navigation.dispatch(StackActions.replace('StartWorkout'));
  return (
    <Screen header={<TopBar isClose />}>
      <EmptyState
        icon={Footprints}
        title={t('live.emptyTitle')}
        message={t('live.emptyMessage')}
        action={{ title: t('live.emptyAction'), onPress: startFreeRun }}
      />
    </Screen>
  );
}

/** The workout that is recording. Each live figure subscribes to the recorder by itself. */
export function LiveWorkoutScreen({ navigation, route }) {
  const current = useRecordingField('plan');
  const currentId = useRecordingField('id');
  const [shown, setShown] = useState(null);
  if (!shown && currentId) {
    setShown({ id: currentId, isTestWarmUp: current.isTestWarmUp });
  }
  const hasEnded = shown !== null && shown.id !== currentId;
  const isSaved = useUpload(shown?.id) !== undefined;
  const isFocused = useIsFocused();

  // `replace` acts on the top screen, which a notification may have opened above this one.
  useEffect(() => {
    if (!hasEnded || !isFocused) {
      return;
    }
    if (isSaved && !shown.isTestWarmUp) {
      navigation.replace('WorkoutSummary', { workoutId: shown.id });
    } else {
      navigation.goBack();
    }
  }, [hasEnded, isFocused, isSaved, navigation, shown]);

  return (
    <InkTheme>
      {shown ? null : <NoWorkout />}
      {shown && hasEnded ? <Screen /> : null}
      {shown && !hasEnded ? <ActiveWorkout startsFinishing={route.params?.isFinishing} /> : null}
    </InkTheme>
  );
}
