import { useEffect, type ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

interface SlideInProps {
  /** How far below its place the content starts. */
  distance: number;
  style?: ViewStyle;
  children: ReactNode;
}

/** Moves its content into place on mount. Reanimated skips the motion if the system asks for less. */
export function SlideIn({ distance, style, children }: SlideInProps) {
  const offset = useSharedValue(distance);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  useEffect(() => {
    offset.set(withTiming(0, { duration: 220, easing: Easing.out(Easing.cubic) }));
  }, [offset]);
  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
