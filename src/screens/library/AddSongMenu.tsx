import { router } from 'expo-router';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FileText from 'lucide-react-native/icons/file-text';
import FileUp from 'lucide-react-native/icons/file-up';
import PenLine from 'lucide-react-native/icons/pen-line';
import { MenuSheet } from '../../components/MenuSheet';
import { useStartImport } from '../../hooks/useStartImport';

export function openBlankSong(): void {
  router.navigate('/review');
}

export function AddSongMenu({ onClose }: { onClose: () => void }) {
  const { pickPdfFiles, pickTextFiles, pasteText } = useStartImport();
  return (
    <MenuSheet
      title="Add a song"
      onClose={onClose}
      items={[
        { title: 'Import PDF', description: 'One chart, several or a songbook', icon: FileUp, onPress: pickPdfFiles },
        {
          title: 'Import text file',
          description: 'ChordPro, OnSong or plain text',
          icon: FileText,
          onPress: pickTextFiles,
        },
        { title: 'Paste text', description: 'From a website or a message', icon: ClipboardPaste, onPress: pasteText },
        { title: 'New blank song', description: 'Write your own', icon: PenLine, onPress: openBlankSong },
      ]}
    />
  );
}
