import { ServiceError } from '../../src/services/ServiceError';

export function createStandInForegroundService() {
  let notification = null;
  return {
    async start(content) {
      notification = content;
    },
    async stop() {
      notification = null;
    },

    isRunning: () => notification !== null,
  };
}

export function createStandInSpeech() {
  const spokenTexts = [];
  let isFailing = false;
  return {
    async speak(text) {
      if (isFailing) {
        throw new ServiceError('failed', 'The speech engine rejected the utterance');
      }
      spokenTexts.push(text);
    },
    async stop() {},

    spokenTexts,
    setFailing(value) {
      isFailing = value;
    },
  };
}

export function createStandInHaptics() {
  const triggeredKinds = [];
  return {
    trigger(kind) {
      triggeredKinds.push(kind);
    },

    triggeredKinds,
  };
}

export function createStandInScreen() {
  const holders = new Set();
  return {
    keepAwake() {
      const holder = {};
      holders.add(holder);
      return () => {
        holders.delete(holder);
      };
    },

    isKeptAwake: () => holders.size > 0,
  };
}
