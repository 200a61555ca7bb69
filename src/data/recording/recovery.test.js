import { buildUser, NOW_MS } from '../../../test/builders/account';
import { buildRunBlock, buildStrengthBlock } from '../../../test/builders/recording';
import { createTestRecorder, flushPromises, UPLOAD_ROUTE } from '../../../test/createTestRecorder';
import { completeSet } from '../../recording/exerciseBlock';
import storedVersion1 from './storedVersion1.json';

const HOUR_MS = 3600 * 1000;

/** Runs `record`, then starts a second process on a copy of what the first had stored. */
async function killAndRestart(record, { downtimeMs = 120000, ...options } = {}) {
  const storageEntries = new Map();
  const first = await createTestRecorder({ storageEntries });
  const id = await record(first);
  await flushPromises();
  const killedAtMs = first.services.clock.now();
  const copiedEntries = new Map(storageEntries);
  const second = await createTestRecorder({
    storageEntries: copiedEntries,
    startMs: killedAtMs + downtimeMs,
    ...options,
  });
  return { ...second, id, killedAtMs, storageEntries: copiedEntries };
}

function runTenMinutes({ runner, startPlan }) {
  const id = startPlan();
  runner.runNorth(602, 12);
  return id;
}

async function listRecordingKeys({ storage }) {
  return (await storage.getAllKeys()).filter(key => key.startsWith('recordings/'));
}

test('a killed recording is offered under its id, with at most 5 s lost', async () => {
  const { recorder, id } = await killAndRestart(runTenMinutes);

  const snapshot = recorder.getSnapshot();
  expect(snapshot).toMatchObject({ id, status: 'interrupted', canResume: true, durationSec: 600 });
  expect(snapshot.distanceM).toBeGreaterThan(597 / 0.3);
});

test('the downtime adds neither time nor distance to a resumed recording', async () => {
  const { recorder, runner, finishAndGetBody } = await killAndRestart(runTenMinutes);
  const { distanceM } = recorder.getSnapshot();

  recorder.resume();
  runner.runNorth(31, 12);

  expect(recorder.getSnapshot().durationSec).toBe(631);
  expect(recorder.getSnapshot().distanceM).toBeCloseTo(distanceM + 100, 0);
  expect((await finishAndGetBody()).pauses).toEqual([
    { startOffsetMs: 600000, endOffsetMs: 722000 },
  ]);
});

test('a saved recording ends at its last checkpoint, however late it is saved', async () => {
  const { recorder, killedAtMs, finishAndGetBody } = await killAndRestart(runTenMinutes, {
    downtimeMs: 48 * HOUR_MS,
  });

  expect(recorder.getSnapshot().canResume).toBe(false);
  expect(await finishAndGetBody()).toMatchObject({
    elapsedMs: 600000,
    endedAt: new Date(killedAtMs - 2000).toISOString(),
  });
});

test('a recording survives a second kill with the fixes of both processes', async () => {
  const second = await killAndRestart(runTenMinutes);
  second.recorder.resume();
  second.runner.runNorth(100, 12);
  second.recorder.pause();
  await flushPromises();

  const third = await createTestRecorder({
    storageEntries: new Map(second.storageEntries),
    startMs: NOW_MS + HOUR_MS,
  });

  expect(third.recorder.getSnapshot()).toMatchObject({
    durationSec: 700,
    distanceM: second.recorder.getSnapshot().distanceM,
  });
});

test('a kill in a strength block keeps the sets and the rest that is left', async () => {
  const { recorder } = await killAndRestart(first => {
    first.startPlan({ blocks: [buildRunBlock(), buildStrengthBlock()] });
    first.recorder.endBlock();
    first.recorder.updateExercises(completeSet);
    first.runner.standStill(15);
  });

  const { exerciseBlock, remainingSec } = recorder.getSnapshot();
  expect(exerciseBlock.exercises[0].sets.map(set => set.isDone)).toEqual([true, false]);
  expect(remainingSec).toBe(30);
});

test('a recording resumes without the foreground service if location was withdrawn', async () => {
  const { services, recorder } = await killAndRestart(runTenMinutes);
  services.permissions.setStatus('location', 'denied');

  recorder.resume();
  await flushPromises();

  expect(recorder.getSnapshot()).toMatchObject({ status: 'recording', gpsQuality: 'off' });
  expect(services.foregroundService.isRunning()).toBe(false);
});

test('a killed test is dropped', async () => {
  const { services, recorder } = await killAndRestart(first => {
    first.recorder.start({ kind: 'test', testType: '6min', durationSec: 360 });
    first.runner.runNorth(100, 15);
  });

  expect(recorder.getSnapshot()).toBeNull();
  expect(await listRecordingKeys(services)).toEqual([]);
});

test('a discarded recording leaves nothing stored', async () => {
  const { services } = await killAndRestart(first => {
    runTenMinutes(first);
    first.recorder.discard();
  });

  expect(await listRecordingKeys(services)).toEqual([]);
});

test('another user of the phone does not see the recording', async () => {
  const user = buildUser({ id: '7d0c2a58-31c4-4f0e-9a55-0e6a3c1b9f02' });

  const { recorder } = await killAndRestart(runTenMinutes, { user });

  expect(recorder.getSnapshot()).toBeNull();
});

test('six offline hours fit a storage limited to 1 MB a value, and upload once', async () => {
  const { api } = await killAndRestart(({ services, recorder, runner, startPlan }) => {
    services.network.setOnline(false);
    startPlan();
    runner.runNorth(21599, 10);
    recorder.finish();
  });

  expect(api.getRequests(UPLOAD_ROUTE).map(({ body }) => body.fixes.offsetMs.length)).toEqual([
    21600,
  ]);
});

test('fixes that a full storage rejected are written once it has space', async () => {
  const { finishAndGetBody } = await killAndRestart(
    async ({ services, recorder, runner, startPlan }) => {
      startPlan();
      const setItem = jest
        .spyOn(services.storage, 'setItem')
        .mockRejectedValue(new Error('Disk full'));
      runner.runNorth(200, 12);
      await flushPromises();
      runner.runNorth(1, 12);
      expect(recorder.getSnapshot().hasStorageError).toBe(true);
      await flushPromises();
      setItem.mockRestore();
      runner.runNorth(99, 12);
      recorder.pause();
    },
  );

  expect((await finishAndGetBody()).fixes.offsetMs).toHaveLength(301);
});

test('a damaged chunk loses only its own fixes', async () => {
  const { finishAndGetBody } = await killAndRestart(async first => {
    runTenMinutes(first);
    first.recorder.pause();
    await flushPromises();
    const key = (await listRecordingKeys(first.services)).find(each => each.endsWith('/chunk/0'));
    await first.services.storage.setItem(key, '{"firstIndex":0,"fix');
  });

  expect((await finishAndGetBody()).fixes.offsetMs).toHaveLength(603 - 60);
});

// storedVersion1.json is what the first release writes. Every later release must read it.
describe('the stored format of version 1', () => {
  const openStored = () =>
    createTestRecorder({
      storageEntries: new Map(
        Object.entries(storedVersion1).map(([key, value]) => [key, JSON.stringify(value)]),
      ),
      startMs: NOW_MS + HOUR_MS,
    });

  test('opens its recording', async () => {
    const snapshot = (await openStored()).recorder.getSnapshot();

    expect(snapshot).toMatchObject({
      status: 'interrupted',
      durationSec: 12,
      blockIndex: 1,
      remainingSec: 39,
    });
    expect(snapshot.distanceM).toBeCloseTo(24, 0);
  });

  test('uploads its queue', async () => {
    const { api } = await openStored();

    expect(api.getRequests(UPLOAD_ROUTE)).toMatchObject([
      { body: { elapsedMs: 5000, fixes: { offsetMs: [0, 1000, 2000, 3000, 4000, 5000] } } },
    ]);
  });
});
