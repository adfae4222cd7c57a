import { unescapeText } from '../../export/chordProSyntax';
import { createTextLine, isStanzaBreak, type Line } from '../../song/line';
import { assembleLines } from '../lines/assembleLines';
import type { ChordReader } from '../lines/chordReader';
import { classifyRows } from '../lines/classifyRows';
import { parseMetadataRow, type SongFields } from '../lines/metadata';
import { parseLabelPrefix, parseSectionLabel } from '../lines/sectionLabel';
import { parseBracketLine } from './bracketLine';
import { readPlainRows } from './plainRows';
import type { SourceLine } from './sourceSong';
import { createTypedSyntax, removeMarkup, type SongContext } from './typedSyntax';

/** A line of the song, and the source line that decides its environment and transposition. */
export interface TypedLine {
  line: Line;
  source: SourceLine;
}

/** A quick test for `Chorus: ...` and `[Chorus] ...`, which an annotation fails. */
const LABEL_PREFIX_HINT_PATTERN = /^[^[]{2,32}:|^\[[^\]*]{4}/;
/** A quick test for a second word that may be a chord. */
const CHORD_ROW_HINT_PATTERN = /[ |](?:[A-H]|Do|Re|Mi|Fa|Sol|La|Si)b?(?:m|sus|add|dim|aug|(?![a-z]))/;
const BRACKETED_NAME_PATTERN = /^\(([^()]+)\)$/;

function isPlain({ role, text }: SourceLine): boolean {
  return role === 'text' && !text.includes('[');
}

function readBracketedText(sourceText: string, { syntax }: SongContext): Line[] {
  const text = removeMarkup(sourceText).trimStart();
  const line = parseBracketLine(text, syntax);
  const soleToken = line.type === 'chord' && line.chords.length === 1 ? line.chords[0]?.chord : undefined;
  if (soleToken !== undefined && !text.startsWith('[*')) {
    const name = parseSectionLabel(text) ?? (text.includes('(') ? null : BRACKETED_NAME_PATTERN.exec(soleToken)?.[1]);
    if (name) return [createTextLine('section', name)];
  }
  const prefix = LABEL_PREFIX_HINT_PATTERN.test(text) && line.type !== 'chord' ? parseLabelPrefix(text) : null;
  if (!prefix) return [line];
  return [createTextLine('section', prefix.label), parseBracketLine(text.slice(prefix.length).trimStart(), syntax)];
}

/** A comment may be a section label, a field such as "Capo 2", or hold chords that must transpose. */
function readComment(sourceText: string, context: SongContext): Line[] {
  const text = unescapeText(removeMarkup(sourceText));
  const label = parseSectionLabel(text);
  if (label !== null) return [createTextLine('section', label)];
  const metadata = parseMetadataRow(text);
  if (metadata?.remainder === '' && Object.keys(metadata.fields).every((name) => !(name in context.fields))) {
    context.fields = { ...metadata.fields, ...context.fields };
    return [];
  }
  if (/\[[A-H][^\] ]*\]/.test(sourceText)) return readBracketedText(sourceText, context);
  const rows = CHORD_ROW_HINT_PATTERN.test(text) ? classifyRows([{ text }], context.reader) : [];
  if (rows[0]?.kind === 'chords' && rows[0].tokens.length > 1) return assembleLines(rows);
  return text === '' ? [] : [createTextLine('comment', text)];
}

function readMarkedLine({ role, text }: SourceLine, context: SongContext): Line[] {
  switch (role) {
    case 'boundary':
      return [createTextLine('lyric', '')];
    case 'label':
    case 'defaultLabel':
    case 'recall':
      return [createTextLine('section', unescapeText(removeMarkup(text)).replace(/:$/, ''))];
    case 'comment':
      return readComment(text, context);
    case 'tab':
      return [text.trim() === '' ? createTextLine('lyric', '') : createTextLine('tab', text.trimEnd())];
    case 'grid':
      return [parseBracketLine(text.trim().replace(/\[?([^\s[\]]+)\]?/g, '[$1]'), context.syntax)];
    case 'text':
      return readBracketedText(text, context);
  }
}

/** Reads ChordPro as people type it, where comments and plain rows often stand in for directives. */
export function readTypedLines(
  sourceLines: SourceLine[],
  fields: SongFields,
  reader: ChordReader,
): { fields: SongFields; typedLines: TypedLine[] } {
  const context = { reader, syntax: createTypedSyntax(reader), fields };
  const typedLines: TypedLine[] = [];
  let plainTexts: string[] = [];
  let isHead = true;
  sourceLines.forEach((source, index) => {
    const nextSource = sourceLines[index + 1];
    if (isPlain(source)) plainTexts.push(source.text);
    if (isPlain(source) && nextSource && isPlain(nextSource)) return;
    const lines = isPlain(source) ? readPlainRows(plainTexts, isHead, context) : readMarkedLine(source, context);
    for (const line of lines) typedLines.push({ line, source });
    plainTexts = [];
    isHead &&= source.role === 'comment' || lines.every(isStanzaBreak);
  });
  return { fields: context.fields, typedLines };
}
