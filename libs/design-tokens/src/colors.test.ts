import { colorsByScheme, tones } from './colors';

const TEXT_PAIRS = [
  ...['background', 'surface', 'fill'].flatMap((fill) => [
    ['text', fill],
    ['secondaryText', fill],
  ]),
  ...['background', 'surface'].flatMap((fill) => [
    ['link', fill],
    ['dangerText', fill],
    ['warningText', fill],
  ]),
  ...Object.values(tones).map((tone) => [tone.text, tone.fill]),
  ['onPrimary', 'primary'],
  ['onColoredButton', 'destructiveButton'],
  ['onColoredButton', 'premiumButton'],
  ['onSnackbar', 'snackbar'],
  ['snackbarAction', 'snackbar'],
];

// The relative luminance and contrast ratio of WCAG 2.2.
function calculateLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...hexColors) {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(colorsByScheme))('the %s theme', (_scheme, colors) => {
  it.each(TEXT_PAIRS)('gives %s on %s a contrast of at least 4.5', (text, fill) => {
    expect(calculateContrast(colors[text], colors[fill])).toBeGreaterThanOrEqual(4.5);
  });

  it.each(['background', 'surface'])(
    'gives control borders on %s a contrast of at least 3',
    (fill) => {
      expect(calculateContrast(colors.controlBorder, colors[fill])).toBeGreaterThanOrEqual(3);
    },
  );
});
