import { useRef, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';

import { clampZoom, getFrameCenter, unprojectOffset } from './projection';

const MAX_TAP_DISTANCE = 10;

/**
 * Pan, pinch and tap for GridMap. Returns the gesture and the camera to draw, which leads
 * `camera` while a finger is down.
 */
export function useMapGestures({ camera, frame, isInteractive, onCameraChange, onPress }) {
  const [movingCamera, setMovingCamera] = useState(null);
  // Several events can arrive between two renders.
  const latestCamera = useRef(null);

  function moveCamera(getNextCamera) {
    latestCamera.current = getNextCamera(latestCamera.current ?? camera);
    setMovingCamera(latestCamera.current);
  }

  function handlePan({ changeX, changeY }) {
    moveCamera(current => ({
      ...current,
      center: unprojectOffset({ x: -changeX, y: -changeY }, current),
    }));
  }

  function handlePinch({ scaleChange }) {
    moveCamera(current => ({ ...current, zoom: clampZoom(current.zoom + Math.log2(scaleChange)) }));
  }

  function handleMoveEnd() {
    if (latestCamera.current) {
      onCameraChange(latestCamera.current);
      latestCamera.current = null;
      setMovingCamera(null);
    }
  }

  function handleTap({ x, y }) {
    const center = getFrameCenter(frame);
    onPress(unprojectOffset({ x: x - center.x, y: y - center.y }, camera));
  }

  // The handlers set React state, so they run on the JavaScript thread.
  const configure = gesture => gesture.runOnJS(true).enabled(isInteractive);
  const pan = configure(Gesture.Pan()).withTestId('map-pan').averageTouches(true);
  const pinch = configure(Gesture.Pinch()).withTestId('map-pinch');
  const tap = configure(Gesture.Tap()).withTestId('map-tap').maxDistance(MAX_TAP_DISTANCE);
  pan.onChange(handlePan).onEnd(handleMoveEnd);
  pinch.onChange(handlePinch).onEnd(handleMoveEnd);
  tap.onStart(handleTap);

  return {
    gesture: Gesture.Race(Gesture.Simultaneous(pan, pinch), tap),
    visibleCamera: movingCamera ?? camera,
  };
}
