import { count } from './common';

/** The family knows the snapshot as the daily copy. */
export const snapshotWords = {
  emptyTitle: 'The board’s data has gone missing',
  damagedTitle: 'The board’s storage is damaged',
  offer: (date: string, time: string): string => `A daily copy from ${date} at ${time} can bring it back.`,
  inCopy: 'Copy',
  comparison: (things: string, copy: number, board: number): string =>
    `${things}: ${copy} in the copy, ${board} on the board now`,
  offerDetail: 'Whichever you choose, the other stays in Recently deleted, so you can change your mind.',
  noCopy: 'There is no daily copy yet. Repair keeps all that can still be read. A backup can bring back the rest.',
  accept: 'Restore the copy',
  startEmpty: 'Start empty',
  keep: 'Keep the board',
  repair: 'Repair',
  restored: 'The board is restored from its daily copy.',
  declined: 'The daily copy is in Recently deleted, in Settings.',
  repaired: 'The board is repaired.',
  earlierBoard: 'The board as it was before the daily copy',
  declinedCopy: 'The daily copy of the board',

  pending: 'Repair the board',
  kept: (date: string): string =>
    `The board keeps a daily copy of its records on this device. The last is from ${date}.`,
  unreadable: (things: number): string => `${count(things, 'saved thing')} could not be read.`,
  mendTitle: (things: number): string => `Repair ${count(things, 'saved thing')}?`,
  mendDetail:
    'Whatever cannot be read comes back as it was in the board’s daily copy. If it is not in the copy, it is deleted for good.',

  cannotOpen:
    'The board cannot read it. Repair erases the damaged storage, and then offers the board’s daily copy if there is one. Photos stay.',
};
