import Volume2 from 'lucide-react-native/icons/volume-2';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { formatChord, type Chord } from '../../music/chord';
import { spellChord } from '../../music/chordNotes';
import { formatNoteInNotation, type Notation } from '../../music/notation';
import { describeChord } from '../../music/speech';
import { getRootPositionVoicing } from '../../music/voicing';
import { SCREEN_MARGIN } from '../../theme/metrics';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { ChordNoteList } from './ChordNoteList';
import { FingeringList } from './FingeringList';
import { PianoKeyboard } from './PianoKeyboard';
import { usePlayChords } from './usePlayChords';

interface ChordDetailSheetProps {
  /** In the key and format on screen. */
  chord: Chord;
  /** Nashville numbers have no note names, so they show English letters here. */
  notation: Notation;
  onClose: () => void;
}

function formatChordName(chord: Chord, notation: Notation): string {
  return formatChord({ ...chord, opening: '', closing: '' }, (note) => formatNoteInNotation(note, notation));
}

/** The notes, piano keys, fingerings and sound of a chord. Open while it is mounted. */
export function ChordDetailSheet({ chord: openedChord, notation, onClose }: ChordDetailSheetProps) {
  const playChords = usePlayChords();
  const [isBassOmitted, setIsBassOmitted] = useState(false);
  const chordWithoutBass = useMemo(() => ({ ...openedChord, bass: null }), [openedChord]);
  const chord = isBassOmitted ? chordWithoutBass : openedChord;
  const spelledChord = useMemo(() => spellChord(chord, notation), [chord, notation]);
  const voicing = getRootPositionVoicing(spelledChord);
  const chordName = formatChordName(chord, notation);

  return (
    <BottomSheet
      title={chordName}
      onClose={onClose}
      action={
        <Button
          title="Play"
          label={`Play ${describeChord(chord, notation)}`}
          shape="pill"
          icon={Volume2}
          onPress={() => void playChords([voicing])}
          style={styles.playButton}
        />
      }
    >
      <ChordNoteList chord={spelledChord} notation={notation} />
      <PianoKeyboard voicing={voicing} />
      <FingeringList
        chord={spelledChord}
        chordName={chordName}
        chordNameWithoutBass={formatChordName(chordWithoutBass, notation)}
        onOmitBass={() => setIsBassOmitted(true)}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ playButton: { marginRight: SCREEN_MARGIN } });
