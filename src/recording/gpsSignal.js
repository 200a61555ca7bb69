import { createFixAgeEstimator } from './fixAge';
import { isAccurateFix } from './track/liveTrack';

const GOOD_ACCURACY_M = 20;
const MAX_POSITION_ACCURACY_M = 100;
const SIGNAL_TIMEOUT_MS = 6000;

/** @typedef {'searching' | 'good' | 'weak' | 'lost' | 'off'} GpsQuality */

/**
 * Follows the quality of the signal and the last known position.
 * @param {import('../services/interfaces/device').Clock} clock
 */
export function createGpsSignal(clock) {
  const estimateAgeMs = createFixAgeEstimator(clock);
  let latest = null;
  let position = null;
  let isOff = false;

  return {
    /**
     * @param {import('../services/interfaces/recording').Fix} fix
     * @returns {number} The age of the fix in milliseconds.
     */
    addFix(fix) {
      const ageMs = estimateAgeMs(fix);
      isOff = false;
      if (ageMs <= SIGNAL_TIMEOUT_MS) {
        const isGood = isAccurateFix(fix, GOOD_ACCURACY_M);
        latest = { isGood, measuredAtMs: clock.getMonotonicMs() - ageMs };
      }
      if (isAccurateFix(fix, MAX_POSITION_ACCURACY_M)) {
        position = { latitude: fix.latitude, longitude: fix.longitude };
      }
      return ageMs;
    },
    addError(error) {
      isOff = error.code !== 'timeout';
    },
    getPosition: () => position,
    /** @returns {GpsQuality} */
    getQuality() {
      if (isOff || !latest) {
        return isOff ? 'off' : 'searching';
      }
      if (clock.getMonotonicMs() - latest.measuredAtMs > SIGNAL_TIMEOUT_MS) {
        return 'lost';
      }
      return latest.isGood ? 'good' : 'weak';
    },
  };
}
