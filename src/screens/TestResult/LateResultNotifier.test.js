import { act, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { USER_ID } from '../../../test/builders/account';
import { createSimulatedRunner } from '../../../test/builders/recording';
import { buildFitnessTest } from '../../../test/builders/training';
import { renderScreen } from '../../../test/renderScreen';
import { getUserRecordings } from '../../data/recording/getUserRecordings';
import { LateResultNotifier } from './LateResultNotifier';

afterEach(() => {
  AppState.currentState = 'active';
});

/** Runs a test offline, reconnects after `offlineSec`, and returns the notifications of its upload. */
async function uploadTestAfter(offlineSec) {
  const records = { 'PUT /tests/{testId}': buildFitnessTest() };
  const { services } = await renderScreen(LateResultNotifier, { records });
  const recorder = getUserRecordings(services, USER_ID);
  const runner = createSimulatedRunner(services);

  await act(async () => {
    services.network.setOnline(false);
    recorder.start({ kind: 'test', testType: '5min', durationSec: 300 });
    runner.waitForCountdown();
    runner.runNorth(300 + offlineSec, 12);
  });
  await act(async () => services.network.setOnline(true));
  await waitFor(() => expect(recorder.queue.getUploads()[0].status).toBe('uploaded'));
  return services.notifications.getShown().filter(({ channel }) => channel === 'training');
}

test('announces a result that arrives late', async () => {
  expect(await uploadTestAfter(120)).toMatchObject([
    { title: 'Your test result is ready', target: { screen: 'TestResult' } },
  ]);
});

test('announces a late result while the app is in the background', async () => {
  AppState.currentState = 'background';

  expect(await uploadTestAfter(120)).toHaveLength(1);
});

test('does not announce a result that arrives at once', async () => {
  expect(await uploadTestAfter(5)).toEqual([]);
});
