const OPENING_SEC = 60;
const FINAL_SEC = 60;
// Earlier than this, the acceleration from the start dominates the average speed.
const MIN_PROJECTION_SEC = 30;
const PROJECTION_STEP_M = 10;

/** @returns {'opening' | 'middle' | 'final'} The part of the test that the pacing advice is for. */
export function getTestStage(elapsedSec, remainingSec) {
  if (remainingSec <= FINAL_SEC) {
    return 'final';
  }
  return elapsedSec < OPENING_SEC ? 'opening' : 'middle';
}

/** Returns the distance at the end of the test at the average speed so far, once that is reliable. */
export function projectDistanceM(distanceM, elapsedSec, remainingSec) {
  if (elapsedSec < MIN_PROJECTION_SEC) {
    return undefined;
  }
  const projectedM = (distanceM / elapsedSec) * (elapsedSec + remainingSec);
  return Math.round(projectedM / PROJECTION_STEP_M) * PROJECTION_STEP_M;
}
