// The tolerance that the server applies to each block of the summary.
const TOLERANCE_RATIO = 0.03;

/**
 * Returns the paces that count as on target, which a single prescribed pace also needs.
 * @param {import('../data/generated/schema').PaceRange} target
 */
export function getToleratedPaces({ slowSecPerKm, fastSecPerKm }) {
  return {
    slowSecPerKm: slowSecPerKm * (1 + TOLERANCE_RATIO),
    fastSecPerKm: fastSecPerKm * (1 - TOLERANCE_RATIO),
  };
}

/** @returns {'onTarget' | 'tooFast' | 'tooSlow' | undefined} Undefined without pace or target. */
export function getPaceVerdict(paceSecPerKm, target) {
  if (paceSecPerKm === undefined || !target) {
    return undefined;
  }
  const { slowSecPerKm, fastSecPerKm } = getToleratedPaces(target);
  if (paceSecPerKm > slowSecPerKm) {
    return 'tooSlow';
  }
  return paceSecPerKm < fastSecPerKm ? 'tooFast' : 'onTarget';
}

/** @param {import('../data/generated/schema').PaceRange} target */
export function getMiddlePaceSecPerKm({ slowSecPerKm, fastSecPerKm }) {
  return (slowSecPerKm + fastSecPerKm) / 2;
}
