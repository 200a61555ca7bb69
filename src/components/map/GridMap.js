import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg, { G } from 'react-native-svg';

import { getFrameCenter, projectCoordinate, toPathData } from './projection';
import { ShapePath } from './ShapePath';
import { useLayoutSize } from './useLayoutSize';
import { useMapGestures } from './useMapGestures';

// Paths are projected once around an anchor near the camera, so that a pan or a zoom changes only
// their group's transform. A nearby anchor keeps coordinates within single-precision range.
const ANCHOR_ZOOM = 16;
const ANCHOR_STEP_DEGREES = 0.25;
const MARKER_SIZE = 48;

const snapToAnchor = degrees => Math.round(degrees / ANCHOR_STEP_DEGREES) * ANCHOR_STEP_DEGREES;

const GridShape = memo(function GridShape({ shape, anchor, scale }) {
  const pathData = useMemo(
    () => toPathData([shape.coordinates, ...(shape.holes ?? [])], anchor, Boolean(shape.fillColor)),
    [shape, anchor],
  );
  return <ShapePath pathData={pathData} appearance={shape} scale={scale} />;
});

function GridLayers({ camera, frame, shapes, markers }) {
  const latitude = snapToAnchor(camera.center.latitude);
  const longitude = snapToAnchor(camera.center.longitude);
  const anchor = useMemo(
    () => ({ center: { latitude, longitude }, zoom: ANCHOR_ZOOM }),
    [latitude, longitude],
  );
  const scale = 2 ** (camera.zoom - ANCHOR_ZOOM);
  const frameCenter = getFrameCenter(frame);

  function toScreen(coordinate) {
    const { x, y } = projectCoordinate(coordinate, camera);
    return { left: frameCenter.x + x, top: frameCenter.y + y };
  }
  const origin = toScreen(anchor.center);

  return (
    <View aria-hidden style={styles.layers}>
      <Svg width={frame.width} height={frame.height}>
        <G transform={`translate(${origin.left} ${origin.top}) scale(${scale})`}>
          {shapes.map(shape => (
            <GridShape key={shape.id} shape={shape} anchor={anchor} scale={scale} />
          ))}
        </G>
      </Svg>
      {markers.map(marker => (
        <View key={marker.id} style={[styles.marker, toScreen(marker.coordinate)]}>
          {marker.content}
        </View>
      ))}
    </View>
  );
}

/**
 * The map without tiles, drawn in SVG.
 * @param {import('../../services/interfaces/views').MapViewProps} props
 */
export function GridMap({ padding, shapes, markers, ...gestureProps }) {
  const [size, handleLayout] = useLayoutSize();
  const frame = { ...size, ...padding };
  const { gesture, visibleCamera } = useMapGestures({ ...gestureProps, frame });

  return (
    <GestureDetector gesture={gesture}>
      <View testID="grid-map" collapsable={false} style={styles.map} onLayout={handleLayout}>
        {size ? (
          <GridLayers camera={visibleCamera} frame={frame} shapes={shapes} markers={markers} />
        ) : null}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden' },
  layers: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    margin: -MARKER_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
