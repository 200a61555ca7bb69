import { NOW_MS } from '../../../test/builders/account';
import {
  buildAggregatedViewport,
  buildExpiryDay,
  buildLostCells,
  buildSafeTerritory,
  buildTerritory,
  buildViewport,
  INVADED_CELLS,
  SAFE_CELLS,
} from '../../../test/builders/territory';
import { getCellAt } from '../../components/map/geometry';
import {
  buildMapCells,
  listHomeCoordinates,
  parseCellIndex,
  snapBounds,
  updateTerritory,
} from './mapCells';

const DAY_MS = 86_400_000;

function buildCells(overrides) {
  const input = { territory: buildTerritory(), viewport: buildViewport(), hasRivals: true };
  return buildMapCells({ ...input, ...overrides });
}

const listStates = cells => [...new Set(cells.map(cell => cell.state))].sort();

test.each([undefined, '', 'not-a-cell', '8839336281fffff'])('%j is not a cell index', h3Index => {
  expect(parseCellIndex(h3Index)).toBeUndefined();
});

test('a territory cached two days ago loses the cells that faded since', () => {
  const territory = updateTerritory(buildTerritory(), NOW_MS + 2 * DAY_MS);
  expect(territory).toMatchObject({ cellCount: 22, atRiskCount: 3 });
  expect(territory.expiryDays[0].daysLeft).toBe(0);
});

test('snapped bounds contain the visible ones', () => {
  expect(snapBounds({ north: 38.9, south: 38.1, east: -9.1, west: -9.4 })).toEqual({
    north: 39,
    south: 38,
    east: -9,
    west: -9.5,
  });
});

test('snapped bounds stay within the valid range', () => {
  const bounds = snapBounds({ north: 85, south: -60, east: 179, west: -179 });
  expect(bounds).toMatchObject({ north: 90, east: 180, west: -180 });
});

test('the at-risk filter leaves only at-risk cells', () => {
  expect(listStates(buildCells({ isAtRiskOnly: true }))).toEqual(['atRisk']);
});

test('hiding rivals keeps the own cells', () => {
  expect(listStates(buildCells({ hasRivals: false }))).toEqual(['atRisk', 'mine']);
});

test('a cell lost to a rival is drawn once, as lost', () => {
  const territory = buildTerritory({ lostCells: buildLostCells() });
  const cells = buildCells({ territory, viewport: buildViewport(INVADED_CELLS) });
  const h3Index = INVADED_CELLS[0];
  expect(cells.filter(cell => cell.h3Index === h3Index)).toEqual([{ h3Index, state: 'lost' }]);
});

test('aggregates replace single cells', () => {
  const viewport = buildAggregatedViewport();
  expect(buildCells({ viewport }).map(cell => cell.h3Index)).toEqual(
    viewport.aggregates.map(aggregate => aggregate.h3Index),
  );
});

test('a cell from a distant trip does not widen the first view', () => {
  const berlin = getCellAt({ latitude: 52.52, longitude: 13.4 });
  const territory = buildSafeTerritory({
    expiryDays: [buildExpiryDay(9, [SAFE_CELLS[0], berlin])],
  });
  expect(listHomeCoordinates(territory).filter(point => point.latitude > 40)).toEqual([]);
});
