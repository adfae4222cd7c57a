import { View } from 'react-native';
import type { ChordNote, SpelledChord } from '../../music/chordNotes';
import { formatNoteInNotation, type Notation } from '../../music/notation';
import { formatAccidental, type Note } from '../../music/note';
import { describeNote } from '../../music/speech';
import { RADII } from '../../theme/metrics';
import { createStyles } from '../../theme/useTheme';
import { Text } from '../Text';

function formatDegree({ degree, alteration }: ChordNote): string {
  return degree === 1 ? 'root' : formatAccidental(alteration) + degree;
}

/** The screen reader's text for the notes of `chord`. */
export function describeChordNotes({ bass, notes }: SpelledChord): string {
  const names = notes.map(({ note }) => describeNote(note)).join(', ');
  return bass ? `Notes: ${names}, over ${describeNote(bass)}` : `Notes: ${names}`;
}

/** The notes of `chord` from the bass up, each with its degree. */
export function ChordNoteList({ chord, notation }: { chord: SpelledChord; notation: Notation }) {
  const styles = useStyles();
  const entries: { note: Note; caption: string }[] = [
    ...(chord.bass ? [{ note: chord.bass, caption: 'bass' }] : []),
    ...chord.notes.map((chordNote) => ({ note: chordNote.note, caption: formatDegree(chordNote) })),
  ];
  return (
    <View accessible aria-label={describeChordNotes(chord)} style={styles.list}>
      {entries.map(({ note, caption }) => (
        <View key={caption} style={styles.entry}>
          <Text variant="subheading" color="accent">
            {formatNoteInNotation(note, notation)}
          </Text>
          <Text variant="caption" color="textMuted">
            {caption}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  list: { flexDirection: 'row', flexWrap: 'wrap', gap: 4, marginTop: 8 },
  entry: {
    flexGrow: 1,
    minWidth: 28,
    alignItems: 'center',
    paddingVertical: 8,
    paddingHorizontal: 2,
    borderRadius: RADII.control,
    backgroundColor: colors.accentSoft,
  },
}));
