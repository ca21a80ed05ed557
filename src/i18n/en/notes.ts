import { MOST_NOTES, NOTE_LIMIT } from '../../domain/notes';

export const noteWords = {
  add: 'Add note',
  edit: 'Edit note',
  remove: 'Delete note',
  text: 'Note',
  aNote: 'a note',
  hint: 'What should the family know?',
  used: (length: number): string => `${length} of ${NOTE_LIMIT}`,
  pinToHome: 'Pin to Home',
  pinDetail: 'Everyone sees it without opening Notes.',
  pin: (name: string): string => `Pin ${name} to Home`,
  none: 'No notes yet',
  noneHint: 'Leave a message for the family. Pinned notes also show on Home.',
  full: `The board holds ${MOST_NOTES} notes. Delete one to add another.`,
};
