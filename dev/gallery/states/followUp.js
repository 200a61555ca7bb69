import {
  buildEnergyWeeks,
  buildMonthReview,
  buildWeightEntries,
  buildWeightLog,
} from '../../../test/builders/followUp';
import { buildInactiveHome, buildMonthOutline } from '../../../test/builders/plan';
import { buildErrorRecord, PENDING, UNREACHABLE } from '../../api/memoryApi';

export const defaultRecords = {
  'GET /month-review': buildMonthReview(),
  'PUT /month-review/seen': null,
  'GET /weights': buildWeightLog(),
};

const createStateBuilder = (prefix, screen, route) => (name, record, play) => ({
  name: `${prefix}${name}`,
  screen,
  records: record ? { [route]: record } : {},
  play,
});
const buildReviewState = createStateBuilder('month-review', 'MonthReview', 'GET /month-review');
const buildCheckInState = createStateBuilder('check-in', 'CheckIn', 'POST /check-ins');
const buildPauseState = createStateBuilder('pause-plan', 'PausePlan', 'GET /home');
const buildWeightState = createStateBuilder('weight-log', 'WeightLog', 'GET /weights');

const goOffline = ({ services }) => services.network.setOnline(false);
const pressControls =
  (...names) =>
  async ({ pressControl }) => {
    for (const name of names) {
      await pressControl(name);
    }
  };

const loweredReview = buildMonthReview({
  doneCount: 5,
  plannedCount: 12,
  completionPercent: 41,
  endMasKmh: 12.8,
  weeks: [3, 1, 0, 1].map(doneCount => ({ doneCount, plannedCount: 3 })),
  reasons: [{ code: 'volumeLowered', params: { completionPercent: 41 } }],
  nextMonth: buildMonthOutline({ weeklyRunSec: 9720 }),
});
const symptomsPause = { reason: 'symptoms', startDate: '2027-01-04' };

export const states = [
  buildReviewState(''),
  buildReviewState('-locked', buildMonthReview({ isLocked: true, endMasKmh: 12.8 })),
  buildReviewState('-lowered', loweredReview),
  buildReviewState('-empty', buildErrorRecord(404, 'review_not_found')),
  buildReviewState('-loading', PENDING),
  buildReviewState('-error', buildErrorRecord()),
  buildReviewState('-offline', undefined, goOffline),

  buildCheckInState('', undefined, pressControls('Okay')),
  { ...buildCheckInState('-idle'), params: { idleDayCount: 9 } },
  buildCheckInState('-pain', undefined, pressControls('Knee', 'I had chest pain')),
  { ...buildCheckInState('-symptoms', UNREACHABLE), params: { hasWarningSymptoms: true } },
  ...['keepGoing', 'easeOff', 'painAdjusted', 'rest', 'emergency'].map(advice =>
    buildCheckInState(`-advice-${advice}`, { advice }, pressControls('Check in')),
  ),

  buildPauseState(''),
  buildPauseState('-end-date', undefined, pressControls('Travel', 'I know when')),
  buildPauseState('-paused', buildInactiveHome('paused')),
  buildPauseState('-symptoms', buildInactiveHome('paused', { pause: symptomsPause })),
  buildPauseState('-no-plan', buildInactiveHome('noPlan')),
  buildPauseState('-loading', PENDING),
  buildPauseState('-error', buildErrorRecord()),

  buildWeightState(''),
  buildWeightState(
    '-first-entry',
    buildWeightLog({ entries: buildWeightEntries([78.4]), weeklyChangeKg: undefined }),
  ),
  buildWeightState(
    '-fast-loss',
    buildWeightLog({ entries: buildWeightEntries([80, 79, 78.4, 77.1]), weeklyChangeKg: -1.6 }),
  ),
  buildWeightState(
    '-empty',
    buildWeightLog({
      entries: [],
      weeklyChangeKg: undefined,
      energyWeeks: buildEnergyWeeks(Array(8).fill(0)),
    }),
  ),
  buildWeightState('-add', undefined, async ({ pressControl, fillField }) => {
    await pressControl('Add weight');
    await fillField('Weight', '7,2,5');
    await pressControl('Save');
  }),
  buildWeightState('-edit', undefined, pressControls('Saturday 9 Jan')),
  buildWeightState('-loading', PENDING),
  buildWeightState('-error', buildErrorRecord()),
  buildWeightState('-offline', undefined, goOffline),
];
