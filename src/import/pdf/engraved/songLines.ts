import { createTextLine, type Line } from '../../../song/line';
import { splitIntoPassages, type Passage } from './passages';
import { createTimeline, type AnnotatedSystem } from './timeline';
import { createVerseLines } from './verseLines';

const VERSE_LABEL_PATTERN = /^(vers[eo]s?|strophe|strofa|estrofa|couplet)\b/i;

function getVerseLabel({ label, verses }: Passage, verseIndex: number): string {
  const printedNumber = verses[verseIndex]?.[0]?.verseNumber ?? null;
  if (verses.length === 1 && (label !== '' || printedNumber === null)) return label;
  const verseNumber = printedNumber ?? verseIndex + 1;
  const verseWord = label === '' ? 'Verse' : VERSE_LABEL_PATTERN.exec(label)?.[0];
  return verseWord ? `${verseWord} ${verseNumber}` : `${label} (${verseNumber})`;
}

/** Writes out each stacked verse in full under the chords that they share. */
export function createSongLines(systems: AnnotatedSystem[]): Line[] {
  const stanzas = splitIntoPassages(createTimeline(systems)).flatMap((passage) =>
    passage.verses.map((words, verseIndex) => {
      const label = getVerseLabel(passage, verseIndex);
      const lines = createVerseLines(words, passage.chords);
      return label === '' ? lines : [createTextLine('section', label), ...lines];
    }),
  );
  return stanzas
    .filter((stanza) => stanza.length > 0)
    .flatMap((stanza, index) => (index === 0 ? stanza : [createTextLine('lyric', ''), ...stanza]));
}
