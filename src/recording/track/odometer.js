// Twin of server/internal/track/odometer.go, which explains the constants.
import { getDistanceM, getElapsedSec } from './geometry';

const STEP_NOISE_FACTOR = 10;
const MIN_STEP_M = 5;
const MAX_STEP_M = 40;
const STATIONARY_TIMEOUT_SEC = 30;

/** @typedef {import('./geometry').TimedCoordinate & {distanceM: number}} Mark */

/**
 * Sums straight steps between points.
 * @param {(mark: Mark) => void} onMark Called at the end of each step.
 */
export function createOdometer(onMark) {
  let anchor = null;
  let latest = null;
  let isMoving = false;

  function getTotalM() {
    return (anchor?.distanceM ?? 0) + (isMoving ? getDistanceM(anchor, latest) : 0);
  }

  function addMark(point) {
    anchor = { ...point, distanceM: getTotalM() };
    onMark(anchor);
  }

  /** @param {import('./outlierFilter').Point} point */
  function addPoint(point) {
    if (!point.isConnected) {
      addMark(point);
      latest = point;
      isMoving = false;
      return;
    }

    latest = point;
    const stepM = Math.min(Math.max(STEP_NOISE_FACTOR * point.noiseM, MIN_STEP_M), MAX_STEP_M);
    if (getDistanceM(anchor, point) >= stepM) {
      isMoving = true;
      addMark(point);
    } else if (getElapsedSec(anchor, point) >= STATIONARY_TIMEOUT_SEC) {
      addMark(point);
      isMoving = false;
    }
  }

  return { addPoint, getTotalM };
}
