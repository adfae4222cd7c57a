/** The fields that a chart prints, as written. `createImportedSong` validates them. */
export interface SongFields {
  title?: string;
  /** The first row of a songbook's song. It stands in for a missing title. */
  heading?: string;
  artist?: string;
  /** A writer's credit. It stands in for a missing artist. */
  author?: string;
  key?: string;
  capo?: string;
  tempo?: string;
  timeSignature?: string;
  copyright?: string;
}

export interface MetadataRow {
  fields: SongFields;
  /** The row's text without its key, capo, tempo and time signature. */
  remainder: string;
}

const SEPARATOR = String.raw`\s*(?:[:=–-]\s*)?`;
const NOTE = '(?:Do|R[eé]|Mi|Fa|Sol|La|Si|[A-H](?:is|es|s)?)';
const KEY_VALUE = String.raw`${NOTE}(?:[#b♯♭]|[ -](?:flat|sharp))?(?:[ -]?(?:major|minor|maj|min|dur|moll|ma[yi]or|menor|maggiore|minore|majeur|mineur)|mi|m|-)?`;
const KEY_NAME = '(?<!original )(?:key(?: of)?|tom|tono|tonalidade?|tonalit[àé]|tone?art|toonsoort)';
const CAPO_NAME = '(?:capo(?:traste|tasto|dastre)?|kapo(?:daster)?|cejilla)';
const CAPO_VALUE = String.raw`(?:(?:on|at|in|na|no|en|al|el|im|fret|traste|bund) ){0,3}(\d{1,2}|[IVX]{1,4}(?!\p{L})|none|no(?: capo)?)(?:st|nd|rd|th|[ªº°.]|e)?(?: (?:fret|casa|traste|tasto|bund|case))?(?: \(\S{1,6} shapes\))?`;

function createFieldPattern(source: string): RegExp {
  return new RegExp(String.raw`(?<![\p{L}\d/])(?:${source})(?![\p{L}\d#/])`, 'iu');
}

const INLINE_FIELD_PATTERNS: [keyof SongFields, RegExp][] = [
  [
    'key',
    createFieldPattern(
      String.raw`${KEY_NAME}(?!\p{L})${SEPARATOR}\[?(${KEY_VALUE})|(?<=\[)(${KEY_VALUE})(?=, ?\d)|(?<=^|  )(${NOTE}[#b♯♭]?[ -](?:major|minor|dur|moll))(?=$|  )|^(${KEY_VALUE})(?=, \d+ ?bpm)`,
    ),
  ],
  ['capo', createFieldPattern(`${CAPO_NAME}${SEPARATOR}${CAPO_VALUE}|(no|sem|sin) ${CAPO_NAME}`)],
  [
    'tempo',
    createFieldPattern(String.raw`(?:ti?empo|bpm|[♩♪])${SEPARATOR}(\d{2,3})(?:\.\d+)?(?: ?bpm)?|(\d{2,3}) ?bpm`),
  ],
  [
    'timeSignature',
    createFieldPattern(
      String.raw`(?:(?:time(?: signature)?|meter|takt|comp[aá]s(?:so)?|tempo)${SEPARATOR})?((?:[2-9]|12)/(?:2|4|8|16))(?: time)?`,
    ),
  ],
];
const AUTHOR_ROLE = '(?:words|music|lyrics|written|composed)';
const FURTHER_ROLE_PATTERN = new RegExp(String.raw`\b${AUTHOR_ROLE}\s*:`, 'i');
const ROW_FIELD_PATTERNS: [keyof SongFields, RegExp][] = [
  ['title', /^(?:title|song|t[ií]tulo|titre|titel|titolo)\s*:\s*(.+)/i],
  ['artist', /^(?:artist[ae]?|band|int[eé]rprete?|interpret|performer)\s*:\s*(.+)/i],
  [
    'author',
    new RegExp(
      String.raw`^${AUTHOR_ROLE}(?: ?(?:and|&|/) ?${AUTHOR_ROLE})?(?: by:? |\s*:\s*)(.+?)(?:(?: \||[,;]) ${AUTHOR_ROLE} by .*)?$`,
      'i',
    ),
  ],
  ['author', /^(?:author|composer|autore?|auteur|composi[cç][aã]o(?: de)?)\s*:\s*(.+)/i],
  ['copyright', /^copyright\s*:\s*(.+)/i],
  ['copyright', /^(.*(?:©|\(c\) ?(?:19|20)\d\d).*|(?:copyright|public domain)\b.*)/i],
];
/** Each of the `INLINE_FIELD_PATTERNS` needs one of these, and most rows have none. */
const INLINE_FIELD_HINT_PATTERN = /key|to[mno]|m[ai][jn]or|dur|moll|[ck]apo|cejilla|empo|bpm|[♩♪]|\d\/\d|, ?\d/i;
/** Each of the `ROW_FIELD_PATTERNS` needs one of these. */
const ROW_FIELD_HINT_PATTERN = /[:©]| by |\(c\)|^copyright|^public domain/i;
const EMPTY_BRACKETS_PATTERN = /\([\s,]*\)|\[[\s,]*\]/g;
const OUTER_SEPARATOR_PATTERN = /^[\s|·•,;:–-]+|[\s|·•,;:–-]+$/g;
const MAX_METADATA_ROW_LENGTH = 300;

/** One row may credit several roles, some of them left blank: `Words: Watts   Music: Mason`. */
function joinAuthors(credit: string): string {
  const names = credit.split(FURTHER_ROLE_PATTERN).map((name) => name.replace(OUTER_SEPARATOR_PATTERN, ''));
  return names.filter(Boolean).join(', ');
}

/** Reads the song fields in one row, such as `Key: G | Tempo: 72`. Returns null for a row without any. */
export function parseMetadataRow(text: string): MetadataRow | null {
  let remainder = text.trim();
  if (remainder.length > MAX_METADATA_ROW_LENGTH) return null;
  const hasInlineHint = INLINE_FIELD_HINT_PATTERN.test(remainder);
  if (!hasInlineHint && !ROW_FIELD_HINT_PATTERN.test(remainder)) return null;
  const fields: SongFields = {};
  for (const [name, pattern] of hasInlineHint ? INLINE_FIELD_PATTERNS : []) {
    const match = pattern.exec(remainder);
    const value = match?.slice(1).find(Boolean);
    // `the key of a door` and `tom a` are lyrics: an unlabeled lowercase note is a word.
    if (!match || !value || (name === 'key' && /^[a-z]+$/.test(value) && !match[0].includes(':'))) continue;
    fields[name] = value;
    remainder = remainder.replace(match[0], '');
  }
  if (Object.keys(fields).length > 0) {
    remainder = remainder.replace(EMPTY_BRACKETS_PATTERN, '').replace(OUTER_SEPARATOR_PATTERN, '');
  }
  for (const [name, pattern] of ROW_FIELD_PATTERNS) {
    const value = pattern.exec(remainder)?.[1];
    if (value) return { fields: { ...fields, [name]: name === 'author' ? joinAuthors(value) : value }, remainder: '' };
  }
  return Object.keys(fields).length > 0 ? { fields, remainder } : null;
}
