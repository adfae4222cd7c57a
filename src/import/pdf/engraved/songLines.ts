import { createTextLine, type Line } from '../../../song/line';
import { splitIntoPassages, type Passage } from './passages';
import { createTimeline, getSystemIndex, type AnnotatedSystem, type TimedText, type Word } from './timeline';
import { createVerseLines } from './verseLines';

const VERSE_LABEL_PATTERN = /^(vers[eo]s?|strophe|strofa|estrofa|couplet)\b/i;

function getVerseLabel({ label, verses }: Passage, verseIndex: number): string {
  const printedNumber = verses[verseIndex]?.[0]?.verseNumber ?? null;
  if (verses.length === 1 && (label !== '' || printedNumber === null)) return label;
  const verseNumber = printedNumber ?? verseIndex + 1;
  const verseWord = label === '' ? 'Verse' : VERSE_LABEL_PATTERN.exec(label)?.[0];
  return verseWord ? `${verseWord} ${verseNumber}` : `${label} (${verseNumber})`;
}

/** A lower row may hold only a few words that differ on the repeat. It takes the chords of its own systems. */
function selectSungChords(chords: TimedText[], words: Word[]): TimedText[] {
  const systemIndexes = new Set(
    words.flatMap(({ syllables }) => syllables.map(({ offset }) => getSystemIndex(offset))),
  );
  return chords.filter(({ offset }) => systemIndexes.has(getSystemIndex(offset)));
}

/** Writes out each stacked verse in full under the chords that they share. */
export function createSongLines(systems: AnnotatedSystem[]): Line[] {
  const stanzas = splitIntoPassages(createTimeline(systems)).flatMap((passage) =>
    passage.verses.map((words, verseIndex) => {
      const label = getVerseLabel(passage, verseIndex);
      const lines = createVerseLines(
        words,
        verseIndex === 0 ? passage.chords : selectSungChords(passage.chords, words),
      );
      return label === '' ? lines : [createTextLine('section', label), ...lines];
    }),
  );
  return stanzas
    .filter((stanza) => stanza.length > 0)
    .flatMap((stanza, index) => (index === 0 ? stanza : [createTextLine('lyric', ''), ...stanza]));
}
