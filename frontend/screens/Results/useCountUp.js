import { useEffect, useState } from 'react';
import { Easing, useReducedMotion } from 'react-native-reanimated';

export const COUNT_UP_DURATION_MS = 900;

const easeOut = Easing.out(Easing.cubic);

/** Returns a number that rises from 0 to `target` after mounting. With reduced motion it is `target`. */
export default function useCountUp(target, isEnabled) {
  const isAnimated = !useReducedMotion() && isEnabled;
  const [progress, setProgress] = useState(0);

  useEffect(() => {
    if (!isAnimated) return undefined;
    let startTimeMs;
    let frameId = requestAnimationFrame(function drawFrame(timeMs) {
      startTimeMs ??= timeMs;
      const elapsedShare = Math.min(1, (timeMs - startTimeMs) / COUNT_UP_DURATION_MS);
      setProgress(easeOut(elapsedShare));
      if (elapsedShare < 1) frameId = requestAnimationFrame(drawFrame);
    });
    return () => cancelAnimationFrame(frameId);
  }, [isAnimated]);

  return isAnimated ? target * progress : target;
}
