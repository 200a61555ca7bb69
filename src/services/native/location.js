import Geolocation from 'react-native-geolocation-service';

import { ServiceError } from '../ServiceError';

const ACCURACY = { android: 'high', ios: 'best' };

// The library's defaults are one fix per 100 m and 10 s. It applies only the options of the first
// concurrent watch, so every watch passes these.
const WATCH_OPTIONS = {
  accuracy: ACCURACY,
  distanceFilter: 0,
  interval: 1000,
  fastestInterval: 1000,
  forceRequestLocation: true,
  showsBackgroundLocationIndicator: true,
};
const CURRENT_FIX_OPTIONS = {
  accuracy: ACCURACY,
  distanceFilter: 0,
  maximumAge: 10_000,
  timeout: 15_000,
};
const ERROR_CODES = { 1: 'permissionDenied', 3: 'timeout' };

function toFix({ coords, timestamp, mocked }) {
  return {
    timestampMs: Math.round(timestamp),
    latitude: coords.latitude,
    longitude: coords.longitude,
    accuracyM: coords.accuracy,
    isMocked: mocked === true,
  };
}

function toServiceError({ code, message }) {
  return new ServiceError(ERROR_CODES[code] ?? 'unavailable', `Location error ${code}: ${message}`);
}

/** @returns {import('../interfaces/recording').Location} */
export function createLocation() {
  return {
    watch(onFix, onError) {
      let isWatching = true;
      const watchId = Geolocation.watchPosition(
        position => {
          // iOS marks an invalid coordinate with a negative accuracy.
          if (position.coords.accuracy >= 0) {
            onFix(toFix(position));
          }
        },
        error => onError?.(toServiceError(error)),
        WATCH_OPTIONS,
      );
      return () => {
        // The library reuses ids, so clearing one twice could stop another caller's watch.
        if (isWatching) {
          isWatching = false;
          Geolocation.clearWatch(watchId);
        }
      };
    },
    getCurrentFix: () =>
      new Promise((resolve, reject) => {
        Geolocation.getCurrentPosition(
          position => resolve(toFix(position)),
          error => reject(toServiceError(error)),
          CURRENT_FIX_OPTIONS,
        );
      }),
  };
}
