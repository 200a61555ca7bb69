import Speech from '@mhpdev/react-native-speech';

import { ServiceError } from '../ServiceError';

// Ducking selects the playback audio session on iOS, which speaks with the screen locked and the
// ringer off. The library releases the session after the last utterance, and after an error.
const VOICE_OPTIONS = { ducking: true, language: 'en-GB' };

/** @returns {import('../interfaces/recording').Speech} */
export function createSpeech() {
  return {
    async speak(text) {
      try {
        await Speech.speak(text, VOICE_OPTIONS);
      } catch (error) {
        throw new ServiceError('failed', 'The speech engine rejected the text', { cause: error });
      }
    },
    stop: () => Speech.stop(),
  };
}
