import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Maximize from 'lucide-react-native/icons/maximize';
import Share from 'lucide-react-native/icons/share';
import TableOfContents from 'lucide-react-native/icons/table-of-contents';
import { MenuSheet, type MenuItem } from '../../../components/MenuSheet';
import { useSetlists } from '../../../hooks/setlists';
import { useSettings } from '../../../hooks/settings';
import { getSoundingKey } from '../../../song/keySetting';
import type { Song } from '../../../song/song';
import { openCircle } from '../navigation';
import type { OpenSheet } from './openSheet';

interface SongMenuProps {
  song: Song;
  isInSet: boolean;
  canJumpToSection: boolean;
  onEnterStageMode: () => void;
  onOpenSheet: (sheet: OpenSheet | null) => void;
}

export function SongMenu({ song, isInSet, canJumpToSection, onEnterStageMode, onOpenSheet }: SongMenuProps) {
  const { accidentals } = useSettings();
  const { data: setlists = [] } = useSetlists();
  const items: (MenuItem | false)[] = [
    {
      title: 'Display',
      description: 'Text size, chord names, lyrics only',
      icon: ALargeSmall,
      onPress: () => onOpenSheet({ name: 'display' }),
    },
    canJumpToSection && {
      title: 'Jump to a section',
      icon: TableOfContents,
      onPress: () => onOpenSheet({ name: 'sections' }),
    },
    {
      title: 'Stage mode',
      description: 'Locks the controls. Tap low or high to turn the page.',
      icon: Maximize,
      onPress: onEnterStageMode,
    },
    { title: 'Share or print', icon: Share, onPress: () => onOpenSheet({ name: 'shareSong' }) },
    isInSet && { title: 'Share the whole set', icon: Share, onPress: () => onOpenSheet({ name: 'shareSet' }) },
    !isInSet &&
      setlists.length > 0 && {
        title: 'Add to a setlist',
        icon: ListPlus,
        onPress: () => onOpenSheet({ name: 'addToSetlist' }),
      },
    { title: 'Show on circle', icon: ChartPie, onPress: () => openCircle(getSoundingKey(song, accidentals)) },
  ];
  return (
    <MenuSheet title={song.title} items={items.filter((item) => item !== false)} onClose={() => onOpenSheet(null)} />
  );
}
