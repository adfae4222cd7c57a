import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CHORD_FORMAT_OPTIONS, CHORD_FORMAT_TITLES } from '../../components/chordFormatOptions';
import { OptionSheet } from '../../components/OptionSheet';
import type { ChordFormat } from '../../music/chordFormat';
import type { DiatonicChord } from '../../music/diatonicChords';
import { formatKey } from '../../music/key';
import { getScaleRelativeKey, type Scale } from '../../music/scale';
import { describeKey } from '../../music/speech';
import { ChordGrid } from './ChordGrid';
import { ChordPreview } from './ChordPreview';
import { PanelSection } from './PanelSection';
import { TermRow } from './TermRow';

/** A scale has no chords "as written". */
const FORMAT_OPTIONS = CHORD_FORMAT_OPTIONS.filter(({ value }) => value !== 'original');
const RELATIVE_KEY_EXPLANATION =
  'A relative key has the same sharps or flats, but starts on another note and so has another mood.';

interface ChordsCardProps {
  scale: Scale;
  chords: DiatonicChord[];
  format: ChordFormat;
  width: number;
  onChangeFormat: (format: ChordFormat) => void;
  onBeforePlay: () => void;
}

/** The relative key, the seven chords and the one that is selected. */
export function ChordsCard({ scale, chords, format, width, onChangeFormat, onBeforePlay }: ChordsCardProps) {
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [isFormatSheetOpen, setIsFormatSheetOpen] = useState(false);
  const relativeKey = getScaleRelativeKey(scale);
  const selectedChord = chords[selectedIndex];

  return (
    <Card>
      <PanelSection>
        <TermRow
          term={`Relative ${relativeKey.mode}`}
          value={formatKey(relativeKey)}
          label={`Relative key: ${describeKey(relativeKey)}`}
          explanation={RELATIVE_KEY_EXPLANATION}
        >
          <Button
            title={CHORD_FORMAT_TITLES[format]}
            label={`Chord format, ${CHORD_FORMAT_TITLES[format]}`}
            variant="secondary"
            shape="pill"
            trailingIcon={ChevronDown}
            onPress={() => setIsFormatSheetOpen(true)}
          />
        </TermRow>
        <ChordGrid chords={chords} cardWidth={width} activeIndex={selectedIndex} onPress={setSelectedIndex} />
        {selectedChord && <ChordPreview diatonicChord={selectedChord} cardWidth={width} onBeforePlay={onBeforePlay} />}
        {isFormatSheetOpen && (
          <OptionSheet
            title="Chord format"
            options={FORMAT_OPTIONS}
            value={format}
            onChange={onChangeFormat}
            onClose={() => setIsFormatSheetOpen(false)}
          />
        )}
      </PanelSection>
    </Card>
  );
}
