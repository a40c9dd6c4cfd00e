import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform } from 'react-native';

/** Follows `target` smoothly, or jumps to it for those who asked for less motion. */
export function useAnimatedTo(target: number, from = target): Animated.Value {
  const [value] = useState(() => new Animated.Value(from));
  useEffect(() => {
    let current = true;
    void AccessibilityInfo.isReduceMotionEnabled().then((reduced) => {
      if (!current) return;
      if (reduced) return value.setValue(target);
      Animated.timing(value, {
        toValue: target,
        duration: 200,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: Platform.OS !== 'web',
      }).start();
    });
    return () => {
      current = false;
      value.stopAnimation();
    };
  }, [value, target]);
  return value;
}
