import Ellipsis from 'lucide-react-native/icons/ellipsis';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { View } from 'react-native';
import Sortable from 'react-native-sortables';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { describeSong, SongRow } from '../../components/song-list/SongRow';
import { SUMMARY_ROW_HEIGHT } from '../../components/SummaryRow';
import { Touchable } from '../../components/Touchable';
import { useSettings } from '../../hooks/settings';
import type { SetlistEntryWithSong } from '../../song/setlist';
import { MIN_TOUCH_SIZE, RADII } from '../../theme/metrics';
import { createStyles } from '../../theme/useTheme';

interface EntryRowProps {
  entry: SetlistEntryWithSong;
  index: number;
  onPlay: () => void;
  onOpenMenu: () => void;
}

/** The drag handle is hidden from screen readers, which reorder through the entry's menu. */
export function EntryRow({ entry, index, onPlay, onOpenMenu }: EntryRowProps) {
  const styles = useStyles();
  const { accidentals } = useSettings();
  const song = { ...entry.song, transposeSteps: entry.transposeSteps, capo: entry.capo };
  return (
    <View style={styles.row}>
      <Touchable label={`${index + 1}. ${describeSong(song, accidentals)}`} onPress={onPlay} style={styles.song}>
        <SongRow song={song} accidentals={accidentals} />
      </Touchable>
      <IconButton icon={Ellipsis} label={`Options for ${song.title}`} onPress={onOpenMenu} />
      <Sortable.Handle>
        <View aria-hidden testID={`drag-handle-${index}`} style={styles.handle}>
          <Icon icon={GripVertical} color="textMuted" />
        </View>
      </Sortable.Handle>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', borderRadius: RADII.card, backgroundColor: colors.surface },
  // The menu button's own padding separates it from the title.
  song: { flex: 1, marginRight: -14 },
  handle: { width: MIN_TOUCH_SIZE, height: SUMMARY_ROW_HEIGHT, alignItems: 'center', justifyContent: 'center' },
}));
