// tailwind.config.js loads this module in Node, so it imports only types.
import type { TextStyle, ViewStyle } from 'react-native';

const lightColors = {
  ground: '#F8FAFC',
  card: '#FFFFFF',
  /** Icon circles, quiet buttons and other areas that are set into a card. */
  inset: '#F1F5F9',
  border: '#E2E8F0',
  /** Outlines that identify a control or a marker. */
  outline: '#7C8BA1',
  text: '#0F172A',
  muted: '#475569',
  placeholder: '#64748B',
  brand: '#FFD700',
  onBrand: '#0F172A',
  brandTint: '#FBF3C8',
  selected: '#0F172A',
  onSelected: '#FFD700',
  hero: '#0F172A',
  heroEnd: '#253349',
  onHero: '#FFFFFF',
  onHeroMuted: '#B6C2D2',
  info: '#1D4ED8',
  infoTint: '#DBEAFE',
  success: '#166534',
  successTint: '#DCFCE7',
  warning: '#92400E',
  warningTint: '#FEF3C7',
  danger: '#B91C1C',
  dangerTint: '#FEE9E9',
  /** The ground of a banner that must not be missed; its text is `onHero`. */
  alert: '#B91C1C',
  business: '#1D4ED8',
  businessTint: '#DBEAFE',
  businessGraph: '#2563EB',
  commute: '#6D28D9',
  commuteTint: '#EDE9FE',
  commuteGraph: '#8B5CF6',
  private: '#115E59',
  privateTint: '#CCFBF1',
  privateGraph: '#0D9488',
  route: '#3B82F6',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;

const darkColors: Colors = {
  ground: '#020617',
  card: '#0F172A',
  inset: '#1E293B',
  border: '#243146',
  outline: '#64748B',
  text: '#F8FAFC',
  muted: '#94A3B8',
  placeholder: '#7C8BA1',
  brand: '#FFD700',
  onBrand: '#0F172A',
  brandTint: '#262412',
  selected: '#FFD700',
  onSelected: '#0F172A',
  hero: '#1E293B',
  heroEnd: '#334155',
  onHero: '#FFFFFF',
  onHeroMuted: '#CBD5E1',
  info: '#93C5FD',
  infoTint: '#172554',
  success: '#86EFAC',
  successTint: '#0B3320',
  warning: '#FCD34D',
  warningTint: '#3A2A0A',
  danger: '#FCA5A5',
  dangerTint: '#3F1219',
  alert: '#991B1B',
  business: '#93C5FD',
  businessTint: '#172554',
  businessGraph: '#60A5FA',
  commute: '#C4B5FD',
  commuteTint: '#2E1B5E',
  commuteGraph: '#A78BFA',
  private: '#5EEAD4',
  privateTint: '#0A3534',
  privateGraph: '#2DD4BF',
  route: '#60A5FA',
};

/** Each name is also a Tailwind colour in kebab case, such as `bg-danger-tint`, which follows the colour scheme. */
export const COLORS = { light: lightColors, dark: darkColors };

/** Each name is also a Tailwind radius, such as `rounded-card`. */
export const RADII = { inset: 16, control: 20, card: 26, hero: 30, sheet: 36 };

export const FONTS = {
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extrabold: 'Inter_800ExtraBold',
  blackItalic: 'Inter_900Black_Italic',
} as const;

export const TEXT_STYLES = {
  /** The key figure of a screen, and the wordmark. */
  display: { fontFamily: FONTS.blackItalic, fontSize: 44, lineHeight: 52, letterSpacing: -1.4 },
  /** The title of a tab or an onboarding step. */
  title: { fontFamily: FONTS.blackItalic, fontSize: 30, lineHeight: 36, letterSpacing: -0.9 },
  figure: { fontFamily: FONTS.blackItalic, fontSize: 21, lineHeight: 26, letterSpacing: -0.4 },
  figureSmall: { fontFamily: FONTS.blackItalic, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  /** The title of a sheet, a dialog or an empty state. */
  heading: { fontFamily: FONTS.extrabold, fontSize: 20, lineHeight: 26, letterSpacing: -0.4 },
  header: { fontFamily: FONTS.extrabold, fontSize: 14, lineHeight: 18, letterSpacing: 1.8, textTransform: 'uppercase' },
  button: { fontFamily: FONTS.extrabold, fontSize: 16, lineHeight: 20 },
  body: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: FONTS.bold, fontSize: 15, lineHeight: 21 },
  input: { fontFamily: FONTS.semibold, fontSize: 16 },
  caption: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONTS.bold, fontSize: 13, lineHeight: 18 },
  /** Above a section or a field. */
  label: { fontFamily: FONTS.bold, fontSize: 12, lineHeight: 16, letterSpacing: 1.2, textTransform: 'uppercase' },
  small: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 16 },
  smallStrong: { fontFamily: FONTS.bold, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

export const SHADOWS = {
  card: { boxShadow: '0 2px 8px rgba(15, 23, 42, 0.04)' },
  floating: { boxShadow: '0 8px 20px rgba(15, 23, 42, 0.22)' },
} satisfies Record<string, ViewStyle>;

const SCREEN_PADDING = 16;
export const MAX_CONTENT_WIDTH = 600;
/** Below this window width, controls omit decorative icons. */
export const NARROW_WINDOW_WIDTH = 360;

/** The `contentContainerStyle` of a list that fills a non-scrolling screen. */
export const LIST_CONTENT_STYLE = { paddingHorizontal: SCREEN_PADDING, paddingBottom: 24 } satisfies ViewStyle;
