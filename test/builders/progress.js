import { subWeeks } from 'date-fns/subWeeks';
import { formatDate } from '../../src/format/time';

const CURRENT_WEEK_START = new Date(2027, 0, 11);

function getWeekStart(index, weekCount) {
  return formatDate(subWeeks(CURRENT_WEEK_START, weekCount - 1 - index), 'iso');
}

/** Builds one week for each set of overrides, the last being the current week. */
export function buildProgressWeeks(overridesByWeek) {
  return overridesByWeek.map((overrides, index) => ({
    startDate: getWeekStart(index, overridesByWeek.length),
    distanceM: 0,
    durationSec: 0,
    workoutCount: 0,
    calories: 0,
    xpEarned: 0,
    totalXp: 0,
    ...overrides,
  }));
}

/** Builds one week for each set of overrides, the last being the current week. */
export function buildInsightWeeks(overridesByWeek) {
  return overridesByWeek.map((overrides, index) => ({
    startDate: getWeekStart(index, overridesByWeek.length),
    plannedRunSec: 0,
    runSec: 0,
    trainingLoad: 0,
    heldCellCount: 0,
    gainedCellCount: 0,
    lostCellCount: 0,
    ...overrides,
  }));
}

export function buildProgressTest(takenOn, masKmh) {
  return { takenOn, masKmh, vo2max: 3.5 * masKmh };
}

export function buildPersonalRecord(overrides) {
  return {
    distance: '5k',
    durationSec: 1530,
    paceSecPerKm: 306,
    achievedOn: '2026-12-20',
    workoutId: '22222222-2222-4222-8222-222222222222',
    ...overrides,
  };
}

/** @returns {import('../../src/data/generated/schema').Progress} That of a new, free runner. */
export function buildProgress(overrides) {
  return {
    tests: [],
    weeks: buildProgressWeeks([{}, {}, {}, {}]),
    records: [],
    plannedDistanceM: 0,
    hasWeightGoal: false,
    hasInsights: false,
    ...overrides,
  };
}

/** @returns {import('../../src/data/generated/schema').ProgressInsights} Those of a new runner. */
export function buildProgressInsights({ zoneDurations, ...overrides } = {}) {
  return {
    weeks: buildInsightWeeks([{}, {}, {}, {}]),
    zoneDurations: {
      recoverySec: 0,
      easySec: 0,
      tempoSec: 0,
      thresholdSec: 0,
      intervalsSec: 0,
      ...zoneDurations,
    },
    predictions: [],
    ...overrides,
  };
}
