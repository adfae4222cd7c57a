import { z } from 'zod';
import { parseChord } from '../music/chord';
import { CHORD_FORMATS } from '../music/chordFormat';
import { detectKey } from '../music/detectKey';
import { ACCIDENTAL_PREFERENCES, formatKey, parseKey } from '../music/key';
import { NOTATIONS } from '../music/notation';
import { wrapSteps } from '../music/transpose';
import { LINE_TYPES, type Line } from '../song/line';
import type { Setlist } from '../song/setlist';
import { DEFAULT_SETTINGS, INSTRUMENTS, THEME_PREFERENCES, type Settings } from '../song/settings';
import { MAX_CAPO, MAX_FONT_SIZE, MIN_FONT_SIZE, type Song } from '../song/song';
import { normalizeLine } from './normalizeLine';

/** Beyond any line that import can produce. Layout pads a line up to its last chord, so `pos` needs a bound. */
const MAX_CHORD_POSITION = 2 ** 22;
/** The last instant that a `Date` can hold. */
const MAX_TIMESTAMP_MS = 8.64e15;

/** An optional field. Other writers put null where this app would leave a field out. */
function withDefault<Output, Default>(schema: z.ZodType<Output>, defaultValue: Default) {
  return schema.nullish().transform((value) => value ?? defaultValue);
}

const id = z.union([z.string().min(1), z.int().transform(String)]);
const text = withDefault(z.string(), '');
const timestamp = z.int().min(0).max(MAX_TIMESTAMP_MS);
const transposeSteps = withDefault(z.int().transform(wrapSteps), 0);
const capo = z.int().min(0).max(MAX_CAPO);
const fontSize = withDefault(
  z.number().transform((size) => Math.min(Math.max(size, MIN_FONT_SIZE), MAX_FONT_SIZE)),
  DEFAULT_SETTINGS.defaultFontSize,
);

const lineSchema = z.object({
  order: z.number().nullish(),
  type: z.enum(LINE_TYPES),
  text: z.string().nullish(),
  chords: z.array(z.object({ pos: z.int().min(0).max(MAX_CHORD_POSITION), chord: z.string() })).nullish(),
});

function toLines(fileLines: z.infer<typeof lineSchema>[]): Line[] {
  return fileLines
    .map((line, index) => ({ line, order: line.order ?? index }))
    .sort((first, second) => first.order - second.order)
    .flatMap(({ line }) => normalizeLine({ type: line.type, text: line.text ?? '', chords: line.chords ?? [] }));
}

function detectKeyName(lines: Line[]): string {
  return formatKey(detectKey(lines.flatMap((line) => line.chords.flatMap(({ chord }) => parseChord(chord) ?? []))));
}

export const songSchema: z.ZodType<Song> = z
  .object({
    id,
    title: z.string().min(1),
    artist: text,
    originalKey: z
      .string()
      .refine((name) => parseKey(name) !== null)
      .nullish(),
    originalCapo: withDefault(capo, 0),
    tempo: withDefault(z.number(), null),
    timeSignature: text,
    copyright: text,
    notation: withDefault(z.enum(NOTATIONS), 'english' as const),
    sourceFileName: text,
    transposeSteps,
    capo: capo.nullish(),
    chordFormat: withDefault(z.enum(CHORD_FORMATS), DEFAULT_SETTINGS.defaultChordFormat),
    fontSize,
    scrollSpeed: withDefault(z.number(), null),
    createdAt: timestamp.nullish(),
    updatedAt: withDefault(timestamp, 0),
    lines: withDefault(z.array(lineSchema).transform(toLines), []),
  })
  .transform((song) => ({
    ...song,
    originalKey: song.originalKey ?? detectKeyName(song.lines),
    capo: song.capo ?? song.originalCapo,
    createdAt: song.createdAt ?? song.updatedAt,
  }));

const entrySchema = z.object({ id, songId: id, transposeSteps, capo: withDefault(capo, 0) });

export const setlistSchema: z.ZodType<Setlist> = z.object({
  id,
  name: z.string(),
  createdAt: withDefault(timestamp, 0),
  updatedAt: withDefault(timestamp, 0),
  entries: withDefault(
    z.array(entrySchema).refine((entries) => new Set(entries.map((entry) => entry.id)).size === entries.length),
    [],
  ),
});

export const settingsSchema: z.ZodType<Settings> = z.object({
  defaultChordFormat: withDefault(z.enum(CHORD_FORMATS), DEFAULT_SETTINGS.defaultChordFormat),
  accidentals: withDefault(z.enum(ACCIDENTAL_PREFERENCES), DEFAULT_SETTINGS.accidentals),
  defaultFontSize: fontSize,
  theme: withDefault(z.enum(THEME_PREFERENCES), DEFAULT_SETTINGS.theme),
  instrument: withDefault(z.enum(INSTRUMENTS), DEFAULT_SETTINGS.instrument),
  isLyricsOnly: withDefault(z.boolean(), DEFAULT_SETTINGS.isLyricsOnly),
});

/** The file's root. Its songs are validated one at a time, while the file streams in. */
export const rootSchema = z.object({
  createdAt: withDefault(z.string().transform(Date.parse).pipe(z.number()), null),
  songs: z.array(z.unknown()),
  setlists: withDefault(z.array(setlistSchema), []),
  settings: withDefault(settingsSchema, null),
});
