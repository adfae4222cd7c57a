import { useMutation, useQueryClient } from '@tanstack/react-query';
import FileCode from 'lucide-react-native/icons/file-code';
import FileText from 'lucide-react-native/icons/file-text';
import Printer from 'lucide-react-native/icons/printer';
import Type from 'lucide-react-native/icons/type';
import { ActivityIndicator } from 'react-native';
import type { ExportedSong } from '../../export/exportedSong';
import { useSettings } from '../../hooks/settings';
import { songQuery } from '../../hooks/songs';
import { useStore } from '../../hooks/StoreContext';
import { useServices } from '../../services/ServicesContext';
import type { SetlistEntry } from '../../song/setlist';
import { RADII, SCREEN_MARGIN } from '../../theme/metrics';
import { createStyles, useTheme } from '../../theme/useTheme';
import { ErrorText } from '../announcements';
import { BottomSheet } from '../BottomSheet';
import { ListRow } from '../ListRow';
import { Text } from '../Text';
import { sendSongs, type ShareAction } from './sendSongs';

const ACTIONS = [
  { action: 'pdf', icon: FileText, title: 'PDF', description: 'Looks the same on every device' },
  { action: 'text', icon: Type, title: 'Plain text', description: 'Chords above lyrics, for mail and notes' },
  { action: 'chordpro', icon: FileCode, title: 'ChordPro', description: 'For this and other chord apps' },
  { action: 'print', icon: Printer, title: 'Print', description: 'For the music stand' },
] as const;

type SharedEntry = Omit<SetlistEntry, 'id'>;

interface ShareSheetProps {
  /** The song's title or the set's name. It names the file. */
  title: string;
  /** One or more songs, each with the key and capo to share it in. A setlist's entries fit. */
  entries: SharedEntry[];
  onClose: () => void;
}

export function ShareSheet({ title, entries, onClose }: ShareSheetProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const services = useServices();
  const store = useStore();
  const queryClient = useQueryClient();
  const { accidentals, isLyricsOnly } = useSettings();

  async function loadExportedSong({ songId, transposeSteps, capo }: SharedEntry): Promise<ExportedSong> {
    const song = await queryClient.fetchQuery(songQuery(store, songId));
    if (!song) throw new Error(`songId must identify a song, got "${songId}"`);
    return { content: { ...song, originalCapo: capo }, options: { ...song, transposeSteps, accidentals } };
  }

  const sharing = useMutation({
    mutationFn: async (action: ShareAction) => {
      const songs = await Promise.all(entries.map(loadExportedSong));
      await sendSongs(services, action, { title, songs, isLyricsOnly });
    },
    onError: (error, action) => console.warn(`Sharing with action "${action}" failed`, error),
  });
  const subject = entries.length === 1 ? title : `${title}, ${entries.length} songs`;

  return (
    <BottomSheet title="Share" onClose={onClose} hasRows>
      <Text variant="caption" color="textMuted" style={styles.summary}>
        {`${subject} · ${isLyricsOnly ? 'lyrics only, as on screen' : 'key, capo and chords as on screen'}`}
      </Text>
      {sharing.isError && (
        <ErrorText variant="body" style={styles.error}>
          {sharing.variables === 'print'
            ? "Couldn't start printing. Try again, or share a PDF instead."
            : "Couldn't share the file. Check that your phone has free space, then try again."}
        </ErrorText>
      )}
      {ACTIONS.map(({ action, ...row }) => (
        <ListRow
          key={action}
          {...row}
          disabled={sharing.isPending}
          trailing={sharing.isPending && sharing.variables === action && <ActivityIndicator color={colors.accent} />}
          onPress={() => sharing.mutate(action, { onSuccess: onClose })}
        />
      ))}
    </BottomSheet>
  );
}

const useStyles = createStyles((colors) => ({
  summary: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 8 },
  error: {
    marginHorizontal: SCREEN_MARGIN,
    marginBottom: 8,
    padding: 12,
    borderRadius: RADII.control,
    backgroundColor: colors.dangerSoft,
  },
}));
