import { Circle, G, Path } from 'react-native-svg';

/** The glyphs are drawn for this distance between staff lines. Phones have no font with music symbols in common. */
export const STAFF_SPACE = 10;

interface GlyphProps {
  x: number;
  y: number;
  color: string;
}

const CLEF_HAIRLINE =
  'M6.4 21.6C8 26.6 19.2 27.4 18.2 16.6L11.9-25C10.8-33 12.6-40.6 16.2-43.4C20.2-39.6 21-29 15.4-22.2' +
  'C10.4-16.4 3-11 3-2C3 5 8.6 10 15 10C21.4 10 25.6 6.2 25.6 1C25.6-4 21.6-8.2 16.2-8.2C11.4-8.2 8.4-4.6 8.4-1C8.4 1.8 10 4 12.2 5';
/** The parts of the clef that a broad nib thickens. */
const CLEF_SWELLS =
  'M19.2-32C19-26 16.6-21.4 12.6-17.6C7.6-13 3.6-8.6 3.6-1.6L4.6 4.4C2.2 2 .8-1.2 .8-4.6C.8-12.6 7-18.4 12.4-22.8C16.2-25.8 18.4-28.4 19.2-32Z' +
  'M12.6-35.6C13.2-39.6 14.4-42.4 16.2-44C18.2-42 19.4-38.4 19.3-34C18.8-37.6 17.6-38.8 16.2-38.6C14.6-38.4 13.2-36.6 12-33Z' +
  'M8.5 0C8-4.8 11.4-8.6 16.2-8.6C22-8.6 26-4.2 26 1C26 4.8 23.8 7.8 20.4 9.2C22.4 7.4 23.2 5.2 23.2 2.6C23.2-1.6 20.2-4.6 16-4.6C12.4-4.6 9.6-2.6 9.4 2Z';

/** `y` is the G line. */
export function TrebleClef({ x, y, color }: GlyphProps) {
  return (
    <G transform={`translate(${x} ${y})`}>
      <Path
        d={CLEF_HAIRLINE}
        fill="none"
        stroke={color}
        strokeWidth={1.35}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path d={CLEF_SWELLS} fill={color} />
      <Circle cx={9.2} cy={19.6} r={3.7} fill={color} />
    </G>
  );
}

/** By semitones. Each is centered on the line or space that it alters. */
const ACCIDENTAL_PATHS: Record<number, string> = {
  '-1': 'M-3.4-17h1.2v14C1-6.4 4.6-5 4.6-1.8C4.6 1.4 .6 4-3.4 6.8ZM-2.2-1.2V4.4C.4 2.4 2 .6 2-1.4C2-3.8-.6-3.6-2.2-1.2Z',
  0: 'M-3.2-13h1.1v8.4L3.2-6V13H2.1V4.6L-3.2 6ZM-2.1-1.8V3L2.1 1.8V-3Z',
  1: 'M-2.4-12.4h1.1v26h-1.1ZM1.3-13.6h1.1v26h-1.1ZM-4.4-4.6L4.4-7.2v2.9L-4.4-1.7ZM-4.4 4.3L4.4 1.7v2.9L-4.4 7.2Z',
  2: 'M-4.6-4.6h3L0-1L1.6-4.6h3v3L1 0L4.6 1.6v3h-3L0 1L-1.6 4.6h-3v-3L-1 0L-4.6-1.6Z',
};

export function Accidental({ semitones, x, y, color }: GlyphProps & { semitones: number }) {
  const path = ACCIDENTAL_PATHS[semitones];
  if (!path) throw new RangeError(`semitones must be in the range -1..2, got ${semitones}`);
  return <Path d={path} transform={`translate(${x} ${y})`} fill={color} />;
}

const WHOLE_NOTE_PATH =
  'M-7.6 0C-7.6-2.8-4.2-4.8 0-4.8S7.6-2.8 7.6 0S4.2 4.8 0 4.8S-7.6 2.8-7.6 0Z' +
  'M-3.4-1.2C-3.4 1.4-1.6 4 .8 4C2.6 4 3.4 2.8 3.4 1.2C3.4-1.4 1.6-4-.8-4C-2.6-4-3.4-2.8-3.4-1.2Z';

export function WholeNote({ x, y, color }: GlyphProps) {
  return <Path d={WHOLE_NOTE_PATH} transform={`translate(${x} ${y})`} fill={color} fillRule="evenodd" />;
}
