import { BottomSheet } from '../../components/BottomSheet';
import { KeyGrid } from '../../components/KeyGrid';
import { MODE_OPTIONS } from '../../components/modeOptions';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { spellKey, type Key } from '../../music/key';
import type { Notation } from '../../music/notation';
import { getPitchClass } from '../../music/note';

interface OriginalKeySheetProps {
  songKey: Key;
  notation: Notation;
  onChange: (key: Key) => void;
  onClose: () => void;
}

export function OriginalKeySheet({ songKey, notation, onChange, onClose }: OriginalKeySheetProps) {
  return (
    <BottomSheet title="Original key" onClose={onClose}>
      <Text color="textMuted">The key the chords are written in. Changing it here doesn’t transpose them.</Text>
      <SegmentedControl
        label="Mode"
        options={MODE_OPTIONS}
        value={songKey.mode}
        onChange={(mode) => onChange(mode === songKey.mode ? songKey : spellKey(getPitchClass(songKey.tonic), mode))}
      />
      <KeyGrid
        selectedKey={songKey}
        accidentals="auto"
        notation={notation}
        onSelect={(key) => {
          onChange(key);
          onClose();
        }}
      />
    </BottomSheet>
  );
}
