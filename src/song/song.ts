import type { ChordFormat } from '../music/chordFormat';
import type { Notation } from '../music/notation';
import type { Line } from './line';

export const MAX_TITLE_LENGTH = 120;
export const MAX_ARTIST_LENGTH = 120;
export const MAX_CAPO = 11;
export const MIN_FONT_SIZE = 12;
export const MAX_FONT_SIZE = 32;

/** What a chart says. Import produces it and Review edits it. An absent text field is an empty string. */
export interface SongContent {
  title: string;
  artist: string;
  /** The key of the chords as stored, such as "G" or "F#m". */
  originalKey: string;
  /** The capo printed on the chart; 0 for none. */
  originalCapo: number;
  /** Beats per minute. */
  tempo: number | null;
  timeSignature: string;
  copyright: string;
  notation: Notation;
  sourceFileName: string;
  lines: Line[];
}

/** `originalKey` plus `transposeSteps` gives the chords on screen. The sounding key is that plus `capo`. */
export interface KeySetting {
  /** In the range -11..11. */
  transposeSteps: number;
  capo: number;
}

export interface Song extends SongContent, KeySetting {
  id: string;
  chordFormat: ChordFormat;
  fontSize: number;
  /** Autoscroll speed level; null until the user sets one. */
  scrollSpeed: number | null;
  /** Milliseconds since the epoch. */
  createdAt: number;
  /** Changes with content, key, capo or chord format; not with font size, scroll speed or opening the song. */
  updatedAt: number;
}

/** What a list row needs. */
export type SongSummary = Pick<
  Song,
  'id' | 'title' | 'artist' | 'originalKey' | 'transposeSteps' | 'capo' | 'notation' | 'updatedAt'
>;

export function createSongContent(fields: Partial<SongContent> = {}): SongContent {
  return {
    title: '',
    artist: '',
    originalKey: 'C',
    originalCapo: 0,
    tempo: null,
    timeSignature: '',
    copyright: '',
    notation: 'english',
    sourceFileName: '',
    lines: [],
    ...fields,
  };
}

export function clampFontSize(fontSize: number): number {
  return Math.min(MAX_FONT_SIZE, Math.max(MIN_FONT_SIZE, Math.round(fontSize)));
}
