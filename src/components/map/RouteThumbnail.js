import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { createThemedStyles, InkTheme, useTheme } from '../../theme';
import { groupCellsByStyle } from './cellShapes';
import { decodeRoute, getCellBoundary, getInsetBoundary } from './geometry';
import { buildGridPath } from './gridPath';
import { fitCamera, projectCoordinate, toPathData } from './projection';
import { ShapePath } from './ShapePath';
import { useLayoutSize } from './useLayoutSize';

const SMALL_SIZE = 100;
const MAX_ZOOM = 15;

const Drawing = memo(function Drawing({ route, cells = [], width, height }) {
  const { colors } = useTheme();
  const coordinates = route ? decodeRoute(route) : [];
  const mapCells = cells.map(cell =>
    typeof cell === 'string' ? { h3Index: cell, state: 'mine' } : cell,
  );
  const outline = [...coordinates, ...mapCells.flatMap(cell => getCellBoundary(cell.h3Index))];
  if (outline.length === 0) {
    return null;
  }

  const isSmall = Math.min(width, height) < SMALL_SIZE;
  const frame = { width, height, top: 0, bottom: 0 };
  const camera = fitCamera(outline, frame, { margin: isSmall ? 6 : 12, maxZoom: MAX_ZOOM });
  const end = coordinates.length > 0 ? projectCoordinate(coordinates.at(-1), camera) : null;

  return (
    <Svg
      width={width}
      height={height}
      viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}
      style={StyleSheet.absoluteFill}
    >
      <ShapePath
        pathData={buildGridPath(camera, frame)}
        appearance={{ strokeColor: colors.cells.neutral, strokeWidth: 1 }}
      />
      {groupCellsByStyle(mapCells, colors).map(({ key, h3Indexes, style }) => (
        <ShapePath
          key={key}
          pathData={toPathData(h3Indexes.map(getInsetBoundary), camera, true)}
          appearance={style}
          scale={isSmall ? 2 : 1}
        />
      ))}
      {end ? (
        <ShapePath
          pathData={toPathData([coordinates], camera, false)}
          appearance={{ strokeColor: colors.onAccent, strokeWidth: isSmall ? 1.75 : 3 }}
        />
      ) : null}
      {end && !isSmall ? (
        <Circle
          cx={end.x}
          cy={end.y}
          r={5.5}
          fill={colors.accent}
          stroke={colors.onAccent}
          strokeWidth={3}
        />
      ) : null}
    </Svg>
  );
});

/**
 * A route over its cells, in SVG: light enough for every row of a list.
 *
 * @param {object} props
 * @param {string} [props.route] An encoded polyline.
 * @param {(string | import('./cellShapes').MapCell)[]} [props.cells] An index means `mine`.
 * @param {number} props.height
 * @param {number} [props.width] By default it fills its parent's width.
 * @param {string} [props.label] A text summary; without one the drawing is decorative.
 */
export function RouteThumbnail({ route, cells, width, height, label, style }) {
  const styles = useStyles();
  const [size, handleLayout] = useLayoutSize();
  const drawingWidth = width ?? size?.width;
  const accessibilityProps = label
    ? { accessible: true, role: 'img', 'aria-label': label }
    : { 'aria-hidden': true };

  return (
    <View
      style={[styles.thumbnail, { width, height }, style]}
      onLayout={handleLayout}
      {...accessibilityProps}
    >
      <InkTheme>
        {drawingWidth ? (
          <Drawing route={route} cells={cells} width={drawingWidth} height={height} />
        ) : null}
      </InkTheme>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isDark, radii }) => ({
  thumbnail: {
    overflow: 'hidden',
    borderRadius: radii.row,
    backgroundColor: isDark ? colors.page : colors.map.ground,
  },
}));
