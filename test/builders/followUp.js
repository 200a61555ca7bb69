import { addDays } from 'date-fns/addDays';
import { formatDate } from '../../src/format/time';
import { NOW_MS } from './account';
import { buildMonthOutline, buildPlanOverview } from './plan';

const getDateFromToday = dayCount => formatDate(addDays(NOW_MS, dayCount), 'iso');

/** @returns {import('../../src/data/generated/schema').MonthReview} 14 of 17 sessions, so +10 %. */
export function buildMonthReview(overrides) {
  const weeks = [
    [4, 4],
    [3, 4],
    [4, 4],
    [2, 4],
    [1, 1],
  ];
  return {
    plan: buildPlanOverview({
      monthIndex: 1,
      startDate: '2026-12-12',
      endDate: '2027-01-11',
      status: 'superseded',
    }),
    doneCount: 14,
    plannedCount: 17,
    completionPercent: 82,
    runSec: 39240,
    distanceM: 98400,
    longestRunSec: 4320,
    startMasKmh: 12.8,
    endMasKmh: 13.2,
    weeks: weeks.map(([doneCount, plannedCount]) => ({ doneCount, plannedCount })),
    reasons: [{ code: 'volumeRaised', params: { completionPercent: 82 } }],
    nextMonth: buildMonthOutline(),
    isLocked: false,
    ...overrides,
  };
}

/** Returns an entry every fourth day up to today, with a trend that lags the weights. */
export function buildWeightEntries(weightsKg) {
  let trendKg = weightsKg[0];
  return weightsKg.map((weightKg, index) => {
    trendKg += (weightKg - trendKg) / 3;
    return { date: getDateFromToday(4 * (index + 1 - weightsKg.length)), weightKg, trendKg };
  });
}

export function buildEnergyWeeks(weeklyCalories) {
  // Today is a Wednesday.
  return weeklyCalories.map((calories, index) => ({
    startDate: getDateFromToday(7 * (index + 1 - weeklyCalories.length) - 2),
    calories,
  }));
}

/** @returns {import('../../src/data/generated/schema').WeightLog} */
export function buildWeightLog(overrides) {
  return {
    today: getDateFromToday(0),
    entries: buildWeightEntries([
      78.4, 78.1, 78.6, 77.7, 77.5, 77.9, 77, 76.8, 76.9, 76.2, 76.4, 75.8,
    ]),
    weeklyChangeKg: -0.4,
    energyWeeks: buildEnergyWeeks([820, 1040, 1180, 760, 1260, 1340, 1420, 480]),
    allowsWeightLossWording: true,
    ...overrides,
  };
}
