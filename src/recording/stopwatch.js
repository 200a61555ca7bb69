/** The server's limit for one workout. */
export const MAX_ELAPSED_MS = 24 * 3600 * 1000;

/**
 * An offset is monotonic time since the start, pauses included; it is negative in the countdown.
 * Active time leaves the pauses out.
 *
 * @typedef {object} StopwatchState
 * @property {number} offsetMs
 * @property {import('./track/liveTrack').Interval[]} pauses Those that have ended.
 * @property {number | null} pausedAtMs The offset at which the current pause began.
 */

/**
 * @param {import('../services/interfaces/device').Clock} clock
 * @param {StopwatchState} state
 */
export function createStopwatch(clock, state) {
  const originMs = clock.getMonotonicMs() - state.offsetMs;
  let { pauses, pausedAtMs } = state;
  let pausedTotalMs = pauses.reduce((sum, pause) => sum + getLengthMs(pause), 0);

  const getOffsetMs = () => Math.round(clock.getMonotonicMs() - originMs);
  const getEndOffsetMs = () => pausedAtMs ?? Math.min(Math.max(getOffsetMs(), 0), MAX_ELAPSED_MS);

  return {
    getOffsetMs,
    /** The offset of the last active moment. */
    getEndOffsetMs,
    getActiveMs: () => getEndOffsetMs() - pausedTotalMs,
    getPauses: () => pauses,
    isPaused: () => pausedAtMs !== null,
    /** @returns {StopwatchState} */
    getState: () => ({ offsetMs: getOffsetMs(), pauses, pausedAtMs }),

    pause() {
      pausedAtMs = getEndOffsetMs();
    },
    /** Pauses at an active time that has passed since the last pause. */
    pauseAt(activeMs) {
      pausedAtMs = activeMs + pausedTotalMs;
    },
    resume() {
      const pause = { startOffsetMs: pausedAtMs, endOffsetMs: Math.max(getOffsetMs(), pausedAtMs) };
      pauses = [...pauses, pause];
      pausedTotalMs += getLengthMs(pause);
      pausedAtMs = null;
    },
    convertToOffsetMs: activeMs =>
      pauses.reduce(
        (offsetMs, pause) => offsetMs + (pause.startOffsetMs < offsetMs ? getLengthMs(pause) : 0),
        activeMs,
      ),
  };
}

function getLengthMs(interval) {
  return interval.endOffsetMs - interval.startOffsetMs;
}
