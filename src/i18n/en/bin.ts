import type { Crowd, Full } from '../../domain/safety/room';
import { firstCharacters, isLongerThan } from '../../domain/text';
import { count } from './common';

const CROWDS: Record<Crowd, readonly [place: string, things: string]> = {
  shopping: ['Shopping', 'items'],
  todo: ['To-Do', 'items'],
  keys: ['the keyboard', 'keys'],
  aisles: ['the board', 'aisles of your own'],
  photos: ['the board', 'photos'],
  events: ['the calendar', 'events'],
  calendars: ['the board', 'imported calendars'],
  people: ['the board', 'people'],
  notes: ['the board', 'notes'],
  timers: ['the board', 'timers'],
  chores: ['the board', 'chores'],
  dishes: ['the board', 'dishes'],
};

function most({ crowd, limit }: Full): string {
  const [place, things] = CROWDS[crowd];
  return `${place} holds at most ${count(limit, things, things)}`;
}

/** A note can be long, and a message has two lines. */
const quoted = (name: string): string => `“${isLongerThan(name, 80) ? `${firstCharacters(name, 80)}…` : name}”`;

export const binWords = {
  title: 'Recently deleted',
  undo: 'Undo',
  undone: 'Undone.',
  deleted: (name: string): string => `Deleted ${quoted(name)}`,
  broughtBack: (name: string): string => `Brought back ${quoted(name)}.`,
  partly: (message: string): string => `${message} Anything changed or added again since then stays as it is now.`,
  full: (full: Full): string => `There is no room: ${most(full)}. Make room, then use Recently deleted in Settings.`,
  notUndone: 'That was not undone. This device’s storage may be full: free some space, then try again.',
  blocked: (name: string): string => `Bring back ${quoted(name)} first. It was deleted later, and this needs it.`,
  refused: {
    gone: 'That has already been brought back, or deleted for good.',
    overtaken: 'Nothing was brought back: it has since been changed, added again or deleted with something else.',
    unreadable: 'That could not be read, so nothing was brought back.',
  },
  restoredBoard: 'The board as it was after the restore',

  kept: (days: number): string => `Deleted things stay here for ${count(days, 'day')}`,
  empty: 'Nothing has been deleted lately',
  notLoaded: 'Recently deleted could not be read',
  when: (day: string, time: string, daysLeft: number): string => `${day}, ${time} · ${count(daysLeft, 'day')} left`,
  bringBack: 'Bring back',
  bringBackThing: (name: string): string => `Bring back ${name}`,
  goBackTitle: 'Go back to this board?',
  goBackDetail: 'What you have added since stays. Whatever this replaces or removes is kept here in its turn.',
  forgetThing: (name: string): string => `Delete ${name} for good`,
  forgetTitle: (name: string): string => `Delete ${quoted(name)} for good?`,
  forgetAll: 'Delete all',
  forgetAllTitle: (things: number): string => `Delete ${count(things, 'thing')} for good?`,
  forgetDetail: 'This cannot be undone.',
  notKept:
    'It could not be kept in Recently deleted, as this device’s storage may be full. Deleting it for good makes room, and cannot be undone.',
  forget: 'Delete for good',
};
