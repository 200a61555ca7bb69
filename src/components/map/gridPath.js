import { getCellAt, getCellBoundary, getCellCenter } from './geometry';
import { projectCoordinate } from './projection';

const HEXAGON_VERTEX_COUNT = 6;
// Smaller hexagons would blur into a tint, so a long route gets a magnified grid.
const MIN_RADIUS = 8;

/**
 * Returns SVG path data for the neutral grid behind a thumbnail, relative to the camera's centre.
 * It repeats the central cell, which matches the real grid at this scale and needs no H3 lookups.
 */
export function buildGridPath(camera, { width, height }) {
  const h3Index = getCellAt(camera.center);
  const boundary = getCellBoundary(h3Index);
  if (boundary.length !== HEXAGON_VERTEX_COUNT) {
    return '';
  }
  const cellCamera = { center: getCellCenter(h3Index), zoom: camera.zoom };
  const offsets = boundary.map(vertex => projectCoordinate(vertex, cellCamera));
  const cellRadius = Math.min(...offsets.map(({ x, y }) => Math.hypot(x, y)));
  const radius = Math.max(MIN_RADIUS, cellRadius);
  const scale = radius / cellRadius;
  // A hexagon draws three edges; its neighbours draw the others.
  const vertices = offsets.slice(0, 4).map(({ x, y }) => ({ x: x * scale, y: y * scale }));
  const [first, second, third] = vertices;
  const origin = projectCoordinate(cellCamera.center, camera);
  const ringCount = Math.ceil(Math.hypot(width, height) / (3 * radius)) + 1;

  const subpaths = [];
  for (let column = -ringCount; column <= ringCount; column += 1) {
    for (let row = -ringCount; row <= ringCount; row += 1) {
      const x = origin.x + column * (first.x + second.x) + row * (second.x + third.x);
      const y = origin.y + column * (first.y + second.y) + row * (second.y + third.y);
      if (Math.abs(x) < width / 2 + 2 * radius && Math.abs(y) < height / 2 + 2 * radius) {
        const points = vertices.map(
          vertex => `${(x + vertex.x).toFixed(1)} ${(y + vertex.y).toFixed(1)}`,
        );
        subpaths.push(`M${points.join('L')}`);
      }
    }
  }
  return subpaths.join('');
}
