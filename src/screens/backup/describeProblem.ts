import type { BackupProblem, FieldPath } from '../../backup/backupProblem';
import { MAX_BACKUP_MEGABYTES } from '../../backup/format';

const ITEM_NAMES: Record<string, string> = {
  songs: 'song',
  setlists: 'setlist',
  entries: 'entry',
  lines: 'line',
  chords: 'chord',
};
const FIELD_NAMES: Record<string, string> = {
  songs: 'song list',
  setlists: 'list of setlists',
  entries: 'song list',
  lines: 'list of lines',
  chords: 'list of chords',
  settings: 'settings section',
  originalKey: 'key',
  pos: 'position',
  chord: 'name',
  transposeSteps: 'transposition',
  createdAt: 'date',
  updatedAt: 'date',
};

/** Turns ['songs', 11, 'lines', 2, 'type'] into the owner "Song 12, line 3" and the field "type". */
function describePath(path: FieldPath): { owner: string; field: string } {
  const items = path.flatMap((key, index) =>
    typeof key === 'number' ? [`${ITEM_NAMES[String(path[index - 1])]} ${key + 1}`] : [],
  );
  const owner = items.join(', ') || 'the file';
  const fieldKey = String(path.at(-1));
  const field = FIELD_NAMES[fieldKey] ?? fieldKey.replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);
  return { owner: owner.charAt(0).toUpperCase() + owner.slice(1), field };
}

/** The cause that is shown beneath "Not a valid backup file". */
export function describeProblem(problem: BackupProblem): string {
  switch (problem.reason) {
    case 'tooLarge':
      return `The file is over ${MAX_BACKUP_MEGABYTES} MB, which is larger than any backup.`;
    case 'empty':
      return 'The file is empty. Try sending or downloading it again.';
    case 'notText':
      return 'This is another kind of file, or an editor saved it in an encoding other than UTF-8.';
    case 'wrongFormat':
      return `This is another kind of file. A backup's name starts with “chord-sheets-backup”.`;
    case 'newerVersion':
      return 'It was made by a newer version of the app. Update the app, then try again.';
    case 'cutShort':
      return 'The file is cut short. Try sending or downloading it again.';
    case 'invalidJson':
      return problem.validSongCount === 0
        ? 'The file is damaged near its start.'
        : `The file is damaged after song ${problem.validSongCount}.`;
    case 'duplicateId':
      return `${problem.list === 'songs' ? 'Songs' : 'Setlists'} ${problem.indexes.map((index) => index + 1).join(' and ')} have the same id.`;
    case 'missingField':
    case 'invalidField': {
      const { owner, field } = describePath(problem.path);
      if (typeof problem.path.at(-1) === 'number') return `${owner} is damaged.`;
      return `${owner} has ${problem.reason === 'missingField' ? 'no' : 'an invalid'} ${field}.`;
    }
  }
}
