// Replaces every native-only library with a fake that follows its documented behaviour. Import
// this module before the code under test. Tests control the fakes through `device`.
import { NativeModules, Platform } from 'react-native';

import { device, resetDevice } from './device';

jest.mock('@kingstinct/react-native-healthkit', () => require('./health').healthKit);
jest.mock('@mhpdev/react-native-speech', () => require('./outputs').speech);
jest.mock('@notifee/react-native', () => require('./notifee').notifeeModule);
jest.mock('@react-native-async-storage/async-storage', () => require('./system').asyncStorage);
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('@react-native-community/netinfo', () => require('./system').netInfo);
jest.mock('@react-native-firebase/crashlytics', () => require('./outputs').crashlytics);
jest.mock('@sayem314/react-native-keep-awake', () => require('./outputs').keepAwake);
jest.mock('react-native-background-fetch', () => require('./system').backgroundFetch);
jest.mock('react-native-config', () => require('./system').config);
jest.mock('react-native-geolocation-service', () => require('./location').geolocation);
jest.mock('react-native-get-random-values', () => ({}));
jest.mock('react-native-haptic-feedback', () => require('./outputs').hapticFeedback);
jest.mock('react-native-health-connect', () => require('./health').healthConnect);
jest.mock('react-native-image-picker', () => require('./outputs').imagePicker);
jest.mock('react-native-keychain', () => require('./system').keychain);
jest.mock('react-native-maps', () => require('./maps'));
jest.mock('react-native-permissions', () => require('./location').permissions);
jest.mock('react-native-share', () => require('./outputs').share);
jest.mock('react-native-youtube-iframe', () => 'YoutubeIframe');

NativeModules.ElapsedRealtime = { getMs: () => device.elapsedRealtimeMs };

/** @param {'android' | 'ios'} platform Reset to ios before each test. */
export function setPlatform(platform) {
  Platform.OS = platform;
}

beforeEach(() => {
  jest.clearAllMocks();
  resetDevice();
  setPlatform('ios');
});

export { device };
