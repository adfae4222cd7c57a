import { CHORD_FORMATS, type ChordFormat } from '../music/chordFormat';
import type { Option } from './SegmentedControl';

export const CHORD_FORMAT_TITLES: Record<ChordFormat, string> = {
  original: 'Original',
  triad: 'Triads',
  sus2: 'Sus2',
  sus4: 'Sus4',
  seventh: '7th',
};

const DESCRIPTIONS: Record<ChordFormat, string> = {
  original: 'Every chord as written',
  triad: 'The simplest form: Am7 becomes Am',
  sus2: 'Open and airy: G becomes Gsus2',
  sus4: 'Full of tension: G becomes Gsus4',
  seventh: 'A richer sound: Am becomes Am7',
};

export const CHORD_FORMAT_OPTIONS: Option<ChordFormat>[] = CHORD_FORMATS.map((value) => ({
  value,
  title: CHORD_FORMAT_TITLES[value],
  description: DESCRIPTIONS[value],
}));
