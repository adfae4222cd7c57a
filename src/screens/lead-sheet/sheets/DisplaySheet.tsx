import { StyleSheet, View } from 'react-native';
import { BottomSheet } from '../../../components/BottomSheet';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { FontSizeStepper } from '../../../components/sheet/FontSizeStepper';
import { Text } from '../../../components/Text';
import { useSettings, useUpdateSettings } from '../../../hooks/settings';
import { useUpdateSongView } from '../../../hooks/songs';
import type { Song } from '../../../song/song';

const NOTATION_OPTIONS = [
  { value: 'english', title: 'English' },
  { value: 'german', title: 'German' },
  { value: 'latin', title: 'Do-Re-Mi' },
  { value: 'nashville', title: 'Nashville' },
] as const;
const NOTATION_EXAMPLES = {
  english: 'C D E F G A B',
  german: 'C D E F G A H',
  latin: 'Do Re Mi Fa Sol La Si',
  nashville: '1 2 3 4 5 6 7',
};
const CONTENT_OPTIONS = [
  { value: false, title: 'Chords and lyrics' },
  { value: true, title: 'Lyrics only' },
];

function SettingTitle({ title, description }: { title: string; description: string }) {
  return (
    <View style={styles.titles}>
      <Text>{title}</Text>
      <Text variant="caption" color="textMuted">
        {description}
      </Text>
    </View>
  );
}

export function DisplaySheet({ song, onClose }: { song: Song; onClose: () => void }) {
  const updateView = useUpdateSongView(song.id);
  const { isLyricsOnly } = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <BottomSheet title="Display" onClose={onClose}>
      <View style={styles.row}>
        <SettingTitle title="Text size" description="Or pinch the sheet" />
        <FontSizeStepper
          fontSize={song.fontSize}
          onChange={(update) => updateView(({ fontSize }) => ({ fontSize: update(fontSize) }))}
        />
      </View>
      <View style={styles.group}>
        <SettingTitle title="Chord names" description={NOTATION_EXAMPLES[song.notation]} />
        <SegmentedControl
          label="Chord names"
          options={NOTATION_OPTIONS}
          value={song.notation}
          onChange={(notation) => updateView({ notation })}
        />
      </View>
      <View style={styles.group}>
        <SettingTitle title="Show" description="For all of your songs" />
        <SegmentedControl
          label="Show"
          options={CONTENT_OPTIONS}
          value={isLyricsOnly}
          onChange={(value) => updateSettings({ isLyricsOnly: value })}
        />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  group: { gap: 8 },
  titles: { flexGrow: 1 },
});
