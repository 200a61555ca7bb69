import { buildPrescription, buildStrengthBlock } from '../../test/builders/recording';
import {
  changeReps,
  completeSet,
  createExerciseBlock,
  expireTimer,
  extendTimer,
  getCurrentExercise,
  getCurrentSet,
  isBlockFinished,
  startHold,
  swapExercise,
  undoSet,
} from './exerciseBlock';

const SIDE_PLANK = { exerciseId: 'side-plank', holdSec: 30, isPerSide: true };

function createBlock(...overrides) {
  return createExerciseBlock(buildStrengthBlock(overrides.map(buildPrescription)));
}

const listReps = block => getCurrentExercise(block).sets.map(set => set.reps);

test('sets start from last time’s repetitions, within the prescribed range', () => {
  const block = createBlock({ sets: 4, lastSetAmounts: [12, 20, 6] });

  expect(listReps(block)).toEqual([12, 15, 10, 10]);
});

test('a hold on each side has a left and a right set', () => {
  const { sets } = getCurrentExercise(createBlock(SIDE_PLANK));

  expect(sets.map(set => `${set.setNumber} ${set.side}`)).toEqual([
    '1 left',
    '1 right',
    '2 left',
    '2 right',
  ]);
});

test('a completed set starts the rest', () => {
  expect(completeSet(createBlock({}), 20000).timer).toEqual({
    phase: 'rest',
    startMs: 20000,
    endMs: 65000,
  });
});

test('the rest can be extended', () => {
  expect(extendTimer(completeSet(createBlock({}), 0), 15000).timer.endMs).toBe(60000);
});

test('the right side follows the left without a rest', () => {
  const holding = expireTimer(startHold(createBlock(SIDE_PLANK), 0));

  const block = expireTimer(holding);

  expect(getCurrentSet(block).side).toBe('right');
  expect(block.timer).toEqual({ phase: 'prepare', startMs: 35000, endMs: 40000 });
});

test('a hold that ends early records the time held', () => {
  const holding = expireTimer(startHold(createBlock(SIDE_PLANK), 0));

  expect(getCurrentExercise(completeSet(holding, 23000)).sets[0]).toMatchObject({
    holdSec: 18,
    isDone: true,
  });
});

test('the last set of an exercise leads to the next exercise', () => {
  const block = completeSet(createBlock({ sets: 1 }, SIDE_PLANK), 0);

  expect(getCurrentExercise(block).prescription.exerciseId).toBe('side-plank');
});

test('the last set of the last exercise finishes the block', () => {
  expect(isBlockFinished(completeSet(createBlock({ sets: 1 }), 0))).toBe(true);
});

test('an undone set is the current set again, without a rest', () => {
  const block = undoSet(completeSet(createBlock({}), 0), 0);

  expect(getCurrentSet(block).setNumber).toBe(1);
  expect(block.timer).toBeNull();
});

test('changed repetitions apply to the later sets, not the earlier ones', () => {
  expect(listReps(changeReps(completeSet(createBlock({ sets: 3 }), 0), 1, 13))).toEqual([
    10, 13, 13,
  ]);
});

test('a swap keeps the sets that are done and replaces the others', () => {
  const replacement = buildPrescription({ exerciseId: 'sit-to-stand', sets: 3 });

  const block = swapExercise(completeSet(createBlock({ sets: 3 }), 0), 0, replacement);

  expect(
    block.exercises.map(({ prescription, sets }) => [prescription.exerciseId, sets.length]),
  ).toEqual([
    ['squat', 1],
    ['sit-to-stand', 2],
  ]);
  expect(block.exerciseIndex).toBe(1);
});
