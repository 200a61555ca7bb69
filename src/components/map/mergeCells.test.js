import { cellsToMultiPolygon, getPentagons, gridDisk, gridDiskDistances } from 'h3-js';

import { getCellAt } from './geometry';
import { mergeCells } from './mergeCells';

const LISBON = getCellAt({ latitude: 38.7369, longitude: -9.1427 });

/** Describes each region by the vertex counts of its outline and its holes. */
function summarizeRegions(regions) {
  const summarize = ([outline, ...holes]) => [outline.length, ...holes.map(h => h.length).sort()];
  return regions.map(region => summarize(region).join()).sort();
}

function expectSameAsH3(h3Indexes) {
  const regions = mergeCells(h3Indexes).map(({ coordinates, holes }) => [coordinates, ...holes]);
  expect(summarizeRegions(regions)).toEqual(summarizeRegions(cellsToMultiPolygon(h3Indexes)));
}

test.each([
  ['Lisbon', LISBON],
  ['the antimeridian', getCellAt({ latitude: -16.8, longitude: 180 })],
  ['a pentagon', getPentagons(9)[2]],
])('scattered cells around %s merge as h3-js merges them', (name, center) => {
  expectSameAsH3(gridDisk(center, 12).filter((_, index) => (index * index) % 11 < 5));
});

test('a ring inside the hole of another ring keeps its own hole', () => {
  const rings = gridDiskDistances(LISBON, 3);
  expectSameAsH3([...rings[1], ...rings[3]]);
});
