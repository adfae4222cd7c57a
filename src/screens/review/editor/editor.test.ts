import fc from 'fast-check';
import { formatInlineLine, parseInlineLine } from '../../../../tests/support/inlineLines';
import { createTextLine, LINE_TYPES } from '../../../song/line';
import { createChordText } from './chordText';
import { nudgeChord, setChordAtCaret, setChordsAtCursor, typeText } from './contentActions';
import { createEditorState } from './editorState';
import { addLineBelow, appendLine, deleteLine, getSavedLines, moveLine, setLineType } from './lineActions';
import {
  closeLine,
  openChords,
  openText,
  selectLine,
  selectNextUnrecognizedToken,
  setMode,
  undoChange,
} from './selectionActions';

function createEditor(sources, notation = 'english') {
  const lines = sources.map((source) => (typeof source === 'string' ? parseInlineLine(source) : source));
  return createEditorState(lines, createChordText(notation));
}

function typeKeys(state, keys) {
  return [...keys].reduce((current, key) => typeText(current, current.selection.typedLine.text + key), state);
}

function formatSong(state) {
  return getSavedLines(state).map(formatInlineLine);
}

describe('typing', () => {
  test.each([
    ['Return starts the next line', 'one\ntwo', ['one', 'two']],
    ['two Returns make a stanza break', 'one\n\ntwo', ['one', '', 'two']],
    ['a trailing Return adds nothing', 'one\n\n', ['one']],
    ['chords in brackets land on the next letter', 'A[G]mazing [d/f#]grace', ['A[G]mazing [D/F#]grace']],
    ['other text in brackets stays text', 'hold [softly] on', ['hold [softly] on']],
    ['a section label becomes a section', 'Verse 1\nA day', ['section: Verse 1', 'A day']],
    ['a row of chords becomes chords', 'G C | D', ['[G][C][|][D]']],
  ])('%s', (_, keys, expected) => {
    expect(formatSong(typeKeys(appendLine(createEditor([])), keys))).toEqual(expected);
  });

  test('Return in the middle of a line takes the chords along', () => {
    const state = typeText(openText(createEditor(['[G]how [C]sweet']), 0), 'how \nsweet', 4);
    expect(formatSong(state)).toEqual(['[G]how', '[C]sweet']);
  });

  test('Return at the end of a line leaves its last chord on it', () => {
    const line = { type: 'chordlyric', text: 'how', chords: [{ pos: 6, chord: 'G' }] };
    expect(formatSong(typeKeys(openText(createEditor([line]), 0), '\nsweet'))).toEqual(['how[G]', 'sweet']);
  });

  test('a pasted chart is read as an import is', () => {
    const state = typeText(appendLine(createEditor([])), 'Chorus\r\n G     C\r\nAmazing grace\r\n[D]how sweet');
    expect(formatSong(state)).toEqual(['section: Chorus', 'A[G]mazing[C] grace', '[D]how sweet']);
  });

  test('a chart pasted after a line keeps its last chord row on its lyric', () => {
    const state = typeText(openText(createEditor(['[D]one']), 0), 'one\nG   C\ntwo three');
    expect(formatSong(state)).toEqual(['[D]one', '[G]two [C]three']);
  });

  test('a chord tapped while typing lands on the next letter typed', () => {
    const state = setChordAtCaret(typeKeys(appendLine(createEditor([])), 'A'), 'G');
    expect(formatSong(typeKeys(state, 'mazing'))).toEqual(['A[G]mazing']);
  });

  test("a row of chords is edited in the song's notation", () => {
    const state = openText(createEditor(['[Bb][B7]'], 'german'), 0);
    expect(formatSong(typeKeys(state, ' Es'))).toEqual(['[Bb][B7][Eb]']);
  });

  test('Undo takes back all typing on a line at once', () => {
    expect(formatSong(undoChange(typeKeys(openText(createEditor(['how']), 0), ' sweet')))).toEqual(['how']);
  });
});

describe('changing the type', () => {
  test.each([
    ['a lyric to chords', ['G  C'], 0, 'chord', ['[G][C]']],
    ['chords to a lyric', ['[A][Em]'], 0, 'lyric', ['A Em']],
    ['a lyric to a section', ['Spoken'], 0, 'section', ['section: Spoken']],
    ['chords and a lyric to a comment', ['[G]slowly'], 0, 'comment', ['[G]', 'comment: slowly']],
    ['chords and a lyric to chords', ['[G]C D'], 0, 'chord', ['[G]', '[C][D]']],
    ['a row of chords to both', ['G   C', 'how sweet'], 0, 'chordlyric', ['[G]how [C]sweet']],
    ['a lyric under chords to both', ['[G]', 'how sweet'], 1, 'chordlyric', ['[G]how sweet']],
    ['a plain lyric to both', ['A day', 'a night'], 0, 'chordlyric', ['A day', 'a night']],
  ])('of %s', (_, sources, index, type, expected) => {
    expect(formatSong(setLineType(openChords(createEditor(sources), index), type))).toEqual(expected);
  });

  test.each(LINE_TYPES.flatMap((first) => LINE_TYPES.map((second) => [first, second])))(
    'to %s and then to %s loses no word and no chord',
    (firstType, secondType) => {
      const state = setLineType(
        setLineType(openChords(createEditor(['[Gm7]how [D/F#]sweet']), 0), firstType),
        secondType,
      );
      const tokens = formatSong(state)
        .join(' ')
        .replace(/\w+:|[[\]]/g, ' ')
        .trim()
        .split(/\s+/);
      expect(tokens.sort()).toEqual(['D/F#', 'Gm7', 'how', 'sweet']);
    },
  );

  test('to Lyric and back puts every chord on its syllable again', () => {
    const state = setLineType(openChords(createEditor(['A[G]mazing [C]grace']), 0), 'lyric');
    expect(formatSong(setLineType(state, 'chordlyric'))).toEqual(['A[G]mazing [C]grace']);
  });
});

test('the next unrecognized token wraps around to the first', () => {
  const state = openChords(createEditor(['[G]a [Gsu4]b', '[C]c', '[D77x]d']), 2);
  expect(selectNextUnrecognizedToken(state).selection).toMatchObject({ index: 0, cursor: { chordIndex: 1 } });
});

describe('any sequence of edits', () => {
  const initialState = createEditor([
    createTextLine('section', 'Verse'),
    'A[G]mazing [C]grace[D]',
    '[G][|][D]',
    '',
    'how',
  ]);
  const step = fc.constantFrom(-1, 1);
  const text = fc.string({ unit: fc.constantFrom('a', 'G', ' ', '\n', '[', ']', '[C]', '😀', '|', 'Intro: ', '----') });
  const action = fc.oneof(
    fc.constantFrom(appendLine, addLineBelow, deleteLine, closeLine, undoChange, selectNextUnrecognizedToken),
    fc.tuple(fc.nat(8), fc.boolean()).map(
      ([lineId, isKeyboardOpen]) =>
        (state) =>
          selectLine(state, lineId, isKeyboardOpen),
    ),
    fc.constantFrom('text', 'chords').map((mode) => (state) => setMode(state, mode)),
    fc.constantFrom(...LINE_TYPES).map((type) => (state) => setLineType(state, type)),
    fc.constantFrom([], ['Am'], ['F', '|']).map((tokens) => (state) => setChordsAtCursor(state, tokens)),
    fc.nat(9).map((caretIndex) => (state) => setChordAtCaret(state, 'Em', caretIndex)),
    step.map((value) => (state) => moveLine(state, value)),
    step.map((value) => (state) => nudgeChord(state, value)),
    text.map((value) => (state) => typeText(state, value)),
  );
  const editedState = fc
    .array(action, { maxLength: 40, size: 'max' })
    .map((actions) => actions.reduce((state, apply) => apply(state), initialState));

  test('saves lines that meet the invariants of their type', () => {
    fc.assert(
      fc.property(editedState, (state) => {
        for (const { type, text: lineText, chords } of getSavedLines(state)) {
          const positions = chords.map(({ pos }) => pos);
          expect(positions).toEqual([...positions].sort((first, second) => first - second));
          expect(chords.length > 0).toBe(type === 'chord' || type === 'chordlyric');
          expect(lineText === '' && chords.length > 0).toBe(type === 'chord');
          expect(lineText).not.toContain('\n');
        }
      }),
    );
  });

  test('gives each line an id of its own', () => {
    fc.assert(fc.property(editedState, (state) => expect(new Set(state.lineIds).size).toBe(state.lines.length)));
  });

  test('can be undone completely', () => {
    fc.assert(
      fc.property(editedState, (state) => {
        expect(state.history.reduce(undoChange, state).lines).toBe(initialState.lines);
      }),
    );
  });
});
