import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Platform } from 'react-native';

/** A value that springs to its target, or jumps there when the system asks for less motion. */
export function useSpring(target: number, from = target): Animated.Value {
  const [value] = useState(() => new Animated.Value(from));
  useEffect(() => {
    let current = true;
    void AccessibilityInfo.isReduceMotionEnabled().then((reduced) => {
      if (!current) return;
      if (reduced) return value.setValue(target);
      const useNativeDriver = Platform.OS !== 'web';
      Animated.spring(value, { toValue: target, speed: 24, bounciness: 0, useNativeDriver }).start();
    });
    return () => {
      current = false;
      value.stopAnimation();
    };
  }, [target, value]);
  return value;
}
