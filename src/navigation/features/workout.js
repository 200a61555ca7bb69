import { WorkoutHistoryScreen } from '../../screens/WorkoutHistory/WorkoutHistoryScreen';
import { LateSummaryNotifier } from '../../screens/WorkoutSummary/LateSummaryNotifier';
import { WorkoutSummaryScreen } from '../../screens/WorkoutSummary/WorkoutSummaryScreen';

/** @type {import('./index').Feature} */
export const workoutFeature = {
  screens: {
    WorkoutHistory: { component: WorkoutHistoryScreen, path: 'workouts' },
    WorkoutSummary: { component: WorkoutSummaryScreen, path: 'workouts/:workoutId' },
  },
  overlays: [LateSummaryNotifier],
};
