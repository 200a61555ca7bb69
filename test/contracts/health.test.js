import { IMPLEMENTATIONS } from './implementations';

const RANGE = { fromMs: 0, toMs: 3_600_000 };

async function readAllHeartRate(health, range) {
  const samples = [];
  let pageToken;
  do {
    const page = await health.readHeartRate({ ...range, pageToken });
    samples.push(...page.samples);
    pageToken = page.nextPageToken;
  } while (pageToken);
  return samples;
}

describe.each(IMPLEMENTATIONS)('health: %s', (name, createImplementation) => {
  let health;
  let driver;

  beforeEach(() => {
    const implementation = createImplementation();
    ({ health } = implementation.services);
    ({ driver } = implementation);
  });

  test('the permission is denied until it is requested', async () => {
    expect(await health.getPermission()).toBe('denied');
    expect(await health.requestPermission()).toBe('granted');
  });

  test('a read without permission rejects with permissionDenied', async () => {
    await expect(health.readTotals(RANGE)).rejects.toMatchObject({ code: 'permissionDenied' });
  });

  test('without a health store a request is denied and a read is unavailable', async () => {
    driver.setHealth({ isAvailable: false });
    expect(await health.requestPermission()).toBe('denied');
    await expect(health.readTotals(RANGE)).rejects.toMatchObject({ code: 'unavailable' });
  });

  describe('with permission', () => {
    beforeEach(() => health.requestPermission());

    test('paging returns every heart-rate sample once, oldest first', async () => {
      const heartRateSamples = Array.from({ length: 2500 }, (_, n) => ({
        atMs: n * 1000,
        bpm: 150,
      }));
      driver.setHealth({ heartRateSamples });
      const samples = await readAllHeartRate(health, RANGE);
      expect(samples.map(({ atMs, bpm }) => ({ atMs, bpm }))).toEqual(heartRateSamples);
    });

    test('totals are those of the store', async () => {
      driver.setHealth({ totals: { steps: 5000, calories: 320 } });
      expect(await health.readTotals(RANGE)).toEqual({ steps: 5000, calories: 320 });
    });

    test('a total without data is absent, not zero', async () => {
      driver.setHealth({ totals: { steps: 5000 } });
      expect(await health.readTotals(RANGE)).toEqual({ steps: 5000 });
    });

    test('a run session has its times and distance', async () => {
      const session = { id: 'run-1', startedAtMs: 60_000, endedAtMs: 1_860_000, distanceM: 5200 };
      driver.setHealth({ runSessions: [session] });
      expect(await health.readRunSessions(RANGE)).toEqual([
        { ...session, source: expect.any(String) },
      ]);
    });
  });
});
