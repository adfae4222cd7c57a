import type { SongFields } from '../../lines/metadata';
import { findMaximum } from '../../lines/statistics';
import type { Glyph } from '../glyph';
import { annotateSystem, isAnnotation } from './annotations';
import type { Fragment } from './fragments';
import { inlineSigns } from './inlineSigns';
import { findCopyright, readScoreFields } from './scoreFields';
import type { EngravedPage, System } from './systems';
import type { AnnotatedSystem } from './timeline';

/** One engraved song. */
export interface Score {
  title: Fragment | undefined;
  fields: SongFields;
  systems: AnnotatedSystem[];
  /** Text outside the systems, such as further verses. */
  textBlocks: Glyph[][];
}

/** Relative to the lyrics. A heading of the second size starts a new song even in another style than the last title. */
const MIN_TITLE_SIZE_RATIO = 1.15;
const MIN_UNMISTAKABLE_TITLE_SIZE_RATIO = 1.6;
const SMALL_PRINT_MAX_SIZE_RATIO = 0.85;
const MIN_RUNNING_TEXT_WORD_COUNT = 4;
const FOOTER_MIN_PAGE_SHARE = 0.92;
const IMPRINT_PATTERN = /©|copyright|public domain|ccli|typeset|engrav|www\.|https?:|@|^[\d\W]+$/i;

function getBodySize({ lyricRows, chords }: System): number {
  return lyricRows[0]?.[0]?.fontSize ?? chords[0]?.fontSize ?? 0;
}

/** Shorter text between two systems is a bar number, a fingering or a word of expression. */
function isRunningText({ text }: Fragment): boolean {
  return (
    (text.match(/\p{L}{2,}/gu)?.length ?? 0) >= MIN_RUNNING_TEXT_WORD_COUNT &&
    /\p{Ll}{4}/u.test(text) &&
    !isAnnotation(text)
  );
}

function findTitle(phrases: Fragment[], system: System, score: Score | undefined): Fragment | undefined {
  const candidates = phrases.filter(({ text }) => /\p{L}.*\p{L}/u.test(text) && !isAnnotation(text));
  const heading = findMaximum(candidates, ({ fontSize }) => fontSize);
  if (!heading) return undefined;
  const sizeRatio = heading.fontSize / getBodySize(system);
  if (!score) return sizeRatio >= MIN_TITLE_SIZE_RATIO ? heading : undefined;
  const looksLikeTitle = heading.style === score.title?.style || sizeRatio >= MIN_UNMISTAKABLE_TITLE_SIZE_RATIO;
  const isRunningTitle = score.title !== undefined && heading.text.startsWith(score.title.text);
  return looksLikeTitle && !isRunningTitle ? heading : undefined;
}

function addTextBelow(score: Score, phrases: Fragment[], { page, signs }: EngravedPage): void {
  const minFontSize = SMALL_PRINT_MAX_SIZE_RATIO * (score.systems.at(-1)?.lyricRows[0]?.[0]?.fontSize ?? 0);
  const songPhrases = phrases.filter(
    ({ text, y, fontSize }) =>
      fontSize >= minFontSize && y < FOOTER_MIN_PAGE_SHARE * page.height && !IMPRINT_PATTERN.test(text),
  );
  const textGlyphs = songPhrases.flatMap(({ glyphs }) => glyphs);
  score.fields.copyright ??= findCopyright(phrases);
  if (textGlyphs.length > 0) score.textBlocks.push(inlineSigns(textGlyphs, signs));
}

/** Splits consecutive engraved pages into songs, each of which starts at a title. */
export function splitIntoScores(pages: EngravedPage[]): Score[] {
  const scores: Score[] = [];
  for (const engravedPage of pages) {
    const { systems, phrases, page } = engravedPage;
    systems.forEach((system, index) => {
      const minY = systems[index - 1]?.staff.bottom ?? -Infinity;
      const phrasesAbove = phrases.filter(({ y }) => y > minY && y <= system.staff.bottom);
      const previousScore = scores.at(-1);
      const title = findTitle(phrasesAbove, system, previousScore);
      if (title || !previousScore) {
        const headerTop = title && index > 0 ? title.y - title.fontSize : -Infinity;
        const headerPhrases = phrasesAbove.filter((phrase) => phrase.y > headerTop && phrase !== title);
        const earlierPhrases = phrasesAbove.filter(({ y }) => y <= headerTop);
        if (previousScore) addTextBelow(previousScore, earlierPhrases, engravedPage);
        const fields = { ...readScoreFields(headerPhrases, system, page.width), title: title?.text };
        scores.push({ title, fields, systems: [], textBlocks: [] });
      } else if (index > 0) {
        addTextBelow(previousScore, phrasesAbove.filter(isRunningText), engravedPage);
      }
      scores.at(-1)?.systems.push(annotateSystem(system, phrasesAbove));
    });
    const lastScore = scores.at(-1);
    const phrasesBelow = phrases.filter(({ y }) => y > (systems.at(-1)?.staff.bottom ?? -Infinity));
    if (lastScore) addTextBelow(lastScore, phrasesBelow, engravedPage);
  }
  return scores;
}
