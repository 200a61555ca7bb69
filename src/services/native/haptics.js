import { trigger } from 'react-native-haptic-feedback';

const FEEDBACK_TYPES = {
  selection: 'selection',
  light: 'impactLight',
  heavy: 'impactHeavy',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
  error: 'notificationError',
};

/** @returns {import('../interfaces/recording').Haptics} */
export function createHaptics() {
  return {
    // The fallback is a long buzz: right for a workout cue, too strong for a selection.
    trigger: kind => trigger(FEEDBACK_TYPES[kind], { enableVibrateFallback: kind === 'heavy' }),
  };
}
