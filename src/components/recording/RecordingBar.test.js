import { fireEvent, screen } from '@testing-library/react-native';
import { buildErrorRecord } from '../../../dev/api/memoryApi';
import { UPLOAD_ROUTE } from '../../../test/createTestRecorder';
import { perform, renderRecordingScreen } from '../../../test/renderRecordingScreen';
import { RecordingBar } from './RecordingBar';

const pressButton = name => perform(() => fireEvent.press(screen.getByRole('button', { name })));

test('shows the recording and leads back to it', async () => {
  const { runner, destinations } = await renderRecordingScreen(RecordingBar, { plan: {} });
  await perform(() => runner.runNorth(90, 12));
  expect(screen.getByText('Recording · 0.30 km')).toBeOnTheScreen();

  await pressButton('Open Free run');

  expect(destinations).toEqual([{ name: 'LiveWorkout' }]);
});

test('shows an offline workout until it has uploaded', async () => {
  const { services, recorder } = await renderRecordingScreen(RecordingBar, { plan: {} });
  await perform(() => services.network.setOnline(false));

  await perform(() => recorder.finish());
  expect(screen.getByText('1 recording waiting to upload')).toBeOnTheScreen();

  await perform(() => services.network.setOnline(true));
  expect(screen.queryByRole('button')).toBeNull();
});

test('a refused workout shows its reason and leads to its summary', async () => {
  const records = { [UPLOAD_ROUTE]: buildErrorRecord(413, 'body_too_large') };
  const { recorder, destinations } = await renderRecordingScreen(RecordingBar, {
    plan: {},
    records,
  });
  const { id } = recorder.getSnapshot();
  await perform(() => recorder.finish());

  await pressButton('1 recording wasn’t accepted');
  await pressButton(/That is too large to send/);

  expect(destinations).toEqual([{ name: 'WorkoutSummary', params: { workoutId: id } }]);
});
