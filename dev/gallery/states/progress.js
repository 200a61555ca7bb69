import { buildUser } from '../../../test/builders/account';
import {
  buildInsightWeeks,
  buildPersonalRecord,
  buildProgress,
  buildProgressInsights,
  buildProgressTest,
  buildProgressWeeks,
} from '../../../test/builders/progress';
import { buildErrorRecord, PENDING } from '../../api/memoryApi';

const WEEK_MULTIPLIERS = [1.1, 1.05, 1, 0.8];

/** Maps each week's age, and its volume relative to the current week, to that week's values. */
function mapWeeks(weekCount, buildWeek) {
  return Array.from({ length: weekCount }, (_, index) => {
    const age = weekCount - 1 - index;
    return buildWeek(age, (WEEK_MULTIPLIERS[age % 4] * 0.975 ** age) / 1.1);
  });
}

function buildTrainedProgress(weekCount, overrides) {
  const weeks = mapWeeks(weekCount, (age, volume) => ({
    distanceM: Math.round(24600 * volume),
    durationSec: Math.round(10800 * volume),
    workoutCount: 4,
    calories: Math.round(1520 * volume),
    easyRunHr: age === 5 ? undefined : 141 + Math.round(age ** 0.8 + ((age * 7) % 3)),
    weightKg: 62 + 0.12 * age + 0.2 * (age % 2),
    xpEarned: Math.round(280 * volume),
    totalXp: Math.round(3480 * 0.93 ** age),
  }));
  return buildProgress({
    tests: [
      buildProgressTest('2026-10-13', 12),
      buildProgressTest('2026-11-12', 12.5),
      buildProgressTest('2026-12-12', 12.7),
      buildProgressTest('2027-01-09', 13.2),
    ],
    weeks: buildProgressWeeks(weeks),
    records: [
      buildPersonalRecord({ distance: '1k', durationSec: 266, paceSecPerKm: 266 }),
      buildPersonalRecord(),
      buildPersonalRecord({ distance: '10k', durationSec: 3290, paceSecPerKm: 329 }),
    ],
    plannedDistanceM: 26000,
    ...overrides,
  });
}

function buildTrainedInsights({ params }) {
  const weeks = mapWeeks(params.weekCount, (age, volume) => ({
    plannedRunSec: Math.round(10800 * volume),
    runSec: Math.round(10800 * volume * [0.55, 1, 0.9, 1, 0.7][age % 5]),
    trainingLoad: Math.round(410 * volume),
    heldCellCount: Math.round(96 * 0.9 ** age) + 6 * (age % 3),
    gainedCellCount: 18,
    lostCellCount: 7,
  }));
  return buildProgressInsights({
    weeks: buildInsightWeeks(weeks),
    zoneDurations: {
      recoverySec: 14400,
      easySec: 73000,
      tempoSec: 9200,
      thresholdSec: 5400,
      intervalsSec: 3300,
    },
    predictions: [
      { distance: '5k', distanceM: 5000, timeSec: 1518, fastSec: 1492, slowSec: 1546 },
      { distance: '10k', distanceM: 10000, timeSec: 3222, fastSec: 3135, slowSec: 3316 },
      { distance: '21k', distanceM: 21097.5, timeSec: 7290, fastSec: 6998, slowSec: 7614 },
      { distance: '42k', distanceM: 42195, timeSec: 15640, fastSec: 14790, slowSec: 16610 },
    ],
  });
}

function buildRecords(overrides) {
  return {
    'GET /progress': ({ params }) => buildTrainedProgress(params.weekCount, overrides),
    'GET /progress/insights': buildTrainedInsights,
  };
}

export const defaultRecords = buildRecords();

const premiumRecords = buildRecords({ hasInsights: true });
const firstWeek = {
  distanceM: 3200,
  durationSec: 1500,
  workoutCount: 1,
  xpEarned: 82,
  totalXp: 82,
};

function scrollTo(text) {
  return ({ scrollToText }) => scrollToText(text);
}

const progressStates = [
  { name: 'progress' },
  { name: 'progress-four-weeks', play: ({ pressControl }) => pressControl('4 weeks') },
  {
    name: 'progress-year-imperial',
    user: buildUser({ units: 'imperial' }),
    play: ({ pressControl }) => pressControl('Year'),
  },
  { name: 'progress-trends', play: scrollTo('Workout history') },
  { name: 'progress-locked', play: scrollTo('Personal records') },
  {
    name: 'progress-weight',
    records: buildRecords({ hasWeightGoal: true }),
    play: scrollTo('Workout history'),
  },
  { name: 'progress-insights', records: premiumRecords, play: scrollTo('Insights') },
  { name: 'progress-predictions', records: premiumRecords, play: scrollTo('Predicted race times') },
  {
    name: 'progress-insights-empty',
    records: { ...premiumRecords, 'GET /progress/insights': buildProgressInsights() },
    play: scrollTo('Insights'),
  },
  {
    name: 'progress-insights-error',
    records: { ...premiumRecords, 'GET /progress/insights': buildErrorRecord() },
    play: scrollTo('Insights'),
  },
  { name: 'progress-empty', records: { 'GET /progress': buildProgress() } },
  {
    name: 'progress-first-week',
    records: {
      'GET /progress': buildProgress({
        tests: [buildProgressTest('2027-01-11', 10.4)],
        weeks: buildProgressWeeks([...Array(12).fill({}), { ...firstWeek, easyRunHr: 152 }]),
        plannedDistanceM: 11000,
      }),
    },
  },
  { name: 'progress-loading', records: { 'GET /progress': PENDING } },
  { name: 'progress-error', records: { 'GET /progress': buildErrorRecord() } },
  { name: 'progress-offline', play: ({ services }) => services.network.setOnline(false) },
];

/** @type {import('../playTools').GalleryState[]} */
export const states = progressStates.map(state => ({ ...state, screen: 'Progress' }));
