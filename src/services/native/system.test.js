import { device, setPlatform } from '../../../test/nativeModules';

import NetInfo from '@react-native-community/netinfo';
import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import { TurboModuleRegistry } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import { setGenericPassword } from 'react-native-keychain';

import { createBackgroundFetch, registerHeadlessTask } from './backgroundFetch';
import { createBilling } from './billing';
import { createClock } from './clock';
import { readConfig } from './config';
import { createCrashReports } from './crashReports';
import { createNetwork } from './network';
import { createSecureStorage } from './storage';

describe('config', () => {
  test('removes a trailing slash and defaults to no Maps key', () => {
    device.env = { API_URL: 'https://api.example.com/' };
    expect(readConfig()).toMatchObject({ apiUrl: 'https://api.example.com', googleMapsApiKey: '' });
  });

  test('names a missing API_URL', () => {
    device.env = {};
    expect(readConfig).toThrow('API_URL is not set');
  });
});

test('the Android monotonic clock is elapsed real time, which includes sleep', () => {
  setPlatform('android');
  device.elapsedRealtimeMs = 123_456;
  expect(createClock().getMonotonicMs()).toBe(123_456);
});

describe('network', () => {
  test('disables the third-party reachability probe', () => {
    createNetwork();
    expect(NetInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
  });

  test('treats an unknown state as online and reports only changes', () => {
    const states = [];
    device.isConnected = null;
    createNetwork().subscribe(isOnline => states.push(isOnline));
    [true, false, false].forEach(device.connectionChanges.emit);
    expect(states).toEqual([true, false]);
  });
});

test('the session is readable on a locked phone and stays on this device', async () => {
  await createSecureStorage().writeSession({});
  expect(setGenericPassword.mock.calls[0][2].accessible).toBe(
    'AccessibleAfterFirstUnlockThisDeviceOnly',
  );
});

describe('crash reports', () => {
  const error = new Error('Render failed');
  const setLinked = isLinked =>
    jest.spyOn(TurboModuleRegistry, 'get').mockReturnValueOnce(isLinked ? {} : null);

  test('go to Crashlytics when Firebase is linked', () => {
    setLinked(true);
    createCrashReports().recordError(error);
    expect(recordError).toHaveBeenCalledWith('instance', error);
  });

  test('do not start Firebase when it is not linked', () => {
    setLinked(false);
    createCrashReports().recordError(error);
    expect(getCrashlytics).not.toHaveBeenCalled();
  });

  test('fail silently', () => {
    setLinked(true);
    recordError.mockImplementationOnce(() => {
      throw new Error('Crashlytics failed');
    });
    expect(() => createCrashReports().recordError(error)).not.toThrow();
  });
});

describe('background fetch', () => {
  test('continues after the Android app is closed', async () => {
    await createBackgroundFetch().start(async () => {});
    expect(device.backgroundFetch.options).toMatchObject({
      stopOnTerminate: false,
      enableHeadless: true,
    });
  });

  test('finishes a task that fails', async () => {
    await createBackgroundFetch().start(() => Promise.reject(new Error('Offline')));
    await expect(device.backgroundFetch.onEvent('task-id')).rejects.toThrow('Offline');
    expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-id');
  });

  test('finishes a headless timeout without running the task', async () => {
    const task = jest.fn();
    registerHeadlessTask(task);
    await BackgroundFetch.registerHeadlessTask.mock.calls[0][0]({ taskId: 'id', timeout: true });
    expect(task).not.toHaveBeenCalled();
    expect(BackgroundFetch.finish).toHaveBeenCalledWith('id');
  });
});

test.each(['getPlans', 'purchase', 'restore', 'getEntitlement'])(
  'billing.%s reports the store as unavailable',
  async method => {
    await expect(createBilling()[method]()).rejects.toMatchObject({ code: 'unavailable' });
  },
);
