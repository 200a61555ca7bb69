import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { buildErrorRecord } from '../../../dev/api/memoryApi';
import { buildUser } from '../../../test/builders/account';
import {
  buildInsightWeeks,
  buildPersonalRecord,
  buildProgress,
  buildProgressInsights,
  buildProgressTest,
  buildProgressWeeks,
} from '../../../test/builders/progress';
import { renderScreen } from '../../../test/renderScreen';
import { ProgressScreen } from './ProgressScreen';

const CHART_WIDTH = 300;
const tests = [buildProgressTest('2026-11-10', 12), buildProgressTest('2027-01-09', 13.2)];
const weeks = buildProgressWeeks([
  { distanceM: 18000, workoutCount: 3 },
  { distanceM: 30000, workoutCount: 5 },
  { distanceM: 24600, workoutCount: 4 },
]);

async function renderProgress(overrides, { insights = buildProgressInsights(), user } = {}) {
  const environment = await renderScreen(ProgressScreen, {
    user,
    records: { 'GET /progress': buildProgress(overrides), 'GET /progress/insights': insights },
  });
  await screen.findByText('Personal records');
  return environment;
}

function layOutChart(name) {
  const chart = screen.getByRole('adjustable', { name });
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: CHART_WIDTH } } });
  return chart;
}

function pressButton(name) {
  return userEvent.press(screen.getByRole('button', { name }));
}

test.each([
  ['2026-10-12T10:00:00Z', 'Since December'],
  ['2027-01-05T10:00:00Z', 'Since January'],
])('an account created at %s is captioned "%s"', async (createdAt, expectedCaption) => {
  await renderProgress({ weeks }, { user: buildUser({ createdAt }) });

  expect(screen.getByText(expectedCaption)).toBeOnTheScreen();
});

describe('fitness', () => {
  test('the latest test shows MAS, VO₂max and the change over the range', async () => {
    await renderProgress({ tests });

    expect(screen.getByText('13.2')).toBeOnTheScreen();
    expect(screen.getByText('46.2')).toBeOnTheScreen();
    expect(screen.getByText('+10%')).toBeOnTheScreen();
  });

  test('touching an earlier test shows its VO₂max', async () => {
    await renderProgress({ tests });

    fireEvent(layOutChart(/^Maximal/), 'responderGrant', { nativeEvent: { locationX: 20 } });

    expect(screen.getByText('42.0')).toBeOnTheScreen();
  });

  test('a single test has no trend yet', async () => {
    await renderProgress({ tests: tests.slice(1) });

    expect(screen.getByText(/Your next test draws the trend/)).toBeOnTheScreen();
  });

  test('an untested runner is led to the test', async () => {
    const { destinations } = await renderProgress();

    await pressButton('See the test');

    expect(destinations).toEqual([{ name: 'TestIntro' }]);
  });
});

describe('weekly distance', () => {
  test('the current week is shown against its plan', async () => {
    await renderProgress({ weeks, plannedDistanceM: 26000 });

    expect(layOutChart(/^Weekly distance/)).toHaveAccessibilityValue({
      text: 'This week, 24.6 km, Planned 26',
    });
  });

  test('the chart has a text summary in the runner’s units', async () => {
    await renderProgress({ weeks }, { user: buildUser({ units: 'imperial' }) });

    expect(layOutChart(/^Weekly distance/)).toHaveAccessibleName(
      'Weekly distance: from 11.2 mi on 28 Dec to 15.3 mi on 11 Jan. Highest 18.6 mi.',
    );
  });

  test('touching a bar reads out its week', async () => {
    await renderProgress({ weeks });

    fireEvent(layOutChart(/^Weekly distance/), 'responderGrant', {
      nativeEvent: { locationX: CHART_WIDTH / 2 },
    });

    expect(screen.getByText('Week of 4 Jan')).toBeOnTheScreen();
    expect(screen.getByText('30.0')).toBeOnTheScreen();
  });

  test('a screen reader steps through the weeks', async () => {
    await renderProgress({ weeks });
    const chart = layOutChart(/^Weekly distance/);

    fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

    expect(chart).toHaveAccessibilityValue({ text: 'Week of 4 Jan, 30.0 km, 5 workouts' });
  });
});

test('choosing a range asks for its weeks', async () => {
  const { api } = await renderProgress();

  await userEvent.press(screen.getByRole('radio', { name: 'Year' }));

  const weekCounts = api.getRequests('GET /progress').map(({ params }) => params.weekCount);
  expect(weekCounts).toEqual([13, 52]);
});

test('a record opens the workout that set it', async () => {
  const record = buildPersonalRecord();
  const { destinations } = await renderProgress({ records: [record] });

  await userEvent.press(screen.getByText('25:30'));

  expect(destinations).toEqual([
    { name: 'WorkoutSummary', params: { workoutId: record.workoutId } },
  ]);
});

test('the workout history is one press away', async () => {
  const { destinations } = await renderProgress();

  await pressButton(/Workout history/);

  expect(destinations).toEqual([{ name: 'WorkoutHistory' }]);
});

test('without heart rate, the runner is offered the health sync', async () => {
  const { destinations } = await renderProgress();

  await pressButton('Connect health data');

  expect(destinations).toEqual([{ name: 'HealthSync' }]);
});

test.each([
  [true, 1],
  [false, 0],
])('with hasWeightGoal %s, there are %i weight charts', async (hasWeightGoal, expectedCount) => {
  const weighedWeeks = buildProgressWeeks([{ weightKg: 81 }, { weightKg: 80.4 }]);
  await renderProgress({ weeks: weighedWeeks, hasWeightGoal });

  expect(screen.queryAllByRole('adjustable', { name: /^Weight/ })).toHaveLength(expectedCount);
});

describe('insights', () => {
  test('a free runner sees the lock, and no insights are requested', async () => {
    const { api } = await renderProgress();

    expect(screen.getByRole('button', { name: 'See Premium' })).toBeOnTheScreen();
    expect(api.getRequests('GET /progress/insights')).toEqual([]);
  });

  test('a subscription that the server says has ended shows the lock', async () => {
    const insights = buildErrorRecord(403, 'premium_required');
    await renderProgress({ hasInsights: true }, { insights });

    expect(await screen.findByRole('button', { name: 'See Premium' })).toBeOnTheScreen();
  });

  test('too little easy running comes with advice', async () => {
    const zoneDurations = { recoverySec: 600, easySec: 3600, tempoSec: 1800 };
    await renderProgress(
      { hasInsights: true },
      { insights: buildProgressInsights({ zoneDurations }) },
    );

    expect(await screen.findByText('70% easy')).toBeOnTheScreen();
    expect(screen.getByText(/^Aim for at least 80%/)).toBeOnTheScreen();
  });

  test('planned running is charted before any of it is done', async () => {
    const insights = buildProgressInsights({
      weeks: buildInsightWeeks([{}, { plannedRunSec: 7200 }]),
    });
    await renderProgress({ hasInsights: true }, { insights });

    expect(await screen.findByText('Planned 120')).toBeOnTheScreen();
  });
});
