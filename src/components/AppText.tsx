import omit from 'lodash/omit';
import { Text, type TextProps, type TextStyle } from 'react-native';
import { TEXT_STYLES, type ColorName, type TextVariant } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';

export interface AppTextProps extends TextProps {
  /** Default: `body`. */
  variant?: TextVariant;
  /** Default: `text`. Inside a HeroCard use `onHero`, `onHeroMuted` or `brand`. */
  color?: ColorName;
}

/** Large variants scale less, as the system's own titles do, so that a word still fits the screen. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = { display: 1.2, title: 1.3, header: 1.4 };

/**
 * iOS does not scale a line height while it fits text. If rounding makes the frame 0.0001 dp lower than that height,
 * no font size fits and it falls back to 4 pt.
 */
function getFittingStyle(variant: TextVariant): TextStyle {
  return { ...omit(TEXT_STYLES[variant], 'lineHeight'), includeFontPadding: false };
}

/** All text of the app. `className` is for layout and alignment; `variant` and `color` set the rest. */
export function AppText({ variant = 'body', color = 'text', style, ...textProps }: AppTextProps) {
  const { colors } = useTheme();
  const variantStyle = textProps.adjustsFontSizeToFit ? getFittingStyle(variant) : TEXT_STYLES[variant];
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[variantStyle, { color: colors[color] }, style]}
      {...textProps}
    />
  );
}
