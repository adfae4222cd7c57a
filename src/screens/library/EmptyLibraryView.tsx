import FileUp from 'lucide-react-native/icons/file-up';
import Music from 'lucide-react-native/icons/music';
import { Button } from '../../components/Button';
import { MessageView } from '../../components/MessageView';
import { useStartImport } from '../../hooks/useStartImport';
import { openBlankSong } from './AddSongMenu';

export function EmptyLibraryView() {
  const { pickPdfFiles, importSample } = useStartImport();
  return (
    <MessageView
      icon={Music}
      tone="welcome"
      title="No songs yet"
      message="Import a chord sheet and play it in any key. Everything stays on this phone."
    >
      <Button title="Import PDF" icon={FileUp} onPress={pickPdfFiles} />
      <Button title="New blank song" variant="secondary" onPress={openBlankSong} />
      <Button title="Try a sample" variant="plain" onPress={importSample} />
    </MessageView>
  );
}
