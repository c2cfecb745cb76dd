import { darkTheme } from '../../src/assets/theme/dark';
import { lightTheme } from '../../src/assets/theme/light';

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const value = parseInt(pair, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(pair) {
  const [darker, lighter] = pair.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

test.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('all text of the %s theme has a contrast of 4.5', (_name, { colors, tones }) => {
  const inks = [colors.text, colors.muted, colors.accent, colors.danger];
  const grounds = [colors.page, colors.card, colors.field, colors.raised];
  const pairs = [
    ...inks.flatMap((ink) => grounds.map((ground) => [ink, ground])),
    ...Object.values(tones).map(({ text, tint }) => [text, tint]),
    [tones.neutral.text, colors.track],
    [colors.onButton, colors.button],
    [colors.onButton, colors.badge],
    [colors.onActivePill, colors.activePill],
    [colors.onStrip, colors.strip],
    [colors.stripAction, colors.strip],
  ];
  expect(pairs.filter((pair) => contrast(pair) < 4.5)).toEqual([]);
});
