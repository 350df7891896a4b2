import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useTheme } from '../hooks/useTheme';

/** The navy card for a screen's key figure. Its text uses the colours `onHero`, `onHeroMuted` and `brand`. */
export function HeroCard({ className = '', children, ...viewProps }: ViewProps) {
  const { colors } = useTheme();
  return (
    <View className={`overflow-hidden rounded-hero bg-hero p-5 ${className}`} {...viewProps}>
      <LinearGradient
        colors={[colors.hero, colors.heroEnd]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}
