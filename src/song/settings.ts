import type { ChordFormat } from '../music/chordFormat';
import type { AccidentalPreference } from '../music/key';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

export const INSTRUMENTS = ['guitar', 'ukulele'] as const;
export type Instrument = (typeof INSTRUMENTS)[number];

export interface Settings {
  defaultChordFormat: ChordFormat;
  accidentals: AccidentalPreference;
  defaultFontSize: number;
  theme: ThemePreference;
  instrument: Instrument;
  /** Hides the chords of every song. It belongs to the user, who sings, and not to a song. */
  isLyricsOnly: boolean;
}

export const DEFAULT_SETTINGS: Settings = {
  defaultChordFormat: 'original',
  accidentals: 'auto',
  defaultFontSize: 18,
  theme: 'system',
  instrument: 'guitar',
  isLyricsOnly: false,
};
