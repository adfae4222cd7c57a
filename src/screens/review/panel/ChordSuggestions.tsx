import { useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { Key } from '../../../music/key';
import { suggestChords } from '../../../song/editing/suggestChords';
import { describeToken } from '../../../song/layout/describeLine';
import { RADII } from '../../../theme/metrics';
import { createStyles } from '../../../theme/useTheme';
import type { EditorState } from '../editor/editorState';
import { PANEL_MARGIN } from './panelStyles';

interface ChordSuggestionsProps {
  editor: EditorState;
  songKey: Key;
  /** The stored token of the chord under the cursor. */
  selectedChord?: string;
  /** A control before the chords. */
  leading?: ReactNode;
  onPick: (chord: string) => void;
}

/** One-tap chords. They are chosen once a mount, so that they do not change places between two taps. */
export function ChordSuggestions({ editor, songKey, selectedChord, leading, onPick }: ChordSuggestionsProps) {
  const styles = useStyles();
  const [chords] = useState(() => suggestChords(editor.lines, songKey));
  const { displayToken, notation } = editor.chordText;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.chords}
    >
      {leading}
      {chords.map((chord) => (
        <Touchable
          key={chord}
          label={`Use ${describeToken(displayToken(chord), notation)}`}
          aria-selected={chord === selectedChord}
          onPress={() => onPick(chord)}
          style={[styles.chord, chord === selectedChord && styles.selectedChord]}
        >
          <Text variant="bodyStrong" color={chord === selectedChord ? 'onAccent' : 'accent'}>
            {displayToken(chord).text}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  scroller: { flexGrow: 0, flexShrink: 0 },
  chords: { gap: 6, paddingHorizontal: PANEL_MARGIN },
  chord: {
    minWidth: 48,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderRadius: RADII.control,
    backgroundColor: colors.accentSoft,
  },
  selectedChord: { backgroundColor: colors.accent },
}));
