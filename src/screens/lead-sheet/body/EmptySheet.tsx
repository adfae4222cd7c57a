import Music from 'lucide-react-native/icons/music';
import Pencil from 'lucide-react-native/icons/pencil';
import { Button } from '../../../components/Button';
import { MessageView } from '../../../components/MessageView';
import { useUpdateSettings } from '../../../hooks/settings';
import { isStanzaBreak } from '../../../song/line';
import type { Song } from '../../../song/song';
import { openEditor } from '../navigation';

/** A song without lines, or one without words while chords are hidden. */
export function EmptySheet({ song, isLocked }: { song: Song; isLocked: boolean }) {
  const updateSettings = useUpdateSettings();
  if (song.lines.every(isStanzaBreak)) {
    return (
      <MessageView icon={Music} title="Nothing to play yet" message="This song has no lyrics or chords.">
        {!isLocked && <Button title="Add lyrics and chords" icon={Pencil} onPress={() => openEditor(song.id)} />}
      </MessageView>
    );
  }
  return (
    <MessageView icon={Music} title="No lyrics in this song" message="It has only chords, and those are hidden.">
      {!isLocked && <Button title="Show the chords" onPress={() => updateSettings({ isLyricsOnly: false })} />}
    </MessageView>
  );
}
