import { createEmitter } from '../../src/services/createEmitter';
import { ServiceError } from '../../src/services/ServiceError';

const DEFAULT_ACCURACY_M = 5;
const FIX_INTERVAL_MS = 1000;

/**
 * @typedef {object} Track
 * @property {{offsetSec: number, latitude: number, longitude: number, accuracyM?: number | null,
 *   heartRateBpm?: number | null}[]} fixes
 */

/** Delivers no fix until `emitFix`, `standAt` or `replay` is called. */
export function createStandInLocation({ clock, permissions, health }) {
  const fixes = createEmitter();
  const errors = createEmitter();
  let lastPoint = null;
  let stopSource = () => {};

  function createFix({ latitude, longitude, accuracyM, isMocked = false, timestampMs }) {
    return {
      timestampMs: timestampMs ?? clock.now(),
      latitude,
      longitude,
      accuracyM: accuracyM ?? DEFAULT_ACCURACY_M,
      isMocked,
    };
  }

  function createPermissionError() {
    return new ServiceError('permissionDenied', 'Location permission is not granted');
  }

  function emitFix(point) {
    lastPoint = point;
    if (point.heartRateBpm) {
      health.addHeartRateSample({ atMs: clock.now(), bpm: point.heartRateBpm });
    }
    if (permissions.isAllowed('location')) {
      fixes.emit(createFix(point));
    }
  }

  function standAt({ latitude, longitude, accuracyM }) {
    stopSource();
    const point = { latitude, longitude, accuracyM };
    emitFix(point);
    stopSource = clock.startInterval(() => emitFix(point), FIX_INTERVAL_MS);
  }

  function replay(track, { speed } = {}) {
    stopSource();
    if (speed) {
      clock.setSpeed(speed);
    }
    return new Promise(resolve => {
      let cancelTimer = () => {};
      function finish() {
        cancelTimer();
        stopSource = () => {};
        if (speed) {
          clock.setSpeed(1);
        }
        resolve();
      }
      function playFix(index) {
        const [point, next] = track.fixes.slice(index, index + 2);
        if (next) {
          const delayMs = Math.round(next.offsetSec * 1000) - Math.round(point.offsetSec * 1000);
          cancelTimer = clock.startTimeout(() => playFix(index + 1), delayMs);
        } else {
          finish();
        }
        emitFix(point);
      }
      stopSource = finish;
      playFix(0);
    });
  }

  return {
    watch(onFix, onError = () => {}) {
      if (!permissions.isAllowed('location')) {
        onError(createPermissionError());
      }
      const subscriptions = [fixes.subscribe(onFix), errors.subscribe(onError)];
      return () => subscriptions.forEach(unsubscribe => unsubscribe());
    },
    async getCurrentFix() {
      if (!permissions.isAllowed('location')) {
        throw createPermissionError();
      }
      if (!lastPoint) {
        throw new ServiceError('timeout', 'No fix arrived before the timeout');
      }
      return createFix(lastPoint);
    },

    isWatched: fixes.hasListeners,
    /** Delivers one fix; `timestampMs` defaults to now and `accuracyM` to 5. */
    emitFix,
    emitError: code => errors.emit(new ServiceError(code, `Location failed with code ${code}`)),
    /** Delivers the same point every second. */
    standAt,
    /**
     * Delivers the first fix of a Track now and the others as the clock moves. With `speed`, the
     * clock runs at that speed until the end and then in real time. Resolves after the last fix.
     */
    replay,
    /** Ends `standAt` or `replay`, as if the signal were lost. */
    loseSignal: () => stopSource(),
  };
}
