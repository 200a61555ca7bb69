import { device } from './device';

export const config = new Proxy({}, { get: (target, name) => device.env[name] });

export const asyncStorage = {
  createAsyncStorage: () => ({
    getItem: async key => device.storage.get(key) ?? null,
    setItem: async (key, value) => device.storage.set(key, value),
    removeItem: async key => device.storage.delete(key),
    getAllKeys: async () => [...device.storage.keys()],
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, device.storage.get(key) ?? null])),
    removeMany: async keys => keys.forEach(key => device.storage.delete(key)),
  }),
};

export const keychain = {
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  getGenericPassword: async ({ service }) => device.keychain.get(service) ?? false,
  setGenericPassword: jest.fn(async (username, password, { service }) => {
    device.keychain.set(service, { username, password });
  }),
  resetGenericPassword: async ({ service }) => device.keychain.delete(service),
};

export const netInfo = {
  configure: jest.fn(),
  addEventListener(listener) {
    listener({ isConnected: device.isConnected });
    return device.connectionChanges.subscribe(isConnected => listener({ isConnected }));
  },
};

export const backgroundFetch = {
  NETWORK_TYPE_ANY: 1,
  async configure(options, onEvent, onTimeout) {
    device.backgroundFetch = { options, onEvent, onTimeout };
  },
  async stop() {
    device.backgroundFetch = null;
  },
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
};
