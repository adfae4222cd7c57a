import type { BackupProblem } from '../../backup/backupProblem';
import { MAX_BACKUP_MEGABYTES } from '../../backup/format';
import { describeProblem } from './describeProblem';

export interface Failure {
  title: string;
  message: string;
  /** The failure lies with the picked file, so the way on is another file. */
  isAboutFile?: boolean;
}

const FREE_SPACE_ADVICE = 'Check that your phone has free space, then try again.';

export const FAILURES = {
  create: { title: "Couldn't create the backup", message: FREE_SPACE_ADVICE },
  libraryTooLarge: {
    title: 'Your library is too large to back up',
    message: `A backup holds up to ${MAX_BACKUP_MEGABYTES} MB. Delete songs that you no longer need, then try again.`,
  },
  share: { title: "Couldn't share the backup", message: "The backup hasn't left this device. Try again." },
  read: {
    title: "Couldn't read the file",
    message: 'If it is in the cloud, download it to this device first.',
    isAboutFile: true,
  },
  restore: { title: "Couldn't restore the backup", message: FREE_SPACE_ADVICE },
  undo: { title: "Couldn't bring that library back", message: FREE_SPACE_ADVICE },
} satisfies Record<string, Failure>;

export function createInvalidFileFailure(problem: BackupProblem): Failure {
  return { title: 'Not a valid backup file', message: describeProblem(problem), isAboutFile: true };
}
