import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withDecay, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clampOffset, DOUBLE_TAP_ZOOM, getPanLimits, zoomAround } from './imageZoom';

/** Pinch, pan and double tap for an image. `sizes` holds its fitted `image` and its `frame`. */
export function useImageZoom(sizes) {
  const zoom = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);
  const [isZoomed, setIsZoomed] = useState(false);

  function getView() {
    'worklet';
    return { zoom: zoom.get(), x: x.get(), y: y.get() };
  }

  function toggleZoom(point) {
    'worklet';
    const view = zoomAround(getView(), zoom.get() > 1 ? 1 : DOUBLE_TAP_ZOOM, point, sizes);
    zoom.set(withTiming(view.zoom));
    x.set(withTiming(view.x));
    y.set(withTiming(view.y));
    scheduleOnRN(setIsZoomed, view.zoom > 1);
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const view = zoomAround(getView(), zoom.get() * scaleChange, { x: focalX, y: focalY }, sizes);
      zoom.set(view.zoom);
      x.set(view.x);
      y.set(view.y);
    })
    .onEnd(() => scheduleOnRN(setIsZoomed, zoom.get() > 1));

  // Disabled at zoom 1, which leaves the swipe that goes back to iOS.
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const offset = clampOffset({ x: x.get() + changeX, y: y.get() + changeY }, zoom.get(), sizes);
      x.set(offset.x);
      y.set(offset.y);
    })
    .onEnd(({ velocityX, velocityY }) => {
      const limits = getPanLimits(zoom.get(), sizes);
      x.set(withDecay({ velocity: velocityX, clamp: [-limits.x, limits.x] }));
      y.set(withDecay({ velocity: velocityY, clamp: [-limits.y, limits.y] }));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(24)
    .onEnd((event, isSuccessful) => {
      if (isSuccessful) toggleZoom(event);
    });

  const style = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: zoom.get() }],
  }));

  return {
    gesture: Gesture.Simultaneous(pinch, pan, doubleTap),
    style,
    isZoomed,
    toggleCenterZoom: () => toggleZoom({ x: sizes.frame.width / 2, y: sizes.frame.height / 2 }),
  };
}
