import { memo, useEffect, useMemo, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Marker, Polygon, Polyline, PROVIDER_GOOGLE } from 'react-native-maps';

import { useTheme } from '../../theme';

const ANIMATION_MS = 350;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const DASH_PATTERN = [18, 14];

function createMapStyle({ map, outline }) {
  const paint = (featureType, elementType, color) => ({
    featureType,
    elementType,
    stylers: [{ color }],
  });
  const hide = (featureType, elementType) => ({
    featureType,
    elementType,
    stylers: [{ visibility: 'off' }],
  });
  return [
    paint('all', 'geometry', map.ground),
    paint('all', 'labels.text.fill', outline),
    paint('all', 'labels.text.stroke', map.ground),
    paint('road', 'geometry', map.street),
    paint('road.arterial', 'geometry', map.avenue),
    paint('road.highway', 'geometry', map.avenue),
    paint('poi.park', 'geometry', map.park),
    paint('water', 'geometry', map.water),
    hide('all', 'labels.icon'),
    hide('poi', 'labels'),
    hide('transit', 'all'),
  ];
}

// Polygon presses are left to the map, because the library reports them for neighbours too.
const NativeShape = memo(function NativeShape({ shape }) {
  const { coordinates, holes, fillColor, strokeColor, strokeWidth, isDashed } = shape;
  const lineProps = {
    coordinates,
    strokeColor,
    strokeWidth,
    lineDashPattern: isDashed && Platform.OS === 'android' ? DASH_PATTERN : undefined,
  };
  return fillColor ? (
    <Polygon {...lineProps} holes={holes} fillColor={fillColor} zIndex={isDashed ? 2 : 1} />
  ) : (
    <Polyline {...lineProps} lineJoin="round" lineCap="round" zIndex={isDashed ? 3 : 4} />
  );
});

// A marker that tracks its view is rasterized on every frame, so it tracks only until laid out.
function NativeMarker({ coordinate, content }) {
  const [isLaidOut, setIsLaidOut] = useState(false);
  return (
    <Marker coordinate={coordinate} anchor={CENTER_ANCHOR} tracksViewChanges={!isLaidOut}>
      <View collapsable={false} onLayout={() => setIsLaidOut(true)}>
        {content}
      </View>
    </Marker>
  );
}

/** @param {import('../interfaces/views').MapViewProps} props */
export function GoogleMapView({
  camera,
  padding,
  shapes,
  markers,
  isInteractive,
  onCameraChange,
  onPress,
  onLoad,
}) {
  const { colors } = useTheme();
  const map = useRef(null);
  const currentCamera = useRef(camera);
  const [initialCamera] = useState({ ...camera, heading: 0, pitch: 0 });
  const [isReady, setIsReady] = useState(false);
  const mapStyle = useMemo(() => createMapStyle(colors), [colors]);

  useEffect(() => {
    if (isReady && camera !== currentCamera.current) {
      currentCamera.current = camera;
      map.current.animateCamera(camera, { duration: ANIMATION_MS });
    }
  }, [camera, isReady]);

  async function handleRegionChangeComplete(region, { isGesture }) {
    if (isGesture) {
      const { center, zoom } = await map.current.getCamera();
      currentCamera.current = { center, zoom };
      onCameraChange(currentCamera.current);
    }
  }

  function handlePress({ nativeEvent }) {
    onPress(nativeEvent.coordinate);
  }

  return (
    <MapView
      ref={map}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      customMapStyle={mapStyle}
      loadingBackgroundColor={colors.map.ground}
      initialCamera={initialCamera}
      // Keeps Google's logo, which must stay visible, clear of the views over the map.
      mapPadding={{ ...padding, left: 0, right: 0 }}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onMapLoaded={onLoad}
      onRegionChangeComplete={handleRegionChangeComplete}
      onPress={handlePress}
      onMarkerPress={handlePress}
    >
      {shapes.map(shape => (
        <NativeShape key={shape.id} shape={shape} />
      ))}
      {markers.map(marker => (
        <NativeMarker key={marker.id} coordinate={marker.coordinate} content={marker.content} />
      ))}
    </MapView>
  );
}
