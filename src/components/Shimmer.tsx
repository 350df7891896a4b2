import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

/** A pulsing placeholder. `className` gives it the size and radius of what is loading, such as `h-24 rounded-card`. */
export function Shimmer({ className }: { className: string }) {
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, { duration: 800 }), -1, true));
    return () => cancelAnimation(opacity);
  }, [opacity]);

  return (
    <View aria-hidden className={`overflow-hidden ${className}`}>
      <Animated.View style={[{ flex: 1 }, animatedStyle]}>
        <View className="flex-1 bg-border" />
      </Animated.View>
    </View>
  );
}
