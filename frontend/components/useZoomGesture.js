import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { MOTION_DURATION_MS } from '../theme/metrics';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

function clampValue(value, min, max) {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

/** Pinch, drag and double tap for content that fills `width` by `height`. `zoomBy` serves buttons. */
export function useZoomGesture({ width, height }) {
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const clampOffset = (offset, size) => {
    'worklet';
    const limit = (size * (scale.get() - 1)) / 2;
    return clampValue(offset, -limit, limit);
  };
  const zoomBy = (factor) => {
    'worklet';
    scale.set(withTiming(clampValue(scale.get() * factor, 1, MAX_SCALE), { duration: MOTION_DURATION_MS }));
  };

  const pinch = Gesture.Pinch().onChange((event) => {
    scale.set(clampValue(scale.get() * event.scaleChange, 1, MAX_SCALE));
  });
  const pan = Gesture.Pan().onChange((event) => {
    offsetX.set(clampOffset(offsetX.get(), width) + event.changeX);
    offsetY.set(clampOffset(offsetY.get(), height) + event.changeY);
  });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(() => zoomBy(scale.get() > 1 ? 0 : DOUBLE_TAP_SCALE));

  const animatedStyle = useAnimatedStyle(() => {
    const currentScale = scale.get();
    return {
      transform: [
        { translateX: clampOffset(offsetX.get(), width) },
        { translateY: clampOffset(offsetY.get(), height) },
        { scale: currentScale },
      ],
    };
  });
  return { gesture: Gesture.Simultaneous(pinch, pan, doubleTap), animatedStyle, zoomBy };
}
