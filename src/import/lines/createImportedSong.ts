import { formatKey } from '../../music/key';
import type { Notation } from '../../music/notation';
import type { Line } from '../../song/line';
import { createSongContent, MAX_ARTIST_LENGTH, MAX_CAPO, MAX_TITLE_LENGTH } from '../../song/song';
import type { ImportedSong } from '../importResult';
import type { SongFields } from './metadata';
import { parsePrintedKey, resolveKey } from './resolveKey';

export interface SongParts {
  fields: SongFields;
  /** With English chord letters. */
  lines: Line[];
  notation: Notation;
  sourceFileName: string;
}

const UNTITLED_SONG_TITLE = 'Untitled song';
const ROMAN_NUMERALS = ['I', 'II', 'III', 'IV', 'V', 'VI', 'VII', 'VIII', 'IX', 'X', 'XI'];
const TEMPO_RANGE_BPM = { min: 20, max: 400 };

/** Collapses whitespace and truncates to `maxLength` UTF-16 units without splitting a surrogate pair. */
function normalizeText(text = '', maxLength = Infinity): string {
  const truncatedText = text.replace(/\s+/g, ' ').trim().slice(0, maxLength);
  return truncatedText.replace(/[\ud800-\udbff]$/, '').trimEnd();
}

function parseCapo(text = ''): number {
  const capo = Number(/\d+/.exec(text)?.[0] ?? ROMAN_NUMERALS.indexOf(text.trim().toUpperCase()) + 1);
  return capo <= MAX_CAPO ? capo : 0;
}

function parseTempo(text = ''): number | null {
  const tempo = Number(/\d+/.exec(text)?.[0]);
  return tempo >= TEMPO_RANGE_BPM.min && tempo <= TEMPO_RANGE_BPM.max ? tempo : null;
}

function getTitle(fields: SongFields, sourceFileName: string): string {
  const fileTitle = sourceFileName.replace(/\.[a-z\d]{1,8}$/i, '').replace(/_/g, ' ');
  const titles = [fields.title, fields.heading, fileTitle].map((title) => normalizeText(title, MAX_TITLE_LENGTH));
  return titles.find(Boolean) ?? UNTITLED_SONG_TITLE;
}

/** Validates the printed fields and settles the key. The title falls back to the file name. */
export function createImportedSong({ fields, lines, notation, sourceFileName }: SongParts): ImportedSong {
  const originalCapo = parseCapo(fields.capo);
  const { key, keySource } = resolveKey(lines, parsePrintedKey(fields.key ?? '', notation), originalCapo);
  const content = createSongContent({
    title: getTitle(fields, sourceFileName),
    artist: normalizeText(fields.artist ?? fields.author, MAX_ARTIST_LENGTH),
    originalKey: formatKey(key),
    originalCapo,
    tempo: parseTempo(fields.tempo),
    timeSignature: /\b\d{1,2}\/\d{1,2}\b/.exec(fields.timeSignature ?? '')?.[0] ?? '',
    copyright: normalizeText(fields.copyright),
    notation,
    sourceFileName,
    lines,
  });
  return { content, keySource };
}
