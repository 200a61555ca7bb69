import { parseDurationCandidatesSec } from '../../format/parse';

const DISTANCES_KM = { '5k': 5, '10k': 10, '21k': 21.0975, '42k': 42.195 };
// From just under the world records to a steady walk.
const FASTEST_PACE_SEC_PER_KM = 145;
const SLOWEST_PACE_SEC_PER_KM = 840;

/**
 * Reads a race time. The distance settles what "1:45" means: only one of its readings can be run.
 * @param {string} text
 * @param {keyof typeof DISTANCES_KM} targetDistance
 * @returns {number | null} Seconds, or null if the text is malformed or no such time is plausible.
 */
export function parseTargetTimeSec(text, targetDistance) {
  const isPlausible = durationSec => {
    const paceSecPerKm = durationSec / DISTANCES_KM[targetDistance];
    return paceSecPerKm >= FASTEST_PACE_SEC_PER_KM && paceSecPerKm <= SLOWEST_PACE_SEC_PER_KM;
  };
  return parseDurationCandidatesSec(text).find(isPlausible) ?? null;
}
