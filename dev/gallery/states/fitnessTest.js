import { updatePreferences } from '../../../src/data/preferencesSlice';
import { getUserRecordings } from '../../../src/data/recording/getUserRecordings';
import { USER_ID } from '../../../test/builders/account';
import { buildRecordingPlan, createSimulatedRunner } from '../../../test/builders/recording';
import {
  buildAssessment,
  buildEligibility,
  buildFitnessTest,
  buildInvalidTest,
  buildRetest,
  buildTestSummary,
  TEST_ID,
} from '../../../test/builders/training';
import { buildErrorRecord, PENDING, UNREACHABLE } from '../../api/memoryApi';

const ELIGIBILITY_ROUTE = 'GET /tests/eligibility';
const TEST_ROUTE = 'GET /tests/{testId}';
const SPEED_KMH = 13.2;
const LAST_STRETCH_SEC = 10;

export const defaultRecords = {
  [ELIGIBILITY_ROUTE]: buildEligibility(),
  [TEST_ROUTE]: buildRetest(),
};

function buildIntroState(name, record, play) {
  return {
    name: `test-intro${name}`,
    screen: 'TestIntro',
    records: { [ELIGIBILITY_ROUTE]: record },
    play,
  };
}

function buildResultState(name, record, play) {
  const records = { [TEST_ROUTE]: record };
  return {
    name: `test-result${name}`,
    screen: 'TestResult',
    params: { testId: TEST_ID },
    records,
    play,
  };
}

/** Returns a `play` that starts the test and runs for `durationSec` after the countdown. */
function runTest(durationSec, thenPlay) {
  return async tools => {
    const { services, store, pressControl, waitForIdle } = tools;
    const runner = createSimulatedRunner(services);
    store.dispatch(updatePreferences({ isHealthSyncEnabled: true }));
    await waitForIdle();
    runner.standStill(3);
    await waitForIdle();
    await pressControl('Start the test');
    runner.waitForCountdown();
    // Heart rate is read asynchronously, so it needs a pause between two stretches.
    for (const stretchSec of [durationSec - LAST_STRETCH_SEC, LAST_STRETCH_SEC]) {
      runner.runNorth(stretchSec, SPEED_KMH, { heartRateBpm: 176 });
      await waitForIdle();
    }
    await thenPlay?.(tools);
  };
}

function standStill(accuracyM, thenPlay) {
  return async tools => {
    await tools.waitForIdle();
    createSimulatedRunner(tools.services).runNorth(3, 0, { accuracyM });
    await tools.waitForIdle();
    await thenPlay?.(tools);
  };
}

const allowHealth = services => services.health.setPermission('granted');
const pressControl = name => tools => tools.pressControl(name);
const testRun = { screen: 'TestRun', prepare: allowHealth };

export const states = [
  buildIntroState('', buildEligibility()),
  buildIntroState(
    '-retest',
    buildEligibility({ hasPlan: true, lastTest: buildTestSummary(), openTestId: TEST_ID }),
  ),
  buildIntroState('-not-cleared', buildEligibility({ reason: 'notCleared' })),
  buildIntroState('-pregnant', buildEligibility({ reason: 'pregnant', hasPlan: true })),
  buildIntroState('-symptoms', buildEligibility({ reason: 'symptoms', hasPlan: true })),
  buildIntroState(
    '-quota',
    buildEligibility({
      reason: 'quotaUsed',
      availableOn: '2027-02-03',
      lastTest: buildTestSummary({ takenOn: '2027-01-04' }),
      hasPlan: true,
    }),
  ),
  buildIntroState('-loading', PENDING),
  buildIntroState('-error', buildErrorRecord()),
  buildIntroState('-offline', buildEligibility(), ({ services }) =>
    services.network.setOnline(false),
  ),

  { ...testRun, name: 'test-run-searching' },
  { ...testRun, name: 'test-run-weak-signal', play: standStill(40) },
  { ...testRun, name: 'test-run-ready', play: standStill(5) },
  { ...testRun, name: 'test-run-countdown', play: standStill(5, pressControl('Start the test')) },
  { ...testRun, name: 'test-run-live', play: runTest(146) },
  { ...testRun, name: 'test-run-last-minute', play: runTest(322) },
  { ...testRun, name: 'test-run-stop', play: runTest(80, pressControl('Stop')) },
  {
    name: 'test-run-permission',
    screen: 'TestRun',
    prepare: services => services.permissions.setStatus('location', 'blocked'),
  },
  {
    ...testRun,
    name: 'test-run-busy',
    play: ({ services }) => getUserRecordings(services, USER_ID).start(buildRecordingPlan()),
  },

  buildResultState('', buildRetest()),
  buildResultState(
    '-first',
    buildFitnessTest({
      avgHr: undefined,
      assessment: buildAssessment({
        verdict: 'outOfReach',
        targetTimeSec: 2700,
        isDateTooNear: true,
        earliestRaceDate: '2027-03-14',
      }),
    }),
    tools => tools.scrollToText('Your training paces'),
  ),
  buildResultState(
    '-confirm',
    buildRetest({ requiresConfirmation: true, previousTest: buildTestSummary({ masKmh: 11 }) }),
    pressControl('Save result'),
  ),
  buildResultState('-discard', buildRetest(), pressControl('Discard')),
  buildResultState('-poor-gps', buildInvalidTest('poorGps', { accurateFixPercent: 62 })),
  buildResultState('-too-slow', buildInvalidTest('tooSlow', { distanceM: 540 })),
  buildResultState('-too-fast', buildInvalidTest('tooFast')),
  buildResultState('-loading', PENDING),
  buildResultState('-error', buildErrorRecord()),
  ...Object.entries({
    measuring: PENDING,
    offline: UNREACHABLE,
    refused: buildErrorRecord(403, 'test_not_allowed'),
  }).map(([name, record]) => ({
    ...testRun,
    name: `test-result-${name}`,
    records: { 'PUT /tests/{testId}': record },
    play: runTest(361, async ({ services, waitForIdle }) => {
      // Lets the HTTP client use up its retries.
      for (let attempt = 0; attempt < 4; attempt += 1) {
        services.clock.advance(1000);
        await waitForIdle();
      }
    }),
  })),
];
