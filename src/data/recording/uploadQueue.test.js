import { AppState } from 'react-native';
import { buildErrorRecord, UNREACHABLE } from '../../../dev/api/memoryApi';
import { buildTokens, buildUser } from '../../../test/builders/account';
import { buildWorkout } from '../../../test/builders/workout';
import {
  acceptWorkout,
  createTestRecorder,
  flushPromises,
  UPLOAD_ROUTE,
} from '../../../test/createTestRecorder';
import { generatedApi } from '../generated/endpoints';
import { getAppStore } from '../store';

const OTHER_ID = '7d0c2a58-31c4-4f0e-9a55-0e6a3c1b9f02';
const REFUSAL = buildErrorRecord(400, 'validation_failed');

/** Records `workoutCount` runs without a network. */
async function recordOffline(workoutCount, options) {
  const environment = await createTestRecorder(options);
  const { api, services, recorder, runner, startPlan } = environment;
  services.network.setOnline(false);
  const ids = Array.from({ length: workoutCount }, () => {
    const id = startPlan();
    runner.runNorth(60, 12);
    recorder.finish();
    return id;
  });
  await flushPromises();
  return {
    ...environment,
    ids,
    listSentIds: () => api.getRequests(UPLOAD_ROUTE).map(({ path }) => path.split('/').at(-1)),
    listStatuses: () => recorder.queue.getUploads().map(upload => upload.status),
    async reconnect() {
      services.network.setOnline(true);
      await flushPromises();
    },
  };
}

function answerFirstWith(record) {
  const answer = jest.fn(acceptWorkout).mockReturnValueOnce(record);
  return { records: { [UPLOAD_ROUTE]: answer } };
}

test('an offline workout waits with the phone’s own figures', async () => {
  const { recorder } = await recordOffline(1);

  expect(recorder.queue.getUploads()).toMatchObject([
    {
      status: 'pending',
      figures: { title: 'Free run', durationSec: 60, distanceM: 200, route: expect.any(String) },
    },
  ]);
});

test('workouts upload on reconnection, once each, in the order of their end times', async () => {
  const { recorder, ids, listSentIds, reconnect } = await recordOffline(3);

  await Promise.all([reconnect(), recorder.queue.flush(), recorder.queue.flush()]);

  expect(listSentIds()).toEqual(ids);
});

test('an uploaded workout leaves the phone’s storage', async () => {
  const { services, reconnect } = await recordOffline(1);

  await reconnect();

  expect(
    (await services.storage.getAllKeys()).filter(key => key.startsWith('recordings/')),
  ).toEqual([]);
});

test('the response is cached under the server’s id', async () => {
  const workout = buildWorkout({ id: OTHER_ID });
  const { store, recorder, reconnect } = await recordOffline(1, answerFirstWith(workout));

  await reconnect();

  expect(recorder.queue.getUploads()).toMatchObject([{ status: 'uploaded', resultId: OTHER_ID }]);
  const selectWorkout = generatedApi.endpoints.getWorkout.select({ workoutId: OTHER_ID });
  expect(selectWorkout(store.getState()).data).toEqual(workout);
});

test('each attempt carries the phone’s current time', async () => {
  const { api, services, reconnect } = await recordOffline(1);
  services.clock.skip(3600000);

  await reconnect();

  const { sentAt, endedAt } = api.getRequests(UPLOAD_ROUTE)[0].body;
  expect(Date.parse(sentAt) - Date.parse(endedAt)).toBe(3600000);
});

test('a refused workout does not block the next', async () => {
  const { listStatuses, reconnect } = await recordOffline(2, answerFirstWith(REFUSAL));

  await reconnect();

  expect(listStatuses()).toEqual(['refused', 'uploaded']);
});

test('a refused workout keeps its reason after a restart, and is not sent again by itself', async () => {
  const storageEntries = new Map();
  await (await recordOffline(1, { storageEntries, ...answerFirstWith(REFUSAL) })).reconnect();

  const { api, recorder } = await createTestRecorder({ storageEntries });

  expect(recorder.queue.getUploads()).toMatchObject([
    { status: 'refused', error: { code: 'validation_failed' } },
  ]);
  expect(api.getRequests(UPLOAD_ROUTE)).toEqual([]);
});

test('a refused workout can be sent again', async () => {
  const { recorder, ids, listStatuses, reconnect } = await recordOffline(
    1,
    answerFirstWith(REFUSAL),
  );
  await reconnect();

  await recorder.queue.retry(ids[0]);

  expect(listStatuses()).toEqual(['uploaded']);
});

test('a server error on one workout does not block the next, and is retried after 5 s', async () => {
  const { services, listStatuses, reconnect } = await recordOffline(
    2,
    answerFirstWith(buildErrorRecord()),
  );
  await reconnect();
  expect(listStatuses()).toEqual(['pending', 'uploaded']);

  services.clock.advance(5000);
  await flushPromises();

  expect(listStatuses()).toEqual(['uploaded', 'uploaded']);
});

test('a failed upload is retried when the app returns to the foreground', async () => {
  const { listStatuses, reconnect } = await recordOffline(1, answerFirstWith(buildErrorRecord()));
  await reconnect();

  const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;
  handleAppStateChange('active');
  await flushPromises();

  expect(listStatuses()).toEqual(['uploaded']);
});

test('an unreachable server holds the later workouts back, so that the order is kept', async () => {
  const { services, ids, listSentIds, reconnect } = await recordOffline(2, {
    records: { [UPLOAD_ROUTE]: UNREACHABLE },
  });

  await reconnect();
  for (let second = 0; second < 30; second += 1) {
    services.clock.advance(1000);
    await flushPromises();
  }

  expect(new Set(listSentIds())).toEqual(new Set([ids[0]]));
});

describe('after a 401', () => {
  const UNAUTHORIZED = buildErrorRecord(401, 'unauthorized');

  async function loseSession() {
    const environment = await recordOffline(1, answerFirstWith(UNAUTHORIZED));
    environment.api.setRecord('POST /auth/refresh', UNAUTHORIZED);
    environment.startPlan();
    await environment.reconnect();
    const { authSession } = getAppStore(environment.services);
    expect(authSession.getTokens()).toBeNull();
    return {
      ...environment,
      async signIn(userId) {
        await authSession.save(buildTokens({ userId }));
        await flushPromises();
      },
    };
  }

  test('the queue uploads when the same user signs in', async () => {
    const { listStatuses, signIn } = await loseSession();

    await signIn(buildUser().id);

    expect(listStatuses()).toEqual(['uploaded']);
  });

  test('the queue is not uploaded for another user', async () => {
    const { services, listSentIds, signIn } = await loseSession();

    await signIn(OTHER_ID);
    services.clock.advance(600000);
    await flushPromises();

    expect(listSentIds()).toHaveLength(1);
  });

  test('the run in progress keeps recording', async () => {
    const { recorder, runner } = await loseSession();

    runner.runNorth(300, 12);

    expect(recorder.getSnapshot().distanceM).toBeCloseTo(1000, 0);
  });

  test('the run in progress stops when another user signs in', async () => {
    const { services, signIn } = await loseSession();

    await signIn(OTHER_ID);

    expect(services.location.isWatched()).toBe(false);
  });
});

test('deleting the user’s data empties the queue and the storage', async () => {
  const { services, recorder, startPlan } = await recordOffline(1);
  startPlan();

  await recorder.deleteUserData();

  expect(recorder.queue.getUploads()).toEqual([]);
  expect(
    (await services.storage.getAllKeys()).filter(key => key.startsWith('recordings/')),
  ).toEqual([]);
});
