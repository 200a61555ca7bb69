/** @typedef {import('../../data/generated/schema').Workout} Workout */

const PACE_VERDICTS = ['onTarget', 'tooFast', 'tooSlow'];
const MIN_SPLIT_M = 50;
const MIN_BAR_FRACTION = 0.35;

/**
 * Counts the blocks that met their target pace. With repeats, only those count, skipped or not.
 * @param {Workout['blocks']} blocks
 */
export function countBlocksOnTarget(blocks) {
  if (!blocks.some(block => PACE_VERDICTS.includes(block.verdict))) {
    return { done: 0, total: 0 };
  }
  const judged = blocks.filter(block => block.verdict && block.targetFastestPaceSecPerKm);
  const repeats = judged.filter(block => block.role === 'work');
  const counted = repeats.length > 0 ? repeats : judged;
  return {
    done: counted.filter(block => block.verdict === 'onTarget').length,
    total: counted.length,
  };
}

/**
 * Returns the blocks that get a row: all but the recoveries, with repeats numbered from 1.
 * @param {Workout['blocks']} blocks
 */
export function listBlockRows(blocks) {
  const repeats = blocks.filter(block => block.role === 'work');
  return blocks
    .filter(block => block.role !== 'recovery')
    .map(block => ({
      ...block,
      repeatNumber: repeats.length > 1 ? repeats.indexOf(block) + 1 : 0,
    }));
}

/**
 * Groups sets by exercise. A hold on each side is one set, which counts with its left side.
 * @param {Workout['sets']} sets
 * @returns {{exerciseId: string, isTimed: boolean, amounts: number[], setCount: number}[]}
 *   `amounts` holds the repetitions or seconds of each finished set.
 */
export function groupSets(sets) {
  const groups = new Map();
  for (const { exerciseId, reps, holdSec, isDone } of sets.filter(set => set.side !== 'right')) {
    const group = groups.get(exerciseId) ?? { exerciseId, isTimed: !!holdSec, amounts: [] };
    groups.set(exerciseId, {
      ...group,
      setCount: (group.setCount ?? 0) + 1,
      amounts: isDone ? [...group.amounts, holdSec ?? reps ?? 0] : group.amounts,
    });
  }
  return [...groups.values()];
}

/** @param {Workout['sets']} sets */
export function countSets(sets) {
  const groups = groupSets(sets);
  return {
    done: groups.reduce((sum, group) => sum + group.amounts.length, 0),
    total: groups.reduce((sum, group) => sum + group.setCount, 0),
  };
}

/**
 * Scales a bar for each split by its speed. A remainder too short for a reliable pace is left out.
 * @param {Workout['kmSplits']} splits
 * @param {number} distanceUnitM
 */
export function listSplitRows(splits, distanceUnitM) {
  const shown = splits.filter(split => split.distanceM >= MIN_SPLIT_M);
  const paces = shown.map(split => split.paceSecPerKm);
  const fastestPace = Math.min(...paces);
  return shown.map((split, index) => ({
    ...split,
    number: index + 1,
    isPartial: split.distanceM < distanceUnitM - 1,
    isFastest: shown.length > 1 && index === paces.indexOf(fastestPace),
    // Squaring makes a difference of a few seconds visible.
    barFraction: Math.max((fastestPace / split.paceSecPerKm) ** 2, MIN_BAR_FRACTION),
  }));
}

/**
 * Returns the key under `notices` that explains why a workout earned less than expected, if any.
 * @param {Workout} workout
 */
export function findNoticeKey(workout) {
  if (workout.status === 'invalid') {
    return workout.source === 'gps' ? 'tooFast' : 'tooFastOnAverage';
  }
  if (workout.noCaptureReason) {
    return workout.noCaptureReason;
  }
  if (workout.source === 'gps' && !workout.route) {
    return 'noRoute';
  }
  return workout.sessionId && !workout.isSessionCompleted ? 'sessionUnfinished' : undefined;
}
