import { Platform } from 'react-native';
import {
  check,
  checkLocationAccuracy,
  checkMultiple,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestMultiple,
  requestNotifications,
  RESULTS,
} from 'react-native-permissions';

const FINE_LOCATION = PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION;
const COARSE_LOCATION = PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION;

function toStatus(result) {
  if (result === RESULTS.GRANTED || result === RESULTS.LIMITED) {
    return 'granted';
  }
  return result === RESULTS.DENIED ? 'denied' : 'blocked';
}

// Android 12 and later ignore a request for fine location that omits coarse location.
async function resolveAndroidLocation(queryMultiple) {
  const results = await queryMultiple([FINE_LOCATION, COARSE_LOCATION]);
  const status = toStatus(results[FINE_LOCATION]);
  const isCoarseGranted = results[COARSE_LOCATION] === RESULTS.GRANTED;
  return status !== 'granted' && isCoarseGranted ? 'approximate' : status;
}

async function resolveIosLocation(query) {
  const status = toStatus(await query(PERMISSIONS.IOS.LOCATION_WHEN_IN_USE));
  if (status !== 'granted') {
    return status;
  }
  return (await checkLocationAccuracy()) === 'full' ? 'granted' : 'approximate';
}

/** @returns {import('../interfaces/device').Permissions} */
export function createPermissions() {
  const isAndroid = Platform.OS === 'android';
  return {
    async getStatus(name) {
      if (name === 'notifications') {
        return toStatus((await checkNotifications()).status);
      }
      return isAndroid ? resolveAndroidLocation(checkMultiple) : resolveIosLocation(check);
    },
    async request(name) {
      if (name === 'notifications') {
        return toStatus((await requestNotifications(['alert', 'sound'])).status);
      }
      return isAndroid ? resolveAndroidLocation(requestMultiple) : resolveIosLocation(request);
    },
    openSettings: () => openSettings('application'),
  };
}
