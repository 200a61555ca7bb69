import { buildStreetTrack, getCornerCoordinate } from './streetGrid';

export const DEMO_START = getCornerCoordinate(0, 0);

// prettier-ignore
const SHORT_LOOP = [[0, 0], [5, 0], [5, 5], [0, 5], [0, 0]];
// prettier-ignore
const LONG_LOOP = [[0, 0], [0, -4], [8, -4], [8, 8], [-4, 8], [-4, 0], [0, 0]];

function withHeartRate({ fixes }) {
  const getBpm = offsetSec => Math.round(158 - 60 * Math.exp(-offsetSec / 60));
  return { fixes: fixes.map(fix => ({ ...fix, heartRateBpm: getBpm(fix.offsetSec) })) };
}

/** Builds a Track from DEMO_START through the demo city, by name. */
export const DEMO_ROUTES = {
  'Short loop, 3 km at 12.5 km/h': () => withHeartRate(buildStreetTrack(SHORT_LOOP, 12.5)),
  'Long loop, 7.2 km at 11 km/h': () => withHeartRate(buildStreetTrack(LONG_LOOP, 11)),
  'Test effort, 3 km at 15 km/h': () => withHeartRate(buildStreetTrack(SHORT_LOOP, 15)),
  'Car ride, 3 km at 40 km/h': () => buildStreetTrack(SHORT_LOOP, 40),
};
