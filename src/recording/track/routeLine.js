import simplify from 'simplify-js';
import { getDisplacement, getDistanceM } from './geometry';

const MIN_SPACING_M = 10;
const MAX_VERTEX_COUNT = 300;
const SIMPLIFIED_VERTEX_COUNT = 200;
const INITIAL_TOLERANCE_M = 2;

/** The route for display. Its vertex count is bounded, so a long run draws as fast as a short. */
export function createRouteLine() {
  let vertices = [];
  let toleranceM = INITIAL_TOLERANCE_M;

  function simplifyVertices() {
    const projected = vertices.map(vertex => {
      const { east, north } = getDisplacement(vertices[0], vertex);
      return { x: east, y: north, vertex };
    });
    let simplified = simplify(projected, toleranceM, true);
    while (simplified.length > SIMPLIFIED_VERTEX_COUNT) {
      toleranceM *= 1.5;
      simplified = simplify(projected, toleranceM, true);
    }
    vertices = simplified.map(({ vertex }) => vertex);
  }

  return {
    addCoordinate({ latitude, longitude }) {
      const vertex = { latitude, longitude };
      if (vertices.length > 0 && getDistanceM(vertices.at(-1), vertex) < MIN_SPACING_M) {
        return;
      }
      vertices = [...vertices, vertex];
      if (vertices.length > MAX_VERTEX_COUNT) {
        simplifyVertices();
      }
    },
    /** @returns {import('./geometry').Coordinate[]} The same array until a vertex is added. */
    getVertices: () => vertices,
  };
}
