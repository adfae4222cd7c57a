export interface Directive {
  /** The long form, in lower case and without a selector. */
  name: string;
  /** Still escaped. */
  value: string;
}

const SHORT_NAMES = new Map(
  Object.entries({
    t: 'title',
    st: 'subtitle',
    su: 'subtitle',
    a: 'artist',
    k: 'key',
    f: 'copyright',
    footer: 'copyright',
    c: 'comment',
    ci: 'comment',
    cb: 'comment',
    gc: 'comment',
    comment_italic: 'comment',
    comment_box: 'comment',
    comment_bold: 'comment',
    guitar_comment: 'comment',
    highlight: 'comment',
    ns: 'new_song',
    soc: 'start_of_chorus',
    eoc: 'end_of_chorus',
    sov: 'start_of_verse',
    eov: 'end_of_verse',
    sob: 'start_of_bridge',
    eob: 'end_of_bridge',
    sot: 'start_of_tab',
    eot: 'end_of_tab',
    sog: 'start_of_grid',
    eog: 'end_of_grid',
    sop: 'start_of_part',
    eop: 'end_of_part',
  }),
);
const VALUE = String.raw`[^{}\\]*(?:(?:\\.|\{[^{}]*\})[^{}\\]*)*`;
const DIRECTIVE_PATTERN = new RegExp(
  String.raw`(?<!\\)\{ *([a-z_]\w*|\+[\w.]+)(?:-!?\w+)?(?:( *:| )(${VALUE}))?\}`,
  'gi',
);
/** The directives that take a value without a colon. Other words in braces, such as `{oh yes}`, are text. */
const COLONLESS_NAME_PATTERN =
  /^(?:(?:sub|sort)?title|artist|composer|lyricist|album|year|copyright|key|capo|tempo|time|duration|meta|comment|chorus|define|chord|image|transpose|col(?:umn)?s?|diagrams|titles|pagetype|\w+(?:font|size|colou?r)|(?:start|end)_of_\w+|x_\w+)$/;
const CHORDPRO_LINE_PATTERN =
  /^ *\{ *(?:(?:t|title|st|subtitle|artist|key|capo|c|ci|comment|meta|define)(?: *:| )[^\n]*|so[cvbtg]|start_of_[^\n]+|new_song)\}/im;

/** Whether `text` has a line that only ChordPro would have. */
export function hasDirective(text: string): boolean {
  return CHORDPRO_LINE_PATTERN.test(text);
}

/** Splits a source line into its directives and the text between them. Blank text is left out. */
export function splitDirectives(sourceLine: string): (Directive | string)[] {
  const parts: (Directive | string)[] = [];
  let index = 0;
  for (const match of sourceLine.matchAll(DIRECTIVE_PATTERN)) {
    const [, writtenName = '', separator, value = ''] = match;
    const name = SHORT_NAMES.get(writtenName.toLowerCase()) ?? writtenName.toLowerCase();
    const isPhrase = separator === ' ' && value.trim() !== '' && !value.includes(':');
    if (isPhrase && !COLONLESS_NAME_PATTERN.test(name)) continue;
    parts.push(sourceLine.slice(index, match.index), { name, value: value.trim() });
    index = match.index + match[0].length;
  }
  parts.push(sourceLine.slice(index));
  return parts.filter((part) => typeof part !== 'string' || part.trim() !== '');
}

/** `{meta: artist X}` is the long form of `{artist: X}`. */
export function unwrapMeta(directive: Directive): Directive {
  if (directive.name !== 'meta') return directive;
  const [name = ''] = directive.value.split(/[ :]/, 1);
  return { name: name.toLowerCase(), value: directive.value.slice(name.length + 1).trim() };
}

/** Reads the label of an environment, which is its whole value or a `label="..."` attribute. */
export function getLabel(value: string): string {
  if (!/^\w+=["']/.test(value)) return value;
  return /\blabel=(["'])(.*?)\1/.exec(value)?.[2] ?? '';
}
