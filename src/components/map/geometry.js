import polyline from '@mapbox/polyline';
import { cellToBoundary, cellToLatLng, greatCircleDistance, gridDisk, latLngToCell } from 'h3-js';

import { CELL_RESOLUTION } from '../../recording/track/cellDwell';
import { isInBounds, wrapLongitude } from './projection';

// Below this zoom a cell is under about 30 points wide, and a grid of them is noise.
const MIN_GRID_ZOOM = 13.4;
// The least distance that one ring of cells adds.
const RING_WIDTH_M = 240;
const MAX_RING_COUNT = 16;
const INSET_RATIO = 0.95;
const MAX_CACHE_SIZE = 10_000;

const toCoordinate = ([latitude, longitude]) => ({ latitude, longitude });

// h3-js is slow without a JIT compiler, which Hermes lacks, and a pan revisits the same cells.
function cacheByCell(compute) {
  const cache = new Map();
  return h3Index => {
    if (!cache.has(h3Index)) {
      if (cache.size >= MAX_CACHE_SIZE) {
        cache.clear();
      }
      cache.set(h3Index, compute(h3Index));
    }
    return cache.get(h3Index);
  };
}

/** Decodes an encoded polyline of precision 5 into coordinates. */
export function decodeRoute(encodedRoute) {
  return polyline.decode(encodedRoute).map(toCoordinate);
}

export function getCellAt({ latitude, longitude }) {
  return latLngToCell(latitude, longitude, CELL_RESOLUTION);
}

export const getCellCenter = cacheByCell(h3Index => toCoordinate(cellToLatLng(h3Index)));

/** Returns a cell's vertices, counter-clockwise. */
export const getCellBoundary = cacheByCell(h3Index => cellToBoundary(h3Index).map(toCoordinate));

/** Returns a slightly smaller boundary, so that the outlines of neighbours do not overlap. */
export const getInsetBoundary = cacheByCell(h3Index => {
  const center = getCellCenter(h3Index);
  return getCellBoundary(h3Index).map(({ latitude, longitude }) => ({
    latitude: center.latitude + (latitude - center.latitude) * INSET_RATIO,
    longitude: wrapLongitude(
      center.longitude + wrapLongitude(longitude - center.longitude) * INSET_RATIO,
    ),
  }));
});

export function getDistanceM(first, second) {
  const toPair = ({ latitude, longitude }) => [latitude, longitude];
  return greatCircleDistance(toPair(first), toPair(second), 'm');
}

/** Returns every cell in `bounds`, or none when the camera is too far out for a grid. */
export function listGridCells({ center, zoom }, bounds) {
  if (zoom < MIN_GRID_ZOOM) {
    return [];
  }
  const radiusM = Math.max(
    getDistanceM(center, { latitude: bounds.north, longitude: bounds.east }),
    getDistanceM(center, { latitude: bounds.south, longitude: bounds.east }),
  );
  const ringCount = Math.min(MAX_RING_COUNT, Math.ceil(radiusM / RING_WIDTH_M));
  return gridDisk(getCellAt(center), ringCount).filter(h3Index =>
    isInBounds(getCellCenter(h3Index), bounds),
  );
}
