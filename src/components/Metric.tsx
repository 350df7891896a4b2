import { Text } from 'react-native';
import type { ColorName, TextVariant } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import { AppText } from './AppText';

const SIZES = {
  small: { variant: 'figureSmall', unitFontSize: 12 },
  medium: { variant: 'figure', unitFontSize: 12 },
  large: { variant: 'title', unitFontSize: 17 },
  hero: { variant: 'display', unitFontSize: 20 },
} satisfies Record<string, { variant: TextVariant; unitFontSize: number }>;

interface MetricProps {
  /** Already formatted. */
  value: string;
  unit?: string;
  /** Default: `medium`. */
  size?: keyof typeof SIZES;
  /** `onHero` and `brand` also give the unit its colour for a HeroCard. */
  color?: ColorName;
  className?: string;
}

/** An italic figure with a smaller unit. It shrinks to fit one line. */
export function Metric({ value, unit, size = 'medium', color = 'text', className = '' }: MetricProps) {
  const { variant, unitFontSize } = SIZES[size];
  const { colors } = useTheme();
  const unitColor = color === 'onHero' || color === 'brand' ? colors.onHeroMuted : colors.muted;
  return (
    // The padding keeps the slant of the last glyph from being clipped.
    <AppText variant={variant} color={color} numberOfLines={1} adjustsFontSizeToFit className={`pr-0.5 ${className}`}>
      {value}
      {unit ? <Text style={{ color: unitColor, fontSize: unitFontSize, letterSpacing: 0 }}>{` ${unit}`}</Text> : null}
    </AppText>
  );
}
