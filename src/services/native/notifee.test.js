import { device, setPlatform } from '../../../test/nativeModules';

import notifee, { AlarmType, AndroidForegroundServiceType } from '@notifee/react-native';

import { pressNotification } from '../../../test/nativeModules/notifee';
import { createForegroundService, createNotifications } from './notifee';

const NOTIFICATION = { id: 'a', title: 'Title', body: 'Body', target: { screen: 'Alerts' } };

const getDisplayed = () => [...device.displayedNotifications.values()][0];

beforeEach(() => setPlatform('android'));

test('a notification has a named channel, our icon and a press action', async () => {
  await createNotifications().show('alerts', NOTIFICATION);
  expect(notifee.createChannel.mock.calls[0][0]).toMatchObject({
    id: 'alerts',
    name: 'Invasions and friends',
  });
  expect(getDisplayed().android).toMatchObject({
    channelId: 'alerts',
    smallIcon: 'ic_notification',
    pressAction: { id: 'default' },
  });
});

test.each([
  ['android', '&lt;b>Ana &amp; Rui'],
  ['ios', '<b>Ana & Rui'],
])('markup in a title stays text on %s', async (platform, expectedTitle) => {
  setPlatform(platform);
  await createNotifications().show('alerts', { ...NOTIFICATION, title: '<b>Ana & Rui' });
  expect(getDisplayed().title).toBe(expectedTitle);
});

test.each([
  ['workout', true, 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
  ['workout', false, 'SET_AND_ALLOW_WHILE_IDLE'],
  ['fading', true, 'SET_AND_ALLOW_WHILE_IDLE'],
])('channel %s with exact alarms allowed=%s uses %s', async (channel, isAllowed, alarmType) => {
  device.isExactAlarmAllowed = isAllowed;
  const atMs = Date.now() + 3_600_000;
  await createNotifications().replaceScheduled(channel, [{ ...NOTIFICATION, atMs }]);
  expect(device.triggers.get(`${channel}:a`).trigger).toMatchObject({
    timestamp: atMs,
    alarmManager: { type: AlarmType[alarmType] },
  });
});

test('a tap while the app is in the background is delivered', async () => {
  const handler = jest.fn();
  const notifications = createNotifications();
  notifications.onPress(handler);
  await notifications.show('alerts', NOTIFICATION);
  await pressNotification('alerts:a', 'background');
  expect(handler).toHaveBeenCalledWith({ screen: 'Alerts' });
});

test('the tap that launched the Android app is delivered', async () => {
  device.initialNotification = { notification: { data: { target: '{"screen":"Alerts"}' } } };
  const target = await new Promise(createNotifications().onPress);
  expect(target).toEqual({ screen: 'Alerts' });
});

test('the foreground service has the location type', async () => {
  await createForegroundService().start({ title: 'Recording', body: 'Easy run' });
  expect(getDisplayed().android).toMatchObject({
    asForegroundService: true,
    foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION],
  });
});

test('the foreground service runs from start to stop', async () => {
  const service = createForegroundService();
  await service.start({ title: 'Recording', body: 'Easy run' });
  expect(device.isForegroundServiceRunning).toBe(true);
  await service.stop();
  expect(device.isForegroundServiceRunning).toBe(false);
});

test('iOS shows no foreground service notification', async () => {
  setPlatform('ios');
  await createForegroundService().start({ title: 'Recording', body: 'Easy run' });
  expect(device.displayedNotifications.size).toBe(0);
});
