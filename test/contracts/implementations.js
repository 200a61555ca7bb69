// Each implementation pairs the services with a driver that changes the simulated device, so that
// one suite can check the native adapters and the stand-ins against the same interface.
import { device, setPlatform } from '../nativeModules';

import { createStandInServices } from '../../dev/standIns';
import { createNativeServices } from '../../src/services/native';
import { emitPosition } from '../nativeModules/location';
import { pressNotification } from '../nativeModules/notifee';

function createNative(platform) {
  setPlatform(platform);
  const driver = {
    setOnline: isOnline => device.connectionChanges.emit(isOnline),
    setPermission(name, status, answer) {
      device.permissions[name] = status;
      device.permissionAnswer = answer;
    },
    emitFix: ({ timestampMs, accuracyM, ...coordinate }) =>
      emitPosition({ timestamp: timestampMs, coords: { ...coordinate, accuracy: accuracyM } }),
    advanceClock(durationMs) {
      device.elapsedRealtimeMs += durationMs;
      jest.advanceTimersByTime(durationMs);
    },
    setHealth: data => Object.assign(device.health, data),
    listShownTitles: () => [...device.displayedNotifications.values()].map(({ title }) => title),
    listScheduledTitles: channel =>
      [...device.triggers.values()]
        .filter(({ notification }) => notification.android.channelId === channel)
        .map(({ notification }) => notification.title),
    pressNotification: (channel, id) => pressNotification(`${channel}:${id}`),
    runBackgroundFetch: async () => device.backgroundFetch?.onEvent('task-id'),
    isKeptAwake: () => device.isKeptAwake,
  };
  return { services: createNativeServices(), driver };
}

function createStandIn() {
  const services = createStandInServices();
  const { health, notifications, permissions } = services;
  const driver = {
    setOnline: services.network.setOnline,
    setPermission(name, status, answer) {
      permissions.setStatus(name, status);
      permissions.setAnswer(name, answer);
    },
    emitFix: services.location.emitFix,
    advanceClock: services.clock.advance,
    setHealth({ isAvailable = true, heartRateSamples = [], totals = {}, runSessions = [] }) {
      health.setAvailability(isAvailable ? 'available' : 'unavailable');
      health.setHeartRateSamples(heartRateSamples);
      health.setActivityRecords([{ atMs: 0, ...totals }]);
      health.setRunSessions(runSessions);
    },
    listShownTitles: () => notifications.getShown().map(({ title }) => title),
    listScheduledTitles: channel => notifications.getScheduled(channel).map(({ title }) => title),
    pressNotification: (channel, id) => notifications.press(id),
    runBackgroundFetch: services.backgroundFetch.runTask,
    isKeptAwake: services.screen.isKeptAwake,
  };
  return { services, driver };
}

/** Rows for `describe.each`: a name and a function that returns `{services, driver}`. */
export const IMPLEMENTATIONS = [
  ['Android adapter', () => createNative('android')],
  ['iOS adapter', () => createNative('ios')],
  ['stand-in', createStandIn],
];
