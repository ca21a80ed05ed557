import type { ColorKey } from '../../domain/colors';
import type { TextProblem } from '../../domain/text';

/** "1 day", "12 days". */
export const count = (n: number, one: string, many = `${one}s`): string =>
  `${String(n).replace(/\B(?=(\d{3})+$)/g, ',')} ${n === 1 ? one : many}`;

export const words = {
  appName: 'Family Fridge Display',
  save: 'Save',
  add: 'Add',
  edit: 'Edit',
  cancel: 'Cancel',
  close: 'Close',
  done: 'Done',
  back: 'Back',
  delete: 'Delete',
  dismiss: 'Dismiss',
  tryAgain: 'Try again',
  openSettings: 'Open system settings',
  today: 'Today',
  tomorrow: 'Tomorrow',
  yesterday: 'Yesterday',
  color: 'Colour',
  nobody: 'Nobody',
  more: (n: number): string => `+${n} more`,
  less: (what: string): string => `Decrease ${what}`,
  greater: (what: string): string => `Increase ${what}`,
  earlier: (what: string): string => `Move ${what} earlier`,
  later: (what: string): string => `Move ${what} later`,
  deleteThing: (what: string): string => `Delete ${what}`,
  editThing: (what: string): string => `Edit ${what}`,
  /** `what` completes "Enter …": "a title", "an item". */
  textProblem: (problem: TextProblem, what: string): string =>
    problem.code === 'empty' ? `Enter ${what}.` : `That is too long. Use at most ${count(problem.limit, 'character')}.`,
  notSaved:
    'That was not saved, and nothing has changed. This device’s storage may be full: free some space, then try again.',
  newerData: 'This board was saved by a newer version. Update the app to use it. Nothing has been changed.',
  capabilityFailed: {
    camera: 'The camera is not working, so the door trigger is off.',
    files: 'The file could not be opened or saved. Check that this device has free space.',
    notifications: 'Notifications are not working, so timers ring only while the board is on screen.',
    photos: 'Photos could not be opened or stored. Check that this device has free space.',
    screen: 'The screen could not be kept awake. Turn off auto-lock in this device’s settings.',
    share: 'Sharing is not working on this device.',
    snapshots: 'The board’s daily copy could not be read or stored.',
    sound: 'Sound is not working, so timers and reminders show without ringing.',
  },
  colors: {
    red: 'Red',
    orange: 'Orange',
    gold: 'Gold',
    green: 'Green',
    teal: 'Teal',
    blue: 'Blue',
    purple: 'Purple',
    pink: 'Pink',
  } satisfies Record<ColorKey, string>,
};
