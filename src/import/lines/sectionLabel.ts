const SUNG_SECTION_NAMES = [
  // English
  'verse|vs|chorus|refrain|bridge|tag|hook|vamp|stanza|middle (?:8|eight)|rap|channel|descant|response|antiphon',
  // Spanish and Portuguese
  'verso|estrofa|estrofe|coro|estribillo|puente|refr[aã]o|ponte|parte',
  // French, German, Dutch and Italian
  'couplet|pont|strophe|vers|kehrvers|brücke|refrein|strofa|ritornello|inciso|rit|ref|refr',
  // Czech, Polish and Russian
  'sloka|refr[eé]n|zwrotka',
  'куплет|припев|пр|бридж',
].join('|');
const INSTRUMENTAL_SECTION_NAMES = [
  'intro|introduction|outro|ending|end|interlude|instrumental|inst|solo|break|breakdown|turnaround|turn|riff|coda|link',
  'introducci[oó]n|interludio|final|introdu[cç][aã]o|interlúdio|passagem',
  'vorspiel|zwischenspiel|nachspiel|schluss|introduzione|strumentale|finale|intermezzo|assolo',
  'intermedio|inicio|předehra|mezihra|dohra|вступление|проигрыш',
].join('|');
const QUALIFIER = [
  'pr[eé]|post|p[oó]s|half|final|last|alt|double|short|repeat|instrumental|guitar|piano|bass|uke|ukulele|harmonica',
  'first|second|third|fourth|primeira|segunda|terceira|quarta|primera|tercera|[uú]ltim[oa]|dernier',
  String.raw`\d{1,2}(?:st|nd|rd|th|[.ªº°]|er?)?`,
].join('|');
const NUMBER = String.raw`\d{1,2}[a-d]?|[ivx]{1,4}|[a-d]|one|two|three|four|five|six|finale?`;
const REPEAT = String.raw`[x×*] ?\d+|\d+ ?[x×]|\([^()]{1,40}\)`;
const NAME = `(?:${SUNG_SECTION_NAMES}|${INSTRUMENTAL_SECTION_NAMES})`;
const LABEL = `(?:(?:${QUALIFIER})[ -]?){0,2}${NAME}\\.?(?:(?: ?[/&+] ?| and )${NAME})?(?: ?#?\\d{1,2}[a-d]?| (?:${NUMBER}))?`;
const LABEL_PATTERN = new RegExp(`^${LABEL}[.:]{0,2}(?: ?[-–]? ?(?:${REPEAT})){0,2}$`, 'i');
const BARE_LABEL_PATTERN = new RegExp(`^${LABEL}$`, 'i');
const LEADING_LABEL_PATTERN = new RegExp(`^\\s*${LABEL}\\s`, 'i');
const INSTRUMENTAL_PATTERN = new RegExp(`^(?:\\S+ )?(?:${INSTRUMENTAL_SECTION_NAMES})(?!\\p{L})`, 'iu');
/** Rejects most rows quickly: a label has a name within its first words, or is letter-spaced. */
const NAME_HINT_PATTERN = new RegExp(
  String.raw`^[^a-zа-я]*(?:(?:\S+\s+){0,3}(?:${QUALIFIER})?-?${NAME}(?![a-z])|(?:\w\s{1,3}){3})`,
  'i',
);
const DECORATED_PATTERN = /^[[(<{*#=_~–— -]*(.*?)[\]>}*#=_~–—: -]*$/;
const LETTER_SPACED_PATTERN = /^(?:\S ){3,}/;
/** A badge repeats the label's initials before it: `V1 VERSE 1`. */
const BADGE_PATTERN = /^(\p{Lu})\p{L}?\d? (?=\1)/u;
const PREFIX_PATTERN =
  /^\s*(?!\s)(?:\[([^[\]]{2,30})\]:?|\(([^()]{2,30})\):?|([^:(][^:]{1,30}):(?!\/)|(\p{L}{2,5}\.)(?=\s))/u;
/** `R:` and `R2:` mark the chorus in Czech, Slovak, Polish and German. */
const REFRAIN_PREFIX_PATTERN = /^\s*(R\d?)\.?:(?=\s+\S)/;
const MAX_LABEL_LENGTH = 60;
const MAX_PADDED_LABEL_LENGTH = 160;

function removeDecoration(text: string): string {
  const label = DECORATED_PATTERN.exec(text)?.[1] ?? text;
  const hasUnopenedParenthesis = label.endsWith(')') && label.split(')').length > label.split('(').length;
  return hasUnopenedParenthesis ? label.slice(0, -1).replace(/:$/, '') : label.replace(/^([^(]*)\)/, '$1');
}

/** Returns the section label that `text` consists of, without brackets and colon, or null. */
export function parseSectionLabel(text: string): string | null {
  if (text.length > MAX_PADDED_LABEL_LENGTH || !NAME_HINT_PATTERN.test(text)) return null;
  const compactText = text.trim().replace(/\s+/g, ' ');
  if (compactText.length > MAX_LABEL_LENGTH) return null;
  const label = removeDecoration(compactText);
  // A raised number may precede the name: `2Verse 1`.
  const candidates = [label.replace(/^\d+(?=\p{Lu}\p{Ll})/u, ''), label.replace(BADGE_PATTERN, '')];
  if (LETTER_SPACED_PATTERN.test(label)) candidates.push(label.replace(/ /g, '').replace(/\d+$/, ' $&'));
  return candidates.find((candidate) => LABEL_PATTERN.test(candidate)) ?? null;
}

export interface LabelPrefix {
  label: string;
  /** The number of leading characters that the label takes, with its punctuation. */
  length: number;
}

/** Finds a label that brackets, a colon or a period set apart from the rest of the row: `Chorus: Lift the lamp`. */
export function parseLabelPrefix(text: string): LabelPrefix | null {
  if (!/[:.)\]]/.test(text)) return null;
  const refrainMatch = REFRAIN_PREFIX_PATTERN.exec(text);
  if (refrainMatch?.[1]) return { label: refrainMatch[1], length: refrainMatch[0].length };
  const match = PREFIX_PATTERN.exec(text);
  const label = match && parseSectionLabel(match[1] ?? match[2] ?? match[3] ?? match[4] ?? '');
  // `End.` and `Turn.` are sentences; only an abbreviation ends in a period.
  const isSentence = match?.[4] !== undefined && !/^(?:rit|refr?|vs|пр)\./i.test(match[4]);
  return match && label && !isSentence ? { label, length: match[0].length } : null;
}

/** Whether `text` is a label with no punctuation or repeat count. */
export function isBareLabel(text: string): boolean {
  return text.length <= MAX_LABEL_LENGTH && BARE_LABEL_PATTERN.test(text);
}

/** Whether `text` starts with a label that has no punctuation, and goes on. */
export function startsWithBareLabel(text: string): boolean {
  return LEADING_LABEL_PATTERN.test(text);
}

/** Whether the section is played without singing, so that its chords belong to no lyric. */
export function isInstrumentalLabel(label: string): boolean {
  return INSTRUMENTAL_PATTERN.test(label);
}
