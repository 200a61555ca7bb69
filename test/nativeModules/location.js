import { device } from './device';

const FINE = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';

const isLocationAllowed = () => ['granted', 'approximate'].includes(device.permissions.location);
const PERMISSION_ERROR = { code: 1, message: 'Location permission not granted.' };

export const geolocation = {
  watchPosition(onPosition, onError, options) {
    if (!isLocationAllowed()) {
      onError(PERMISSION_ERROR);
    }
    return device.locationWatches.push({ onPosition, onError, options }) - 1;
  },
  // Like the library, restarts its ids at 0 once no watch is left.
  clearWatch(watchId) {
    device.locationWatches[watchId] = undefined;
    if (!device.locationWatches.some(Boolean)) {
      device.locationWatches = [];
    }
  },
  getCurrentPosition(onPosition, onError) {
    if (!isLocationAllowed()) {
      onError(PERMISSION_ERROR);
    } else if (device.lastPosition) {
      onPosition(device.lastPosition);
    } else {
      onError({ code: 3, message: 'Location request timed out.' });
    }
  },
};

export function emitPosition(position) {
  device.lastPosition = position;
  device.locationWatches.forEach(watch => watch?.onPosition(position));
}

function answerPrompt(name) {
  if (device.permissions[name] === 'denied') {
    device.permissions[name] = device.permissionAnswer;
  }
}

function checkIosLocation() {
  return isLocationAllowed() ? 'granted' : device.permissions.location;
}

function checkAndroidLocation() {
  const { location } = device.permissions;
  return { [FINE]: location === 'approximate' ? 'denied' : location, [COARSE]: checkIosLocation() };
}

export const permissions = {
  PERMISSIONS: {
    ANDROID: { ACCESS_FINE_LOCATION: FINE, ACCESS_COARSE_LOCATION: COARSE },
    IOS: { LOCATION_WHEN_IN_USE: 'ios.permission.LOCATION_WHEN_IN_USE' },
  },
  RESULTS: { GRANTED: 'granted', LIMITED: 'limited', DENIED: 'denied', BLOCKED: 'blocked' },
  check: async () => checkIosLocation(),
  checkMultiple: async () => checkAndroidLocation(),
  checkLocationAccuracy: async () =>
    device.permissions.location === 'granted' ? 'full' : 'reduced',
  checkNotifications: async () => ({ status: device.permissions.notifications }),
  request: jest.fn(async () => {
    answerPrompt('location');
    return checkIosLocation();
  }),
  requestMultiple: jest.fn(async () => {
    answerPrompt('location');
    return checkAndroidLocation();
  }),
  async requestNotifications() {
    answerPrompt('notifications');
    return { status: device.permissions.notifications };
  },
  openSettings: jest.fn(async () => {}),
};
