import { View } from 'react-native';
import type { IconName } from '../constants/icons';
import type { ColorName } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import { Icon } from './Icon';

interface IconCircleProps {
  name: IconName;
  /** Diameter. Default: 36. */
  size?: number;
  color?: ColorName;
  background?: ColorName;
}

export function IconCircle({ name, size = 36, color = 'text', background = 'inset' }: IconCircleProps) {
  const { colors } = useTheme();
  return (
    <View
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: colors[background] }}
    >
      <Icon name={name} size={Math.round(size / 2)} color={color} />
    </View>
  );
}
