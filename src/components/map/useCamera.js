import { useImperativeHandle, useMemo, useState } from 'react';

import { clampZoom, fitCamera } from './projection';

const MAX_FIT_MARGIN = 40;
const MAX_FIT_ZOOM = 14.8;
const MIN_CENTERED_ZOOM = 14.2;
const WORLD_CAMERA = { center: { latitude: 30, longitude: 0 }, zoom: 3 };

/**
 * @typedef {object} CellMapHandle
 * @property {(coordinates: import('./projection').Coordinate[]) => void} showCoordinates
 * @property {(coordinate: import('./projection').Coordinate) => void} centerOn Zooms in only if
 *   cells would be too small to tap.
 * @property {(levels: number) => void} zoomBy
 * @property {() => void} showFocus Returns to following `focus`.
 */

function fitToFrame(coordinates, frame) {
  // A small phone leaves little map between the views that cover it.
  const uncoveredHeight = Math.max(MAX_FIT_MARGIN, frame.height - frame.top - frame.bottom);
  const margin = Math.min(MAX_FIT_MARGIN, uncoveredHeight / 10);
  return fitCamera(coordinates, frame, { margin, maxZoom: MAX_FIT_ZOOM });
}

/**
 * Returns the camera that fits `focus` into `frame`, until a gesture or `ref` moves it, and the
 * function that a gesture calls. The camera keeps its identity while its values are unchanged.
 */
export function useCamera(ref, focus, frame) {
  const [movedCamera, setMovedCamera] = useState(null);
  const { center, zoom } = frame && focus.length > 0 ? fitToFrame(focus, frame) : WORLD_CAMERA;
  const { latitude, longitude } = center;
  const fittedCamera = useMemo(
    () => ({ center: { latitude, longitude }, zoom }),
    [latitude, longitude, zoom],
  );
  const camera = movedCamera ?? fittedCamera;

  useImperativeHandle(ref, () => ({
    showCoordinates: coordinates => setMovedCamera(fitToFrame(coordinates, frame)),
    centerOn: coordinate =>
      setMovedCamera({
        center: { latitude: coordinate.latitude, longitude: coordinate.longitude },
        zoom: Math.max(camera.zoom, MIN_CENTERED_ZOOM),
      }),
    zoomBy: levels => setMovedCamera({ ...camera, zoom: clampZoom(camera.zoom + levels) }),
    showFocus: () => setMovedCamera(null),
  }));

  return [camera, setMovedCamera];
}
