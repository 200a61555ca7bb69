// Twin of server/internal/track/cells.go, which explains the constants.
import { latLngToCell } from 'h3-js';
import { getDistanceM, getElapsedSec, interpolateCoordinate } from './geometry';

export const CELL_RESOLUTION = 9;
const CAPTURE_TIME_MS = 30000;
const CAPTURE_DISTANCE_M = 100;
const MAX_DWELL_GAP_MS = 30000;
const MAX_DWELL_SPEED_MPS = 20;
const MAX_PIECE_LENGTH_M = 5;

/** Adds up the time and distance in each cell. Its captures are provisional until the upload. */
export function createCellDwell() {
  const dwellByCell = new Map();
  let capturedCells = [];
  let previous = null;

  function addDwell({ latitude, longitude }, timeMs, distanceM) {
    const cell = latLngToCell(latitude, longitude, CELL_RESOLUTION);
    const dwell = dwellByCell.get(cell) ?? { timeMs: 0, distanceM: 0, isCaptured: false };
    if (dwell.isCaptured) {
      return;
    }
    dwell.timeMs += timeMs;
    dwell.distanceM += distanceM;
    dwell.isCaptured = dwell.timeMs >= CAPTURE_TIME_MS || dwell.distanceM >= CAPTURE_DISTANCE_M;
    dwellByCell.set(cell, dwell);
    if (dwell.isCaptured) {
      capturedCells = [...capturedCells, cell];
    }
  }

  function addSegment(from, to) {
    const elapsedMs = to.offsetMs - from.offsetMs;
    const lengthM = getDistanceM(from, to);
    if (elapsedMs > MAX_DWELL_GAP_MS || lengthM > MAX_DWELL_SPEED_MPS * getElapsedSec(from, to)) {
      return;
    }
    const pieceCount = Math.max(Math.ceil(lengthM / MAX_PIECE_LENGTH_M), 1);
    for (let piece = 0.5; piece < pieceCount; piece += 1) {
      const midpoint = interpolateCoordinate(from, to, piece / pieceCount);
      addDwell(midpoint, elapsedMs / pieceCount, lengthM / pieceCount);
    }
  }

  return {
    /** @param {import('./outlierFilter').Point} point */
    addPoint(point) {
      if (point.isConnected) {
        addSegment(previous, point);
      }
      previous = point;
    },
    /** @returns {string[]} H3 indexes in capture order; the same array until the next capture. */
    getCapturedCells: () => capturedCells,
  };
}
