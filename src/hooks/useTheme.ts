import { useSyncExternalStore } from 'react';
import { Appearance } from 'react-native';
import { COLORS, type Colors } from '../constants/theme';

export interface Theme {
  colors: Colors;
  isDark: boolean;
}

const LIGHT_THEME: Theme = { colors: COLORS.light, isDark: false };
const DARK_THEME: Theme = { colors: COLORS.dark, isDark: true };

// react-native-web's useColorScheme misses a change between a component's first render and its subscription.
function subscribeToColorScheme(listener: () => void): () => void {
  const subscription = Appearance.addChangeListener(listener);
  return () => subscription.remove();
}

function getTheme(): Theme {
  return Appearance.getColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
}

/** Returns the colours of the system's scheme, for properties that take no class name, such as an SVG fill. */
export function useTheme(): Theme {
  return useSyncExternalStore(subscribeToColorScheme, getTheme);
}
