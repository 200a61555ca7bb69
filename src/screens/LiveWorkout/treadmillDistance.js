import { parseDecimal } from '../../format/parse';

const MAX_SPEED_MPS = 30 / 3.6;

/**
 * Reads the distance that the runner typed, in their unit.
 * @param {string} text
 * @param {import('../../format/units').Units} units
 * @param {number} runDurationSec
 * @returns {{distanceM: number} | {errorKey: string}} The key is in the recording namespace.
 */
export function parseTreadmillDistance(text, units, runDurationSec) {
  const distance = parseDecimal(text);
  if (distance === null) {
    return { errorKey: 'finish.distanceInvalid' };
  }
  const distanceM = Math.round(distance * units.distanceUnitM);
  return distanceM > MAX_SPEED_MPS * runDurationSec
    ? { errorKey: 'finish.distanceTooFar' }
    : { distanceM };
}
