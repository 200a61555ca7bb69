import { fireEvent, screen } from '@testing-library/react-native';
import { NOW_MS } from '../../../test/builders/account';
import { createTestRecorder, flushPromises, UPLOAD_ROUTE } from '../../../test/createTestRecorder';
import { perform, renderRecordingScreen } from '../../../test/renderRecordingScreen';
import { RecoveryPrompt } from './RecoveryPrompt';

const HOUR_MS = 3600 * 1000;

const pressButton = name => perform(() => fireEvent.press(screen.getByRole('button', { name })));

async function renderAfterKill({ plan, startMs = NOW_MS + HOUR_MS } = {}) {
  const storageEntries = new Map();
  const { runner, startPlan } = await createTestRecorder({ storageEntries });
  const id = startPlan(plan);
  runner.runNorth(600, 12);
  await flushPromises();
  return { id, ...(await renderRecordingScreen(RecoveryPrompt, { storageEntries, startMs })) };
}

test('Resume continues the recording on the live screen', async () => {
  const { recorder, destinations } = await renderAfterKill();
  expect(screen.getByText('10:00')).toBeOnTheScreen();

  await pressButton('Resume');

  expect(recorder.getSnapshot().status).toBe('recording');
  expect(destinations).toEqual([{ name: 'LiveWorkout' }]);
});

test('Save uploads the recording and opens its summary', async () => {
  const { id, api, destinations } = await renderAfterKill();

  await pressButton('Save it');

  expect(api.getRequests(UPLOAD_ROUTE)).toHaveLength(1);
  expect(destinations).toEqual([{ name: 'WorkoutSummary', params: { workoutId: id } }]);
});

test('Save asks for the distance of a treadmill run', async () => {
  const { destinations } = await renderAfterKill({ plan: { source: 'treadmill' } });

  await pressButton('Save it');

  expect(destinations).toEqual([{ name: 'LiveWorkout', params: { isFinishing: true } }]);
});

test('yesterday’s recording can be saved but not resumed', async () => {
  await renderAfterKill({ startMs: NOW_MS + 20 * HOUR_MS });

  expect(screen.getByRole('button', { name: 'Save it' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Resume' })).toBeNull();
});
