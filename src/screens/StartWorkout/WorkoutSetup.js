import { StackActions, useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useGpsSignal } from '../../components/GpsReadiness';
import { PageTitle } from '../../components/PageTitle';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TopBar } from '../../components/TopBar';
import { useUpdateMeMutation } from '../../data/api/account';
import { useExercisesById } from '../../data/api/content';
import { useCurrentUser } from '../../data/useCurrentUser';
import { useRecorder } from '../../data/useRecording';
import { createWorkoutPlan } from '../../recording/plans';
import { supportsAutoPause } from '../../recording/recorder';
import { CueSettings } from './CueSettings';
import { ExercisesPreview, OutdoorPreview, TreadmillPreview } from './PlanPreview';

const PREVIEWS = { gps: OutdoorPreview, treadmill: TreadmillPreview, none: ExercisesPreview };

/**
 * The choices before a workout, and Start.
 * @param {{workout: object, subtitle?: string, onStart: () => void}} props
 */
export function WorkoutSetup({ workout, subtitle, onStart }) {
  const { t } = useTranslation('recording');
  const navigation = useNavigation();
  const recorder = useRecorder();
  const [updateMe] = useUpdateMeMutation();
  const [runSource, setRunSource] = useState('gps');
  const [isVoiceEnabled, setIsVoiceEnabled] = useState(useCurrentUser().settings.hasVoiceCues);
  const plan = createWorkoutPlan(workout, runSource, useExercisesById());
  const signal = useGpsSignal(plan.source === 'gps');

  const Preview = PREVIEWS[plan.source];
  // A warm-up without running gives the receiver time to find the satellites.
  const isReady =
    plan.source !== 'gps' || signal.quality === 'good' || plan.blocks[0].kind !== 'run';
  const sourceOptions = [
    { value: 'gps', label: t('start.outdoor') },
    { value: 'treadmill', label: t('start.treadmill') },
  ];

  // The choice applies to this workout even if it cannot be saved to the account.
  function handleVoiceChange(hasVoiceCues) {
    setIsVoiceEnabled(hasVoiceCues);
    updateMe({ meUpdate: { settings: { hasVoiceCues } } });
  }

  function handleStart() {
    onStart();
    recorder.setVoiceEnabled(isVoiceEnabled);
    recorder.start(plan);
    navigation.dispatch(StackActions.replace('LiveWorkout'));
  }

  const startButton = isReady
    ? { title: t('start.start'), icon: Play }
    : { title: t('start.startWithoutSignal'), variant: 'secondary' };

  return (
    <Screen header={<TopBar isClose />} footer={<Button {...startButton} onPress={handleStart} />}>
      <PageTitle title={plan.title} subtitle={subtitle} />
      {plan.source === 'none' ? null : (
        <SegmentedControl
          label={t('start.surface')}
          options={sourceOptions}
          value={runSource}
          onChange={setRunSource}
        />
      )}
      <Preview plan={plan} signal={signal} />
      <CueSettings
        isVoiceEnabled={isVoiceEnabled}
        onVoiceChange={handleVoiceChange}
        canAutoPause={supportsAutoPause(plan)}
      />
    </Screen>
  );
}
