import { Dialog } from './Dialog';

export type DuplicateChoice = 'keepBoth' | 'replace';

interface DuplicateTitleDialogProps {
  /** The imported titles that the library already holds. */
  titles: string[];
  onChoose: (choice: DuplicateChoice) => void;
  onCancel: () => void;
}

const MAX_LISTED_TITLE_COUNT = 3;

export function DuplicateTitleDialog({ titles, onChoose, onCancel }: DuplicateTitleDialogProps) {
  const listedTitles = titles.slice(0, MAX_LISTED_TITLE_COUNT).map((title) => `“${title}”`);
  const moreCount = titles.length - listedTitles.length;
  const subject = listedTitles.join(', ') + (moreCount > 0 ? ` and ${moreCount} more` : '');
  const message =
    titles.length === 1
      ? `You already have ${subject}. Replacing it overwrites its chords and lyrics; it stays in your setlists.`
      : `You already have ${subject}. Replacing them overwrites their chords and lyrics; they stay in your setlists.`;
  return (
    <Dialog
      title="Already in your library"
      message={message}
      actions={[
        { title: 'Keep both', onPress: () => onChoose('keepBoth') },
        { title: 'Replace', variant: 'danger', onPress: () => onChoose('replace') },
      ]}
      onCancel={onCancel}
    />
  );
}
