import { getPentagons, gridDisk } from 'h3-js';

import { inkColors as colors } from '../../theme/colors';
import { buildCellShapes, getCellStyle } from './cellShapes';
import { getCellAt } from './geometry';

const CENTER = getCellAt({ latitude: 38.7369, longitude: -9.1427 });
const WORLD = { north: 90, south: -90, west: -180, east: 180 };

const toCells = (h3Indexes, state) => h3Indexes.map(h3Index => ({ h3Index, state }));

function buildShapes(cells, overrides) {
  return buildCellShapes({ cells, gridCells: [], bounds: WORLD, colors, ...overrides });
}

function listScatteredCells(count) {
  return Array.from({ length: count }, (_, index) =>
    getCellAt({ latitude: 38 + Math.floor(index / 30) / 50, longitude: (index % 30) / 50 }),
  );
}

test('an own cell is more transparent the closer it is to fading', () => {
  const getAlpha = daysLeft =>
    parseInt(getCellStyle({ state: 'mine', daysLeft }, colors).fillColor.slice(7), 16);
  expect(getAlpha(13)).toBeGreaterThan(getAlpha(8));
  expect(getAlpha(8)).toBeGreaterThan(getAlpha(4));
});

test('the neutral grid fills the space around owned cells', () => {
  const shapes = buildShapes(toCells([CENTER], 'mine'), { gridCells: gridDisk(CENTER, 1) });
  expect(shapes.map(shape => shape.id.split(':')[0])).toEqual([
    ...Array(6).fill('neutral'),
    'mine',
  ]);
});

test('the neutral grid is omitted when it would exceed 300 polygons', () => {
  const shapes = buildShapes(toCells([CENTER], 'mine'), { gridCells: gridDisk(CENTER, 10) });
  expect(shapes).toHaveLength(1);
});

test('cells outside the bounds are culled', () => {
  const bounds = { north: 10, south: 0, west: 0, east: 10 };
  expect(buildShapes(toCells([CENTER], 'mine'), { bounds })).toEqual([]);
});

test('more than 300 adjacent cells merge into one region that keeps its hole', () => {
  const ring = gridDisk(CENTER, 12).filter(h3Index => h3Index !== CENTER);
  const shapes = buildShapes(toCells(ring, 'rival'));
  expect(shapes.map(shape => shape.holes.length)).toEqual([1]);
});

test("among 900 scattered cells the user's own survive the limit of 300", () => {
  const [ownIndex, ...rivalIndexes] = listScatteredCells(900);
  const shapes = buildShapes([...toCells([ownIndex], 'mine'), ...toCells(rivalIndexes, 'rival')]);
  expect(shapes).toHaveLength(300);
  expect(shapes.filter(shape => shape.id.startsWith('mine'))).toHaveLength(1);
});

test('a pentagon is drawn', () => {
  const [shape] = buildShapes(toCells([getPentagons(9)[0]], 'mine'));
  // At an odd resolution each of its five edges has an extra vertex.
  expect(shape.coordinates).toHaveLength(10);
});
