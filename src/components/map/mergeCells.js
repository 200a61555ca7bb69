// Joins cells into regions. h3-js's cellsToMultiPolygon gives the same result, but without a JIT
// compiler it blocks the JavaScript thread for about half a millisecond a cell.
import { getCellBoundary } from './geometry';
import { wrapLongitude } from './projection';

const KEY_SCALE = 1e6;

function toVertexKey({ latitude, longitude }) {
  return `${Math.round(latitude * KEY_SCALE)},${Math.round(longitude * KEY_SCALE)}`;
}

/** Returns the edges that only one cell has, by start vertex; a shared edge appears reversed. */
function findOuterEdges(h3Indexes) {
  const edges = new Map();
  for (const boundary of h3Indexes.map(getCellBoundary)) {
    const keys = boundary.map(toVertexKey);
    keys.forEach((startKey, index) => {
      const endKey = keys[(index + 1) % keys.length];
      if (!edges.delete(`${endKey}>${startKey}`)) {
        edges.set(`${startKey}>${endKey}`, { startKey, endKey, start: boundary[index] });
      }
    });
  }
  // Three cells meet at a vertex, so at most one outer edge starts there.
  return new Map([...edges.values()].map(edge => [edge.startKey, edge]));
}

function traceRings(edgesByStart) {
  const rings = [];
  while (edgesByStart.size > 0) {
    const ring = [];
    let edge = edgesByStart.values().next().value;
    for (; edge; edge = edgesByStart.get(edge.endKey)) {
      edgesByStart.delete(edge.startKey);
      ring.push(edge.start);
    }
    rings.push(ring);
  }
  return rings;
}

/** Returns the ring's edges as `[x1, y1, x2, y2]`, in degrees from `origin`. */
function listSegments(ring, origin) {
  const points = ring.map(({ latitude, longitude }) => [
    wrapLongitude(longitude - origin.longitude),
    latitude - origin.latitude,
  ]);
  return points.map((point, index) => [...point, ...points[(index + 1) % points.length]]);
}

/** Positive for an outline, which runs counter-clockwise, and negative for a hole. */
function getSignedArea(ring) {
  return listSegments(ring, ring[0]).reduce((sum, [x1, y1, x2, y2]) => sum + x1 * y2 - x2 * y1, 0);
}

function isInsideRing(coordinate, ring) {
  const crossings = listSegments(ring, coordinate).filter(
    ([x1, y1, x2, y2]) => y1 > 0 !== y2 > 0 && x1 - (y1 * (x2 - x1)) / (y2 - y1) > 0,
  );
  return crossings.length % 2 === 1;
}

/**
 * Returns the outline and the holes of each connected group of cells, smallest group first.
 * @param {string[]} h3Indexes Distinct, and of one resolution.
 */
export function mergeCells(h3Indexes) {
  const rings = traceRings(findOuterEdges(h3Indexes))
    .map(coordinates => ({ coordinates, area: getSignedArea(coordinates) }))
    .sort((first, second) => first.area - second.area);
  const holes = rings.filter(ring => ring.area < 0);
  const regions = rings.filter(ring => ring.area > 0).map(ring => ({ ...ring, holes: [] }));

  for (const hole of holes) {
    // The smallest outline around a hole is its own, even inside another region's hole.
    const owner = regions.find(
      region => region.area > -hole.area && isInsideRing(hole.coordinates[0], region.coordinates),
    );
    owner?.holes.push(hole.coordinates);
  }
  return regions.map(({ area, ...region }) => region);
}
