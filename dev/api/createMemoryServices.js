import { buildTokens, buildUser, NOW_MS } from '../../test/builders/account';
import { createFakePush } from '../../test/createFakePush';
import { createStandInServices } from '../standIns';
import { createMemoryApi } from './memoryApi';

/**
 * Builds stand-in services over the in-memory API, with the clock frozen at NOW_MS.
 * @param {object} [options] Other options go to createStandInServices.
 * @param {import('./memoryApi').ApiRecords} [options.records]
 * @param {object} [options.user] The record of `GET /me`.
 * @param {boolean} [options.isSignedOut]
 */
export function createMemoryServices({
  records,
  user = buildUser(),
  isSignedOut = false,
  ...standInOptions
} = {}) {
  const standIns = createStandInServices({ startMs: NOW_MS, ...standInOptions });
  const api = createMemoryApi({ 'GET /me': user, ...records }, standIns.network);
  if (!isSignedOut) {
    standIns.secureStorage.writeSession(buildTokens({ userId: user.id }));
  }
  return { api, services: { ...standIns, push: createFakePush(), httpAdapter: api.adapter } };
}
