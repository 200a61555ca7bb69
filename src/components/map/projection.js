// Web Mercator, with Google Maps' zoom scale.

/** @typedef {import('../../services/interfaces/views').Coordinate} Coordinate */
/** @typedef {import('../../services/interfaces/views').Camera} Camera */
/** @typedef {{width: number, height: number, top: number, bottom: number}} Frame Size, padding. */
/** @typedef {{north: number, south: number, east: number, west: number}} Bounds */

const TILE_SIZE = 256;
const MAX_LATITUDE = 85;
const MIN_ZOOM = 3;
const MAX_ZOOM = 18;

const clamp = (value, min, max) => Math.min(max, Math.max(min, value));
const getWorldSize = zoom => TILE_SIZE * 2 ** zoom;

function toMercatorY(latitude) {
  const radians = (clamp(latitude, -MAX_LATITUDE, MAX_LATITUDE) * Math.PI) / 180;
  return -Math.asinh(Math.tan(radians)) / (2 * Math.PI);
}

export function wrapLongitude(degrees) {
  return degrees - 360 * Math.round(degrees / 360);
}

export function clampZoom(zoom) {
  return clamp(zoom, MIN_ZOOM, MAX_ZOOM);
}

/** Returns the offset in points from the camera's centre, the short way round the globe. */
export function projectCoordinate(coordinate, { center, zoom }) {
  const worldSize = getWorldSize(zoom);
  return {
    x: (wrapLongitude(coordinate.longitude - center.longitude) / 360) * worldSize,
    y: (toMercatorY(coordinate.latitude) - toMercatorY(center.latitude)) * worldSize,
  };
}

/** The inverse of projectCoordinate. */
export function unprojectOffset({ x, y }, { center, zoom }) {
  const worldSize = getWorldSize(zoom);
  const mercatorY = toMercatorY(center.latitude) + y / worldSize;
  const latitude = (Math.atan(Math.sinh(-2 * Math.PI * mercatorY)) * 180) / Math.PI;
  return {
    latitude: clamp(latitude, -MAX_LATITUDE, MAX_LATITUDE),
    longitude: wrapLongitude(center.longitude + (x / worldSize) * 360),
  };
}

/** Returns the point of `frame` at which the camera's centre is drawn. */
export function getFrameCenter({ width, height, top, bottom }) {
  return { x: width / 2, y: (height + top - bottom) / 2 };
}

/**
 * Returns the closest camera, up to `maxZoom`, that shows every coordinate.
 * @param {Coordinate[]} coordinates Not empty.
 * @param {Frame} frame
 * @param {{margin: number, maxZoom: number}} options `margin` is in points, on every side.
 * @returns {Camera}
 */
export function fitCamera(coordinates, frame, { margin, maxZoom }) {
  const reference = { center: coordinates[0], zoom: 0 };
  const box = { minX: 0, maxX: 0, minY: 0, maxY: 0 };
  for (const coordinate of coordinates) {
    const { x, y } = projectCoordinate(coordinate, reference);
    box.minX = Math.min(box.minX, x);
    box.maxX = Math.max(box.maxX, x);
    box.minY = Math.min(box.minY, y);
    box.maxY = Math.max(box.maxY, y);
  }
  const width = Math.max(margin, frame.width - 2 * margin);
  const height = Math.max(margin, frame.height - frame.top - frame.bottom - 2 * margin);
  const scale = Math.min(width / (box.maxX - box.minX), height / (box.maxY - box.minY));
  const middle = { x: (box.minX + box.maxX) / 2, y: (box.minY + box.maxY) / 2 };
  return {
    center: unprojectOffset(middle, reference),
    zoom: clampZoom(Math.min(maxZoom, Math.log2(scale))),
  };
}

/**
 * Returns what `frame` shows, extended by `margin` points. West exceeds east across the
 * antimeridian.
 * @returns {Bounds}
 */
export function getBounds(camera, frame, margin = 0) {
  const { x, y } = getFrameCenter(frame);
  const northWest = unprojectOffset({ x: -x - margin, y: -y - margin }, camera);
  const southEast = unprojectOffset({ x: x + margin, y: frame.height - y + margin }, camera);
  return {
    north: northWest.latitude,
    south: southEast.latitude,
    west: northWest.longitude,
    east: southEast.longitude,
  };
}

export function isInBounds({ latitude, longitude }, { north, south, east, west }) {
  const isInLongitude =
    west <= east ? longitude >= west && longitude <= east : longitude >= west || longitude <= east;
  return isInLongitude && latitude >= south && latitude <= north;
}

/** Returns SVG path data, relative to the camera's centre, with one subpath for each ring. */
export function toPathData(rings, camera, isClosed) {
  const subpaths = rings.map(ring => {
    const points = ring.map(coordinate => {
      const { x, y } = projectCoordinate(coordinate, camera);
      return `${x.toFixed(1)} ${y.toFixed(1)}`;
    });
    return `M${points.join('L')}${isClosed ? 'Z' : ''}`;
  });
  return subpaths.join('');
}
