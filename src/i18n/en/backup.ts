import { count } from './common';

const unavailable = (photos: number): string =>
  `${count(photos, 'photo')} ${photos === 1 ? 'was' : 'were'} unavailable and could not be included.`;

/** The tables that the preview counts, in its order. */
const THINGS: Readonly<Record<string, string>> = {
  events: 'Events and birthdays',
  people: 'People',
  listItems: 'List items',
  notes: 'Notes',
  photos: 'Photos',
  chores: 'Chores',
  dinners: 'Planned dinners',
  dishes: 'Dishes',
};

export const backupWords = {
  section: 'Backup and safety',
  backUp: 'Back up now',
  never: 'No backup yet. This board holds the only copy.',
  last: (date: string): string => `Last backup: ${date}`,
  restoreFrom: 'Restore from backup',
  restoreDetail: 'Shows what it holds before anything changes',
  fileName: (date: string): string => `family-board-${date}.zip`,
  working: { saving: 'Making the backup', checking: 'Checking the backup', restoring: 'Restoring the board' },
  percent: (percent: number): string => `${percent}%`,
  saved: (downloaded: boolean, photos: number, records: number): string =>
    [
      downloaded ? 'The backup is going to your downloads.' : 'The backup is saved.',
      photos > 0 && unavailable(photos),
      records > 0 &&
        `${count(records, 'saved thing')} could not be read and ${records === 1 ? 'was' : 'were'} left out.`,
      photos + records === 0 && 'Keep a copy on another device.',
    ]
      .filter(Boolean)
      .join(' '),

  previewTitle: 'Replace this board with the backup?',
  made: (date: string, time: string): string => `Made on ${date} at ${time}`,
  inBackup: 'Backup',
  onBoard: 'Now',
  things: THINGS,
  comparison: (things: string, backup: number, board: number): string =>
    `${things}: ${backup} in the backup, ${board} on the board now`,
  unavailable,
  previewDetail: 'Settings are replaced too. The board as it is now stays in Recently deleted, so you can go back.',
  restore: 'Restore',
  restored: 'The board is restored.',
  alreadyEqual: 'The board is restored. Its records were already the same as the backup’s.',
  earlierBoard: 'The board as it was before the restore',

  notSavedTitle: 'The backup was not saved',
  boardTooLarge: 'This board does not fit in one backup. Remove some photos or imported calendars, then try again.',
  notRestoredTitle: 'Nothing has been changed',
  faults: {
    foreign: 'That file is not a backup of this board. Choose the zip that “Back up now” made.',
    damaged: 'That backup is damaged or incomplete. Copy it to this device again, or choose another one.',
    repacked:
      'That zip has a password, or is packed in a way that the board cannot read. Choose the one that “Back up now” made.',
    tooLarge: 'That file holds more than a board can. A backup is at most 2 GB.',
    newer: 'That backup was made by a newer version. Update the app, then try again.',
    device: 'A file could not be read or written. Check that this device has free space, then try again.',
  },
};
