import { gridDisk } from 'h3-js';

import { getCellAt, getCellBoundary } from './geometry';
import { buildGridPath } from './gridPath';
import { projectCoordinate } from './projection';

test('the grid meets the vertices of a real cell four rings from the centre', () => {
  const camera = { center: { latitude: 38.7369, longitude: -9.1427 }, zoom: 13 };
  const points = buildGridPath(camera, { width: 360, height: 360 })
    .split(/[ML]/)
    .slice(1)
    .map(point => point.split(' ').map(Number));
  const distances = getCellBoundary(gridDisk(getCellAt(camera.center), 4).at(-1)).map(vertex => {
    const { x, y } = projectCoordinate(vertex, camera);
    return Math.min(...points.map(([pointX, pointY]) => Math.hypot(pointX - x, pointY - y)));
  });
  expect(Math.max(...distances)).toBeLessThan(0.5);
});
