import { darkTheme, gradients, lightTheme } from '../palette';

const MIN_TEXT_CONTRAST = 4.5;

/** Relative luminance as defined by WCAG 2. */
function getLuminance(hexColor: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function getContrast(foreground: string, background: string): number {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listLowContrastPairs(foregrounds: string[], backgrounds: readonly string[]): string[] {
  return foregrounds.flatMap((foreground) =>
    backgrounds
      .filter((background) => getContrast(foreground, background) < MIN_TEXT_CONTRAST)
      .map((background) => `${foreground} on ${background}`),
  );
}

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('the %s theme', (_name, { colors, tones }) => {
  const surfaces = [colors.background, colors.surface, colors.card];

  it('keeps text readable on every surface', () => {
    const textColors = [colors.text, colors.textSecondary, colors.textMuted];
    expect(listLowContrastPairs(textColors, surfaces)).toEqual([]);
  });

  it('keeps each tone readable on its tint and on every surface', () => {
    const pairs = Object.values(tones).flatMap(({ foreground, tint }) =>
      listLowContrastPairs([foreground], [tint, ...surfaces]),
    );
    expect(pairs).toEqual([]);
  });

  it('keeps a label readable on the accent fill', () => {
    expect(listLowContrastPairs([colors.onAccent], [colors.accent])).toEqual([]);
  });

  it('keeps text readable at both ends of the hero gradient', () => {
    const textColors = [colors.onHero, colors.onHeroMuted, colors.gold];
    expect(listLowContrastPairs(textColors, gradients.hero)).toEqual([]);
  });
});

it('keeps white text readable on every cover gradient', () => {
  const gradientColors = Object.values(gradients).flat();
  expect(listLowContrastPairs([lightTheme.colors.onHero], gradientColors)).toEqual([]);
});
