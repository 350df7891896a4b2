import { useColorScheme } from 'react-native';
import { COLORS, type Colors } from '../constants/theme';

export interface Theme {
  colors: Colors;
  isDark: boolean;
}

const LIGHT_THEME: Theme = { colors: COLORS.light, isDark: false };
const DARK_THEME: Theme = { colors: COLORS.dark, isDark: true };

/** Returns the colours of the system's scheme, for properties that take no class name, such as an SVG fill. */
export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
}
