import { getTextWidth } from '../../export/columnWidth';

const TAB_STOP_COLUMNS = 8;
const LINE_END_PATTERN = /\r\r\n|\r\n?|[\v\f\u0085\u2028\u2029]/g;
const SPACE_PATTERN = /[\u00a0\u2000-\u200a\u202f\u205f]/g;
/** Terminal colors, control characters, soft hyphens, zero-width spaces, direction marks and byte order marks. */
const INVISIBLE_PATTERN = /\x1b\[[\d;]*m|[\0-\x08\x0e-\x1f\x7f\u00ad\u200b\u200e\u200f\u2060\ufeff]/g;
/** The tags that Ultimate Guitar's editor puts around chords and rows. They take no column. */
const SITE_TAG_PATTERN = /\[\/?ch\]|\[\/tab\]|\[tab\](?=.)/g;

/** OnSong sets a line's color with `&red:` and its highlight with `>yellow:`. */
const COLOR_PREFIX_PATTERN = /^[&>](?:#[\da-f]{6}|red|orange|yellow|green|blue|purple|pink|gray|black|white):/gim;

/** OnSong may bracket the key, which would read as a chord row. */
const BRACKETED_KEY_PATTERN = /^(key: *)\[(\w[^\s\]]{0,4})\] *$/gim;

function expandTabs(line: string): string {
  let column = 0;
  return line.replace(/([^\t]*)(\t|$)/g, (_, text: string, tab: string) => {
    const endColumn = column + getTextWidth(text);
    column = endColumn + TAB_STOP_COLUMNS - (endColumn % TAB_STOP_COLUMNS);
    return tab === '' ? text : text + ' '.repeat(column - endColumn);
  });
}

/** Returns composed text with LF line ends and plain spaces, in which every character keeps its column. */
export function normalizeText(text: string): string {
  const normalizedText = text
    .normalize('NFC')
    .replace(LINE_END_PATTERN, '\n')
    .replace(INVISIBLE_PATTERN, '')
    .replace(SITE_TAG_PATTERN, '')
    .replace(COLOR_PREFIX_PATTERN, '')
    .replace(BRACKETED_KEY_PATTERN, '$1$2')
    .replace(SPACE_PATTERN, ' ')
    .replace(/\u3000/g, '  ');
  return normalizedText.includes('\t') ? normalizedText.split('\n').map(expandTabs).join('\n') : normalizedText;
}
