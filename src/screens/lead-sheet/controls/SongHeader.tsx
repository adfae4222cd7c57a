import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useWindowDimensions, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import type { KeyUpdate } from '../../../components/key-sheet/CapoControls';
import { isOriginalSetting } from '../../../components/key-sheet/isOriginalSetting';
import { StackHeader } from '../../../components/StackHeader';
import { useServices } from '../../../services/ServicesContext';
import { getOriginalKeySetting, transposeBy } from '../../../song/keySetting';
import type { Song } from '../../../song/song';
import { createStyles } from '../../../theme/useTheme';
import { openEditor } from '../navigation';
import type { OpenSheet } from '../sheets/openSheet';
import { Toolbar } from './Toolbar';

const MAX_COMPACT_WIDTH = 380;
/** From this width the toolbar shares the title's row, which leaves a landscape phone more lines. */
const MIN_SINGLE_ROW_WIDTH = 720;

interface SongHeaderProps {
  song: Song;
  onKeyChange: (update: KeyUpdate) => void;
  onOpenSheet: (sheet: OpenSheet) => void;
}

export function SongHeader({ song, onKeyChange, onOpenSheet }: SongHeaderProps) {
  const styles = useStyles();
  const { haptics } = useServices();
  const { width } = useWindowDimensions();
  const isSingleRow = width >= MIN_SINGLE_ROW_WIDTH;
  const facts = [song.artist, song.timeSignature, song.tempo === null ? '' : `${song.tempo} bpm`];

  function changeKey(update: KeyUpdate) {
    haptics.playTick();
    onKeyChange(update);
  }

  const toolbar = (
    <Toolbar
      song={song}
      isCompact={width <= MAX_COMPACT_WIDTH}
      onTranspose={(step) => changeKey((current) => transposeBy(current, step))}
      onOpenSheet={onOpenSheet}
      style={isSingleRow ? styles.inlineToolbar : styles.toolbar}
    />
  );
  return (
    <View style={styles.header}>
      <StackHeader title={song.title} subtitle={facts.filter((fact) => fact !== '').join(' · ')}>
        {!isOriginalSetting(song, song) && (
          <IconButton
            icon={RotateCcw}
            label="Reset to original"
            variant="plain"
            onPress={() => changeKey(() => getOriginalKeySetting(song))}
          />
        )}
        {isSingleRow && toolbar}
        <IconButton icon={Pencil} label="Edit" onPress={() => openEditor(song.id)} />
        <IconButton icon={Ellipsis} label="More" onPress={() => onOpenSheet({ name: 'menu' })} />
      </StackHeader>
      {!isSingleRow && toolbar}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  header: { borderBottomWidth: 1, borderBottomColor: colors.border },
  toolbar: { paddingHorizontal: 12, paddingBottom: 10 },
  inlineToolbar: { width: 372, marginHorizontal: 8 },
}));
