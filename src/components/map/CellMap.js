import { useEffect, useImperativeHandle, useMemo, useState } from 'react';
import { View } from 'react-native';

import { createThemedStyles, InkTheme, useTheme, withOpacity } from '../../theme';
import { getCellAt, getCellBoundary, getCellCenter } from './geometry';
import { PositionDot } from './markers';
import { clampZoom, fitCamera, getBounds } from './projection';
import { useCellLayers } from './useCellLayers';
import { useLayoutSize } from './useLayoutSize';
import { useMapRenderer } from './useMapRenderer';
import { useRouteShapes } from './useRouteShapes';

const EMPTY = [];
const FIT_OPTIONS = { margin: 44, maxZoom: 14.8 };
const WORLD_CAMERA = { center: { latitude: 30, longitude: 0 }, zoom: 3 };

/** Keeps the camera's identity while its values are equal, since a new object moves the map. */
function useFittedCamera(coordinates, frame) {
  const { center, zoom } =
    coordinates.length > 0 ? fitCamera(coordinates, frame, FIT_OPTIONS) : WORLD_CAMERA;
  const { latitude, longitude } = center;
  return useMemo(() => ({ center: { latitude, longitude }, zoom }), [latitude, longitude, zoom]);
}

function useOverlayShapes(guideRoute, selectedH3Index) {
  const { colors } = useTheme();
  return useMemo(() => {
    const guide = guideRoute.length > 1 && {
      id: 'guide',
      coordinates: guideRoute,
      strokeColor: withOpacity(colors.onAccent, 0.7),
      strokeWidth: 3,
      isDashed: true,
    };
    const boundary = selectedH3Index && getCellBoundary(selectedH3Index);
    const selection = boundary && {
      id: 'selection',
      coordinates: [...boundary, boundary[0]],
      strokeColor: colors.onAccent,
      strokeWidth: 3.5,
    };
    return [guide, selection].filter(Boolean);
  }, [guideRoute, selectedH3Index, colors]);
}

function MeasuredMap({
  ref,
  size,
  cells = EMPTY,
  route = EMPTY,
  guideRoute = EMPTY,
  position,
  focus,
  paddingTop: top = 0,
  paddingBottom: bottom = 0,
  selectedH3Index,
  isInteractive = false,
  onCellPress,
  onBoundsChange,
}) {
  const { colors } = useTheme();
  const { Renderer, handleLoad } = useMapRenderer();
  const [movedCamera, setMovedCamera] = useState(null);
  const { width, height } = size;
  const frame = useMemo(() => ({ width, height, top, bottom }), [width, height, top, bottom]);
  const fittedCamera = useFittedCamera(
    focus ?? [...route, ...guideRoute, ...cells.map(cell => getCellCenter(cell.h3Index))],
    frame,
  );
  const camera = movedCamera ?? fittedCamera;
  const { cellShapes, cellLabels } = useCellLayers(cells, camera, frame);
  const overlayShapes = useOverlayShapes(guideRoute, selectedH3Index);
  const routeShapes = useRouteShapes(route, colors.onAccent);

  useImperativeHandle(ref, () => ({
    showCoordinates: coordinates => setMovedCamera(fitCamera(coordinates, frame, FIT_OPTIONS)),
    zoomBy: levels => setMovedCamera({ ...camera, zoom: clampZoom(camera.zoom + levels) }),
  }));

  useEffect(() => {
    onBoundsChange?.(getBounds(camera, frame));
  }, [camera, frame, onBoundsChange]);

  const positionMarkers = position
    ? [{ id: 'position', coordinate: position, content: <PositionDot /> }]
    : EMPTY;

  return (
    <Renderer
      camera={camera}
      padding={{ top, bottom }}
      shapes={[...cellShapes, ...overlayShapes, ...routeShapes]}
      markers={[...cellLabels, ...positionMarkers]}
      isInteractive={isInteractive}
      onCameraChange={setMovedCamera}
      onPress={coordinate => onCellPress?.(getCellAt(coordinate))}
      onLoad={handleLoad}
    />
  );
}

/**
 * The dark map with cells, routes and the runner's position. Give it a size through `style`, and
 * keep the identity of `cells` and `guideRoute` while their contents are unchanged.
 *
 * @param {object} props
 * @param {string} props.label A text summary for screen readers.
 * @param {import('./cellShapes').MapCell[]} [props.cells]
 * @param {Coordinate[]} [props.route] The line that was run.
 * @param {Coordinate[]} [props.guideRoute] A dashed line to follow.
 * @param {Coordinate} [props.position]
 * @param {Coordinate[]} [props.focus] What the camera shows until the user or `ref` moves it;
 *   `[position]` follows the runner. The default is the routes and the cells.
 * @param {number} [props.paddingTop] The height covered by other views.
 * @param {number} [props.paddingBottom]
 * @param {string} [props.selectedH3Index]
 * @param {boolean} [props.isInteractive] Enables pan, zoom and `onCellPress`.
 * @param {(h3Index: string) => void} [props.onCellPress]
 * @param {(bounds: import('./projection').Bounds) => void} [props.onBoundsChange] Must be stable.
 * @param {import('react').Ref<{showCoordinates: (coordinates: Coordinate[]) => void,
 *   zoomBy: (levels: number) => void}>} [props.ref]
 * @typedef {import('./projection').Coordinate} Coordinate
 */
export function CellMap({ label, style, ...mapProps }) {
  const styles = useStyles();
  const [size, handleLayout] = useLayoutSize();
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      testID="cell-map"
      style={[styles.map, !mapProps.isInteractive && styles.inert, style]}
      onLayout={handleLayout}
    >
      <InkTheme>{size ? <MeasuredMap size={size} {...mapProps} /> : null}</InkTheme>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  map: { overflow: 'hidden', backgroundColor: colors.map.ground },
  inert: { pointerEvents: 'none' },
}));
