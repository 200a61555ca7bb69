// Twin of server/internal/track/outlier_filter.go, which explains the constants.
import {
  getDisplacement,
  getDistanceM,
  getElapsedSec,
  getLength,
  scaleVector,
  subtractVectors,
} from './geometry';

const MIN_FIX_INTERVAL_MS = 500;
const GATE_RADIUS_M = 15;
const GATE_GROWTH_MPS = 3;
const GATE_NOISE_FACTOR = 2;
const MAX_PREDICTION_SEC = 10;
const MAX_SPRINT_SPEED_MPS = 12;
const CONFIRMATION_SEC = 5;
const CONFIRMATION_FIX_COUNT = 3;
const INITIAL_NOISE_M = 2;
const NOISE_SAMPLE_COUNT = 20;

/**
 * A fix that passed the filter. `isConnected` is false after a pause or a jump.
 * @typedef {import('./geometry').TimedCoordinate & {isConnected: boolean, noiseM: number}} Point
 */

/**
 * Drops fixes far from the position that the last velocity predicts, unless they persist.
 * @param {(point: Point) => void} onPoint
 */
export function createOutlierFilter(onPoint) {
  let last = null;
  let rejected = [];
  let velocity = null;
  let noiseM = INITIAL_NOISE_M;

  function acceptFix(fix, isConnected) {
    last = fix;
    onPoint({ ...fix, isConnected, noiseM });
  }

  function rejectFix(fix) {
    rejected.push(fix);
    const [first, ...remaining] = rejected;
    const spanSec = getElapsedSec(first, fix);
    if (rejected.length < CONFIRMATION_FIX_COUNT || spanSec < CONFIRMATION_SEC) {
      return;
    }

    velocity = scaleVector(getDisplacement(first, fix), 1 / spanSec);
    const speedMps = Math.max(MAX_SPRINT_SPEED_MPS, getLength(velocity));
    const reachM = GATE_RADIUS_M + speedMps * getElapsedSec(last, first);
    acceptFix(first, getDistanceM(last, first) <= reachM);
    rejected = [];
    remaining.forEach(addFix);
  }

  function addFix(fix) {
    if (!last) {
      acceptFix(fix, false);
      return;
    }
    if (fix.offsetMs - (rejected.at(-1) ?? last).offsetMs < MIN_FIX_INTERVAL_MS) {
      return;
    }

    const elapsedSec = getElapsedSec(last, fix);
    const displacement = getDisplacement(last, fix);
    const reachM = GATE_RADIUS_M + MAX_SPRINT_SPEED_MPS * getElapsedSec(last, rejected[0] ?? fix);
    if (velocity && elapsedSec <= MAX_PREDICTION_SEC) {
      const errorM = getLength(subtractVectors(displacement, scaleVector(velocity, elapsedSec)));
      if (errorM > GATE_RADIUS_M + GATE_GROWTH_MPS * elapsedSec + GATE_NOISE_FACTOR * noiseM) {
        rejectFix(fix);
        return;
      }
      noiseM += (errorM / Math.max(elapsedSec, 1) - noiseM) / NOISE_SAMPLE_COUNT;
    } else if (getLength(displacement) > reachM) {
      rejectFix(fix);
      return;
    }

    rejected = [];
    velocity = scaleVector(displacement, 1 / elapsedSec);
    acceptFix(fix, true);
  }

  return { addFix };
}
