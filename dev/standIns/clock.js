const DRIVER_INTERVAL_MS = 50;

/**
 * A virtual clock. It is frozen until `advance` or `setSpeed` moves it, and each timer fires at
 * its exact virtual time, whatever the speed.
 */
export function createStandInClock(startMs) {
  const timers = new Set();
  let monotonicMs = 0;
  let wallOffsetMs = startMs;
  let driver = null;

  function addTimer(callback, delayMs, intervalMs) {
    const timer = { callback, dueMs: monotonicMs + delayMs, intervalMs };
    timers.add(timer);
    return () => {
      timers.delete(timer);
    };
  }

  function findNextTimer(limitMs) {
    let next = null;
    for (const timer of timers) {
      if (timer.dueMs <= limitMs && (!next || timer.dueMs < next.dueMs)) {
        next = timer;
      }
    }
    return next;
  }

  function fireTimersUntil(limitMs) {
    for (let timer = findNextTimer(limitMs); timer; timer = findNextTimer(limitMs)) {
      monotonicMs = Math.max(monotonicMs, timer.dueMs);
      if (timer.intervalMs) {
        timer.dueMs = monotonicMs + timer.intervalMs;
      } else {
        timers.delete(timer);
      }
      timer.callback();
    }
    monotonicMs = limitMs;
  }

  return {
    now: () => wallOffsetMs + monotonicMs,
    getMonotonicMs: () => monotonicMs,
    startInterval: (callback, intervalMs) => addTimer(callback, intervalMs, intervalMs),
    startTimeout: (callback, delayMs) => addTimer(callback, delayMs),

    /** Moves time forward, firing every timer on the way. */
    advance(durationMs) {
      fireTimersUntil(monotonicMs + durationMs);
    },
    /** Moves time forward as a suspended process sees it: each overdue timer fires once. */
    skip(durationMs) {
      monotonicMs += durationMs;
      fireTimersUntil(monotonicMs);
    },
    /** Changes the wall clock only. */
    setNow(epochMs) {
      wallOffsetMs = epochMs - monotonicMs;
    },
    /** Runs at `speed` times real time; 0 freezes the clock. */
    setSpeed(speed) {
      clearInterval(driver);
      if (speed === 0) {
        return;
      }
      let previousRealMs = Date.now();
      driver = setInterval(() => {
        const elapsedMs = Math.max(0, Date.now() - previousRealMs);
        previousRealMs += elapsedMs;
        fireTimersUntil(monotonicMs + elapsedMs * speed);
      }, DRIVER_INTERVAL_MS);
    },
  };
}
