import { device } from './device';

const enums = {
  AlarmType: { SET_AND_ALLOW_WHILE_IDLE: 1, SET_EXACT_AND_ALLOW_WHILE_IDLE: 3 },
  AndroidForegroundServiceType: { FOREGROUND_SERVICE_TYPE_LOCATION: 8 },
  AndroidImportance: { LOW: 2, DEFAULT: 3, HIGH: 4 },
  AndroidNotificationSetting: { ENABLED: 1 },
  EventType: { PRESS: 1 },
  TriggerType: { TIMESTAMP: 0 },
};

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

export const notifeeModule = { ...enums, __esModule: true, default: notifee };

/** @param {'foreground' | 'background'} appState */
export function pressNotification(id, appState = 'foreground') {
  return device.notificationHandlers[appState]({
    type: enums.EventType.PRESS,
    detail: { notification: device.displayedNotifications.get(id) },
  });
}
