import { themes } from './theme';

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hex) => {
    const value = parseInt(hex, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast([foreground, background]) {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listTextColorPairs(palette) {
  const surfaces = [
    palette.background,
    palette.surface,
    palette.surfaceMuted,
    palette.tones.accent.tint,
  ];
  const textColors = [
    palette.text,
    palette.textSecondary,
    palette.textMuted,
    palette.accent,
  ];
  return [
    [palette.onAccent, palette.accent],
    ...textColors.flatMap((color) =>
      surfaces.map((surface) => [color, surface]),
    ),
    ...Object.values(palette.tones).flatMap(({ foreground, tint, soft }) =>
      [tint, soft, ...surfaces].map((surface) => [foreground, surface]),
    ),
  ];
}

test.each([
  ['light', 'customer'],
  ['light', 'panel'],
  ['dark', 'customer'],
  ['dark', 'panel'],
])('text keeps a 4.5:1 contrast in the %s %s theme', (colorScheme, side) => {
  const pairs = listTextColorPairs(themes[colorScheme][side].palette);

  expect(pairs.filter((pair) => getContrast(pair) < 4.5)).toEqual([]);
});
