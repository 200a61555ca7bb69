import { fireEvent, screen } from '@testing-library/react-native';
import { buildErrorRecord } from '../../../dev/api/memoryApi';
import {
  buildCapture,
  buildWorkout,
  storeQueuedWorkout,
  WORKOUT_ID,
} from '../../../test/builders/workout';
import { renderScreen } from '../../../test/renderScreen';
import { WorkoutHistoryScreen } from './WorkoutHistoryScreen';

function renderHistory(items, options) {
  const records = { 'GET /workouts': { items }, 'PUT /workouts/{workoutId}': buildErrorRecord() };
  return renderScreen(WorkoutHistoryScreen, { records, ...options });
}

test('a row shows the figures and the new cells of its workout', async () => {
  await renderHistory([buildWorkout(buildCapture({ captured: 7, retaken: 3, refreshed: 2 }))]);

  expect(await screen.findByText('6.94 km · 42:10 · 6:05 /km')).toBeOnTheScreen();
  expect(screen.getByText('+10 cells')).toBeOnTheScreen();
});

test('a run with sets is named as a hybrid', async () => {
  await renderHistory([buildWorkout({ type: 'easy', setCount: 8 })]);

  expect(await screen.findByText('Easy run + strength')).toBeOnTheScreen();
});

test('a hybrid’s time is that of its running, like its distance and pace', async () => {
  await renderHistory([buildWorkout({ durationSec: 5000, setCount: 8 })]);

  expect(await screen.findByText('6.94 km · 42:10 · 6:05 /km')).toBeOnTheScreen();
});

test('a row opens its summary', async () => {
  const { destinations } = await renderHistory([buildWorkout()]);

  fireEvent.press(await screen.findByRole('button', { name: /Free run/ }));

  expect(destinations).toEqual([{ name: 'WorkoutSummary', params: { workoutId: WORKOUT_ID } }]);
});

test('each month has one heading', async () => {
  const workouts = ['2027-01-13', '2027-01-01', '2026-12-31'].map((localDate, index) =>
    buildWorkout({ localDate, id: `00000000-0000-4000-8000-00000000000${index}` }),
  );

  await renderHistory(workouts);

  expect(await screen.findAllByText('January 2027')).toHaveLength(1);
  expect(screen.getByText('December 2026')).toBeOnTheScreen();
});

test('a workout that waits for its upload is listed', async () => {
  await renderHistory([], { prepare: storeQueuedWorkout });

  expect(await screen.findByText('Waiting to upload')).toBeOnTheScreen();
  expect(screen.queryByText('No workouts yet')).toBeNull();
});

test('the empty history starts a run', async () => {
  const { destinations } = await renderHistory([]);

  fireEvent.press(await screen.findByRole('button', { name: 'Start a run' }));

  expect(destinations).toEqual([{ name: 'StartWorkout' }]);
});
