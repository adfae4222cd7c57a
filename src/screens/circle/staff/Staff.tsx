import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { COMPACT_FONT_SCALE, Text } from '../../../components/Text';
import { formatNote } from '../../../music/note';
import { getScaleSignature, type Scale } from '../../../music/scale';
import { describeNote } from '../../../music/speech';
import { useTheme } from '../../../theme/useTheme';
import { Accidental, STAFF_SPACE, TrebleClef, WholeNote } from './StaffGlyphs';
import { BOTTOM_LINE_POSITION, getSignaturePositions, getStaffNotes, TOP_LINE_POSITION } from './staffLayout';

/** In viewBox units. */
const WIDTH = 380;
const HEIGHT = 80;
const TOP_LINE_Y = 20;
const CLEF_X = 6;
const SIGNATURE_X = 46;
const SIGNATURE_PITCH = 10;
const NOTE_ACCIDENTAL_DISTANCE = 15;
const LEDGER_LINE_WIDTH = 24;
const G_LINE_POSITION = 4;

function getY(position: number): number {
  return TOP_LINE_Y + ((TOP_LINE_POSITION - position) * STAFF_SPACE) / 2;
}

const STAFF_LINES_PATH = [0, 1, 2, 3, 4].map((index) => `M0 ${TOP_LINE_Y + index * STAFF_SPACE}H${WIDTH}`).join('');

/** The key signature and the notes of `scale` on a treble staff. Each note's name stands under it. */
export function Staff({ scale }: { scale: Scale }) {
  const { colors } = useTheme();
  const signature = getScaleSignature(scale);
  const notes = getStaffNotes(scale);
  const notesStartX = SIGNATURE_X + Math.abs(signature) * SIGNATURE_PITCH;
  const notePitch = (WIDTH - notesStartX) / notes.length;

  return (
    <View accessible aria-label={`Scale notes: ${notes.map(({ note }) => describeNote(note)).join(', ')}`}>
      <View style={{ width: '100%', aspectRatio: WIDTH / HEIGHT }}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
          <Path d={STAFF_LINES_PATH} stroke={colors.textMuted} strokeOpacity={0.6} />
          <TrebleClef x={CLEF_X} y={getY(G_LINE_POSITION)} color={colors.text} />
          {getSignaturePositions(signature).map((position, index) => (
            <Accidental
              key={position}
              semitones={Math.sign(signature)}
              x={SIGNATURE_X + index * SIGNATURE_PITCH}
              y={getY(position)}
              color={colors.accent}
            />
          ))}
          {notes.map(({ note, position, hasOwnAccidental }, index) => {
            const x = notesStartX + (index + 0.5) * notePitch;
            const y = getY(position);
            const color = note.accidental === 0 ? colors.text : colors.accent;
            const isOnLedgerLine = position === BOTTOM_LINE_POSITION - 2 || position === TOP_LINE_POSITION + 2;
            return (
              <G key={note.letter}>
                {isOnLedgerLine && (
                  <Path d={`M${x - LEDGER_LINE_WIDTH / 2} ${y}h${LEDGER_LINE_WIDTH}`} stroke={colors.textMuted} />
                )}
                {hasOwnAccidental && (
                  <Accidental semitones={note.accidental} x={x - NOTE_ACCIDENTAL_DISTANCE} y={y} color={color} />
                )}
                <WholeNote x={x} y={y} color={color} />
              </G>
            );
          })}
        </Svg>
      </View>
      <View style={[styles.names, { marginLeft: `${(100 * notesStartX) / WIDTH}%` }]}>
        {notes.map(({ note }) => (
          <Text
            key={note.letter}
            variant="label"
            color={note.accidental === 0 ? 'text' : 'accent'}
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.name}
          >
            {formatNote(note)}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  names: { flexDirection: 'row' },
  // The negative margin lets a name such as G## use the space beside its shorter neighbors.
  name: { flex: 1, marginHorizontal: -4, textAlign: 'center' },
});
