// The only module that imports Notifee: local notifications and the Android foreground service.
import notifee, {
  AlarmType,
  AndroidForegroundServiceType,
  AndroidImportance,
  AndroidNotificationSetting,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import { i18n } from '../../i18n';
import { createTapQueue } from '../createTapQueue';
import { selectSchedulable } from '../selectSchedulable';

const CHANNEL_IMPORTANCE = {
  alerts: AndroidImportance.HIGH,
  fading: AndroidImportance.DEFAULT,
  training: AndroidImportance.DEFAULT,
  workout: AndroidImportance.HIGH,
  recording: AndroidImportance.LOW,
};

function createChannel(channel) {
  return notifee.createChannel({
    id: channel,
    name: i18n.t(`alerts:channels.${channel}`),
    importance: CHANNEL_IMPORTANCE[channel],
  });
}

// Notifee parses titles and bodies as HTML on Android, and they can contain a runner's name.
function escapeText(text) {
  return Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;
}

function toNotifeeNotification(channel, { id, title, body, target }, androidOptions) {
  return {
    id: `${channel}:${id}`,
    title: escapeText(title),
    body: escapeText(body),
    data: target ? { target: JSON.stringify(target) } : {},
    android: {
      channelId: channel,
      smallIcon: 'ic_notification',
      // Without a press action, a tap does not open the app.
      pressAction: { id: 'default', launchActivity: 'default' },
      ...androidOptions,
    },
    ios: { sound: 'default', threadId: channel },
  };
}

/** Workout cues need an exact alarm, which the user can refuse; reminders do not. */
async function selectAlarmType(channel) {
  const settings = await notifee.getNotificationSettings();
  const isExactAllowed = settings.android.alarm === AndroidNotificationSetting.ENABLED;
  return channel === 'workout' && isExactAllowed
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
}

async function replaceTriggers(channel, notifications) {
  const pendingIds = await notifee.getTriggerNotificationIds();
  const channelIds = pendingIds.filter(id => id.startsWith(`${channel}:`));
  await Promise.all(channelIds.map(id => notifee.cancelTriggerNotification(id)));
  await createChannel(channel);
  const alarmManager = { type: await selectAlarmType(channel) };
  await Promise.all(
    selectSchedulable(notifications, Date.now()).map(notification =>
      notifee.createTriggerNotification(toNotifeeNotification(channel, notification), {
        type: TriggerType.TIMESTAMP,
        timestamp: notification.atMs,
        alarmManager,
      }),
    ),
  );
}

/**
 * Call while the bundle loads, since a background event can start the process.
 *
 * @returns {import('../interfaces/notifications').Notifications}
 */
export function createNotifications() {
  const taps = createTapQueue();
  let lastOperation = Promise.resolve();

  // Interleaved replacements would leave the triggers of both.
  function runSerially(operation) {
    lastOperation = lastOperation.then(operation, operation);
    return lastOperation;
  }

  function queueTap(notification) {
    if (notification?.data?.target) {
      taps.add(JSON.parse(notification.data.target));
    }
  }

  async function handleEvent({ type, detail }) {
    if (type === EventType.PRESS) {
      queueTap(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  // iOS reports the tap that launched the app as a PRESS event instead.
  if (Platform.OS === 'android') {
    notifee.getInitialNotification().then(initial => queueTap(initial?.notification));
  }

  return {
    async show(channel, notification) {
      await createChannel(channel);
      await notifee.displayNotification(toNotifeeNotification(channel, notification));
    },
    replaceScheduled: (channel, notifications) =>
      runSerially(() => replaceTriggers(channel, notifications)),
    cancelAll: () => runSerially(() => notifee.cancelAllNotifications()),
    onPress: taps.subscribe,
  };
}

/** @returns {import('../interfaces/recording').ForegroundService} */
export function createForegroundService() {
  if (Platform.OS !== 'android') {
    return { start: async () => {}, stop: async () => {} };
  }
  // The service runs until stopForegroundService, so its task never settles.
  notifee.registerForegroundService(() => new Promise(() => {}));
  return {
    async start({ title, body }) {
      await createChannel('recording');
      await notifee.displayNotification(
        toNotifeeNotification(
          'recording',
          { id: 'service', title, body },
          {
            asForegroundService: true,
            foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION],
            ongoing: true,
            autoCancel: false,
            onlyAlertOnce: true,
          },
        ),
      );
    },
    stop: () => notifee.stopForegroundService(),
  };
}
