import { getDistanceM } from './track/geometry';

const STOP_WINDOW_MS = 6000;
const STOP_RADIUS_M = 3;
const DEPARTURE_RADIUS_M = 8;
const DEPARTURE_FIX_COUNT = 2;

/** Detects stops for auto-pause. Without fixes it reports no change. */
export function createMotionDetector() {
  let recentFixes = [];
  let stopPosition = null;
  let departedCount = 0;

  function detectStop(fix) {
    recentFixes.push(fix);
    while (fix.offsetMs - recentFixes[1]?.offsetMs >= STOP_WINDOW_MS) {
      recentFixes.shift();
    }
    const isWindowFull = fix.offsetMs - recentFixes[0].offsetMs >= STOP_WINDOW_MS;
    if (isWindowFull && recentFixes.every(recent => getDistanceM(recent, fix) <= STOP_RADIUS_M)) {
      stopPosition = fix;
    }
  }

  function detectDeparture(fix) {
    departedCount = getDistanceM(stopPosition, fix) >= DEPARTURE_RADIUS_M ? departedCount + 1 : 0;
    if (departedCount >= DEPARTURE_FIX_COUNT) {
      reset();
    }
  }

  function reset() {
    recentFixes = [];
    stopPosition = null;
    departedCount = 0;
  }

  return {
    /** @param {import('./track/geometry').TimedCoordinate} fix */
    addFix: fix => (stopPosition ? detectDeparture(fix) : detectStop(fix)),
    isStopped: () => stopPosition !== null,
    reset,
  };
}
