import { MAX_BACKUP_BYTE_COUNT } from './backup';
import { formatFileSize } from './backupFormat';

const REJECTION_TEXTS = {
  tooLarge: {
    title: 'This file is too large',
    message: `Redolent can restore a backup of up to ${formatFileSize(MAX_BACKUP_BYTE_COUNT)}.`,
  },
  empty: {
    title: 'This file is empty',
    message: 'It may not have finished copying to this phone.',
  },
  malformedJson: {
    title: 'This file is cut short or damaged',
    message: 'If you have another copy, try that one.',
  },
  unknownFormat: {
    title: 'This is not a Redolent backup',
    message:
      'Look for a file whose name begins with “redolent-backup”. Spreadsheets (CSV) cannot be restored.',
  },
  unknownVersion: {
    title: 'This backup is from another version',
    message: 'Update Redolent, then try again.',
  },
  invalidContent: {
    title: 'This backup cannot be restored',
    message: 'Part of it is damaged.',
  },
};

type RejectionReason = keyof typeof REJECTION_TEXTS;

export class InvalidBackupError extends Error {
  readonly userTitle: string;
  readonly userMessage: string;

  constructor(
    reason: RejectionReason,
    userMessage = REJECTION_TEXTS[reason].message,
  ) {
    super(`backup rejected with reason "${reason}"`);
    this.userTitle = REJECTION_TEXTS[reason].title;
    this.userMessage = userMessage;
  }
}
