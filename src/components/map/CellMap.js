import { useEffect, useMemo } from 'react';
import { View } from 'react-native';

import { createThemedStyles, InkTheme, useTheme, withOpacity } from '../../theme';
import { getCellAt, getCellBoundary, getCellCenter } from './geometry';
import { PositionDot } from './markers';
import { getBounds } from './projection';
import { useCamera } from './useCamera';
import { useCellLayers } from './useCellLayers';
import { useLayoutSize } from './useLayoutSize';
import { useMapRenderer } from './useMapRenderer';
import { useRouteShapes } from './useRouteShapes';

const EMPTY = [];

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

function MapLayers({
  camera,
  frame,
  cells,
  route,
  guideRoute,
  position,
  selectedH3Index,
  isInteractive = false,
  onCameraChange,
  onCellPress,
  onBoundsChange,
}) {
  const { colors } = useTheme();
  const { Renderer, handleLoad } = useMapRenderer();
  const { cellShapes, cellLabels } = useCellLayers(cells, camera, frame);
  const overlayShapes = useOverlayShapes(guideRoute, selectedH3Index);
  const routeShapes = useRouteShapes(route, colors.onAccent);

  useEffect(() => {
    onBoundsChange?.(getBounds(camera, frame));
  }, [camera, frame, onBoundsChange]);

  const positionMarkers = position
    ? [{ id: 'position', coordinate: position, content: <PositionDot /> }]
    : EMPTY;

  return (
    <Renderer
      camera={camera}
      padding={{ top: frame.top, bottom: frame.bottom }}
      shapes={[...cellShapes, ...overlayShapes, ...routeShapes]}
      markers={[...cellLabels, ...positionMarkers]}
      isInteractive={isInteractive}
      onCameraChange={onCameraChange}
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
 * @param {import('react').Ref<import('./useCamera').CellMapHandle>} [props.ref]
 * @typedef {import('./projection').Coordinate} Coordinate
 */
export function CellMap({
  ref,
  label,
  cells = EMPTY,
  route = EMPTY,
  guideRoute = EMPTY,
  focus,
  paddingTop = 0,
  paddingBottom = 0,
  style,
  ...layerProps
}) {
  const styles = useStyles();
  const [size, handleLayout] = useLayoutSize();
  const frame = useMemo(
    () => size && { ...size, top: paddingTop, bottom: paddingBottom },
    [size, paddingTop, paddingBottom],
  );
  const [camera, setCamera] = useCamera(
    ref,
    focus ?? [...route, ...guideRoute, ...cells.map(cell => getCellCenter(cell.h3Index))],
    frame,
  );

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      testID="cell-map"
      style={[styles.map, !layerProps.isInteractive && styles.inert, style]}
      onLayout={handleLayout}
    >
      <InkTheme>
        {frame ? (
          <MapLayers
            camera={camera}
            frame={frame}
            cells={cells}
            route={route}
            guideRoute={guideRoute}
            onCameraChange={setCamera}
            {...layerProps}
          />
        ) : null}
      </InkTheme>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  map: { overflow: 'hidden', backgroundColor: colors.map.ground },
  inert: { pointerEvents: 'none' },
}));
