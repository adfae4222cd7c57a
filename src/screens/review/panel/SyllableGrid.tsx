import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { getEndCursor, type ChordCursor } from '../../../song/editing/editChords';
import { splitIntoSyllables, type Syllable } from '../../../song/editing/syllables';
import { describeToken } from '../../../song/layout/describeLine';
import type { Line } from '../../../song/line';
import { isUnrecognizedToken } from '../../../song/marker';
import { FONTS } from '../../../theme/typography';
import { createStyles } from '../../../theme/useTheme';
import type { ChordText } from '../editor/chordText';
import { PANEL_FONT_SIZE, PANEL_MARGIN } from './panelStyles';

interface SyllableGridProps {
  line: Line;
  cursor: ChordCursor;
  chordText: ChordText;
  onSelect: (cursor: ChordCursor) => void;
}

/** The line as one button a syllable, each with its chord above it. The syllables of a word touch. */
export function SyllableGrid({ line, cursor, chordText, onSelect }: SyllableGridProps) {
  const styles = useStyles();
  const isEndSelected = cursor.chordIndex === null && cursor.pos >= line.text.length;

  function renderSyllable({ text, pos, chordIndex }: Syllable, index: number, word: Syllable[]) {
    const storedToken = chordIndex === null ? undefined : line.chords[chordIndex]?.chord;
    const token = storedToken === undefined ? undefined : chordText.displayToken(storedToken);
    const isSelected = chordIndex === cursor.chordIndex && pos === cursor.pos;
    const needsCheck = storedToken !== undefined && isUnrecognizedToken(storedToken);
    const tokenColor = needsCheck ? 'warning' : token?.chord ? 'accent' : 'textMuted';
    const description = [token ? describeToken(token, chordText.notation) : 'No chord', text && `on ${text}`];
    return (
      <Touchable
        key={`${pos} ${chordIndex}`}
        role="radio"
        label={description.filter(Boolean).join(' ') + (needsCheck ? ', not recognized' : '')}
        aria-checked={isSelected}
        onPress={() => onSelect({ pos, chordIndex })}
        style={[styles.cell, needsCheck && styles.markedCell, isSelected && styles.selectedCell]}
      >
        <Text color={tokenColor} style={styles.token}>
          {token?.text ?? ' '}
        </Text>
        {line.text !== '' && (
          <View style={styles.lyricRow}>
            <Text style={styles.lyric}>{text || ' '}</Text>
            {index < word.length - 1 && <View style={styles.connector} />}
          </View>
        )}
      </Touchable>
    );
  }

  return (
    <View role="radiogroup" aria-label="Syllables" style={styles.grid}>
      {splitIntoSyllables(line).map((syllables, wordIndex) => (
        <View key={wordIndex} style={styles.word}>
          {syllables.map(renderSyllable)}
        </View>
      ))}
      <Touchable
        role="radio"
        label="End of line"
        aria-checked={isEndSelected}
        onPress={() => onSelect(getEndCursor(line))}
        style={[styles.cell, styles.endCell, isEndSelected && styles.selectedCell]}
      >
        <Icon icon={Plus} size={18} color={isEndSelected ? 'accent' : 'textMuted'} />
      </Touchable>
    </View>
  );
}

const CELL_RADIUS = 10;

const useStyles = createStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, paddingHorizontal: PANEL_MARGIN },
  word: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    maxWidth: '100%',
    borderRadius: CELL_RADIUS,
    backgroundColor: colors.background,
  },
  cell: {
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: CELL_RADIUS,
  },
  endCell: { alignItems: 'center', borderColor: colors.border },
  markedCell: { backgroundColor: colors.warningSoft },
  selectedCell: { borderColor: colors.accent },
  token: { fontFamily: FONTS.sheetBold, fontSize: PANEL_FONT_SIZE, lineHeight: 20 },
  lyricRow: { flexDirection: 'row', alignItems: 'center' },
  connector: {
    flexGrow: 1,
    minWidth: 8,
    height: 1,
    marginTop: 3,
    marginLeft: 3,
    marginRight: -5,
    backgroundColor: colors.textMuted,
  },
  lyric: { flexShrink: 1, fontFamily: FONTS.sheet, fontSize: PANEL_FONT_SIZE, lineHeight: 22 },
}));
