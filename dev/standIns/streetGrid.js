// The invented street plan of the demo city. The development server's demo routes follow the
// same grid, so the two must change together.
const ORIGIN = { latitude: 38.7369, longitude: -9.1427 };
const ROTATION_RAD = (17 * Math.PI) / 180;
const BLOCK_SIZE_M = 150;
const METERS_PER_DEGREE = 111_320;

/** Returns the coordinate of a street corner; fractional indexes lie between corners. */
export function getCornerCoordinate(column, row) {
  const eastM = BLOCK_SIZE_M * (column * Math.cos(ROTATION_RAD) - row * Math.sin(ROTATION_RAD));
  const northM = BLOCK_SIZE_M * (column * Math.sin(ROTATION_RAD) + row * Math.cos(ROTATION_RAD));
  const longitudeScale = Math.cos((ORIGIN.latitude * Math.PI) / 180);
  return {
    latitude: ORIGIN.latitude + northM / METERS_PER_DEGREE,
    longitude: ORIGIN.longitude + eastM / (METERS_PER_DEGREE * longitudeScale),
  };
}

/**
 * Builds a 1 Hz Track along the streets through `corners`, a list of [column, row] in which
 * consecutive corners share a street.
 */
export function buildStreetTrack(corners, speedKmh) {
  const blocksPerSecond = speedKmh / 3.6 / BLOCK_SIZE_M;
  const fixes = [];
  let legStartSec = 0;
  corners.slice(1).forEach(([endColumn, endRow], index) => {
    const [column, row] = corners[index];
    const legSec = Math.hypot(endColumn - column, endRow - row) / blocksPerSecond;
    while (fixes.length <= legStartSec + legSec) {
      const ratio = (fixes.length - legStartSec) / legSec;
      fixes.push({
        offsetSec: fixes.length,
        ...getCornerCoordinate(column + (endColumn - column) * ratio, row + (endRow - row) * ratio),
      });
    }
    legStartSec += legSec;
  });
  return { fixes };
}
