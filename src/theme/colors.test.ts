import { type ColorName, COLORS, TONE_BACKGROUNDS } from './colors';

function calculateLuminance(hexColor: string) {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The WCAG 2 contrast ratio. */
function calculateContrast(firstColor: string, secondColor: string) {
  const luminances = [calculateLuminance(firstColor), calculateLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const SURFACES: ColorName[] = ['background', 'card', 'inset', 'tint'];
const TEXT_COLORS: ColorName[] = ['text', 'muted', 'accent', 'success', 'warning', 'danger'];
const TEXT_PAIRS = [
  ...TEXT_COLORS.flatMap((color) => SURFACES.map((surface) => [color, surface])),
  ...Object.entries(TONE_BACKGROUNDS),
  ['onPrimary', 'primary'],
] as [ColorName, ColorName][];

describe.each(['light', 'dark'] as const)('%s scheme', (scheme) => {
  const colors = COLORS[scheme];

  it.each(TEXT_PAIRS)('gives %s on %s a contrast of at least 4.5', (color, surface) => {
    expect(calculateContrast(colors[color], colors[surface])).toBeGreaterThanOrEqual(4.5);
  });

  it('gives a switch that is off a contrast of at least 3 on a card', () => {
    expect(calculateContrast(colors.switchTrack, colors.card)).toBeGreaterThanOrEqual(3);
  });
});
