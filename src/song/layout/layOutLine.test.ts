import fc from 'fast-check';
import { parseSheet } from '../../../tests/support/seedLibrary';
import { createTokenDisplay } from '../chordDisplay';
import { createChordLyricLine } from '../line';
import { describeLine } from './describeLine';
import { estimateTextWidth, isClusterStart } from './glyphWidth';
import { layOutLine } from './layOutLine';
import { CONTINUATION_INDENT, TOKEN_GAP } from './wrapCells';

const displayToken = createTokenDisplay({
  originalKey: 'C',
  transposeSteps: 0,
  chordFormat: 'original',
  accidentals: 'auto',
  notation: 'english',
});

/** Draws the rows as SheetSegment does, in a font of one column a character. */
function drawLine(source, columnCount) {
  const line = typeof source === 'string' ? parseSheet(source)[0] : source;
  return layOutLine(line, displayToken, columnCount).flatMap((row, rowIndex) => {
    let tokenRow = ' '.repeat(rowIndex === 0 ? 0 : CONTINUATION_INDENT);
    let lyricRow = tokenRow;
    for (const { token, lyric, gap, dividesWord } of row.segments) {
      const width = Math.max(token ? token.text.length + TOKEN_GAP : 0, lyric.length + gap);
      tokenRow += (token?.text ?? '').padEnd(width);
      lyricRow += lyric.padEnd(width, dividesWord ? '-' : ' ');
    }
    return [tokenRow.trimEnd(), lyricRow.trimEnd()].filter((text) => text !== '');
  });
}

describe('examples', () => {
  test('a line that fits keeps its columns', () => {
    expect(drawLine('A[G]mazing [G7]grace', 20)).toEqual([' G      G7', 'Amazing grace']);
  });

  test('a line wraps between words into balanced rows', () => {
    expect(drawLine('Twas [G]grace that [G7]taught my [C]heart to [G]fear', 38)).toEqual([
      '     G          G7',
      'Twas grace that taught',
      '     C        G',
      '  my heart to fear',
    ]);
  });

  test('a word moves to the next row with all of its chords', () => {
    expect(drawLine('sage and rose[G]ma[A]ry', 15)).toEqual(['sage and', '      G A', '  rosemary']);
  });

  test('a chord that would cross the edge takes its word to the next row', () => {
    expect(drawLine('hold on to [Cmaj7/G]me', 14)).toEqual(['hold on to', '  Cmaj7/G', '  me']);
  });

  test('a wide chord divides its word with a connector', () => {
    expect(drawLine('[Cmaj7]a[G]bide', 20)).toEqual(['Cmaj7 G', 'a-----bide']);
  });

  test('a word wider than a row is cut', () => {
    expect(drawLine('[C]Hallelu[G]jaaaaaaaaaaah', 10)).toEqual(['C      G', 'Hallelujaa', '  aaaaaaaa', '  ah']);
  });

  test('text without spaces wraps between ideographs, but not before punctuation', () => {
    expect(drawLine('奇异恩典，何等', 9)).toEqual(['奇异恩', '  典，', '  何等']);
  });

  test('a chord-only line gives up its spacing before it wraps', () => {
    const chords = ['C', 'G', 'Am', 'F'].map((chord, index) => ({ pos: 30 + index * 20, chord }));
    expect(drawLine(createChordLyricLine('', chords), 20)).toEqual(['C  G  Am  F']);
  });

  test('a chord-only line wraps between chords', () => {
    expect(drawLine('[Cmaj7] [G/B] [Am7] [Fadd9]', 12)).toEqual(['Cmaj7 G/B', '  Am7 Fadd9']);
  });

  test('a screen reader hears each chord before its whole word', () => {
    const [line] = parseSheet('A[G]mazing [F#m7]grace, how [N.C.]sweet');
    expect(describeLine(line, displayToken, 'english')).toBe('(G) Amazing (F sharp minor 7) grace, how (N.C.) sweet');
  });
});

describe('properties', () => {
  const pieces = ['a', 'grace', 'Hallelujahallelujah', ' ', ' ', '     ', 'e\u0301', '恩典', '，', 'мир', '👩‍🎤', '𠮷'];
  const tokens = fc.constantFrom('C', 'F#m7b5/A', 'Bb', '|', 'N.C.');
  const lines = fc
    .tuple(
      fc.array(fc.constantFrom(...pieces), { maxLength: 24, size: 'max' }),
      fc.array(fc.record({ pos: fc.nat(90), chord: tokens }), { maxLength: 10 }),
    )
    .map(([textPieces, chords]) =>
      createChordLyricLine(
        textPieces.join(''),
        chords.sort((a, b) => a.pos - b.pos),
      ),
    );
  const removeSpaces = (text) => text.replaceAll(' ', '');

  function checkLayouts(check) {
    const property = fc.property(lines, fc.integer({ min: 12, max: 80 }), (line, columnCount) => {
      const rows = layOutLine(line, displayToken, columnCount);
      check({ line, columnCount, rows, segments: rows.flatMap((row) => row.segments) });
    });
    fc.assert(property, { numRuns: 1000 });
  }

  test('no character is lost', () => {
    checkLayouts(({ line, segments }) => {
      expect(removeSpaces(segments.map(({ lyric }) => lyric).join(''))).toBe(removeSpaces(line.text));
    });
  });

  test('every token stands on its own character', () => {
    checkLayouts(({ line, segments }) => {
      const expectedTokens = line.chords.map(({ pos, chord }) => {
        let index = pos;
        while (!isClusterStart(line.text, index)) index--;
        return [chord, removeSpaces(line.text.slice(0, index))];
      });
      let precedingText = '';
      const actualTokens = [];
      for (const { token, lyric } of segments) {
        if (token) actualTokens.push([token.text, precedingText]);
        precedingText += removeSpaces(lyric);
      }
      expect(actualTokens).toEqual(expectedTokens);
    });
  });

  test('no row is wider than the sheet', () => {
    checkLayouts(({ rows, columnCount }) => {
      rows.forEach(({ segments }, rowIndex) => {
        const widths = segments.map(({ token, lyric, gap }, index) => {
          const tokenGap = index === segments.length - 1 ? 0 : TOKEN_GAP;
          return Math.max(token ? token.text.length + tokenGap : 0, estimateTextWidth(lyric) + gap);
        });
        const rowWidth = widths.reduce((sum, width) => sum + width, rowIndex === 0 ? 0 : CONTINUATION_INDENT);
        expect(rowWidth).toBeLessThan(columnCount + 1e-6);
      });
    });
  });

  test('no segment starts inside a surrogate pair, an accented letter or an emoji', () => {
    checkLayouts(({ segments }) => {
      for (const { lyric } of segments) expect(lyric).not.toMatch(/^[\udc00-\udfff\u0301\u200d]|\u200d$/u);
    });
  });
});
