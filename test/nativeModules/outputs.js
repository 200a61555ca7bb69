import { device } from './device';

export const speech = { speak: jest.fn(async () => 'utterance-id'), stop: jest.fn(async () => {}) };

export const hapticFeedback = { trigger: jest.fn() };

export const keepAwake = {
  activateKeepAwake() {
    device.isKeptAwake = true;
  },
  deactivateKeepAwake() {
    device.isKeptAwake = false;
  },
};

export const crashlytics = { getCrashlytics: jest.fn(() => 'instance'), recordError: jest.fn() };

export const share = { open: jest.fn(async () => ({ success: true })) };

export const imagePicker = { launchImageLibrary: jest.fn(async () => ({ didCancel: true })) };
