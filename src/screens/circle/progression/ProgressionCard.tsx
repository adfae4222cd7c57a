import FilePlus from 'lucide-react-native/icons/file-plus';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { useOpenDraft } from '../../../hooks/drafts';
import type { DiatonicChord } from '../../../music/diatonicChords';
import { MAX_PROGRESSION_LENGTH, type Progression } from '../../../music/progression';
import { formatScale, type Scale } from '../../../music/scale';
import { describeNote } from '../../../music/speech';
import { ChordGrid } from '../ChordGrid';
import { PanelSection } from '../PanelSection';
import { TermRow } from '../TermRow';
import { CommonProgressions } from './CommonProgressions';
import { createProgressionSong } from './createProgressionSong';
import type { ProgressionPlayback } from './useProgressionPlayback';

const EXPLANATION = 'A progression is the order of chords in a song, and it follows the wheel into any key.';
/** Music comes in groups of four bars. */
const PROGRESSION_COLUMN_COUNTS = [4, 3, 2];

interface ProgressionCardProps {
  scale: Scale;
  scaleChords: DiatonicChord[];
  /** The progression in `scale`. */
  chords: DiatonicChord[];
  playback: ProgressionPlayback;
  width: number;
  onChange: (update: (current: Progression) => Progression) => void;
}

/** Builds a progression. The chords to add come first, so that they stay under the finger while it grows. */
export function ProgressionCard({ scale, scaleChords, chords, playback, width, onChange }: ProgressionCardProps) {
  const openDraft = useOpenDraft();
  const isEmpty = chords.length === 0;
  const isFull = chords.length >= MAX_PROGRESSION_LENGTH;
  const { playingIndex, isPlaying, togglePlayback } = playback;
  const addChord = (degreeIndex: number) =>
    onChange((current) => [...current, degreeIndex].slice(0, MAX_PROGRESSION_LENGTH));
  const removeChord = (removedIndex: number) =>
    onChange((current) => current.filter((_, index) => index !== removedIndex));

  return (
    <Card>
      <PanelSection>
        <TermRow
          term="Progression"
          value={`In ${formatScale(scale)}`}
          label={`Progression in ${formatScale(scale, describeNote)}`}
          explanation={EXPLANATION}
        >
          {!isEmpty && (
            <Button
              title="Clear"
              label="Clear progression"
              variant="plain"
              shape="pill"
              onPress={() => onChange(() => [])}
            />
          )}
        </TermRow>
        <ChordGrid
          chords={scaleChords}
          cardWidth={width}
          isDisabled={isFull}
          getLabel={(description) => `Add ${description}`}
          onPress={addChord}
        />
      </PanelSection>
      {isEmpty ? (
        <PanelSection>
          <Hint text="Tap chords to add them, or start from one of these." />
          <CommonProgressions scale={scale} onSelect={(progression) => onChange(() => progression)} />
        </PanelSection>
      ) : (
        <PanelSection>
          <Hint
            text={
              isFull
                ? `${MAX_PROGRESSION_LENGTH} chords is the most. Tap one to remove it.`
                : 'Tap a chord below to remove it.'
            }
          />
          <ChordGrid
            chords={chords}
            cardWidth={width}
            columnCounts={PROGRESSION_COLUMN_COUNTS}
            activeIndex={playingIndex}
            isTinted
            getLabel={(description, index) => `Remove ${description}, at position ${index + 1}`}
            onPress={removeChord}
          />
          <View style={styles.actions}>
            <Button
              title={isPlaying ? 'Stop' : 'Play'}
              label={isPlaying ? 'Stop progression' : 'Play progression'}
              icon={isPlaying ? Square : Play}
              shape="pill"
              onPress={togglePlayback}
              style={styles.action}
            />
            <Button
              title="New song"
              label="New song from progression"
              icon={FilePlus}
              variant="secondary"
              shape="pill"
              onPress={() =>
                openDraft({
                  content: createProgressionSong(
                    scale,
                    chords.map(({ chord }) => chord),
                  ),
                })
              }
              style={styles.action}
            />
          </View>
        </PanelSection>
      )}
    </Card>
  );
}

function Hint({ text }: { text: string }) {
  return (
    <Text variant="caption" color="textMuted" style={styles.hint}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: 4 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginTop: 4 },
  action: { flexGrow: 1, minWidth: '45%' },
});
