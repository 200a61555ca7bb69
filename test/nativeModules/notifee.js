import { device } from './device';

// The library's published mock supplies the real enums.
const libraryMock = jest.requireActual('@notifee/react-native/jest-mock');

const notifee = {
  createChannel: jest.fn(async channel => channel.id),
  async displayNotification(notification) {
    device.displayedNotifications.set(notification.id, notification);
    device.isForegroundServiceRunning ||= notification.android.asForegroundService === true;
  },
  async createTriggerNotification(notification, trigger) {
    if (trigger.timestamp <= Date.now()) {
      throw new Error("'trigger.timestamp' date must be in the future.");
    }
    device.triggers.set(notification.id, { notification, trigger });
  },
  getTriggerNotificationIds: async () => [...device.triggers.keys()],
  cancelTriggerNotification: async id => device.triggers.delete(id),
  async cancelAllNotifications() {
    device.triggers.clear();
    device.displayedNotifications.clear();
  },
  getNotificationSettings: async () => ({ android: { alarm: device.isExactAlarmAllowed ? 1 : 0 } }),
  getInitialNotification: async () => device.initialNotification,
  onForegroundEvent(handler) {
    device.notificationHandlers.foreground = handler;
  },
  onBackgroundEvent(handler) {
    device.notificationHandlers.background = handler;
  },
  registerForegroundService: jest.fn(),
  async stopForegroundService() {
    device.isForegroundServiceRunning = false;
  },
};

export const notifeeModule = { ...libraryMock, __esModule: true, default: notifee };

/** @param {'foreground' | 'background'} appState */
export function pressNotification(id, appState = 'foreground') {
  return device.notificationHandlers[appState]({
    type: libraryMock.EventType.PRESS,
    detail: { notification: device.displayedNotifications.get(id) },
  });
}
