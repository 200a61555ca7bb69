// The position within a plan's blocks, as pure functions of active time. Every deadline is
// derived from timestamps, so a late evaluation gives the same result as a punctual one.
import { createExerciseBlock, expireTimer, isBlockFinished, selectExercise } from './exerciseBlock';

/**
 * @typedef {import('./plans').Plan} Plan
 *
 * @typedef {object} Progress
 * @property {number[]} blockEndsMs The active time at the end of each finished block.
 * @property {(import('./exerciseBlock').ExerciseBlock | null)[]} exerciseBlocks By block index.
 */

export function getBlockIndex(progress) {
  return progress.blockEndsMs.length;
}

export function isPlanComplete(plan, progress) {
  return getBlockIndex(progress) >= plan.blocks.length;
}

/** @returns {import('./exerciseBlock').ExerciseBlock | null} Null in a run block. */
export function getExerciseBlock(progress) {
  return progress.exerciseBlocks[getBlockIndex(progress)] ?? null;
}

export function getBlockStartMs(progress) {
  return progress.blockEndsMs.at(-1) ?? 0;
}

/** A free run has no duration, and a race's is a prediction: the runner ends both. */
export function isTimedBlock({ durationSec, effort }) {
  return durationSec !== undefined && effort !== 'race';
}

/** @returns {number | undefined} When the current run block or exercise timer is due. */
export function getDeadlineMs(plan, progress) {
  const block = plan.blocks[getBlockIndex(progress)];
  if (block?.kind !== 'run') {
    return getExerciseBlock(progress)?.timer?.endMs;
  }
  return isTimedBlock(block) ? getBlockStartMs(progress) + block.durationSec * 1000 : undefined;
}

/**
 * A run goes on until a tap if it precedes exercises or the finish, as the runner may not be home,
 * or a race, whose start time is the organizer's.
 */
function waitsForRunner(plan, progress) {
  const [block, nextBlock] = plan.blocks.slice(getBlockIndex(progress));
  const needsTap = nextBlock?.kind !== 'run' || nextBlock.effort === 'race';
  return plan.kind === 'workout' && block.kind === 'run' && needsTap;
}

/**
 * Applies `update` to the current exercise block, and ends the block if that finishes it.
 * @param {(block: import('./exerciseBlock').ExerciseBlock, activeMs: number) => object} update
 */
export function updateExerciseBlock(progress, activeMs, update) {
  const current = getExerciseBlock(progress);
  if (!current) {
    return progress;
  }
  const updated = update(current, activeMs);
  const exerciseBlocks = progress.exerciseBlocks.map(block =>
    block === current ? updated : block,
  );
  const next = { ...progress, exerciseBlocks };
  return isBlockFinished(updated) ? endBlock(next, activeMs) : next;
}

function beginBlock(progress, activeMs) {
  return updateExerciseBlock(progress, activeMs, block => selectExercise(block, activeMs, 0));
}

export function endBlock(progress, activeMs) {
  return beginBlock({ ...progress, blockEndsMs: [...progress.blockEndsMs, activeMs] }, activeMs);
}

/** @returns {Progress} */
export function createProgress(plan) {
  const exerciseBlocks = plan.blocks.map(block =>
    block.kind === 'run' ? null : createExerciseBlock(block),
  );
  return beginBlock({ blockEndsMs: [], exerciseBlocks }, 0);
}

/** Applies every deadline up to `activeMs`. Returns the same object if none was due. */
export function advanceProgress(plan, progress, activeMs) {
  const deadlineMs = getDeadlineMs(plan, progress);
  if (deadlineMs === undefined || deadlineMs > activeMs || waitsForRunner(plan, progress)) {
    return progress;
  }
  const next = getExerciseBlock(progress)
    ? updateExerciseBlock(progress, deadlineMs, expireTimer)
    : endBlock(progress, deadlineMs);
  return advanceProgress(plan, next, activeMs);
}

/** Returns the active time that each block took up to `activeMs`; unreached blocks are empty. */
export function listBlockSpans(plan, progress, activeMs) {
  const boundsMs = [0, ...progress.blockEndsMs];
  return plan.blocks.map((block, index) => ({
    block,
    startMs: boundsMs[index] ?? activeMs,
    endMs: boundsMs[index + 1] ?? activeMs,
  }));
}

export function sumRunMs(plan, progress, activeMs) {
  return listBlockSpans(plan, progress, activeMs)
    .filter(({ block }) => block.kind === 'run')
    .reduce((sum, { startMs, endMs }) => sum + endMs - startMs, 0);
}
