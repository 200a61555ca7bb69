import { NativeModules, Platform } from 'react-native';

/** @returns {import('../interfaces/device').Clock} */
export function createClock() {
  return {
    now: () => Date.now(),
    // On Android performance.now() stops while the CPU sleeps, which would shorten a workout
    // recorded with the screen locked. ElapsedRealtimeModule.kt includes that time.
    getMonotonicMs: () =>
      Platform.OS === 'android' ? NativeModules.ElapsedRealtime.getMs() : global.performance.now(),
    startInterval(callback, intervalMs) {
      const timer = setInterval(callback, intervalMs);
      return () => clearInterval(timer);
    },
    startTimeout(callback, delayMs) {
      const timer = setTimeout(callback, delayMs);
      return () => clearTimeout(timer);
    },
  };
}
