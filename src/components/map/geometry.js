import polyline from '@mapbox/polyline';
import { cellsToMultiPolygon, cellToBoundary, cellToLatLng, gridDisk, latLngToCell } from 'h3-js';

import { isInBounds } from './projection';

export const CELL_RESOLUTION = 9;

// Below this zoom a cell is under about 30 points wide, and a grid of them is noise.
const MIN_GRID_ZOOM = 13.4;
const MAX_GRID_RING_COUNT = 16;

const toCoordinate = ([latitude, longitude]) => ({ latitude, longitude });

/** Decodes an encoded polyline of precision 5 into coordinates. */
export function decodeRoute(encodedRoute) {
  return polyline.decode(encodedRoute).map(toCoordinate);
}

export function getCellAt({ latitude, longitude }) {
  return latLngToCell(latitude, longitude, CELL_RESOLUTION);
}

export function getCellCenter(h3Index) {
  return toCoordinate(cellToLatLng(h3Index));
}

export function getCellBoundary(h3Index) {
  return cellToBoundary(h3Index).map(toCoordinate);
}

/** Returns the outline and the holes of each connected group of same-resolution cells. */
export function mergeCells(h3Indexes) {
  return cellsToMultiPolygon(h3Indexes).map(([outline, ...holes]) => ({
    coordinates: outline.map(toCoordinate),
    holes: holes.map(hole => hole.map(toCoordinate)),
  }));
}

/** Returns every cell in `bounds`, or none when the camera is too far out for a grid. */
export function listGridCells(camera, bounds) {
  if (camera.zoom < MIN_GRID_ZOOM) {
    return [];
  }
  return gridDisk(getCellAt(camera.center), MAX_GRID_RING_COUNT).filter(h3Index =>
    isInBounds(getCellCenter(h3Index), bounds),
  );
}
