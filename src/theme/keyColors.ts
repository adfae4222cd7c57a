import type { ColorScheme } from './colors';

/** `vivid` fills the wheel's framed keys, `soft` a badge and `faint` the other keys. `text` reads on all three. */
export type KeyTone = 'vivid' | 'soft' | 'faint' | 'text';

const HUE_OF_C_DEGREES = 160;
const HUE_DEGREES_PER_FIFTH = 30;

/** OKLCH lightness and chroma. */
const TONES: Record<ColorScheme, Record<KeyTone, [number, number]>> = {
  light: { vivid: [0.84, 0.09], soft: [0.91, 0.055], faint: [0.93, 0.03], text: [0.34, 0.07] },
  dark: { vivid: [0.43, 0.085], soft: [0.34, 0.06], faint: [0.26, 0.03], text: [0.91, 0.055] },
};

function encodeSrgbChannel(linearValue: number): string {
  const clampedValue = Math.min(1, Math.max(0, linearValue));
  const encodedValue = clampedValue <= 0.0031308 ? 12.92 * clampedValue : 1.055 * clampedValue ** (1 / 2.4) - 0.055;
  return Math.round(encodedValue * 255)
    .toString(16)
    .padStart(2, '0');
}

/** React Native does not parse `oklch()`. The matrices are those of CSS Color 4. */
function convertOklchToHex(lightness: number, chroma: number, hueDegrees: number): string {
  const a = chroma * Math.cos((hueDegrees * Math.PI) / 180);
  const b = chroma * Math.sin((hueDegrees * Math.PI) / 180);
  const long = (lightness + 0.3963377774 * a + 0.2158037573 * b) ** 3;
  const medium = (lightness - 0.1055613458 * a - 0.0638541728 * b) ** 3;
  const short = (lightness - 0.0894841775 * a - 1.291485548 * b) ** 3;
  const red = 4.0767416621 * long - 3.3077115913 * medium + 0.2309699292 * short;
  const green = -1.2684380046 * long + 2.6097574011 * medium - 0.3413193965 * short;
  const blue = -0.0041960863 * long - 0.7034186147 * medium + 1.707614701 * short;
  return `#${[red, green, blue].map(encodeSrgbChannel).join('')}`;
}

/** The color of the key at `circleIndex` (0 is C, 1 is G), which its relative minor shares. */
export function getKeyColor(circleIndex: number, tone: KeyTone, scheme: ColorScheme): string {
  const [lightness, chroma] = TONES[scheme][tone];
  return convertOklchToHex(lightness, chroma, HUE_OF_C_DEGREES + HUE_DEGREES_PER_FIFTH * circleIndex);
}
