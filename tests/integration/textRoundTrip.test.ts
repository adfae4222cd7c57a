import fc from 'fast-check';
import { formatChordProSongs } from '../../src/export/chordPro';
import { formatPlainText } from '../../src/export/plainText';
import { importText } from '../../src/import/text/importText';
import { parseKey } from '../../src/music/key';
import { NOTATIONS } from '../../src/music/notation';
import { createChordLyricLine, createTextLine } from '../../src/song/line';
import { SONGS } from '../fixtures/songs';
import { createExportedSong } from '../support/exportedSongs';

const RUN_COUNT = 1000;
const SYNTAX_PIECES = [...'[]{}\\#*|:/-()<> ', ...' G Am H7 Do x2 la é 愛 😀 Chorus u0041 soc eot title:'.split(' ')];
const DIRECTIVES = '{soc} {eoc} {sot} {eot} {sog} {chorus} {ns} {t:A} {c: {key:G} {capo:2} {transpose:3}'.split(' ');

const joinPieces = (pieces, maxLength) =>
  fc.array(fc.constantFrom(...pieces), { maxLength, size: 'max' }).map((chosen) => chosen.join(''));
const userText = joinPieces(SYNTAX_PIECES, 8)
  .map((text) => text.replace(/ +/g, ' ').trim())
  .filter((text) => text !== '');
const token = fc.oneof(fc.constantFrom('G', 'F#m7', 'Bb/D', '|', 'N.C.'), userText);

const chordLyricLine = fc
  .tuple(userText, fc.array(fc.tuple(fc.nat(12), token), { maxLength: 4 }))
  .map(([text, tokens]) => {
    const chords = tokens.map(([index, chord]) => ({
      pos: [...text.padEnd(12)].slice(0, index).join('').length,
      chord,
    }));
    return createChordLyricLine(
      text,
      chords.sort((first, second) => first.pos - second.pos),
    );
  });
const chordLine = fc
  .array(fc.tuple(fc.integer({ min: 1, max: 3 }), token), { minLength: 1, maxLength: 4 })
  .map((tokens) => {
    let column = 0;
    const chords = tokens.map(([gap, chord]) => ({ pos: (column += gap + chord.length) - chord.length, chord }));
    return createChordLyricLine('', chords);
  });
const textLine = fc
  .tuple(fc.constantFrom('section', 'comment', 'tab'), userText)
  .map(([type, text]) => createTextLine(type, text));
const stanza = fc.array(fc.oneof(chordLyricLine, chordLine, textLine), { minLength: 1, maxLength: 4 });
const songFields = fc.record({
  title: userText,
  artist: userText,
  copyright: userText,
  originalKey: fc.constantFrom('C', 'F#m', 'Bb', 'B'),
  originalCapo: fc.nat(11),
  notation: fc.constantFrom(...NOTATIONS),
  lines: fc.tuple(stanza, stanza).map(([first, second]) => [...first, createTextLine('lyric', ''), ...second]),
});
const anyText = joinPieces([...SYNTAX_PIECES, ...DIRECTIVES, '[G]', '[C7]', '\t', '\n', '\n', '\n', '\n', '\r'], 60);

function importContents(text) {
  return (importText(text, '').songs ?? []).map(({ content }) => content);
}

test('any set survives export and import as ChordPro', () => {
  fc.assert(
    fc.property(fc.array(songFields, { minLength: 1, maxLength: 2 }), (fieldsOfSongs) => {
      const songs = fieldsOfSongs.map((fields) => createExportedSong(fields));
      expect(importContents(formatChordProSongs(songs))).toEqual(songs.map(({ content }) => content));
    }),
    { numRuns: RUN_COUNT },
  );
});

test('any text imports as valid songs or is refused', () => {
  fc.assert(
    fc.property(fc.oneof(anyText, fc.string({ unit: 'binary' })), (text) => {
      for (const { title, originalKey, lines } of importContents(text)) {
        const positionsByLine = lines.map(({ chords }) => chords.map(({ pos }) => pos));
        const sortPositions = (positions) =>
          positions.filter((pos) => pos >= 0).sort((first, second) => first - second);
        expect(title).not.toBe('');
        expect(parseKey(originalKey)).not.toBeNull();
        expect(positionsByLine).toEqual(positionsByLine.map(sortPositions));
      }
    }),
    { numRuns: RUN_COUNT },
  );
});

test('a set survives export and import as plain text', () => {
  const songs = SONGS.map((fields) => createExportedSong(fields));
  const removeSpacing = ({ lines, ...fields }) => ({
    ...fields,
    lines: lines.map(({ text, chords }) => [
      text.replace(/ +/g, ' '),
      chords.map(({ pos, chord }) => [chord, text[pos]]),
    ]),
  });
  expect(importContents(formatPlainText(songs)).map(removeSpacing)).toEqual(
    songs.map(({ content }) => removeSpacing(content)),
  );
});
