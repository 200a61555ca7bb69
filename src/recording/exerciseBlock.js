// The state of one strength or mobility block, as pure functions. Times are active milliseconds.
const PREPARATION_MS = 5000;

/**
 * @typedef {import('../data/generated/schema').PrescribedExercise & {name: string}} Prescription
 *
 * @typedef {object} ExerciseSet Has either `reps` or `holdSec`.
 * @property {number} setNumber From 1; the two sides of a hold share it.
 * @property {'left' | 'right'} [side]
 * @property {number} [reps]
 * @property {number} [holdSec]
 * @property {boolean} isDone
 *
 * @typedef {object} ExerciseBlock
 * @property {boolean} isGuided Holds follow each other without a tap or a rest.
 * @property {{prescription: Prescription, sets: ExerciseSet[]}[]} exercises
 * @property {number} exerciseIndex Equals the number of exercises when the block is finished.
 * @property {{phase: 'prepare' | 'hold' | 'rest', startMs: number, endMs: number} | null} timer
 */

function createExercise(prescription) {
  const { holdSec, minReps, maxReps, isPerSide, lastSetAmounts } = prescription;
  const sets = Array.from({ length: prescription.sets }).flatMap((_, index) => {
    const set = { setNumber: index + 1, isDone: false };
    if (!holdSec) {
      const lastReps = lastSetAmounts?.[index] ?? minReps;
      return { ...set, reps: Math.min(Math.max(lastReps, minReps), maxReps) };
    }
    return isPerSide
      ? ['left', 'right'].map(side => ({ ...set, side, holdSec }))
      : { ...set, holdSec };
  });
  return { prescription, sets };
}

/** @returns {ExerciseBlock} */
export function createExerciseBlock({ kind, exercises = [] }) {
  return {
    isGuided: kind === 'mobility',
    exercises: exercises.map(createExercise),
    exerciseIndex: 0,
    timer: null,
  };
}

export function isBlockFinished(block) {
  return block.exerciseIndex >= block.exercises.length;
}

export function getCurrentExercise(block) {
  return block.exercises[block.exerciseIndex];
}

/** @returns {number} The first set of the current exercise that is not done, or -1. */
export function getCurrentSetIndex(block) {
  return getCurrentExercise(block)?.sets.findIndex(set => !set.isDone) ?? -1;
}

/** @returns {ExerciseSet | undefined} */
export function getCurrentSet(block) {
  return getCurrentExercise(block)?.sets[getCurrentSetIndex(block)];
}

function startTimer(block, phase, startMs, durationMs) {
  return { ...block, timer: { phase, startMs, endMs: startMs + durationMs } };
}

function updateSets(block, updateSet) {
  const exercises = block.exercises.map((exercise, index) =>
    index === block.exerciseIndex ? { ...exercise, sets: exercise.sets.map(updateSet) } : exercise,
  );
  return { ...block, exercises };
}

export function stopTimer(block) {
  return { ...block, timer: null };
}

/** Starts the preparation for the current set, if it is a hold. */
export function startHold(block, activeMs) {
  return getCurrentSet(block)?.holdSec
    ? startTimer(block, 'prepare', activeMs, PREPARATION_MS)
    : stopTimer(block);
}

/** Moves to an exercise; an index past the last one finishes the block. */
export function selectExercise(block, activeMs, exerciseIndex) {
  const selected = stopTimer({ ...block, exerciseIndex });
  return block.isGuided ? startHold(selected, activeMs) : selected;
}

/** Marks a set as done and starts what follows: the other side, a rest or the next exercise. */
export function completeSet(block, activeMs, setIndex = getCurrentSetIndex(block)) {
  const isHolding = block.timer?.phase === 'hold' && setIndex === getCurrentSetIndex(block);
  const held = isHolding ? { holdSec: Math.round((activeMs - block.timer.startMs) / 1000) } : {};
  let next = updateSets(block, (set, index) =>
    index === setIndex ? { ...set, ...held, isDone: true } : set,
  );
  while (!isBlockFinished(next) && !getCurrentSet(next)) {
    next = { ...next, exerciseIndex: next.exerciseIndex + 1 };
  }

  const { restSec } = getCurrentExercise(block).prescription;
  if (block.isGuided || getCurrentSet(next)?.side === 'right') {
    return startHold(next, activeMs);
  }
  return restSec > 0 ? startTimer(next, 'rest', activeMs, restSec * 1000) : stopTimer(next);
}

export function undoSet(block, setIndex) {
  const { holdSec } = getCurrentExercise(block).prescription;
  return updateSets(stopTimer(block), (set, index) =>
    index === setIndex ? { ...set, holdSec, isDone: false } : set,
  );
}

/** Changes the repetitions of a set, and of the later sets that are not done. */
export function changeReps(block, setIndex, reps) {
  return updateSets(block, (set, index) =>
    index === setIndex || (index > setIndex && !set.isDone) ? { ...set, reps } : set,
  );
}

export function extendTimer(block, durationMs) {
  return block.timer
    ? { ...block, timer: { ...block.timer, endMs: block.timer.endMs + durationMs } }
    : block;
}

/** Replaces the remaining sets of the current exercise. Sets that are done stay recorded. */
export function swapExercise(block, activeMs, prescription) {
  const current = getCurrentExercise(block);
  const doneSets = current.sets.filter(set => set.isDone);
  const remainingCount = new Set(current.sets.filter(set => !set.isDone).map(set => set.setNumber))
    .size;
  const kept = doneSets.length > 0 ? [{ ...current, sets: doneSets }] : [];
  const replacement = createExercise({ ...prescription, sets: Math.max(remainingCount, 1) });
  const exercises = block.exercises.flatMap(exercise =>
    exercise === current ? [...kept, replacement] : exercise,
  );
  return selectExercise({ ...block, exercises }, activeMs, block.exerciseIndex + kept.length);
}

/** Returns the state at the moment when the block's timer ends. */
export function expireTimer(block) {
  const { phase, endMs } = block.timer;
  if (phase === 'prepare') {
    return startTimer(block, 'hold', endMs, getCurrentSet(block).holdSec * 1000);
  }
  return phase === 'hold' ? completeSet(block, endMs) : stopTimer(block);
}
