import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { USER_ID } from '../../../test/builders/account';
import { buildRecordingPlan, createSimulatedRunner } from '../../../test/builders/recording';
import { buildFitnessTest } from '../../../test/builders/training';
import { renderScreen } from '../../../test/renderScreen';
import { updatePreferences } from '../../data/preferencesSlice';
import { getUserRecordings } from '../../data/recording/getUserRecordings';
import { TestRunScreen } from './TestRunScreen';

const UPLOAD_ROUTE = 'PUT /tests/{testId}';

const pressButton = async name => userEvent.press(await screen.findByRole('button', { name }));

async function renderTestRun(options) {
  const environment = await renderScreen(TestRunScreen, {
    records: { [UPLOAD_ROUTE]: buildFitnessTest() },
    ...options,
  });
  return { ...environment, runner: createSimulatedRunner(environment.services) };
}

async function startTest(options) {
  const environment = await renderTestRun(options);
  await act(async () => environment.runner.standStill(3));
  await pressButton('Start the test');
  return environment;
}

async function runTest(durationSec, options) {
  const environment = await startTest(options);
  await act(async () => {
    environment.runner.waitForCountdown();
    environment.runner.runNorth(durationSec, 15);
  });
  return environment;
}

test('cannot start before the first GPS fix', async () => {
  await renderTestRun();

  expect(await screen.findByRole('button', { name: 'Start the test' })).toBeDisabled();
});

test('warns that a weak signal may void the test', async () => {
  const { runner } = await renderTestRun();

  await act(async () => runner.runNorth(3, 0, { accuracyM: 40 }));

  expect(screen.getByText(/weak signal may not count/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Start anyway' })).toBeEnabled();
});

test('leads to Settings without the location permission', async () => {
  await renderTestRun({
    prepare: services => services.permissions.setStatus('location', 'blocked'),
  });

  expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeVisible();
});

test('counts down from 3', async () => {
  const { runner } = await startTest();
  expect(screen.getByText('3')).toBeVisible();

  await act(async () => runner.standStill(2));

  expect(screen.getByText('1')).toBeVisible();
});

test('shows the time left and the projected distance', async () => {
  await runTest(120);

  expect(screen.getByRole('timer')).toHaveTextContent('4:00');
  expect(screen.getByText(/On course for 1,(490|500) m/)).toBeVisible();
});

test('shows the heart rate from the health store', async () => {
  const { services, store, runner } = await renderTestRun();
  services.health.setPermission('granted');
  await act(async () => {
    store.dispatch(updatePreferences({ isHealthSyncEnabled: true }));
    runner.standStill(3);
  });
  await pressButton('Start the test');

  await act(async () => runner.runNorth(10, 15, { heartRateBpm: 171 }));
  await act(async () => runner.runNorth(10, 15, { heartRateBpm: 171 }));

  expect(await screen.findByText('171')).toBeVisible();
});

test('stops by itself and opens the result of the uploaded test', async () => {
  const { api, destinations } = await runTest(301, { params: { testType: '5min' } });

  await waitFor(() => expect(api.getRequests(UPLOAD_ROUTE)).toHaveLength(1));
  const [{ path, body }] = api.getRequests(UPLOAD_ROUTE);
  expect(body.type).toBe('5min');
  expect(destinations).toEqual([{ name: 'TestResult', params: { testId: path.split('/').pop() } }]);
});

test('a stopped test uploads nothing', async () => {
  const { api } = await runTest(60);

  await pressButton('Stop');
  await pressButton('Stop the test');

  expect(await screen.findByRole('button', { name: 'Start the test' })).toBeVisible();
  expect(api.getRequests(UPLOAD_ROUTE)).toEqual([]);
});

test('chest pain ends the test and opens emergency advice', async () => {
  const { services, destinations } = await runTest(60);

  await pressButton('Stop');
  await pressButton('I have chest pain or feel faint');

  expect(getUserRecordings(services, USER_ID).getSnapshot()).toBeNull();
  expect(destinations).toEqual([{ name: 'CheckIn', params: { hasWarningSymptoms: true } }]);
});

test('does not start over a workout that is recording', async () => {
  const { services } = await renderTestRun();

  await act(async () => getUserRecordings(services, USER_ID).start(buildRecordingPlan()));

  expect(screen.getByText('Finish your workout first')).toBeVisible();
});
