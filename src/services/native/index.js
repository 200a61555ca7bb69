import { Platform } from 'react-native';

import { createWebSocketPush } from '../createWebSocketPush';
import { createBackgroundFetch } from './backgroundFetch';
import { createBilling } from './billing';
import { createClock } from './clock';
import { readConfig } from './config';
import { createCrashReports } from './crashReports';
import { GoogleMapView } from './GoogleMapView';
import { createHaptics } from './haptics';
import { createHealthConnect } from './healthConnect';
import { createHealthKit } from './healthKit';
import { createLocation } from './location';
import { createNetwork } from './network';
import { createForegroundService, createNotifications } from './notifee';
import { createPermissions } from './permissions';
import { createPhotoPicker } from './photoPicker';
import { createScreen } from './screen';
import { createShare } from './share';
import { createSpeech } from './speech';
import { createSecureStorage, createStorage } from './storage';
import { SystemDatePicker } from './SystemDatePicker';
import { YouTubePlayer } from './YouTubePlayer';

/**
 * Builds the phone's services. Call it once while the bundle loads: it registers handlers that
 * the system can invoke before any screen exists.
 *
 * @returns {import('../ServicesContext').Services}
 */
export function createNativeServices() {
  const crashReports = createCrashReports();
  const config = readConfig();
  const clock = createClock();
  const network = createNetwork();

  return {
    config,
    clock,
    network,
    crashReports,
    permissions: createPermissions(),
    storage: createStorage(),
    secureStorage: createSecureStorage(),
    location: createLocation(),
    foregroundService: createForegroundService(),
    screen: createScreen(),
    speech: createSpeech(),
    haptics: createHaptics(),
    notifications: createNotifications(),
    push: createWebSocketPush({ config, clock, network }),
    backgroundFetch: createBackgroundFetch(),
    health: Platform.OS === 'android' ? createHealthConnect() : createHealthKit(),
    billing: createBilling(),
    share: createShare(),
    photoPicker: createPhotoPicker(),
    MapView: GoogleMapView,
    DatePicker: SystemDatePicker,
    VideoPlayer: YouTubePlayer,
  };
}
