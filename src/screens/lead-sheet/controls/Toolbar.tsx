import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { CHORD_FORMAT_TITLES } from '../../../components/chordFormatOptions';
import { describeCapo } from '../../../components/key-sheet/keyTexts';
import { useSettings, useUpdateSettings } from '../../../hooks/settings';
import { formatKeyInNotation } from '../../../music/notation';
import { getShapeKey } from '../../../song/keySetting';
import type { Song } from '../../../song/song';
import type { OpenSheet } from '../sheets/openSheet';
import { Chip } from './Chip';
import { KeyPill } from './KeyPill';

interface ToolbarProps {
  song: Song;
  isCompact: boolean;
  onTranspose: (step: -1 | 1) => void;
  onOpenSheet: (sheet: OpenSheet) => void;
  style: StyleProp<ViewStyle>;
}

/** Key, chord format and capo. While chords are hidden, the way back to them replaces the last two. */
export function Toolbar({ song, isCompact, onTranspose, onOpenSheet, style }: ToolbarProps) {
  const { accidentals, isLyricsOnly } = useSettings();
  const updateSettings = useUpdateSettings();
  const hasCapo = song.capo > 0;
  const formatTitle = CHORD_FORMAT_TITLES[song.chordFormat];
  return (
    <View style={[styles.toolbar, style]}>
      <KeyPill song={song} isCompact={isCompact} onStep={onTranspose} onPress={() => onOpenSheet({ name: 'key' })} />
      {isLyricsOnly ? (
        <Chip
          title="Show chords"
          label="Show chords"
          isActive
          onPress={() => updateSettings({ isLyricsOnly: false })}
        />
      ) : (
        <>
          <Chip
            title={formatTitle}
            label={`Chord format: ${formatTitle}`}
            isActive={song.chordFormat !== 'original'}
            hasChevron={!isCompact}
            onPress={() => onOpenSheet({ name: 'format' })}
          />
          <Chip
            title={hasCapo ? `Capo ${song.capo}` : 'Capo'}
            detail={
              hasCapo ? `${formatKeyInNotation(getShapeKey(song, accidentals), song.notation)} shapes` : undefined
            }
            label={hasCapo ? describeCapo(song, accidentals) : 'Capo'}
            isActive={hasCapo}
            onPress={() => onOpenSheet({ name: 'capo' })}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ toolbar: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 } });
