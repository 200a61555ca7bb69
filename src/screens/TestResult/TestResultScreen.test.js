import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { buildErrorRecord } from '../../../dev/api/memoryApi';
import { buildUser, USER_ID } from '../../../test/builders/account';
import { createSimulatedRunner } from '../../../test/builders/recording';
import {
  buildAssessment,
  buildEligibility,
  buildFitnessTest,
  buildInvalidTest,
  buildRetest,
  TEST_ID,
} from '../../../test/builders/training';
import { renderScreen } from '../../../test/renderScreen';
import { generatedApi } from '../../data/generated/endpoints';
import { getUserRecordings } from '../../data/recording/getUserRecordings';
import { getAppStore } from '../../data/store';
import { TestResultScreen } from './TestResultScreen';

const SAVE_ROUTE = 'POST /tests/{testId}/save';
const DISCARD_ROUTE = 'POST /tests/{testId}/discard';

const pressButton = async name => userEvent.press(await screen.findByRole('button', { name }));

function renderResult(test, { records, ...options } = {}) {
  return renderScreen(TestResultScreen, {
    params: { testId: TEST_ID },
    records: {
      'GET /tests/{testId}': test,
      'GET /tests/eligibility': buildEligibility(),
      [SAVE_ROUTE]: { ...test, status: 'completed' },
      [DISCARD_ROUTE]: { ...test, status: 'discarded' },
      ...records,
    },
    ...options,
  });
}

/** Renders the result of a 6-minute test at 15 km/h that was recorded offline. */
function renderOfflineResult(uploadRecord) {
  const params = {};
  return renderResult(buildFitnessTest(), {
    params,
    records: { 'PUT /tests/{testId}': uploadRecord },
    async prepare(services) {
      await getAppStore(services).restoration;
      await getAppStore(services).store.dispatch(generatedApi.endpoints.getMe.initiate());
      services.network.setOnline(false);
      params.testId = getUserRecordings(services, USER_ID).start({
        kind: 'test',
        testType: '6min',
        durationSec: 360,
      });
      const runner = createSimulatedRunner(services);
      runner.waitForCountdown();
      runner.runNorth(361, 15);
    },
  });
}

test('a runner with the Health goal sees no race longer than 5 km', async () => {
  await renderResult(buildFitnessTest(), {
    user: buildUser({ goal: { type: 'health' }, level: 1 }),
  });

  expect(await screen.findByText('5 km')).toBeOnTheScreen();
  expect(screen.queryByText(/^(10 km|Half marathon|Marathon)$/)).toBeNull();
});

test('counts up to the MAS, distance and VO₂max', async () => {
  const { services } = await renderResult(buildFitnessTest());
  await screen.findByText('6-minute test');
  expect(screen.queryByText('1,320')).toBeNull();

  act(() => services.clock.advance(1000));

  expect(screen.getByText('1,320')).toBeVisible();
  expect(screen.getByText('13.2')).toBeVisible();
  expect(screen.getByText('46.2')).toBeVisible();
});

test('shows speeds and paces in the runner’s units', async () => {
  await renderResult(buildFitnessTest(), { user: buildUser({ units: 'imperial' }) });

  expect(await screen.findByLabelText('Maximal aerobic speed: 8.2 mph')).toBeVisible();
  expect(screen.getByText('8:08 /mi')).toBeVisible();
});

test('shows a retest beside the previous test', async () => {
  await renderResult(buildRetest());

  expect(await screen.findByText('+0.4 since 12 Dec')).toBeVisible();
  expect(screen.getByText('5:03 /km')).toBeVisible();
  expect(screen.getByText('was 5:13')).toBeVisible();
});

test('offers a realistic time for a target that is out of reach', async () => {
  const assessment = buildAssessment({ verdict: 'outOfReach', targetTimeSec: 2700 });
  await renderResult(buildFitnessTest({ assessment }));

  expect(await screen.findByText('10 km in 45:00 is out of reach for now')).toBeVisible();
  expect(screen.getByText(/A realistic target is 51:15/)).toBeVisible();
});

test('saving opens the plan', async () => {
  const { destinations } = await renderResult(buildFitnessTest());

  await pressButton('Save result');

  await waitFor(() => expect(destinations).toEqual([{ name: 'Plan' }]));
});

test('a refused save keeps the result and says why', async () => {
  const records = { [SAVE_ROUTE]: buildErrorRecord(403, 'test_quota_used') };
  const { destinations } = await renderResult(buildFitnessTest(), { records });

  await pressButton('Save result');

  expect(await screen.findByText(/used this month’s free test/)).toBeOnTheScreen();
  expect(destinations).toEqual([]);
});

test('a large gain is saved only after a confirmation', async () => {
  const { api } = await renderResult(buildRetest({ requiresConfirmation: true }));

  await pressButton('Save result');
  await pressButton('It’s right, save it');

  expect(api.getRequests(SAVE_ROUTE).map(request => request.body)).toEqual([{ isConfirmed: true }]);
});

test('discarding asks first', async () => {
  const { api } = await renderResult(buildFitnessTest());

  await pressButton('Discard');
  expect(api.getRequests(DISCARD_ROUTE)).toEqual([]);

  await pressButton('Discard the test');
  expect(api.getRequests(DISCARD_ROUTE)).toHaveLength(1);
});

test('an invalid test says why and cannot be saved', async () => {
  await renderResult(buildInvalidTest('poorGps', { accurateFixPercent: 62 }));

  expect(await screen.findByText(/Only 62% of your positions/)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Save result' })).toBeNull();
});

test('a walking pace leads to the walking plan', async () => {
  await renderResult(buildInvalidTest('tooSlow'));

  expect(await screen.findByRole('button', { name: 'Start with a walking plan' })).toBeVisible();
});

test('an offline test is kept, and its result follows on reconnecting', async () => {
  const { services } = await renderOfflineResult(buildFitnessTest());
  expect(await screen.findByText('Your test is safe on this phone')).toBeVisible();

  await act(async () => services.network.setOnline(true));

  expect(await screen.findByRole('button', { name: 'Save result' })).toBeVisible();
});

test('a refused upload says why', async () => {
  const { services } = await renderOfflineResult(buildErrorRecord(403, 'test_not_allowed'));

  await act(async () => services.network.setOnline(true));

  expect(await screen.findByText('The test needs a doctor’s approval first.')).toBeVisible();
});
