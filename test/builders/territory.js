import polyline from '@mapbox/polyline';
import { cellToParent, gridDisk } from 'h3-js';

import { buildStreetTrack, getCornerCoordinate } from '../../dev/standIns/streetGrid';
import { getCellAt } from '../../src/components/map/geometry';

export const RIVAL = { id: '22222222-2222-4222-8222-222222222222', displayName: 'Inês' };
export const KEEP_ALIVE_SESSION_ID = '33333333-3333-4333-8333-333333333333';
export const KEEP_ALIVE_WORKOUT_ID = '44444444-4444-4444-8444-444444444444';

const getStreetCell = (column, row) => getCellAt(getCornerCoordinate(column, row));
const exclude = (cells, excluded) => cells.filter(cell => !excluded.includes(cell));

// prettier-ignore
const ROUTE_CORNERS = [[-2, -2], [8, -2], [8, 5], [-2, 5], [-2, -2]];
const ROUTE_FIXES = buildStreetTrack(ROUTE_CORNERS, 36).fixes;
const ROUTE_CELLS = [...new Set(ROUTE_FIXES.map(getCellAt))];
const HOME_CELLS = gridDisk(getStreetCell(2, 2), 2);
const OUTLYING_CELLS = exclude(ROUTE_CELLS, HOME_CELLS);

export const AT_RISK_CELLS = OUTLYING_CELLS.slice(1, 6);
export const SAFE_CELLS = [...HOME_CELLS];
export const INVADED_CELLS = exclude(gridDisk(getStreetCell(-2, 7), 1), HOME_CELLS).slice(0, 3);
export const RIVAL_CELLS = exclude(
  [
    ...gridDisk(getStreetCell(-6, 9), 2),
    ...gridDisk(getStreetCell(12, 11), 2),
    ...gridDisk(getStreetCell(-7, -5), 2),
    ...gridDisk(getStreetCell(9, -10), 1),
  ],
  [...SAFE_CELLS, ...AT_RISK_CELLS],
);

/** @param {number} daysLeft Counted from Wednesday 13 January 2027. */
export function buildExpiryDay(daysLeft, h3Indexes) {
  const date = `2027-01-${13 + daysLeft}`;
  return {
    date,
    daysLeft,
    firstExpiresAt: `${date}T08:00:00Z`,
    isAtRisk: daysLeft <= 3,
    h3Indexes,
  };
}

export function buildEmptyTerritory() {
  return { cellCount: 0, atRiskCount: 0, areaKm2: 0, expiryDays: [], lostCells: [] };
}

/** 19 cells, none at risk. */
export function buildSafeTerritory(overrides) {
  return {
    cellCount: 19,
    atRiskCount: 0,
    areaKm2: 2.05,
    center: getCornerCoordinate(2, 2),
    expiryDays: [
      buildExpiryDay(5, SAFE_CELLS.slice(13)),
      buildExpiryDay(9, SAFE_CELLS.slice(7, 13)),
      buildExpiryDay(13, SAFE_CELLS.slice(0, 7)),
    ],
    lostCells: [],
    ...overrides,
  };
}

/** 24 cells: two fade tomorrow and three on Friday. */
export function buildTerritory(overrides) {
  return buildSafeTerritory({
    cellCount: 24,
    atRiskCount: 5,
    areaKm2: 2.59,
    expiryDays: [
      buildExpiryDay(1, AT_RISK_CELLS.slice(0, 2)),
      buildExpiryDay(2, AT_RISK_CELLS.slice(2)),
      ...buildSafeTerritory().expiryDays,
    ],
    ...overrides,
  });
}

export function buildLostCells() {
  return INVADED_CELLS.map((h3Index, index) =>
    index < 2
      ? { h3Index, cause: 'invaded', date: '2027-01-13' }
      : { h3Index, cause: 'faded', date: '2027-01-11' },
  );
}

export function buildViewport(rivalCells = RIVAL_CELLS) {
  const cells = [...new Set(rivalCells)].map(h3Index => ({ h3Index, ownership: 'rival' }));
  return { resolution: 9, cells, aggregates: [] };
}

/** A city of resolution-8 aggregates around the user's cells. */
export function buildAggregatedViewport() {
  const toParents = cells => cells.map(cell => cellToParent(cell, 8));
  const rivalCenters = toParents([getStreetCell(-18, 14), getStreetCell(17, -14), RIVAL_CELLS[0]]);
  const ownParents = toParents(SAFE_CELLS);
  const parents = new Set([...ownParents, ...rivalCenters.flatMap(cell => gridDisk(cell, 1))]);
  const aggregates = [...parents].map(h3Index => {
    const mineCount = ownParents.filter(parent => parent === h3Index).length;
    return { h3Index, mineCount, atRiskCount: 0, rivalCount: mineCount > 0 ? 0 : 4 };
  });
  return { resolution: 8, cells: [], aggregates };
}

export function buildNoKeepAlive() {
  return { kind: 'none', atRiskCount: 0, lostCount: 0, targets: [] };
}

/** A route of 3 January that fits today's session and passes all five at-risk cells. */
export function buildKeepAlive(overrides) {
  return {
    kind: 'run',
    atRiskCount: 5,
    lostCount: 0,
    firstExpiresOn: '2027-01-14',
    lastExpiresOn: '2027-01-15',
    targets: AT_RISK_CELLS.map((h3Index, index) => ({
      h3Index,
      reason: 'atRisk',
      daysLeft: index < 2 ? 1 : 2,
    })),
    route: {
      workoutId: KEEP_ALIVE_WORKOUT_ID,
      date: '2027-01-03',
      distanceM: 5100,
      route: polyline.encode(ROUTE_FIXES.map(fix => [fix.latitude, fix.longitude])),
    },
    session: { id: KEEP_ALIVE_SESSION_ID, scheduledDate: '2027-01-13', distanceM: 6900 },
    ...overrides,
  };
}

/** By default a cell that Inês took from the user today. */
export function buildCellDetail(overrides) {
  return {
    h3Index: INVADED_CELLS[0],
    ownership: 'rival',
    owner: RIVAL,
    capturedOn: '2027-01-13',
    expiresOn: '2027-01-27',
    daysLeft: 14,
    isAtRisk: false,
    wasMine: true,
    ...overrides,
  };
}

/** By default an unread invasion of three cells; `number` makes the id. */
export function buildAlert({ number = 1, ...overrides } = {}) {
  return {
    id: `55555555-5555-4555-8555-${String(number).padStart(12, '0')}`,
    kind: 'invasion',
    createdAt: '2027-01-13T09:29:00Z',
    isRead: false,
    actor: RIVAL,
    h3Indexes: INVADED_CELLS,
    ...overrides,
  };
}
