import { createWebSocketPush } from '../../src/services/createWebSocketPush';
import { createStandInBilling } from './billing';
import { createStandInClock } from './clock';
import {
  createStandInCrashReports,
  createStandInNetwork,
  createStandInPermissions,
} from './device';
import { createStandInHealth } from './health';
import { createStandInLocation } from './location';
import { createStandInPhotoPicker, createStandInShare } from './media';
import { createStandInBackgroundFetch, createStandInNotifications } from './notifications';
import { StandInDatePicker } from './StandInDatePicker';
import { StandInMapView } from './StandInMapView';
import { StandInVideoPlayer } from './StandInVideoPlayer';
import { createStandInSecureStorage, createStandInStorage } from './storage';
import {
  createStandInForegroundService,
  createStandInHaptics,
  createStandInScreen,
  createStandInSpeech,
} from './workoutOutputs';

/**
 * Builds a stand-in for every service. Each implements its interface and, after a blank line in
 * its source, adds the methods that control it. Push is the real WebSocket client.
 *
 * @param {object} [options]
 * @param {string} [options.apiUrl]
 * @param {number} [options.startMs] The clock's initial time; it is frozen until moved.
 * @param {Map<string, string>} [options.storageEntries] Backs `storage`; share it to simulate a
 *   restart.
 * @param {Map<string, string>} [options.secureStorageEntries] Backs `secureStorage`.
 */
export function createStandInServices({
  apiUrl = 'http://127.0.0.1:8080',
  startMs = Date.now(),
  storageEntries,
  secureStorageEntries,
} = {}) {
  const config = { apiUrl, googleMapsApiKey: 'stand-in' };
  const clock = createStandInClock(startMs);
  const network = createStandInNetwork();
  const permissions = createStandInPermissions();
  const health = createStandInHealth();

  return {
    config,
    clock,
    network,
    permissions,
    health,
    crashReports: createStandInCrashReports(),
    storage: createStandInStorage(storageEntries),
    secureStorage: createStandInSecureStorage(secureStorageEntries),
    location: createStandInLocation({ clock, permissions, health }),
    foregroundService: createStandInForegroundService(),
    screen: createStandInScreen(),
    speech: createStandInSpeech(),
    haptics: createStandInHaptics(),
    notifications: createStandInNotifications({ clock, permissions }),
    push: createWebSocketPush({ config, clock, network }),
    backgroundFetch: createStandInBackgroundFetch(),
    billing: createStandInBilling(),
    share: createStandInShare(),
    photoPicker: createStandInPhotoPicker(),
    MapView: StandInMapView,
    DatePicker: StandInDatePicker,
    VideoPlayer: StandInVideoPlayer,
  };
}
