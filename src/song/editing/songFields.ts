import { z } from 'zod';
import { MAX_ARTIST_LENGTH, MAX_CAPO, MAX_TITLE_LENGTH, type SongContent } from '../song';

const MIN_TEMPO_BPM = 20;
const MAX_TEMPO_BPM = 400;

function optionalInteger(min: number, max: number, message: string) {
  return z
    .string()
    .trim()
    .refine((text) => text === '' || (/^\d+$/.test(text) && Number(text) >= min && Number(text) <= max), message)
    .transform((text) => (text === '' ? null : Number(text)));
}

const singleLineText = z.string().overwrite((text) => text.replace(/\s+/g, ' ').trim());

/** The rules of Review's form, from the text as typed to the song's fields. */
const songFieldsSchema = z.object({
  title: singleLineText
    .min(1, 'Give the song a title.')
    .max(MAX_TITLE_LENGTH, `Use at most ${MAX_TITLE_LENGTH} characters.`),
  artist: singleLineText.max(MAX_ARTIST_LENGTH, `Use at most ${MAX_ARTIST_LENGTH} characters.`),
  originalCapo: optionalInteger(0, MAX_CAPO, `Enter a fret from 0 to ${MAX_CAPO}.`).transform((capo) => capo ?? 0),
  tempo: optionalInteger(MIN_TEMPO_BPM, MAX_TEMPO_BPM, `Enter ${MIN_TEMPO_BPM} to ${MAX_TEMPO_BPM} beats a minute.`),
  timeSignature: z
    .string()
    .overwrite((text) => text.replace(/\s/g, ''))
    .regex(/^([1-9]\d?\/[1-9]\d?)?$/, 'Write it like 4/4 or 6/8.'),
  copyright: singleLineText,
});

export type SongFieldTexts = z.input<typeof songFieldsSchema>;
export type SongFieldName = keyof SongFieldTexts;
export type SongFieldErrors = Partial<Record<SongFieldName, string>>;

export function formatSongFields(content: SongContent): SongFieldTexts {
  const { title, artist, originalCapo, tempo, timeSignature, copyright } = content;
  return {
    title,
    artist,
    originalCapo: originalCapo === 0 ? '' : String(originalCapo),
    tempo: tempo === null ? '' : String(Math.round(tempo)),
    timeSignature,
    copyright,
  };
}

/** `fields` is null if there are `errors`. */
export function parseSongFields(texts: SongFieldTexts) {
  const { data, error } = songFieldsSchema.safeParse(texts);
  const errors: SongFieldErrors = {};
  for (const { path, message } of error?.issues ?? []) errors[path[0] as SongFieldName] ??= message;
  return { fields: data ?? null, errors };
}
