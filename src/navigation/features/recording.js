import { RecordingBar } from '../../components/recording/RecordingBar';
import { RecoveryPrompt } from '../../components/recording/RecoveryPrompt';
import { LiveWorkoutScreen } from '../../screens/LiveWorkout/LiveWorkoutScreen';
import { StartWorkoutScreen } from '../../screens/StartWorkout/StartWorkoutScreen';

/** @type {import('./index').Feature} */
export const recordingFeature = {
  screens: {
    StartWorkout: { component: StartWorkoutScreen },
    LiveWorkout: { component: LiveWorkoutScreen, options: { animation: 'slide_from_bottom' } },
  },
  overlays: [RecoveryPrompt],
  TabBarAccessory: RecordingBar,
};
