// Twin of server/internal/track/geometry.go.
const EARTH_RADIUS_M = 6371008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;
const METERS_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/**
 * @typedef {{latitude: number, longitude: number}} Coordinate
 * @typedef {Coordinate & {offsetMs: number}} TimedCoordinate
 * @typedef {{east: number, north: number}} Vector Meters, or meters per second.
 */

function wrapLongitude(degrees) {
  if (degrees > 180) {
    return degrees - 360;
  }
  return degrees < -180 ? degrees + 360 : degrees;
}

/** @returns {Vector} The equirectangular displacement between two nearby coordinates. */
export function getDisplacement(from, to) {
  const longitudeScale = Math.cos(((from.latitude + to.latitude) / 2) * RADIANS_PER_DEGREE);
  return {
    east: wrapLongitude(to.longitude - from.longitude) * METERS_PER_DEGREE * longitudeScale,
    north: (to.latitude - from.latitude) * METERS_PER_DEGREE,
  };
}

export function getLength({ east, north }) {
  return Math.sqrt(east * east + north * north);
}

export function scaleVector({ east, north }, factor) {
  return { east: east * factor, north: north * factor };
}

export function subtractVectors(first, second) {
  return { east: first.east - second.east, north: first.north - second.north };
}

export function getDistanceM(from, to) {
  return getLength(getDisplacement(from, to));
}

export function getElapsedSec(from, to) {
  return (to.offsetMs - from.offsetMs) / 1000;
}

/** @returns {Coordinate} */
export function interpolateCoordinate(from, to, fraction) {
  const longitudeChange = wrapLongitude(to.longitude - from.longitude);
  return {
    latitude: from.latitude + (to.latitude - from.latitude) * fraction,
    longitude: wrapLongitude(from.longitude + longitudeChange * fraction),
  };
}
