import { device } from '../../../test/nativeModules';

import * as healthKit from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';
import * as healthConnect from 'react-native-health-connect';

import { createHealthConnect } from './healthConnect';
import { createHealthKit } from './healthKit';

const RANGE = { fromMs: 0, toMs: 3_600_000 };
const RUN = { id: 'run', startedAtMs: 1000, endedAtMs: 2000, distanceM: 5000 };

beforeEach(() => {
  device.health.isAuthorized = true;
});

describe('Health Connect', () => {
  const health = createHealthConnect();

  test('requests read access only', async () => {
    await health.requestPermission();
    const [permissions] = healthConnect.requestPermission.mock.calls[0];
    expect(new Set(permissions.map(({ accessType }) => accessType))).toEqual(new Set(['read']));
  });

  test('reports a provider that needs an update', async () => {
    healthConnect.getSdkStatus.mockResolvedValueOnce(2);
    expect(await health.getAvailability()).toBe('needsUpdate');
  });

  test('opens the store listing when the provider needs an update', async () => {
    healthConnect.getSdkStatus.mockResolvedValueOnce(2);
    await health.openSettings();
    expect(Linking.openURL).toHaveBeenCalledWith(expect.stringMatching(/^market:/));
  });

  test('reads only the types that the user granted', async () => {
    device.health.totals = { steps: 5000, calories: 320 };
    healthConnect.getGrantedPermissions.mockResolvedValueOnce([{ recordType: 'Steps' }]);
    expect(await health.readTotals(RANGE)).toEqual({ steps: 5000 });
  });

  test('omits sessions that are not runs', async () => {
    device.health.runSessions = [RUN, { ...RUN, id: 'ride', exerciseType: 8 }];
    expect((await health.readRunSessions(RANGE)).map(({ id }) => id)).toEqual(['run']);
  });

  test("takes a run's distance from the app that recorded it", async () => {
    device.health.runSessions = [RUN];
    await health.readRunSessions(RANGE);
    expect(healthConnect.aggregateRecord.mock.calls[0][0]).toMatchObject({
      recordType: 'Distance',
      dataOriginFilter: ['com.example.watch'],
    });
  });

  test.each([
    ['PERMISSION_ERROR', 'permissionDenied'],
    ['SERVICE_UNAVAILABLE', 'unavailable'],
    ['IO_EXCEPTION', 'failed'],
  ])('library error %s becomes %s', async (libraryCode, code) => {
    healthConnect.readRecords.mockRejectedValueOnce({ code: libraryCode });
    await expect(health.readHeartRate(RANGE)).rejects.toMatchObject({ code });
  });
});

describe('HealthKit', () => {
  const health = createHealthKit();

  test('never queries before authorization was requested', async () => {
    device.health.isAuthorized = false;
    await expect(health.readHeartRate(RANGE)).rejects.toThrow();
    expect(healthKit.queryQuantitySamples).not.toHaveBeenCalled();
  });

  test("names each unit instead of using the user's preference", async () => {
    await health.readHeartRate(RANGE);
    await health.readTotals(RANGE);
    const { queryQuantitySamples, queryStatisticsForQuantity } = healthKit;
    const calls = [...queryQuantitySamples.mock.calls, ...queryStatisticsForQuantity.mock.calls];
    expect(calls.map(call => call.at(-1).unit)).toEqual(['count/min', 'count', 'kcal']);
  });

  test('asks for running workouts only', async () => {
    await health.readRunSessions(RANGE);
    expect(healthKit.queryWorkoutSamples.mock.calls[0][0].filter.workoutActivityType).toBe(37);
  });

  test('a query on a locked phone rejects with failed', async () => {
    healthKit.queryQuantitySamples.mockRejectedValueOnce(new Error('Protected data inaccessible'));
    await expect(health.readHeartRate(RANGE)).rejects.toMatchObject({ code: 'failed' });
  });
});
