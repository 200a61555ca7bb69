import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildErrorRecord, PENDING } from '../../../dev/api/memoryApi';
import { buildAnamnesis, buildUser } from '../../../test/builders/account';
import {
  buildHome,
  buildHomeWeek,
  buildInactiveHome,
  buildPlan,
  buildWeekSessions,
} from '../../../test/builders/plan';
import { buildSession } from '../../../test/builders/session';
import { buildWorkout, storeQueuedWorkout } from '../../../test/builders/workout';
import { renderScreen } from '../../../test/renderScreen';
import { baseApi } from '../../data/baseApi';
import { HomeScreen } from './HomeScreen';

const [easyRun, intervals, hybrid] = buildWeekSessions();

function renderHome(home, { records, ...options } = {}) {
  return renderScreen(HomeScreen, { records: { 'GET /home': home, ...records }, ...options });
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

test.each([
  'Month 2 · Performance · Build week',
  'Level 3',
  '3,480 XP',
  '6-week streak',
  '1 of 4 done',
])('shows "%s"', async text => {
  await renderHome(buildHome());

  expect(await screen.findByText(text)).toBeOnTheScreen();
});

test('gives the target pace in the runner’s units', async () => {
  await renderHome(buildHome(), { user: buildUser({ units: 'imperial' }) });

  expect(await screen.findByText('7:19')).toBeOnTheScreen();
});

test('starts today’s session', async () => {
  const { destinations } = await renderHome(buildHome());

  await pressButton('Start session');

  expect(destinations).toEqual([{ name: 'StartWorkout', params: { sessionId: intervals.id } }]);
});

test('starts a planned retest in the test flow', async () => {
  const { destinations } = await renderHome(buildHome({ nextSession: buildSession('test') }));

  await pressButton('Start the test');

  expect(destinations).toEqual([{ name: 'TestIntro' }]);
});

test('on a rest day, shows the next session without starting it', async () => {
  await renderHome(buildHome({ nextSession: hybrid, week: buildHomeWeek([easyRun, hybrid]) }));

  expect(await screen.findByText('Rest today')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Start session' })).toBeNull();
});

test('opens a session from the week strip', async () => {
  const { destinations } = await renderHome(buildHome());

  await pressButton('Monday 11 Jan, Easy run, Done');

  expect(destinations).toEqual([{ name: 'SessionDetail', params: { sessionId: easyRun.id } }]);
});

test.each([
  [{ kind: 'monthReview' }, /Your month in review/, { name: 'MonthReview' }],
  [{ kind: 'retest', dayCount: 32 }, /Your paces are 32 days old/, { name: 'TestIntro' }],
  [{ kind: 'screening' }, /Review your health answers/, { name: 'EditScreening' }],
  [
    { kind: 'idle', dayCount: 8 },
    /No workout for 8 days/,
    { name: 'CheckIn', params: { idleDayCount: 8 } },
  ],
])('follows the prompt %j', async (prompt, name, expected) => {
  const { destinations } = await renderHome(buildHome({ prompts: [prompt] }));

  await pressButton(name);

  expect(destinations).toEqual([expected]);
});

test.each([
  ['noPlan', 'Get my plan', 'TestIntro'],
  ['paused', 'Manage the pause', 'PausePlan'],
  ['locked', 'See Premium', 'Paywall'],
])('in the state %s, "%s" opens %s', async (state, buttonName, screenName) => {
  const { destinations } = await renderHome(buildInactiveHome(state));

  await pressButton(buttonName);

  expect(destinations).toEqual([{ name: screenName }]);
});

test('offers an uncleared runner the walking plan instead of the test', async () => {
  const user = buildUser({ anamnesis: buildAnamnesis({ clearedToExercise: false }) });

  await renderHome(buildInactiveHome('noPlan'), { user });

  expect(await screen.findByText('Start with a walking plan')).toBeOnTheScreen();
});

test.each([
  ['none', /From Saturday 6 Feb you can go on with Premium/],
  ['lifetime', /Your next month starts on Saturday 6 Feb/],
])(
  'after the last session, tells a runner with premium %s what comes next',
  async (premium, text) => {
    await renderHome(buildHome({ nextSession: undefined }), { user: buildUser({ premium }) });

    expect(await screen.findByText(text)).toBeOnTheScreen();
  },
);

test('outlines the month that needs Premium', async () => {
  await renderHome(buildInactiveHome('locked'));

  expect(await screen.findByText('About 3 h 18 min of running a week')).toBeOnTheScreen();
});

test('shows the repeated first month', async () => {
  const records = { 'POST /plans/repeat': buildPlan() };
  const { api } = await renderHome(buildInactiveHome('locked'), { records });
  const repeatButton = await screen.findByRole('button', { name: 'Repeat month 1 for free' });
  api.setRecord('GET /home', buildHome());

  fireEvent.press(repeatButton);

  expect(await screen.findByRole('button', { name: 'Start session' })).toBeOnTheScreen();
});

test('caches the next session for use without a connection', async () => {
  const { api } = await renderHome(buildHome());

  await waitFor(() =>
    expect(api.getRequests('GET /sessions/{sessionId}')[0].path).toBe(`/sessions/${intervals.id}`),
  );
});

test('a change of the plan does not refetch the session that it removed', async () => {
  const { api, store } = await renderHome(buildHome());
  const listSessionPaths = () =>
    api.getRequests('GET /sessions/{sessionId}').map(({ path }) => path);
  await waitFor(() => expect(listSessionPaths()).toHaveLength(1));
  api.setRecord('GET /home', buildHome({ nextSession: hybrid }));

  await act(async () => store.dispatch(baseApi.util.invalidateTags(['Plan'])));

  await waitFor(() =>
    expect(listSessionPaths()).toEqual([`/sessions/${intervals.id}`, `/sessions/${hybrid.id}`]),
  );
});

describe('after a session that had to wait for its upload', () => {
  function renderAfterUpload(workout) {
    const { endedAt, durationSec } = workout;
    const body = { source: 'none', sessionId: easyRun.id, endedAt, elapsedMs: durationSec * 1000 };
    return renderHome(buildHome(), {
      records: { 'PUT /workouts/{workoutId}': workout, 'GET /workouts/{workoutId}': workout },
      prepare: services => storeQueuedWorkout(services, { body }),
    });
  }

  test('leads to its summary to ask how it felt', async () => {
    const workout = buildWorkout();
    const { destinations } = await renderAfterUpload(workout);

    await pressButton(/How did it feel/);

    expect(destinations).toEqual([{ name: 'WorkoutSummary', params: { workoutId: workout.id } }]);
  });

  test('stops asking once it is rated', async () => {
    const workout = buildWorkout();
    const { api, store } = await renderAfterUpload(workout);
    await screen.findByText('How did it feel?');
    api.setRecord('GET /workouts/{workoutId}', { ...workout, feedback: { effort: 'aboutRight' } });

    await act(async () => store.dispatch(baseApi.util.invalidateTags(['Workouts'])));

    await waitFor(() => expect(screen.queryByText('How did it feel?')).toBeNull());
  });
});

test('shows the cached week after a restart, before the server answers', async () => {
  const storageEntries = new Map();
  await renderHome(buildHome(), { storageEntries });
  await waitFor(() => expect(storageEntries.get('persist:store')).toContain('longIntervals'));
  screen.unmount();

  await renderHome(PENDING, { storageEntries: new Map(storageEntries) });

  expect(await screen.findByText('1 of 4 done')).toBeOnTheScreen();
});

test('offline two days later, starts the session of that day', async () => {
  const { destinations, services } = await renderHome(buildHome());
  await screen.findByText('1 of 4 done');
  await act(async () => {
    services.clock.setNow(Date.parse('2027-01-15T07:00:00Z'));
    services.network.setOnline(false);
  });

  await pressButton('Start session');

  expect(destinations).toEqual([{ name: 'StartWorkout', params: { sessionId: hybrid.id } }]);
});

test('offers a free run when the plan does not load', async () => {
  const { destinations } = await renderHome(buildErrorRecord());

  await pressButton('Free run');

  expect(destinations).toEqual([{ name: 'StartWorkout' }]);
});

describe('with today’s workout waiting to upload', () => {
  function renderQueuedHome(durationSec) {
    return renderHome(buildHome(), {
      records: { 'PUT /workouts/{workoutId}': PENDING },
      prepare: services =>
        storeQueuedWorkout(services, {
          body: {
            source: 'none',
            sessionId: intervals.id,
            endedAt: '2027-01-13T09:00:00Z',
            elapsedMs: durationSec * 1000,
          },
          figures: { durationSec, runDurationSec: 0 },
        }),
    });
  }

  test('counts the session as done and does not offer it again', async () => {
    await renderQueuedHome(intervals.durationSec);

    expect(await screen.findByText('2 of 4 done')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Start session' })).toBeNull();
  });

  test('still offers a session that was cut short', async () => {
    await renderQueuedHome(300);

    expect(await screen.findByRole('button', { name: 'Start session' })).toBeOnTheScreen();
  });
});

test('explains a week with less running', async () => {
  const reasons = [{ code: 'easyRun' }, { code: 'returnWeek', params: { percent: 75 } }];
  await renderHome(buildHome({ nextSession: { ...hybrid, reasons } }));

  expect(await screen.findByText(/^You’re coming back from a break/)).toBeOnTheScreen();
});

test('counts the days to the race and opens its outlook', async () => {
  const goal = { type: 'performance', targetDistance: '10k', raceDate: '2027-01-24' };
  const { destinations } = await renderHome(buildHome(), { user: buildUser({ goal }) });

  await pressButton(/10 km in 11 days/);

  expect(destinations).toEqual([{ name: 'SeasonOverview' }]);
});

test('on race day, shows the predicted time and its pace', async () => {
  await renderHome(buildHome({ nextSession: buildSession('race') }));

  expect(await screen.findByText('53:30')).toBeOnTheScreen();
  expect(screen.getByText('5:21')).toBeOnTheScreen();
});

test('after the race, leads to the next goal', async () => {
  const { destinations } = await renderHome(buildHome({ prompts: [{ kind: 'nextGoal' }] }));

  await pressButton(/What’s next\?/);

  expect(destinations).toEqual([{ name: 'EditGoal' }]);
});

test('after a retest, starts the rest of its session', async () => {
  const prompts = [{ kind: 'afterTest', sessionId: intervals.id }];
  const { destinations } = await renderHome(buildHome({ prompts }));

  await pressButton(/Finish today’s session/);

  expect(destinations).toEqual([
    { name: 'StartWorkout', params: { sessionId: intervals.id, isAfterTest: true } },
  ]);
});

test('lists the coming sessions when this week has none', async () => {
  const home = buildHome({ week: buildHomeWeek([]), nextSession: buildWeekSessions(1)[0] });

  await renderHome(home, { records: { 'GET /plans/current': buildPlan() } });

  expect(await screen.findByRole('heading', { name: 'Coming up' })).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: /Long run/ })).toBeOnTheScreen();
});
