import { createEmitter } from './createEmitter';

/** Delivers notification taps, and holds the latest one until a handler subscribes. */
export function createTapQueue() {
  const taps = createEmitter();
  let pendingTarget = null;
  return {
    add(target) {
      if (taps.hasListeners()) {
        taps.emit(target);
      } else {
        pendingTarget = target;
      }
    },
    subscribe(handler) {
      const unsubscribe = taps.subscribe(handler);
      if (pendingTarget) {
        const target = pendingTarget;
        pendingTarget = null;
        handler(target);
      }
      return unsubscribe;
    },
  };
}
