import { NOTATION_META_NAME, unescapeText } from '../../export/chordProSyntax';
import { NOTATIONS, type Notation } from '../../music/notation';
import type { SongFields } from '../lines/metadata';
import { parseSectionLabel } from '../lines/sectionLabel';
import { getLabel, splitDirectives, unwrapMeta, type Directive } from './directive';

/** One line of a song's body, with the role that the directives give it. Its `text` is still escaped. */
export interface SourceLine {
  /** `defaultLabel` names an environment that has no label. `recall` repeats the chorus. */
  role: 'text' | 'comment' | 'label' | 'defaultLabel' | 'tab' | 'grid' | 'recall' | 'boundary';
  text: string;
  isInChorus: boolean;
  /** Semitones set by `{transpose}`. */
  transposeSteps: number;
}

export interface SourceSong {
  fields: SongFields;
  subtitles: string[];
  /** Set only in a file that this app exported. */
  declaredNotation: Notation | null;
  lines: SourceLine[];
  /** The name of the open environment; empty for none. */
  environment: string;
  transposeSteps: number;
}

const FIELD_NAMES = new Map<string, keyof SongFields>([
  ...(['title', 'artist', 'key', 'capo', 'tempo', 'copyright'] as const).map((name) => [name, name] as const),
  ...['composer', 'lyricist', 'author', 'music', 'words', 'text'].map((name) => [name, 'author'] as const),
  ['time', 'timeSignature'],
]);
const LIST_FIELD_NAMES: (keyof SongFields)[] = ['artist', 'author', 'copyright'];
const ENVIRONMENT_PATTERN = /^(start|end)_of_(\w+)$/;
/** Environments that hold source code for another program. */
const DELEGATED_ENVIRONMENTS = ['abc', 'ly', 'svg', 'grille', 'strum'];
const UNNAMED_ENVIRONMENTS = ['verse', 'part', 'tab', 'grid', 'textblock', ...DELEGATED_ENVIRONMENTS];
/** Keeps a file of continued lines from becoming one line. */
const MAX_CONTINUED_LINE_LENGTH = 1000;

function createSourceSong(): SourceSong {
  return { fields: {}, subtitles: [], declaredNotation: null, lines: [], environment: '', transposeSteps: 0 };
}

function addLine(song: SourceSong, role: SourceLine['role'], text = ''): void {
  song.lines.push({ role, text, isInChorus: song.environment === 'chorus', transposeSteps: song.transposeSteps });
}

/** The first value of a field stays, except that credits add up. */
function setField({ fields }: SourceSong, name: keyof SongFields, value: string): void {
  const oldValue = fields[name];
  if (value === '' || oldValue === value) return;
  if (oldValue === undefined) fields[name] = value;
  else if (LIST_FIELD_NAMES.includes(name)) fields[name] = `${oldValue}, ${value}`;
}

function startEnvironment(song: SourceSong, environment: string, value: string): void {
  const capitalizedName = environment.charAt(0).toUpperCase() + environment.slice(1).replace(/_/g, ' ');
  // The value of a grid may be its shape, such as `1+4x2+4`.
  const label = environment === 'grid' && /^[\d+x]+$/.test(value) ? '' : getLabel(value);
  if (environment !== 'tab') addLine(song, 'boundary');
  const isNumber = /^\d+$/.test(label) && song.declaredNotation === null;
  if (label !== '') addLine(song, 'label', isNumber ? `${capitalizedName} ${label}` : label);
  else if (!UNNAMED_ENVIRONMENTS.includes(environment)) addLine(song, 'defaultLabel', capitalizedName);
  song.environment = environment;
}

/** Directives for layout, fonts and chord diagrams have no effect. */
function applyDirective(song: SourceSong, { name, value }: Directive): void {
  const fieldName = FIELD_NAMES.get(name);
  const [, edge, environment = ''] = ENVIRONMENT_PATTERN.exec(name) ?? [];
  if (fieldName) setField(song, fieldName, unescapeText(value));
  else if (edge === 'start') startEnvironment(song, environment, value);
  else if (edge === 'end') {
    song.environment = '';
    if (environment !== 'tab') addLine(song, 'boundary');
  } else if (name === 'subtitle') song.subtitles.push(value);
  else if (name === 'comment') addLine(song, 'comment', value);
  else if (name === 'chorus') addLine(song, 'recall', getLabel(value) || 'Chorus');
  else if (name === 'transpose') song.transposeSteps = Number(/^[+-]?\d{1,2}/.exec(value)?.[0] ?? 0);
  else if (name === NOTATION_META_NAME) song.declaredNotation = NOTATIONS.find((known) => known === value) ?? null;
  else if (value === '' && parseSectionLabel(name) !== null) {
    addLine(song, 'label', name.charAt(0).toUpperCase() + name.slice(1));
  }
}

function isContinued(text: string): boolean {
  return text.endsWith('\\') && !text.endsWith('\\\\') && text.length <= MAX_CONTINUED_LINE_LENGTH;
}

function addText(song: SourceSong, text: string): void {
  const { environment } = song;
  const previousLine = song.lines.at(-1);
  if (environment === 'tab' || environment === 'grid') addLine(song, environment, text);
  else if (environment === 'textblock') addLine(song, 'comment', text.trim());
  else if (DELEGATED_ENVIRONMENTS.includes(environment)) return;
  else if (previousLine?.role === 'text' && isContinued(previousLine.text)) {
    previousLine.text = previousLine.text.slice(0, -1) + text.trimStart();
  } else addLine(song, 'text', text);
}

/** Splits ChordPro into songs and applies their directives. A second title starts a song as `{new_song}` does. */
export function readSourceSongs(text: string): SourceSong[] {
  let song = createSourceSong();
  const songs = [song];
  for (const sourceLine of text.split('\n')) {
    const isTablature = song.environment === 'tab' && !/^ *\{/.test(sourceLine);
    if (!isTablature && /^ *#/.test(sourceLine) && (sourceLine.startsWith('#') || !song.declaredNotation)) continue;
    for (const part of isTablature || !sourceLine.includes('{') ? [sourceLine] : splitDirectives(sourceLine)) {
      if (typeof part === 'string') {
        addText(song, part);
        continue;
      }
      const directive = unwrapMeta(part);
      const isSecondTitle = directive.name === 'title' && song.fields.title !== undefined;
      if (directive.name === 'new_song' || (isSecondTitle && song.lines.some((line) => line.text !== ''))) {
        song = createSourceSong();
        songs.push(song);
      }
      applyDirective(song, directive);
    }
  }
  return songs;
}
