import { device, setPlatform } from '../../../test/nativeModules';

import { request, requestMultiple } from 'react-native-permissions';

import { emitPosition } from '../../../test/nativeModules/location';
import { createLocation } from './location';
import { createPermissions } from './permissions';

function buildPosition({ accuracy = 5, mocked } = {}) {
  return { timestamp: 1000.4, mocked, coords: { latitude: 38.7, longitude: -9.1, accuracy } };
}

function watchLocation() {
  const handlers = { onFix: jest.fn(), onError: jest.fn() };
  createLocation().watch(handlers.onFix, handlers.onError);
  return handlers;
}

test('a watch asks for the best accuracy at 1 Hz without a distance filter', () => {
  watchLocation();
  expect(device.locationWatches[0].options).toMatchObject({
    accuracy: { android: 'high', ios: 'best' },
    distanceFilter: 0,
    interval: 1000,
    fastestInterval: 1000,
    showsBackgroundLocationIndicator: true,
  });
});

test('a fix from a mock provider is marked', () => {
  const { onFix } = watchLocation();
  emitPosition(buildPosition({ mocked: true }));
  expect(onFix.mock.calls[0][0].isMocked).toBe(true);
});

test('a position with a negative accuracy is dropped', () => {
  const { onFix } = watchLocation();
  emitPosition(buildPosition({ accuracy: -1 }));
  expect(onFix).not.toHaveBeenCalled();
});

test.each([
  [1, 'permissionDenied'],
  [2, 'unavailable'],
  [3, 'timeout'],
  [4, 'unavailable'],
  [5, 'unavailable'],
  [-1, 'unavailable'],
])('library error %i becomes %s', (libraryCode, expectedCode) => {
  const { onError } = watchLocation();
  device.locationWatches[0].onError({ code: libraryCode, message: 'Failure' });
  expect(onError.mock.calls[0][0].code).toBe(expectedCode);
});

test('Android requests fine and coarse location together', async () => {
  setPlatform('android');
  await createPermissions().request('location');
  expect(requestMultiple).toHaveBeenCalledWith([
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.ACCESS_COARSE_LOCATION',
  ]);
});

test('iOS requests location only while in use', async () => {
  await createPermissions().request('location');
  expect(request).toHaveBeenCalledWith('ios.permission.LOCATION_WHEN_IN_USE');
});
