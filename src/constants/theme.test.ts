import { COLORS, TEXT_STYLES, type ColorName } from './theme';

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor: string): number {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5]
    .map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor: string, secondColor: string): number {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

type ColorPair = [foreground: ColorName, background: ColorName];

function combineColors(foregrounds: ColorName[], backgrounds: ColorName[]): ColorPair[] {
  return foregrounds.flatMap((foreground) => backgrounds.map((background): ColorPair => [foreground, background]));
}

const TINTED_COLORS = ['info', 'success', 'warning', 'danger', 'business', 'commute', 'private'] as const;

const TEXT_PAIRS: ColorPair[] = [
  ...combineColors(['text', 'muted', ...TINTED_COLORS], ['ground', 'card', 'inset']),
  ...combineColors(['onHero', 'onHeroMuted', 'brand'], ['hero', 'heroEnd']),
  ...combineColors(['placeholder'], ['card']),
  ...TINTED_COLORS.map((name): ColorPair => [name, `${name}Tint`]),
  ['onBrand', 'brand'],
  ['onSelected', 'selected'],
  ['onHero', 'alert'],
  ['text', 'brandTint'],
];

const GRAPHIC_PAIRS = combineColors(
  ['outline', 'selected', 'route', 'businessGraph', 'commuteGraph', 'privateGraph'],
  ['ground', 'card'],
);

describe.each(['light', 'dark'] as const)('the %s scheme', (scheme) => {
  const findPairsBelow = (pairs: ColorPair[], minimumRatio: number) =>
    pairs.filter(([first, second]) => getContrastRatio(COLORS[scheme][first], COLORS[scheme][second]) < minimumRatio);

  test('gives text the WCAG AA contrast of 4.5', () => {
    expect(findPairsBelow(TEXT_PAIRS, 4.5)).toEqual([]);
  });

  test('gives graphics the WCAG AA contrast of 3', () => {
    expect(findPairsBelow(GRAPHIC_PAIRS, 3)).toEqual([]);
  });
});

test('no text style is smaller than 12 dp', () => {
  expect(Object.values(TEXT_STYLES).filter(({ fontSize }) => fontSize < 12)).toEqual([]);
});
