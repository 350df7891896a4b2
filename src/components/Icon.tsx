import Ionicons from '@expo/vector-icons/Ionicons';
import type { IconName } from '../constants/icons';
import type { ColorName } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative icon. Screen readers skip it, so its meaning belongs in a label nearby. */
export function Icon({ name, size = 20, color = 'text' }: IconProps) {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
