import { createEmitter } from '../../src/services/createEmitter';

/** The state of the simulated phone, shared by the native module fakes. */
export const device = {};

export function resetDevice() {
  Object.assign(device, {
    env: { API_URL: 'https://api.example.com' },
    elapsedRealtimeMs: 0,
    isConnected: true,
    connectionChanges: createEmitter(),
    storage: new Map(),
    keychain: new Map(),
    // 'granted', 'approximate', 'denied' or 'blocked'.
    permissions: { location: 'granted', notifications: 'granted' },
    permissionAnswer: 'granted',
    locationWatches: [],
    lastPosition: null,
    displayedNotifications: new Map(),
    triggers: new Map(),
    notificationHandlers: {},
    initialNotification: null,
    isExactAlarmAllowed: true,
    isForegroundServiceRunning: false,
    isKeptAwake: false,
    backgroundFetch: null,
    health: {
      isAvailable: true,
      isAuthorized: false,
      heartRateSamples: [],
      totals: {},
      runSessions: [],
    },
  });
}

resetDevice();
