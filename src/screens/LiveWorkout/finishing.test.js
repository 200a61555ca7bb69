import { screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { UPLOAD_ROUTE } from '../../../test/createTestRecorder';
import { perform, performPress, renderRecordingScreen } from '../../../test/renderRecordingScreen';
import { updatePreferences } from '../../data/preferencesSlice';
import { LiveWorkoutScreen } from './LiveWorkoutScreen';

const renderWorkout = (plan = {}, options = {}) =>
  renderRecordingScreen(LiveWorkoutScreen, { plan, ...options });
const expectText = text => expect(screen.getByText(text)).toBeOnTheScreen();

test('asks first, and Keep going resumes', async () => {
  const { recorder } = await renderWorkout();

  await performPress('Finish');
  expect(recorder.getSnapshot().status).toBe('paused');
  await performPress('Keep going');

  expect(recorder.getSnapshot().status).toBe('recording');
});

test('Keep going resumes a run that was auto-paused', async () => {
  const { recorder, runner, store } = await renderWorkout();
  await perform(() => store.dispatch(updatePreferences({ isAutoPauseEnabled: true })));
  await perform(() => runner.standStill(10));
  expectText('Auto-paused');

  await performPress('Finish');
  await performPress('Keep going');

  expect(recorder.getSnapshot().status).toBe('recording');
});

test('the question before discarding opens no second modal', async () => {
  await renderWorkout();
  await performPress('Finish');
  const modal = screen.UNSAFE_getByType(Modal);

  await performPress('Discard workout');

  expect(screen.UNSAFE_getByType(Modal) === modal).toBe(true);
});

test('leads to the summary, also offline', async () => {
  const { services, recorder, destinations } = await renderWorkout();
  const { id } = recorder.getSnapshot();
  await perform(() => services.network.setOnline(false));

  await performPress('Finish');
  await performPress('Finish and save');

  expect(destinations).toEqual([{ name: 'WorkoutSummary', params: { workoutId: id } }]);
});

test('a test’s warm-up leads back to the test', async () => {
  const { destinations } = await renderWorkout({ isTestWarmUp: true });

  await performPress('Finish');
  await performPress('Finish and save');

  expect(destinations).toEqual([{ name: 'GO_BACK' }]);
});

test('discarding needs a second confirmation and uploads nothing', async () => {
  const { api, recorder } = await renderWorkout();
  await performPress('Finish');

  await performPress('Discard workout');
  expect(recorder.getSnapshot()).not.toBeNull();
  await performPress('Discard workout');

  expect(recorder.getSnapshot()).toBeNull();
  expect(api.getRequests(UPLOAD_ROUTE)).toEqual([]);
});
