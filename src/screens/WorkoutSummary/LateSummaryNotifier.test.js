import { perform, renderRecordingScreen } from '../../../test/renderRecordingScreen';
import { LateSummaryNotifier } from './LateSummaryNotifier';

/** Finishes a workout, connects, and returns its id with the notifications of its upload. */
async function finishWorkout({ isOnline, plan = {} }) {
  const { services, recorder, runner } = await renderRecordingScreen(LateSummaryNotifier, { plan });
  const { id } = recorder.getSnapshot();
  await perform(() => {
    services.network.setOnline(isOnline);
    runner.runNorth(60, 12);
    recorder.finish();
  });
  await perform(() => services.network.setOnline(true));
  expect(recorder.queue.getUploads()).toMatchObject([{ status: 'uploaded' }]);
  const shown = services.notifications.getShown();
  return { id, notifications: shown.filter(({ channel }) => channel === 'training') };
}

test('leads to the summary of a workout that was finished offline', async () => {
  const { id, notifications } = await finishWorkout({ isOnline: false });

  expect(notifications).toMatchObject([
    { target: { screen: 'WorkoutSummary', params: { workoutId: id } } },
  ]);
});

test('does not announce a workout that uploads at once', async () => {
  const { notifications } = await finishWorkout({ isOnline: true });

  expect(notifications).toEqual([]);
});

test('does not announce the warm-up of a test', async () => {
  const { notifications } = await finishWorkout({ isOnline: false, plan: { isTestWarmUp: true } });

  expect(notifications).toEqual([]);
});
