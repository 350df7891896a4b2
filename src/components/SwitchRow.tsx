import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useServices } from '../hooks/useRuntime';
import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'disabled'> {
  value: boolean;
  onChange(value: boolean): void;
}

const THUMB_TRAVEL = 20;

/** A ListRow that is a switch as a whole. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  const { haptics } = useServices();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));

  function toggleValue() {
    haptics.playFeedback('selection');
    onChange(!value);
  }

  const track = (
    <View className={`h-8 w-[52px] rounded-full p-1 ${value ? 'bg-selected' : 'bg-outline'}`}>
      <Animated.View style={thumbStyle}>
        <View className={`h-6 w-6 rounded-full ${value ? 'bg-on-selected' : 'bg-white'}`} />
      </Animated.View>
    </View>
  );
  return <ListRow {...rowProps} role="switch" aria-checked={value} onPress={toggleValue} accessory={track} />;
}
