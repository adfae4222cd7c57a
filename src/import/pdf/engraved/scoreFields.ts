import { parseMetadataRow, type SongFields } from '../../lines/metadata';
import { isAboveStaff, isAnnotation } from './annotations';
import type { Fragment } from './fragments';
import type { System } from './systems';

const METRONOME_PATTERN = /= ?(?:ca?\. ?)?(\d{2,3})\b/;
/** A metronome mark whose note and equals sign are drawn leaves only its number, just above the first staff. */
const MAX_BARE_TEMPO_HEIGHT_IN_STAFF_HEIGHTS = 2;
const CREDIT_PREFIX_PATTERN = /^(?:(?:words|music|lyrics|and|&) )*by:? /i;
const CREDIT_MIN_LEFT_PAGE_SHARE = 0.45;
const CREDIT_MIN_RIGHT_PAGE_SHARE = 0.8;
const COPYRIGHT_PATTERN = /©|\(c\) ?\d{4}|copyright \d{4}|^public domain$/i;

/** The composer is printed at the right margin, on one or more lines. */
function readCredit(phrases: Fragment[], pageWidth: number): string {
  const creditPhrases = phrases.filter(
    ({ text, left, right }) =>
      left > CREDIT_MIN_LEFT_PAGE_SHARE * pageWidth &&
      right > CREDIT_MIN_RIGHT_PAGE_SHARE * pageWidth &&
      /\p{L}{2}/u.test(text) &&
      !isAnnotation(text) &&
      !COPYRIGHT_PATTERN.test(text),
  );
  return creditPhrases
    .filter(({ style }) => style === creditPhrases[0]?.style)
    .map(({ text }) => text)
    .join(' ')
    .replace(CREDIT_PREFIX_PATTERN, '');
}

function readTempo(phrases: Fragment[], firstSystem: System): string | undefined {
  const isBareTempo = (phrase: Fragment) =>
    /^\d{2,3}$/.test(phrase.text) &&
    phrase.y < (firstSystem.chords[0]?.y ?? -Infinity) &&
    phrase.left < (firstSystem.chords[0]?.left ?? 0) &&
    isAboveStaff(phrase, firstSystem, MAX_BARE_TEMPO_HEIGHT_IN_STAFF_HEIGHTS);
  return phrases.map(({ text }) => METRONOME_PATTERN.exec(text)?.[1]).find(Boolean) ?? phrases.find(isBareTempo)?.text;
}

export function findCopyright(phrases: Fragment[]): string | undefined {
  return phrases.find(({ text }) => COPYRIGHT_PATTERN.test(text))?.text;
}

/** Reads the fields other than the title from the phrases above a song's first system. */
export function readScoreFields(phrases: Fragment[], firstSystem: System, pageWidth: number): SongFields {
  let fields: SongFields = {};
  for (const { text } of phrases) fields = { ...parseMetadataRow(text)?.fields, ...fields };
  return {
    ...fields,
    artist: readCredit(phrases, pageWidth) || fields.artist,
    tempo: readTempo(phrases, firstSystem) ?? fields.tempo,
    copyright: findCopyright(phrases),
  };
}
