import { buildErrorRecord, UNREACHABLE } from '../../../dev/api/memoryApi';
import { NOW_MS } from '../../../test/builders/account';
import { buildHealthSyncRecords } from '../../../test/builders/health';
import { buildEligibility, buildFitnessTest, TEST_ID } from '../../../test/builders/training';
import { buildWorkout } from '../../../test/builders/workout';
import { createTestServices } from '../../../test/createTestServices';
import { healthApi } from '../api/health';
import { updatePreferences } from '../preferencesSlice';

const MINUTE_MS = 60 * 1000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const RUN_START_MS = Date.parse('2027-01-13T07:00:00Z');
const UPLOAD_ROUTE = 'PUT /workouts/{workoutId}';
const ATTACH_ROUTE = 'PUT /workouts/{workoutId}/health';

const workout = buildWorkout({
  startedAt: '2027-01-13T07:00:00Z',
  endedAt: '2027-01-13T07:30:00Z',
});
const watchRun = {
  id: 'watch-run',
  startedAtMs: RUN_START_MS,
  endedAtMs: RUN_START_MS + 30 * MINUTE_MS,
  distanceM: 5012.4,
};

async function setUpSync(records) {
  const { api, services, store } = await createTestServices({
    records: buildHealthSyncRecords({
      [UPLOAD_ROUTE]: workout,
      [ATTACH_ROUTE]: workout,
      ...records,
    }),
  });
  services.health.setPermission('granted');
  store.dispatch(updatePreferences({ isHealthSyncEnabled: true }));
  const getBodies = route => api.getRequests(route).map(request => request.body);
  return {
    api,
    store,
    getBodies,
    health: services.health,
    clock: services.clock,
    runSync: () =>
      store.dispatch(healthApi.endpoints.syncHealth.initiate(undefined, { forceRefetch: true })),
    getImported: field => getBodies('POST /health-samples').flatMap(body => body[field] ?? []),
  };
}

describe('heart rate', () => {
  test('every page is imported, as the mean of each minute', async () => {
    const { health, runSync, getImported } = await setUpSync();
    health.setHeartRateSamples(
      Array.from({ length: 1800 }, (_, second) => ({
        atMs: RUN_START_MS + second * 1000,
        bpm: second % 2 === 0 ? 140 : 150,
      })),
    );

    await runSync();

    expect(getImported('heartRates')).toHaveLength(30);
    expect(getImported('heartRates').at(-1)).toEqual({
      at: '2027-01-13T07:29:00.000Z',
      bpm: 145,
      source: 'Demo Watch',
    });
  });

  test('a later sync continues from the last imported minute', async () => {
    const { api, health, runSync, getImported } = await setUpSync();
    health.setHeartRateSamples(
      [0, 1, 2].map(minute => ({ atMs: RUN_START_MS + minute * MINUTE_MS, bpm: 120 })),
    );
    await runSync();
    api.exchanges.length = 0;
    health.addHeartRateSample({ atMs: RUN_START_MS + 3 * MINUTE_MS, bpm: 130 });

    await runSync();

    expect(getImported('heartRates').map(sample => sample.at.slice(11, 16))).toEqual([
      '07:02',
      '07:03',
    ]);
  });

  test('samples that failed to upload are sent by the next sync', async () => {
    const { api, health, runSync, getImported } = await setUpSync({
      'POST /health-samples': UNREACHABLE,
    });
    health.setHeartRateSamples([{ atMs: NOW_MS - 6 * DAY_MS, bpm: 60 }]);
    expect((await runSync()).error.code).toBe('network_unreachable');
    api.exchanges.length = 0;
    api.setRecord('POST /health-samples', null);

    await runSync();

    expect(getImported('heartRates')).toHaveLength(1);
  });

  test('impossible values are dropped', async () => {
    const { health, runSync, getImported } = await setUpSync();
    health.setHeartRateSamples([0, 142, 999].map(bpm => ({ atMs: RUN_START_MS, bpm })));

    await runSync();

    expect(getImported('heartRates').map(sample => sample.bpm)).toEqual([142]);
  });
});

describe('totals', () => {
  const phoneAndWatchRecords = [
    { atMs: RUN_START_MS, steps: 4800, source: 'Phone' },
    { atMs: RUN_START_MS, steps: 5000, calories: 320 },
  ];

  test('a day with two sources has the store’s aggregate in every sync', async () => {
    const { health, runSync, getImported } = await setUpSync();
    health.setActivityRecords(phoneAndWatchRecords);

    await runSync();
    await runSync();

    const expected = { date: '2027-01-13', steps: 5000, calories: 320 };
    expect(getImported('dailyTotals')).toEqual([expected, expected]);
  });

  test('a workout with two sources gets the store’s aggregate, once', async () => {
    const { health, runSync, getBodies } = await setUpSync({
      'GET /workouts': { items: [workout] },
    });
    health.setActivityRecords(phoneAndWatchRecords);

    await runSync();
    await runSync();

    expect(getBodies(ATTACH_ROUTE)).toEqual([{ steps: 5000, calories: 320 }]);
  });

  test('after a long absence, the days since the last sync are caught up', async () => {
    const { health, clock, runSync, getImported } = await setUpSync();
    await runSync();
    health.setActivityRecords([{ atMs: NOW_MS + DAY_MS, steps: 7000 }]);
    clock.setNow(NOW_MS + 20 * DAY_MS);

    await runSync();

    expect(getImported('dailyTotals')).toEqual([{ date: '2027-01-14', steps: 7000 }]);
  });
});

describe('workouts and tests', () => {
  test('heart rate that arrives after a sync is attached by the next', async () => {
    const { health, runSync, getBodies } = await setUpSync({
      'GET /workouts': { items: [workout] },
    });
    await runSync();
    health.addHeartRateSample({ atMs: RUN_START_MS + 10000, bpm: 148 });

    await runSync();

    expect(getBodies(ATTACH_ROUTE)).toEqual([{ heartRate: { offsetMs: [10000], bpm: [148] } }]);
  });

  test('paging through the history stops at the first old workout', async () => {
    const oldWorkout = buildWorkout({
      startedAt: '2026-12-01T07:00:00Z',
      endedAt: '2026-12-01T07:30:00Z',
    });
    const { api, runSync } = await setUpSync({
      'GET /workouts': ({ params }) => ({
        items: [params.cursor ? oldWorkout : workout],
        nextCursor: 'more',
      }),
    });

    await runSync();

    expect(api.getRequests('GET /workouts')).toHaveLength(2);
  });

  test('a test gets the mean heart rate of its own six minutes', async () => {
    const fitnessTest = buildFitnessTest({ type: '6min', takenAt: '2027-01-13T07:06:00Z' });
    const { health, runSync, getBodies } = await setUpSync({
      'GET /tests/eligibility': buildEligibility({ openTestId: TEST_ID }),
      'GET /tests/{testId}': fitnessTest,
      'PUT /tests/{testId}/heart-rate': fitnessTest,
    });
    health.setHeartRateSamples([
      { atMs: RUN_START_MS - MINUTE_MS, bpm: 90 },
      { atMs: RUN_START_MS + MINUTE_MS, bpm: 170 },
      { atMs: RUN_START_MS + 5 * MINUTE_MS, bpm: 186 },
    ]);

    await runSync();

    expect(getBodies('PUT /tests/{testId}/heart-rate')).toEqual([{ avgHr: 178 }]);
  });
});

describe('watch runs', () => {
  test('a run is uploaded once, as a watch workout', async () => {
    const { health, runSync, getBodies } = await setUpSync();
    health.setRunSessions([watchRun]);

    await runSync();
    await runSync();

    expect(getBodies(UPLOAD_ROUTE)).toEqual([
      {
        source: 'watch',
        endedAt: '2027-01-13T07:30:00.000Z',
        sentAt: '2027-01-13T09:41:00.000Z',
        elapsedMs: 1800000,
        distanceM: 5012,
      },
    ]);
  });

  test('a run keeps its workout id after the checkpoint is lost', async () => {
    const { api, health, store, runSync } = await setUpSync();
    health.setRunSessions([watchRun]);
    await runSync();
    store.dispatch(updatePreferences({ healthSyncCheckpoint: {} }));

    await runSync();

    const [first, second] = api.getRequests(UPLOAD_ROUTE);
    expect(second.path).toBe(first.path);
  });

  test('a refused run does not block the rest of the sync', async () => {
    const { health, runSync, getImported } = await setUpSync({
      [UPLOAD_ROUTE]: buildErrorRecord(400, 'validation_failed'),
    });
    health.setRunSessions([watchRun]);
    health.setActivityRecords([{ atMs: RUN_START_MS, steps: 5000 }]);

    await runSync();

    expect(getImported('dailyTotals')).toHaveLength(1);
  });

  test('a run of a few seconds is ignored', async () => {
    const { health, runSync, getBodies } = await setUpSync();
    health.setRunSessions([{ ...watchRun, endedAtMs: RUN_START_MS + 8000 }]);

    await runSync();

    expect(getBodies(UPLOAD_ROUTE)).toEqual([]);
  });
});

test('nothing more is sent once the runner turns the sync off', async () => {
  const { api, health, store, runSync, getImported } = await setUpSync();
  health.setActivityRecords([{ atMs: RUN_START_MS, steps: 5000 }]);
  api.setRecord('GET /workouts', () => {
    store.dispatch(updatePreferences({ isHealthSyncEnabled: false }));
    return { items: [] };
  });

  await runSync();

  expect(getImported('dailyTotals')).toEqual([]);
});
