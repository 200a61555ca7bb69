// Month 2 of a 10 km plan, seen on Wednesday 13 January 2027.
import { addCalendarDays } from '../../src/format/plan';
import { buildSession, PLAN_ID } from './session';
import { buildAssessment, buildPredictions, buildZones } from './training';

const TODAY = '2027-01-13';
const MONDAY = '2027-01-11';

export function buildPlanOverview(overrides) {
  return {
    id: PLAN_ID,
    goal: 'performance',
    level: 3,
    monthIndex: 2,
    startDate: '2027-01-06',
    endDate: '2027-02-05',
    status: 'active',
    weeklyRunSec: 10800,
    reasons: [],
    ...overrides,
  };
}

/** Returns the four sessions of the week `weekOffset` weeks from this one; past ones are done. */
export function buildWeekSessions(weekOffset = 0, overrides = {}) {
  const qualityName = weekOffset % 2 === 0 ? 'intervals' : 'threshold';
  return ['easy', qualityName, 'hybrid', 'long'].map((templateName, index) => {
    const scheduledDate = addCalendarDays(MONDAY, 7 * weekOffset + 2 * index);
    const status = scheduledDate < TODAY ? 'done' : 'planned';
    return buildSession(templateName, { scheduledDate, status, ...overrides });
  });
}

export function buildHomeWeek(sessions = buildWeekSessions()) {
  return {
    startDate: MONDAY,
    doneCount: sessions.filter(session => session.status === 'done').length,
    plannedCount: sessions.length,
    sessions,
  };
}

/** @returns {import('../../src/data/generated/schema').Home} */
export function buildHome(overrides) {
  return {
    today: TODAY,
    state: 'active',
    xp: 3480,
    streakWeeks: 6,
    masKmh: 13.2,
    plan: buildPlanOverview(),
    week: buildHomeWeek(),
    nextSession: buildSession(),
    prompts: [],
    ...overrides,
  };
}

/** @param {'noPlan' | 'paused' | 'locked'} state */
export function buildInactiveHome(state, overrides) {
  const stateFields = {
    noPlan: { plan: undefined, masKmh: undefined, xp: 0, streakWeeks: 0 },
    paused: { pause: { reason: 'illness', startDate: MONDAY } },
    locked: {
      plan: buildPlanOverview({ monthIndex: 1, status: 'completed' }),
      lockedMonth: buildMonthOutline(),
    },
  }[state];
  const week = buildHomeWeek([]);
  return buildHome({ state, week, nextSession: undefined, ...stateFields, ...overrides });
}

/** @returns {import('../../src/data/generated/schema').Plan} */
export function buildPlan(overrides) {
  const overview = buildPlanOverview(overrides);
  const sessions = [-1, 0, 1, 2, 3]
    .flatMap(weekOffset => buildWeekSessions(weekOffset, { isRecoveryWeek: weekOffset === 2 }))
    .filter(({ scheduledDate: date }) => date >= overview.startDate && date <= overview.endDate);
  const { doneCount, plannedCount } = buildHomeWeek(sessions);
  return { today: TODAY, doneCount, plannedCount, sessions, ...overview };
}

/** @returns {import('../../src/data/generated/schema').MonthOutline} */
export function buildMonthOutline(overrides) {
  const weeks = [198, 208, 218, 168].map((minutes, index) => ({
    phase: 'build',
    runSec: minutes * 60,
    isRecoveryWeek: index === 3,
    sessionTypes: ['easy', ['threshold', 'intervals', 'threshold', 'tempo'][index], 'easy', 'long'],
  }));
  return { monthIndex: 2, weeklyRunSec: 11880, weeks, ...overrides };
}

/** Returns the 15 weeks up to a race on 18 April. */
function buildTrainingWeeks() {
  const weekMinutes = [170, 180, 189, 153, 190, 198, 208, 168, 218, 229, 240, 185, 240, 251, 96];
  const weekCounts = { base: 6, build: 5, peak: 3, taper: 1 };
  const phases = Object.entries(weekCounts).flatMap(([phase, count]) => Array(count).fill(phase));
  return weekMinutes.map((minutes, index) => ({
    startDate: addCalendarDays(MONDAY, 7 * (index - 1)),
    phase: phases[index],
    runSec: minutes * 60,
    longestRunSec: Math.round(minutes * 0.36) * 60,
    isRecoveryWeek: index % 4 === 3,
    hasRace: phases[index] === 'taper',
  }));
}

/** @returns {import('../../src/data/generated/schema').MoveOption[]} For today's intervals. */
export function buildMoveOptions() {
  const [, , hybrid] = buildWeekSessions();
  return [
    { date: '2027-01-14', isAllowed: true },
    { date: '2027-01-15', isAllowed: true, swapSession: hybrid },
    { date: '2027-01-16', isAllowed: false, reason: { code: 'moveHardDays' } },
    { date: '2027-01-18', isAllowed: false, reason: { code: 'moveHardDays' } },
  ];
}

/** @returns {import('../../src/data/generated/schema').SeasonOverview} */
export function buildSeasonOverview(overrides) {
  return {
    today: TODAY,
    masKmh: 13.2,
    weeks: buildTrainingWeeks(),
    zones: buildZones(),
    predictions: buildPredictions(),
    assessment: buildAssessment({ raceDate: '2027-04-18' }),
    ...overrides,
  };
}

export function buildSessionLesson(overrides) {
  const title = 'Find your cadence';
  return { id: 'find-your-cadence', title, readingMinutes: 3, xp: 20, isDone: false, ...overrides };
}

/** Returns ten even kilometres of a 53:30 race. */
export function buildRaceSplits() {
  return Array.from({ length: 10 }, (_, index) => ({
    distanceM: 1000 * (index + 1),
    elapsedSec: 321 * (index + 1),
    paceSecPerKm: 321,
  }));
}
