import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { buildErrorRecord, PENDING } from '../../../dev/api/memoryApi';
import { buildUser } from '../../../test/builders/account';
import { buildPlan } from '../../../test/builders/plan';
import { buildEligibility, buildTestSummary, TEST_ID } from '../../../test/builders/training';
import { storeQueuedWorkout } from '../../../test/builders/workout';
import { renderScreen } from '../../../test/renderScreen';
import { TestIntroScreen } from './TestIntroScreen';

function renderIntro(eligibility, records) {
  return renderScreen(TestIntroScreen, {
    records: { 'GET /tests/eligibility': buildEligibility(eligibility), ...records },
  });
}

const pressButton = async name => userEvent.press(await screen.findByRole('button', { name }));

test('opens the test of the chosen length', async () => {
  const { destinations } = await renderIntro();

  await userEvent.press(await screen.findByRole('radio', { name: '5 minutes' }));
  await pressButton('Continue to the test');

  expect(destinations).toEqual([{ name: 'TestRun', params: { testType: '5min' } }]);
});

test('a retest has the length of the last test', async () => {
  await renderIntro({ hasPlan: true, lastTest: buildTestSummary({ type: '5min' }) });

  expect(await screen.findByRole('radio', { name: '5 minutes' })).toBeChecked();
});

test('someone who does not run yet sees the walking plan before the test', async () => {
  const trainingPreferences = { ...buildUser().trainingPreferences, weeklyRunMinutes: 0 };
  await renderScreen(TestIntroScreen, {
    user: buildUser({ trainingPreferences }),
    records: { 'GET /tests/eligibility': buildEligibility() },
  });

  const [firstText] = await screen.findAllByText(/Not ready to run all-out|It measures your MAS/);
  expect(firstText).toHaveTextContent('Not ready to run all-out?');
});

test('lists the symptoms to stop for', async () => {
  await renderIntro();

  expect(await screen.findByText(/Stop for chest pain or pressure, dizziness/)).toBeVisible();
});

test('offers the guided warm-up with its length', async () => {
  const { destinations } = await renderIntro();

  await pressButton('12 min, with voice cues');

  expect(destinations).toEqual([{ name: 'StartWorkout', params: { isTestWarmUp: true } }]);
});

test.each([
  [5, 'Warm-up done'],
  [31, 'Do the guided warm-up'],
])('%i minutes after the warm-up, its row reads "%s"', async (minutes, expectedTitle) => {
  await renderScreen(TestIntroScreen, {
    records: { 'GET /tests/eligibility': buildEligibility(), 'PUT /workouts/{workoutId}': PENDING },
    prepare(services) {
      const endedAt = new Date(services.clock.now() - minutes * 60000).toISOString();
      return storeQueuedWorkout(services, {
        body: { source: 'gps', endedAt, elapsedMs: 720000 },
        figures: { isTestWarmUp: true, durationSec: 720 },
      });
    },
  });

  expect(await screen.findByText(expectedTitle)).toBeVisible();
});

test('leads to a test that is neither saved nor discarded', async () => {
  const { destinations } = await renderIntro({ openTestId: TEST_ID });

  await pressButton('See the result');

  expect(destinations).toEqual([{ name: 'TestResult', params: { testId: TEST_ID } }]);
});

test('offers no test to a runner without clearance', async () => {
  await renderIntro({ reason: 'notCleared' });

  expect(await screen.findByText(/a doctor should approve it first/)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Continue to the test' })).toBeNull();
});

test('starts the walking plan and opens it', async () => {
  const { destinations } = await renderIntro(
    { reason: 'notCleared' },
    { 'POST /plans/walking': buildPlan() },
  );

  await pressButton('Start with a walking plan');

  await waitFor(() => expect(destinations).toEqual([{ name: 'Plan' }]));
});

test('stays open when the walking plan fails to start', async () => {
  const { destinations } = await renderIntro({}, { 'POST /plans/walking': buildErrorRecord() });

  await pressButton('Start with a walking plan');

  expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
  expect(destinations).toEqual([]);
});

test('names the day of the next free test', async () => {
  await renderIntro({
    reason: 'quotaUsed',
    availableOn: '2027-02-03',
    lastTest: buildTestSummary(),
    hasPlan: true,
  });

  expect(await screen.findByText('Your next free test opens on 3 Feb')).toBeVisible();
  expect(screen.getByRole('button', { name: 'See Premium' })).toBeVisible();
});
