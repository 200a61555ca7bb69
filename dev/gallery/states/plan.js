import { buildAnamnesis, buildUser } from '../../../test/builders/account';
import {
  buildHome,
  buildHomeWeek,
  buildInactiveHome,
  buildMoveOptions,
  buildPlan,
  buildPlanOverview,
  buildRaceSplits,
  buildSeasonOverview,
  buildSessionLesson,
  buildWeekSessions,
} from '../../../test/builders/plan';
import { buildSession, PLAN_ID } from '../../../test/builders/session';
import { buildNoKeepAlive } from '../../../test/builders/territory';
import { buildAssessment } from '../../../test/builders/training';
import { buildWorkout, storeQueuedWorkout } from '../../../test/builders/workout';
import { buildErrorRecord, PENDING } from '../../api/memoryApi';

const SESSION_ROUTE = 'GET /sessions/{sessionId}';
const NO_PLAN = buildErrorRecord(404, 'plan_not_found');
const NO_CELLS = { 'GET /territory/keep-alive': buildNoKeepAlive() };

const buildDetail = (templateName, overrides) =>
  buildSession(templateName, { lesson: buildSessionLesson(), ...overrides });

function findSession({ path }) {
  const session = buildPlan().sessions.find(({ id }) => path.endsWith(id)) ?? buildSession();
  return { ...session, lesson: buildSessionLesson() };
}

export const defaultRecords = {
  'GET /home': buildHome(),
  'GET /plans/current': buildPlan({ previousPlanId: PLAN_ID }),
  'GET /season-overview': buildSeasonOverview(),
  [SESSION_ROUTE]: findSession,
  'GET /sessions/{sessionId}/move-options': { items: buildMoveOptions() },
};

const goOffline = ({ services }) => services.network.setOnline(false);

const [easyRun, intervals, hybrid, longRun] = buildWeekSessions();
const runWalks = ['2027-01-11', '2027-01-13', '2027-01-16'].map((scheduledDate, index) =>
  buildSession('runWalk', {
    scheduledDate,
    phase: 'foundation',
    status: index === 0 ? 'done' : 'planned',
  }),
);
const foundationWeeks = buildSeasonOverview()
  .weeks.slice(0, 13)
  .map((week, index) => {
    const runSec = [5400, 5940, 6540][Math.floor(index / 4.4)];
    return {
      ...week,
      phase: 'foundation',
      isRecoveryWeek: false,
      runSec,
      longestRunSec: runSec / 3,
    };
  });

function createHomeState(name, home, { records, ...state } = {}) {
  return {
    name: `home-${name}`,
    screen: 'Plan',
    records: { 'GET /home': home, ...records },
    ...state,
  };
}

function createSessionState(name, session, { records, ...state } = {}) {
  return {
    name: `session-${name}`,
    screen: 'SessionDetail',
    params: { sessionId: intervals.id },
    records: { [SESSION_ROUTE]: session, ...records },
    ...state,
  };
}

function createMonthState(name, plan) {
  return { name: `month-${name}`, screen: 'Month', records: { 'GET /plans/current': plan } };
}

function createSeasonState(name, season) {
  return {
    name: `season-${name}`,
    screen: 'SeasonOverview',
    records: { 'GET /season-overview': season },
  };
}

const homeStates = [
  createHomeState('today', buildHome()),
  createHomeState(
    'done-with-prompts',
    buildHome({
      nextSession: hybrid,
      week: buildHomeWeek([
        { ...easyRun, status: 'missed' },
        { ...intervals, status: 'done' },
        hybrid,
        longRun,
      ]),
      prompts: [{ kind: 'monthReview' }, { kind: 'retest', dayCount: 32 }],
    }),
  ),
  createHomeState(
    'run-walk',
    buildHome({
      plan: buildPlanOverview({ goal: 'health', level: 1, monthIndex: 1 }),
      nextSession: runWalks[1],
      week: buildHomeWeek(runWalks),
      prompts: [{ kind: 'checkIn' }],
      streakWeeks: 1,
      xp: 420,
    }),
    { records: NO_CELLS },
  ),
  createHomeState(
    'rest-day',
    buildHome({ nextSession: hybrid, week: buildHomeWeek([easyRun, hybrid, longRun]) }),
  ),
  createHomeState(
    'month-finished',
    buildHome({ nextSession: undefined, week: buildHomeWeek([easyRun]) }),
  ),
  createHomeState(
    'empty-week',
    buildHome({ nextSession: buildWeekSessions(1)[0], week: buildHomeWeek([]) }),
    { play: ({ scrollToText }) => scrollToText('Coming up') },
  ),
  createHomeState('no-plan', buildInactiveHome('noPlan'), { records: NO_CELLS }),
  createHomeState('no-plan-uncleared', buildInactiveHome('noPlan'), {
    records: NO_CELLS,
    user: buildUser({ anamnesis: buildAnamnesis({ clearedToExercise: false }) }),
  }),
  createHomeState('paused', buildInactiveHome('paused')),
  createHomeState('locked', buildInactiveHome('locked')),
  createHomeState('offline', buildHome(), { play: goOffline }),
  createHomeState('loading', PENDING),
  createHomeState('error', buildErrorRecord()),
];

const sessionStates = [
  createHomeState('late-feedback', buildHome(), {
    records: {
      'PUT /workouts/{workoutId}': buildWorkout(),
      'GET /workouts/{workoutId}': buildWorkout(),
    },
    prepare: services =>
      storeQueuedWorkout(services, {
        body: {
          source: 'none',
          sessionId: intervals.id,
          endedAt: buildWorkout().endedAt,
          elapsedMs: 600000,
        },
      }),
  }),
  createSessionState('intervals', buildDetail('intervals')),
  createSessionState('hybrid', buildDetail('hybrid', { scheduledDate: '2027-01-15' })),
  createSessionState(
    'pain',
    buildDetail('hybrid', {
      reasons: [
        { code: 'easyRun' },
        { code: 'strengthAfterRun' },
        { code: 'painAdjusted', params: { area: 'calf' } },
      ],
    }),
  ),
  createSessionState('pyramid', buildDetail('threshold', { movedFromDate: '2027-01-12' })),
  createSessionState('run-walk', buildDetail('runWalk', { phase: 'foundation' })),
  createSessionState('retest', buildDetail('test')),
  createSessionState(
    'race',
    buildDetail('race', { phase: 'taper', raceSplits: buildRaceSplits() }),
  ),
  createSessionState('done', buildDetail('easy', { status: 'done', workoutId: PLAN_ID })),
  createSessionState('skipped', buildDetail('long', { status: 'skipped' })),
  createSessionState(
    'missed',
    buildDetail('easy', { status: 'missed', scheduledDate: '2027-01-11' }),
  ),
  createSessionState('menu', buildDetail(), {
    play: ({ pressControl }) => pressControl('Change this session'),
  }),
  createSessionState('move', buildDetail(), {
    play: ({ pressControl }) => pressControl('Move or swap'),
  }),
  createSessionState('move-refused', buildDetail(), {
    records: {
      'POST /sessions/{sessionId}/move': {
        isMoved: false,
        reason: { code: 'moveHardDays' },
        betterDate: '2027-01-14',
      },
    },
    async play({ pressControl }) {
      await pressControl('Move or swap');
      await pressControl('Saturday');
    },
  }),
  createSessionState('move-empty', buildDetail(), {
    records: { 'GET /sessions/{sessionId}/move-options': { items: [] } },
    play: ({ pressControl }) => pressControl('Move or swap'),
  }),
  createSessionState('move-error', buildDetail(), {
    records: { 'GET /sessions/{sessionId}/move-options': buildErrorRecord() },
    play: ({ pressControl }) => pressControl('Move or swap'),
  }),
  createSessionState('skip', buildDetail(), {
    async play({ pressControl }) {
      await pressControl('Change this session');
      await pressControl('Skip');
    },
  }),
  createSessionState('offline', buildDetail(), { play: goOffline }),
  createSessionState('loading', PENDING, { records: { 'GET /home': PENDING } }),
  createSessionState('error', buildErrorRecord(), { records: { 'GET /home': PENDING } }),
];

export const states = [
  ...homeStates,
  ...sessionStates,
  createMonthState('current', buildPlan({ previousPlanId: PLAN_ID })),
  createMonthState('limited', buildPlan({ reasons: [{ code: 'volumeLimited' }] })),
  createMonthState('no-plan', NO_PLAN),
  createMonthState('loading', PENDING),
  createMonthState('error', buildErrorRecord()),
  { ...createMonthState('offline', buildPlan()), play: goOffline },
  createSeasonState('race', buildSeasonOverview()),
  createSeasonState(
    'too-near',
    buildSeasonOverview({
      assessment: buildAssessment({
        raceDate: '2027-04-18',
        targetTimeSec: 2700,
        verdict: 'outOfReach',
        isDateTooNear: true,
        earliestRaceDate: '2027-05-09',
      }),
    }),
  ),
  createSeasonState(
    'walking',
    buildSeasonOverview({
      weeks: foundationWeeks,
      zones: [],
      predictions: [],
      assessment: undefined,
    }),
  ),
  createSeasonState('loading', PENDING),
  createSeasonState('no-plan', NO_PLAN),
  createSeasonState('error', buildErrorRecord()),
  { ...createSeasonState('offline', buildSeasonOverview()), play: goOffline },
];
