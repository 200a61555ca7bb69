import { useEffect, useState } from 'react';
import { Easing } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useServices } from '../services/ServicesContext';

const DURATION_MS = 900;
const FRAME_MS = 32;
const ease = Easing.out(Easing.cubic);

/** Returns a factor that eases from 0 to 1 after mounting, or 1 at once with Reduce Motion. */
export function useCountUp() {
  const { clock } = useServices();
  const isMotionReduced = useReducedMotion();
  const [startMs] = useState(clock.getMonotonicMs);
  const [elapsedMs, setElapsedMs] = useState(0);
  const isCounting = !isMotionReduced && elapsedMs < DURATION_MS;

  useEffect(() => {
    if (!isCounting) {
      return undefined;
    }
    return clock.startInterval(() => setElapsedMs(clock.getMonotonicMs() - startMs), FRAME_MS);
  }, [clock, isCounting, startMs]);

  return isCounting ? ease(elapsedMs / DURATION_MS) : 1;
}
