import { getResolution, isValidCell } from 'h3-js';

import { getCellCenter, getDistanceM } from '../../components/map/geometry';
import { countDaysUntil } from '../../format/territory';
import { CELL_RESOLUTION } from '../../recording/track/cellDwell';

const FOCUS_RADIUS_M = 2000;

/** Returns `h3Index` if it names a cell; a deep link can carry anything. */
export function parseCellIndex(h3Index) {
  const isCell = isValidCell(h3Index ?? '') && getResolution(h3Index) === CELL_RESOLUTION;
  return isCell ? h3Index : undefined;
}

/** Counts the days left again, since a response cached offline can be days old. */
export function updateTerritory(territory, nowMs) {
  const expiryDays = territory.expiryDays
    .map(day => ({ ...day, daysLeft: countDaysUntil(day.date, nowMs) }))
    .filter(day => day.daysLeft >= 0);
  const countCells = days => days.reduce((count, day) => count + day.h3Indexes.length, 0);
  return {
    ...territory,
    expiryDays,
    cellCount: countCells(expiryDays),
    atRiskCount: countCells(expiryDays.filter(day => day.isAtRisk)),
  };
}

/** Widens bounds to a grid, so that small movements share one request and one cache entry. */
export function snapBounds({ north, south, east, west }) {
  const step = 2 ** Math.ceil(Math.log2(north - south)) / 4;
  const roundUp = (degrees, limit) => Math.min(limit, Math.ceil(degrees / step) * step);
  const roundDown = (degrees, limit) => -roundUp(-degrees, limit);
  return {
    north: roundUp(north, 90),
    south: roundDown(south, 90),
    east: roundUp(east, 180),
    west: roundDown(west, 180),
  };
}

function listOwnCells(territory) {
  return territory.expiryDays.flatMap(({ h3Indexes, daysLeft, isAtRisk }) =>
    h3Indexes.map(h3Index => ({ h3Index, daysLeft, state: isAtRisk ? 'atRisk' : 'mine' })),
  );
}

/** The user's own cells come from `territory`, which is complete offline wherever the map is. */
function listCells(territory, viewport) {
  const rivalCells = (viewport?.cells ?? [])
    .filter(cell => cell.ownership === 'rival')
    .map(({ h3Index }) => ({ h3Index, state: 'rival' }));
  const lostCells = (territory?.lostCells ?? []).map(({ h3Index }) => ({ h3Index, state: 'lost' }));
  const cells = [...rivalCells, ...lostCells, ...(territory ? listOwnCells(territory) : [])];
  return [...new Map(cells.map(cell => [cell.h3Index, cell])).values()];
}

function toAggregateCell({ h3Index, mineCount, atRiskCount }) {
  if (mineCount === 0) {
    return { h3Index, state: 'rival' };
  }
  return { h3Index, state: atRiskCount > 0 ? 'atRisk' : 'mine' };
}

export function isAggregated(viewport) {
  return viewport !== undefined && viewport.resolution < CELL_RESOLUTION;
}

/** @returns {import('../../components/map/cellShapes').MapCell[]} */
export function buildMapCells({ territory, viewport, isAtRiskOnly, hasRivals }) {
  const cells = isAggregated(viewport)
    ? viewport.aggregates.map(toAggregateCell)
    : listCells(territory, viewport);
  return cells.filter(({ state }) =>
    isAtRiskOnly ? state === 'atRisk' : hasRivals || state !== 'rival',
  );
}

/** Returns the user's cells around the centre of their territory, leaving out distant trips. */
export function listHomeCoordinates({ center, expiryDays, lostCells }) {
  if (!center) {
    return lostCells.slice(0, 1).map(cell => getCellCenter(cell.h3Index));
  }
  const nearbyCoordinates = expiryDays
    .flatMap(day => day.h3Indexes.map(getCellCenter))
    .filter(point => getDistanceM(point, center) <= FOCUS_RADIUS_M);
  return [center, ...nearbyCoordinates];
}
