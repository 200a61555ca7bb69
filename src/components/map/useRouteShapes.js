import { useRef } from 'react';

const CHUNK_LENGTH = 200;

function isSameChunk(shape, route, startIndex, endIndex) {
  const { coordinates } = shape;
  const isSame = (a, b) => a.latitude === b.latitude && a.longitude === b.longitude;
  return (
    coordinates.length === endIndex - startIndex &&
    isSame(coordinates[0], route[startIndex]) &&
    isSame(coordinates.at(-1), route[endIndex - 1])
  );
}

/**
 * Splits a route into lines and reuses the unchanged ones, so that a new fix redraws only the
 * last line however long the workout is.
 * @returns {import('../../services/interfaces/views').MapShape[]}
 */
export function useRouteShapes(route, strokeColor) {
  const cache = useRef([]);
  const shapes = [];
  for (let startIndex = 0; startIndex < route.length - 1; startIndex += CHUNK_LENGTH) {
    // Consecutive chunks share a point.
    const endIndex = Math.min(route.length, startIndex + CHUNK_LENGTH + 1);
    const cached = cache.current[shapes.length];
    shapes.push(
      cached && isSameChunk(cached, route, startIndex, endIndex)
        ? cached
        : {
            id: `route:${startIndex}`,
            coordinates: route.slice(startIndex, endIndex),
            strokeColor,
            strokeWidth: 4,
          },
    );
  }
  cache.current = shapes;
  return shapes;
}
