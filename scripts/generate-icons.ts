/** Draws the app icons and splash images into assets/icons: the ring of the twelve key colors around two notes. */
import path from 'node:path';
import { chromium } from '@playwright/test';
import { COLORS } from '../src/theme/colors';
import { getKeyColor } from '../src/theme/keyColors';
import { findChromium } from './findChromium';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/icons');
const SIZE_PIXELS = 1024;
const KEY_COUNT = 12;

/** The ring's diameter as a share of the image. Android's masks keep only a centred circle of 66/108. */
const RING_SCALES = { ios: 0.8, android: 0.53, splash: 0.92 };

// The emblem's geometry, in units of the ring's outer radius.
const INNER_RADIUS = 0.64;
const CORNER_RADIUS = 0.035;
const HALF_GAP = 0.02;

/** The point at `radius` that lies `offset` clockwise of the ray at `degrees` from the top. */
function getPoint(radius: number, degrees: number, offset: number): string {
  const angle = (degrees * Math.PI) / 180 + Math.asin(offset / radius);
  return `${radius * Math.sin(angle)} ${-radius * Math.cos(angle)}`;
}

/** The outline is inset by the corner radius; a round-joined stroke of twice that width grows it back. */
function drawSegment(circleIndex: number, color: string): string {
  const [outer, inner, inset] = [1 - CORNER_RADIUS, INNER_RADIUS + CORNER_RADIUS, HALF_GAP + CORNER_RADIUS];
  const halfDegrees = 180 / KEY_COUNT;
  const outline = [
    `M${getPoint(outer, -halfDegrees, inset)}A${outer} ${outer} 0 0 1 ${getPoint(outer, halfDegrees, -inset)}`,
    `L${getPoint(inner, halfDegrees, -inset)}A${inner} ${inner} 0 0 0 ${getPoint(inner, -halfDegrees, inset)}Z`,
  ].join('');
  const rotation = circleIndex * 2 * halfDegrees;
  return `<path d="${outline}" color="${color}" stroke-width="${2 * CORNER_RADIUS}" transform="rotate(${rotation})"/>`;
}

/** Two beamed eighth notes. */
function drawNotes(color: string): string {
  return `<g color="${color}" stroke-width="0.06" transform="translate(-0.025 0)">
    <path d="M-0.1 0.23V-0.25L0.3 -0.34V0.14V-0.24L-0.1 -0.15Z"/>
    <ellipse rx="0.115" ry="0.08" transform="translate(-0.21 0.25) rotate(-22)"/>
    <ellipse rx="0.115" ry="0.08" transform="translate(0.19 0.16) rotate(-22)"/>
  </g>`;
}

function drawEmblem(scale: number, noteColor: string, getColor: (circleIndex: number) => string): string {
  const segments = Array.from({ length: KEY_COUNT }, (_, index) => drawSegment(index, getColor(index)));
  return `<g transform="scale(${scale})" stroke-linejoin="round">${segments.join('')}${drawNotes(noteColor)}</g>`;
}

function drawBackground(topColor: string, bottomColor: string): string {
  return `<linearGradient id="ground" x2="0" y2="1"><stop stop-color="${topColor}"/><stop offset="1" stop-color="${bottomColor}"/>
    </linearGradient><rect x="-1" y="-1" width="2" height="2" fill="url(#ground)"/>`;
}

const getVividColor = (circleIndex: number) => getKeyColor(circleIndex, 'vivid', 'light');
/** Without color, the tonic and its two neighbors stand out, as they do on the Circle screen. */
const getGray = (circleIndex: number) => ([11, 0, 1].includes(circleIndex) ? '#ffffff' : '#999999');
const TEAL_BACKGROUND = drawBackground(COLORS.light.accent, '#06403B');

const IMAGES = {
  icon: TEAL_BACKGROUND + drawEmblem(RING_SCALES.ios, '#ffffff', getVividColor),
  // iOS supplies the background of the dark icon, and maps the tinted icon's luminance to the user's color.
  'ios-dark': drawEmblem(RING_SCALES.ios, COLORS.dark.text, getVividColor),
  'ios-tinted': drawBackground('#000000', '#000000') + drawEmblem(RING_SCALES.ios, '#ffffff', getGray),
  'android-background': TEAL_BACKGROUND,
  'android-foreground': drawEmblem(RING_SCALES.android, '#ffffff', getVividColor),
  'android-monochrome': drawEmblem(RING_SCALES.android, '#ffffff', () => '#ffffff'),
  'splash-light': drawEmblem(RING_SCALES.splash, COLORS.light.text, getVividColor),
  'splash-dark': drawEmblem(RING_SCALES.splash, COLORS.dark.text, getVividColor),
};

async function writeImages(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: SIZE_PIXELS, height: SIZE_PIXELS } });
  for (const [name, content] of Object.entries(IMAGES)) {
    await page.setContent(`
      <style>body { margin: 0 } svg { display: block } path, ellipse { fill: currentColor; stroke: currentColor }</style>
      <svg viewBox="-1 -1 2 2">${content}</svg>`);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.png`), omitBackground: true });
  }
  await browser.close();
}

void writeImages();
