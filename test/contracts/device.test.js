import { IMPLEMENTATIONS } from './implementations';

describe.each(IMPLEMENTATIONS)('%s', (name, createImplementation) => {
  let services;
  let driver;

  beforeEach(() => {
    ({ services, driver } = createImplementation());
  });

  describe('clock', () => {
    beforeEach(() => jest.useFakeTimers());
    afterEach(() => jest.useRealTimers());

    test('the monotonic time follows elapsed time', () => {
      const startMs = services.clock.getMonotonicMs();
      driver.advanceClock(1500);
      expect(services.clock.getMonotonicMs() - startMs).toBe(1500);
    });

    test('an interval fires until it is stopped', () => {
      const callback = jest.fn();
      const stop = services.clock.startInterval(callback, 1000);
      driver.advanceClock(3000);
      stop();
      driver.advanceClock(3000);
      expect(callback).toHaveBeenCalledTimes(3);
    });

    test('a timeout fires once', () => {
      const callback = jest.fn();
      services.clock.startTimeout(callback, 1000);
      driver.advanceClock(5000);
      expect(callback).toHaveBeenCalledTimes(1);
    });
  });

  describe('network', () => {
    test('reports the current state, then changes until unsubscribed', () => {
      const states = [];
      const unsubscribe = services.network.subscribe(isOnline => states.push(isOnline));
      driver.setOnline(false);
      unsubscribe();
      driver.setOnline(true);
      expect(states).toEqual([true, false]);
    });
  });

  describe('permissions', () => {
    test.each([
      ['location', 'granted'],
      ['location', 'approximate'],
      ['location', 'blocked'],
      ['notifications', 'granted'],
      ['notifications', 'blocked'],
    ])('a request for %s returns the answer %s', async (permission, answer) => {
      driver.setPermission(permission, 'denied', answer);
      expect(await services.permissions.request(permission)).toBe(answer);
    });

    test('reading the status shows no prompt', async () => {
      driver.setPermission('location', 'denied', 'granted');
      expect(await services.permissions.getStatus('location')).toBe('denied');
    });
  });

  describe('storage', () => {
    test('getMany returns null for a missing key', async () => {
      await services.storage.setItem('first', '1');
      expect(await services.storage.getMany(['first', 'second'])).toEqual({
        first: '1',
        second: null,
      });
    });

    test('removeMany keeps the other keys', async () => {
      await services.storage.setItem('first', '1');
      await services.storage.setItem('second', '2');
      await services.storage.removeMany(['first']);
      expect(await services.storage.getAllKeys()).toEqual(['second']);
    });
  });

  describe('secureStorage', () => {
    test('returns the session that was written', async () => {
      await services.secureStorage.writeSession({ accessToken: 'token' });
      expect(await services.secureStorage.readSession()).toEqual({ accessToken: 'token' });
    });

    test('returns null after the session is cleared', async () => {
      await services.secureStorage.writeSession({ accessToken: 'token' });
      await services.secureStorage.clearSession();
      expect(await services.secureStorage.readSession()).toBeNull();
    });
  });

  describe('screen', () => {
    test('stays awake until the last holder releases it', () => {
      const releaseFirst = services.screen.keepAwake();
      const releaseSecond = services.screen.keepAwake();
      releaseFirst();
      releaseFirst();
      expect(driver.isKeptAwake()).toBe(true);
      releaseSecond();
      expect(driver.isKeptAwake()).toBe(false);
    });
  });

  describe('share', () => {
    test('resolves to true when the user shares', async () => {
      const file = { name: 'run.gpx', mimeType: 'application/gpx+xml', content: '<gpx/>' };
      expect(await services.share.shareFile(file)).toBe(true);
    });
  });

  describe('photoPicker', () => {
    test('resolves to null when the user cancels', async () => {
      expect(await services.photoPicker.pickPhoto()).toBeNull();
    });
  });
});

test('the stand-ins have every member of the native services', () => {
  const [nativeServices, , standIns] = IMPLEMENTATIONS.map(([, create]) => create().services);
  const listMembers = services =>
    Object.entries({ ...services, config: {} }).flatMap(([service, members]) => [
      service,
      ...Object.keys(members).map(member => `${service}.${member}`),
    ]);
  expect(listMembers(standIns)).toEqual(expect.arrayContaining(listMembers(nativeServices)));
});
