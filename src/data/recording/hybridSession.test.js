import {
  buildRunBlock,
  buildStrengthBlock,
  buildStretchBlock,
} from '../../../test/builders/recording';
import { createTestRecorder, flushPromises, UPLOAD_ROUTE } from '../../../test/createTestRecorder';
import { completeSet } from '../../recording/exerciseBlock';

async function performSession() {
  const { api, recorder, runner, startPlan } = await createTestRecorder();
  const pace = { slowSecPerKm: 330, fastSecPerKm: 290 };
  startPlan({
    blocks: [buildRunBlock({ durationSec: 60, pace }), buildStrengthBlock(), buildStretchBlock()],
  });
  runner.runNorth(60, 12);
  recorder.endBlock();
  runner.runNorth(30, 5);
  recorder.updateExercises(completeSet);
  recorder.pause();
  runner.standStill(100);
  recorder.resume();
  runner.standStill(10);
  recorder.endBlock();
  runner.standStill(80);
  await flushPromises();
  return api.getRequests(UPLOAD_ROUTE)[0].body;
}

test('is saved after its last stretch, with each block’s offsets', async () => {
  const { blocks, elapsedMs } = await performSession();

  expect(elapsedMs).toBe(270000);
  expect(blocks).toMatchObject([
    { kind: 'run', startOffsetMs: 0, endOffsetMs: 60000, targetFastestPaceSecPerKm: 290 },
    { kind: 'strength', startOffsetMs: 60000, endOffsetMs: 200000 },
    { kind: 'mobility', startOffsetMs: 200000, endOffsetMs: 270000 },
  ]);
});

test('records fixes in the run block only', async () => {
  expect((await performSession()).fixes.offsetMs.at(-1)).toBe(60000);
});

test('reports the strength sets that were done and skipped', async () => {
  expect((await performSession()).sets).toEqual([
    { exerciseId: 'squat', reps: 10, isDone: true },
    { exerciseId: 'squat', reps: 10, isDone: false },
  ]);
});
