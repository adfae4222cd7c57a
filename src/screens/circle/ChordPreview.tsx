import Volume2 from 'lucide-react-native/icons/volume-2';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { ChordDetailSheet } from '../../components/chord-detail/ChordDetailSheet';
import { describeChordNotes } from '../../components/chord-detail/ChordNoteList';
import { FingeringDiagram } from '../../components/chord-detail/FingeringDiagram';
import { PianoKeyboard } from '../../components/chord-detail/PianoKeyboard';
import { usePlayChords } from '../../components/chord-detail/usePlayChords';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useSettings } from '../../hooks/settings';
import { spellChord } from '../../music/chordNotes';
import type { DiatonicChord } from '../../music/diatonicChords';
import { findFingerings } from '../../music/findFingerings';
import { formatNote } from '../../music/note';
import { describeChord } from '../../music/speech';
import { getRootPositionVoicing } from '../../music/voicing';
import { RADII } from '../../theme/metrics';
import { createStyles } from '../../theme/useTheme';
import { PANEL_PADDING } from './PanelSection';
import { TermRow } from './TermRow';

const DIAGRAM_WIDTH = 72;
const ROW_HEIGHT = 80;
const ROW_GAP = 8;
const TILE_WIDTH = DIAGRAM_WIDTH + 12;
const NUMERALS_EXPLANATION =
  'A roman numeral is the step of the scale that a chord is built on: capitals for major, small letters for minor, ° for diminished.';

interface ChordPreviewProps {
  diatonicChord: DiatonicChord;
  cardWidth: number;
  /** Runs before this component or its sheet takes over the audio player. */
  onBeforePlay: () => void;
}

/** The notes, piano keys and first fingering of the selected chord. The fingering opens the chord's detail. */
export function ChordPreview({ diatonicChord, cardWidth, onBeforePlay }: ChordPreviewProps) {
  const { chord, numeral, degreeIndex } = diatonicChord;
  const styles = useStyles();
  const { instrument } = useSettings();
  const playChords = usePlayChords();
  const [isDetailOpen, setIsDetailOpen] = useState(false);
  const spelledChord = useMemo(() => spellChord(chord), [chord]);
  const [fingering] = useMemo(() => findFingerings(spelledChord, instrument), [spelledChord, instrument]);
  const voicing = getRootPositionVoicing(spelledChord);
  const pianoWidth = cardWidth - 2 * PANEL_PADDING - ROW_GAP - TILE_WIDTH;

  function playChord() {
    onBeforePlay();
    void playChords([voicing]);
  }

  function openDetail() {
    onBeforePlay();
    setIsDetailOpen(true);
  }

  return (
    <>
      <TermRow
        term={`Chord ${numeral}`}
        value={spelledChord.notes.map(({ note }) => formatNote(note)).join(' · ')}
        label={`Chord ${degreeIndex + 1}. ${describeChordNotes(spelledChord)}`}
        explanation={NUMERALS_EXPLANATION}
      >
        <IconButton icon={Volume2} variant="plain" label={`Play ${describeChord(chord)}`} onPress={playChord} />
      </TermRow>
      <View style={styles.row}>
        <View style={styles.piano}>
          <PianoKeyboard voicing={voicing} aspectRatio={pianoWidth / ROW_HEIGHT} />
        </View>
        <Touchable label={`Fingerings for ${describeChord(chord)}`} onPress={openDetail} style={styles.tile}>
          {fingering ? (
            <FingeringDiagram fingering={fingering} instrument={instrument} width={DIAGRAM_WIDTH} />
          ) : (
            <Text variant="caption" color="textMuted" style={styles.missingFingering}>
              No fingering on record
            </Text>
          )}
        </Touchable>
      </View>
      {isDetailOpen && <ChordDetailSheet chord={chord} notation="english" onClose={() => setIsDetailOpen(false)} />}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', gap: ROW_GAP },
  piano: { flex: 1 },
  tile: {
    width: TILE_WIDTH,
    minHeight: ROW_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.small,
    backgroundColor: colors.background,
  },
  missingFingering: { textAlign: 'center' },
}));
