import { unescapeText } from '../../export/chordProSyntax';
import { createTextLine, type Line } from '../../song/line';
import { assembleLines } from '../lines/assembleLines';
import { classifyRows } from '../lines/classifyRows';
import { extractHeader } from '../lines/header';
import { refineRoles } from '../lines/refineRoles';
import { parseSectionLabel } from '../lines/sectionLabel';
import { createRows } from '../text/createRows';
import { removeMarkup, type SongContext } from './typedSyntax';

/** Two words in a row, one of them too long for a note name in any notation, or a long word that ends a phrase. */
const SUNG_WORDS_PATTERN =
  /[a-z]{3}[a-z'’][,.;:!?]? ["“']?[A-Za-z][a-z]|[a-z]{2}[,.;!?]? [A-Za-z][a-z]{3}|[a-z]{6}[,.;!?]/;
/** Signs of a label, a field, a remark, tablature or chords beside the words. */
const NOT_ONLY_LYRIC_PATTERN = /[\d|#/(){}©=*_\\]|[^ .,;!?] {2}|^[^:,]{0,20}:|^ *(?:repeat|key|[ck]apo|copyright)/i;
const CREDIT_OR_CHORDS_PATTERN = /^ *(?:Words|Music|Lyrics|Written|Composed) |\b[A-H]b?m? [A-H]b?m?\b/;
const MAX_UNNUMBERED_LABEL_LENGTH = 24;

/** A quick test that passes most lyrics and no row of another kind. Such a row needs no classification. */
export function isEvidentLyric(text: string): boolean {
  if (!SUNG_WORDS_PATTERN.test(text) || NOT_ONLY_LYRIC_PATTERN.test(text) || CREDIT_OR_CHORDS_PATTERN.test(text)) {
    return false;
  }
  return text.length > MAX_UNNUMBERED_LABEL_LENGTH || /[,;!?]/.test(text) || parseSectionLabel(text) === null;
}

function classifyTexts(texts: string[], isHead: boolean, context: SongContext): Line[] {
  const soleLabel = texts.length === 1 ? parseSectionLabel(texts[0] ?? '') : null;
  if (soleLabel !== null) return [createTextLine('section', soleLabel)];
  let rows = classifyRows(createRows(texts), context.reader);
  if (isHead) {
    // Text that runs into the first line with chords is a lyric, not a title.
    const mayHaveTitle = rows.some(({ kind }, index) => kind !== 'text' && rows[index - 1]?.kind === 'text');
    const header = extractHeader(rows, mayHaveTitle ? context.fields : { title: '', ...context.fields });
    context.fields = header.fields;
    rows = header.bodyRows;
  }
  return assembleLines(refineRoles(rows, context.reader));
}

/**
 * Reads consecutive lines without brackets. They may be labels, tablature or chords over lyrics, as in a plain-text
 * chart. `isHead` is set above the first bracket or environment, where they may also give the title and other fields.
 */
export function readPlainRows(sourceTexts: string[], isHead: boolean, context: SongContext): Line[] {
  const texts = sourceTexts.map((text) => unescapeText(removeMarkup(text)).trimEnd());
  const createLyricLine = (text: string) => createTextLine('lyric', text.trimStart());
  if (isHead && context.fields.title === undefined) {
    return classifyTexts(texts, isHead, context).concat(texts.at(-1) === '' ? createLyricLine('') : []);
  }
  // A group is the doubtful rows up to and including the next lyric, which may be the one under their chords.
  let group: string[] = [];
  return texts.flatMap((text, index) => {
    const endsGroup = text === '' || isEvidentLyric(text);
    if (endsGroup && group.length === 0) return createLyricLine(text);
    if (text !== '') group.push(text);
    if (!endsGroup && index < texts.length - 1) return [];
    const lines = classifyTexts(group, isHead, context);
    group = [];
    return text === '' ? [...lines, createLyricLine('')] : lines;
  });
}
