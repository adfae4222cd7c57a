import type { RestoreMode } from '../../backup/planRestore';
import { formatCount } from '../../components/formatCount';
import type { RestorePreview } from '../../storage/backup/restoreBackup';

export interface ModeDescription {
  title: string;
  summary: string;
  /** What happens to the songs. */
  figures: { count: number; label: string; isLoss?: boolean }[];
  setlistNote: string | null;
  warning: string | null;
}

function describeMerge({ songs, setlists }: RestorePreview['merge']): ModeDescription {
  const { addedCount, updatedCount, keptCount } = setlists;
  return {
    title: 'Merge',
    summary: 'Adds what is missing. Where both have a song, the newer one stays.',
    figures: [
      { count: songs.addedCount, label: 'added' },
      { count: songs.updatedCount, label: 'updated' },
      { count: songs.keptCount, label: 'kept' },
    ],
    setlistNote:
      addedCount + updatedCount > 0
        ? `Setlists: ${addedCount} added, ${updatedCount} updated, ${keptCount} kept`
        : null,
    warning: null,
  };
}

function describeReplace({ songs, setlists }: RestorePreview['replace']): ModeDescription {
  const { deletedCount, restoredCount } = setlists;
  return {
    title: 'Replace',
    summary: 'Deletes every song and setlist on this device, then restores the backup.',
    figures: [
      { count: songs.deletedCount, label: 'deleted', isLoss: songs.deletedCount > 0 },
      { count: songs.restoredCount, label: 'restored' },
    ],
    setlistNote:
      deletedCount + restoredCount > 0 ? `Setlists: ${deletedCount} deleted, ${restoredCount} restored` : null,
    warning:
      songs.lostCount > 0
        ? `You lose ${formatCount(songs.lostCount, 'song')} that the backup lacks or has an older copy of.`
        : null,
  };
}

export function describeModes(preview: RestorePreview): Record<RestoreMode, ModeDescription> {
  return { merge: describeMerge(preview.merge), replace: describeReplace(preview.replace) };
}
