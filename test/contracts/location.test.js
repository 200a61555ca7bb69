import { IMPLEMENTATIONS } from './implementations';

const FIX = { timestampMs: 1_800_000_000_000, latitude: 38.7, longitude: -9.1, accuracyM: 4 };

describe.each(IMPLEMENTATIONS)('location: %s', (name, createImplementation) => {
  let location;
  let driver;

  beforeEach(() => {
    const implementation = createImplementation();
    ({ location } = implementation.services);
    ({ driver } = implementation);
  });

  test('a watch receives each fix', () => {
    const onFix = jest.fn();
    location.watch(onFix);
    driver.emitFix(FIX);
    expect(onFix.mock.calls).toEqual([[{ ...FIX, isMocked: false }]]);
  });

  test('stopping one watch leaves the other running', () => {
    const [onStoppedFix, onRunningFix] = [jest.fn(), jest.fn()];
    const stop = location.watch(onStoppedFix);
    location.watch(onRunningFix);
    stop();
    driver.emitFix(FIX);
    expect([onStoppedFix.mock.calls.length, onRunningFix.mock.calls.length]).toEqual([0, 1]);
  });

  test('stopping a watch twice does not stop a later one', () => {
    const onFix = jest.fn();
    const stop = location.watch(() => {});
    stop();
    location.watch(onFix);
    stop();
    driver.emitFix(FIX);
    expect(onFix).toHaveBeenCalledTimes(1);
  });

  test('a watch without permission reports permissionDenied', () => {
    const onError = jest.fn();
    driver.setPermission('location', 'blocked');
    location.watch(() => {}, onError);
    expect(onError.mock.calls[0][0].code).toBe('permissionDenied');
  });

  test('getCurrentFix returns the latest position', async () => {
    driver.emitFix(FIX);
    expect(await location.getCurrentFix()).toMatchObject(FIX);
  });

  test('getCurrentFix without a signal rejects with timeout', async () => {
    await expect(location.getCurrentFix()).rejects.toMatchObject({ code: 'timeout' });
  });
});
