const MAX_LATENCY_MS = 3000;
const MAX_JITTER_MS = 500;

/**
 * Returns a function that gives how long ago a fix was measured.
 *
 * A fix's timestamp can come from the satellites while the phone's clock is wrong. The same large
 * age on consecutive fixes is such a skew; a cached or batched fix has an age of its own.
 *
 * @param {import('../services/interfaces/device').Clock} clock
 */
export function createFixAgeEstimator(clock) {
  let previousAgeMs = null;
  let skewMs = 0;

  return function estimateAgeMs(fix) {
    const ageMs = clock.now() - fix.timestampMs;
    if (previousAgeMs !== null && Math.abs(ageMs - previousAgeMs) <= MAX_JITTER_MS) {
      skewMs = Math.abs(ageMs) > MAX_LATENCY_MS ? ageMs : 0;
    }
    previousAgeMs = ageMs;
    return Math.max(Math.round(ageMs - skewMs), 0);
  };
}
