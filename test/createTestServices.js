import { createMemoryServices } from '../dev/api/createMemoryServices';
import contract from '../server/api/openapi.yaml';
import { baseApi } from '../src/data/baseApi';
import { getAppStore } from '../src/data/store';
import { createContractValidator } from './contract.mjs';

const findContractViolations = createContractValidator(contract);
const activeEnvironments = [];

afterEach(() => {
  const environments = activeEnvironments.splice(0);
  for (const { store } of environments) {
    // Cancels the timers that expire unused cache entries.
    store.dispatch(baseApi.util.resetApiState());
  }
  const exchanges = environments.flatMap(({ api }) => api.exchanges);
  expect(exchanges.flatMap(findContractViolations)).toEqual([]);
});

/**
 * Builds stand-in services, the in-memory API and the restored store for one test. The test fails
 * if a request or a response breaks the contract.
 * @param {object} [options] The options of createMemoryServices.
 * @param {(services: object) => unknown} [options.prepare] Runs before the store exists.
 */
export async function createTestServices({ prepare, ...options } = {}) {
  const { api, services } = createMemoryServices(options);
  await prepare?.(services);
  const { store, restoration } = getAppStore(services);
  await restoration;
  activeEnvironments.push({ api, store });
  return { api, services, store };
}
