import { useImperativeHandle, useMemo, useState } from 'react';

import { clampZoom, fitCamera } from './projection';

const FIT_OPTIONS = { margin: 40, maxZoom: 14.8 };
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

/**
 * Returns the camera that fits `focus` into `frame`, until a gesture or `ref` moves it, and the
 * function that a gesture calls. The camera keeps its identity while its values are unchanged.
 */
export function useCamera(ref, focus, frame) {
  const [movedCamera, setMovedCamera] = useState(null);
  const { center, zoom } =
    frame && focus.length > 0 ? fitCamera(focus, frame, FIT_OPTIONS) : WORLD_CAMERA;
  const { latitude, longitude } = center;
  const fittedCamera = useMemo(
    () => ({ center: { latitude, longitude }, zoom }),
    [latitude, longitude, zoom],
  );
  const camera = movedCamera ?? fittedCamera;

  useImperativeHandle(ref, () => ({
    showCoordinates: coordinates => setMovedCamera(fitCamera(coordinates, frame, FIT_OPTIONS)),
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
