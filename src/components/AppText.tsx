import { Text, type TextProps } from 'react-native';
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

/** All text of the app. `className` is for layout and alignment; `variant` and `color` set the rest. */
export function AppText({ variant = 'body', color = 'text', style, ...textProps }: AppTextProps) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[TEXT_STYLES[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
}
