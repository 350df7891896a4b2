import type { ColorName, TextVariant } from '../constants/theme';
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
  return (
    // The padding keeps the slant of the last glyph from being clipped.
    <AppText variant={variant} color={color} numberOfLines={1} adjustsFontSizeToFit className={`pr-0.5 ${className}`}>
      {value}
      {unit ? (
        <AppText
          variant={variant}
          color={color === 'onHero' || color === 'brand' ? 'onHeroMuted' : 'muted'}
          style={{ fontSize: unitFontSize, letterSpacing: 0 }}
        >
          {` ${unit}`}
        </AppText>
      ) : null}
    </AppText>
  );
}
