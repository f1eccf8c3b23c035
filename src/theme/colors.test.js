import { darkTheme, lightTheme } from './themes';

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(colorPair) {
  const [darker, lighter] = colorPair.map(getLuminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

function listTextPairs({ colors, tones }) {
  const backgrounds = [colors.background, colors.surface, colors.surfaceMuted];
  return [
    ...[colors.text, colors.textSecondary, colors.textMuted].flatMap((text) =>
      backgrounds.map((background) => [text, background]),
    ),
    ...Object.values(tones).map(({ color, container }) => [color, container]),
    [colors.onPrimary, colors.primary],
    [colors.inversePrimary, colors.inverseSurface],
  ];
}

test.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('every text colour of the %s theme reaches a contrast of 4.5', (name, theme) => {
  expect(listTextPairs(theme).filter((colorPair) => getContrast(colorPair) < 4.5)).toEqual([]);
});
