import { COLORS } from './colors';
import { getKeyColor } from './keyColors';

const MIN_CONTRAST_RATIO = 4.5;

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((digits) => {
    const value = parseInt(digits, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const COLOR_PAIRS = [
  ...['text', 'textMuted', 'accent', 'danger', 'warning'].flatMap((foreground) =>
    ['background', 'surface', 'control', 'accentSoft', 'dangerSoft', 'warningSoft'].map((ground) => [
      foreground,
      ground,
    ]),
  ),
  ['text', 'controlSelected'],
  ['onAccent', 'accent'],
  ['onDanger', 'danger'],
];

describe.each(['light', 'dark'])('the %s theme', (scheme) => {
  test.each(COLOR_PAIRS)('%s on %s meets WCAG AA', (foreground, ground) => {
    expect(getContrastRatio(COLORS[scheme][foreground], COLORS[scheme][ground])).toBeGreaterThan(MIN_CONTRAST_RATIO);
  });

  test.each(['vivid', 'soft', 'faint'])('key text on every %s key color meets WCAG AA', (tone) => {
    const ratios = Array.from({ length: 12 }, (_, index) =>
      getContrastRatio(getKeyColor(index, 'text', scheme), getKeyColor(index, tone, scheme)),
    );
    expect(Math.min(...ratios)).toBeGreaterThan(MIN_CONTRAST_RATIO);
  });
});
