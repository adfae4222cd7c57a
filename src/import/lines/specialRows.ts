const TABLATURE_PATTERN = /^\s*(?:[A-Ha-h][#b]?\d?\s?)?[|:[\]]{0,2}[-–—\d]/;
const TABLATURE_CHARACTER_PATTERN = /[-–—\d|]/g;
const MIN_TABLATURE_DASH_COUNT = 4;
const MIN_TABLATURE_CHARACTER_SHARE = 0.6;
const RULE_PATTERN = /^\s*(?:[-–—_=*~#]{4,}|\.{10,})\s*$/;
const TUNING_PATTERN =
  /^\s*\(?(?:(?:standard|guitar|ukulele) )?(?:tuning|afina[cç][aã]o|afinaci[oó]n|accordage|accordatura|stimmung)\s*[:-]|^\s*(?:E A D G B E|G C E A)\s*$/i;
/** `G 320003`, `Am7: x-0-2-0-1-0`, `C = 0003`; one or more in a row. */
const FINGERINGS_PATTERN = /^(?:\s*[A-H][^\s:=]{0,10}\s*[\s:=-]\s*[([]?[\dxX](?:[ -]?[\dxX]){3,7}[)\]]?,?(?!\S))+\s*$/;
const MAX_FINGERINGS_LENGTH = 120;

/** Whether `text` is one string of guitar tablature, such as `G|--2/4--5--|`. */
export function isTablature(text: string): boolean {
  if (!TABLATURE_PATTERN.test(text) || RULE_PATTERN.test(text)) return false;
  // A chord or remark may follow the closing bar line.
  const staff = text.slice(0, text.lastIndexOf('|') + 1 > text.length / 2 ? text.lastIndexOf('|') : undefined).trim();
  const dashCount = staff.match(/[-–—]/g)?.length ?? 0;
  const characterCount = staff.match(TABLATURE_CHARACTER_PATTERN)?.length ?? 0;
  const holdsChords = /[-\s|][A-G]/.test(staff);
  return (
    dashCount >= MIN_TABLATURE_DASH_COUNT &&
    characterCount >= staff.length * MIN_TABLATURE_CHARACTER_SHARE &&
    !holdsChords
  );
}

/** Whether `text` is a horizontal rule typed with dashes or similar characters. */
export function isRule(text: string): boolean {
  return RULE_PATTERN.test(text);
}

/** Whether `text` gives the instrument's tuning or chord fingerings. Its note names are not the song's chords. */
export function isInstrumentSetup(text: string): boolean {
  if (TUNING_PATTERN.test(text)) return true;
  return text.length <= MAX_FINGERINGS_LENGTH && /[\dxX]{4}|(?:[\dxX]-){3}/.test(text) && FINGERINGS_PATTERN.test(text);
}
