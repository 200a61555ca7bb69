import { getCueText } from './cueText';

const HAPTIC_KINDS = {
  countdown: 'light',
  cellCaptured: 'light',
  split: 'light',
  timeLeft: 'light',
  prepare: 'success',
  rest: 'success',
  runComplete: 'success',
  complete: 'success',
  testOver: 'success',
  tooFast: 'warning',
  tooSlow: 'warning',
  signalLost: 'warning',
};

/**
 * @typedef {object} RecordingSettings
 * @property {import('../format/units').Units} units
 * @property {boolean} isVoiceEnabled
 * @property {boolean} isVibrationEnabled
 * @property {boolean} isAutoPauseEnabled
 * @property {boolean} isHealthSyncEnabled
 */

/**
 * @param {import('../services/ServicesContext').Services} services
 * @param {import('./cueSchedule').Cue} cue
 * @param {RecordingSettings} settings
 */
export function playCue({ haptics, speech, crashReports }, cue, settings) {
  if (settings.isVibrationEnabled) {
    haptics.trigger(HAPTIC_KINDS[cue.type] ?? 'heavy');
  }
  const text = settings.isVoiceEnabled ? getCueText(cue, settings.units) : undefined;
  if (text) {
    speech.speak(text).catch(crashReports.recordError);
  }
}
