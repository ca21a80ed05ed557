import { MOST_PHOTOS } from '../../domain/records/photos';
import { count } from './common';
import { photoTileWords } from './photosTile';

const FULL = `The board holds up to ${count(MOST_PHOTOS, 'photo')}. Remove some to add more.`;

export const photoWords = {
  ...photoTileWords,
  show: 'Slide show',
  wake: 'Wake the board',
  previous: 'Previous photo',
  next: 'Next photo',
  add: 'Add photos',
  none: 'No photos yet',
  noneHint: 'Add some and they take turns on Home and in the slide show. Until then the show is a large clock.',
  choose: 'Choose photos',
  some: (n: number): string => (n === 1 ? 'A photo' : count(n, 'photo')),
  numbered: (n: number): string => `Photo ${n}`,
  total: (n: number): string => (n === 0 ? 'None yet' : count(n, 'photo')),
  gridHint: (n: number): string => `${count(n, 'photo')}. Tap to move or delete.`,
  ticked: (n: number): string => `${n} ticked`,
  earlier: 'Move photo earlier',
  later: 'Move photo later',
  first: 'Move photo to the start',
  remove: 'Delete photos',
  untick: 'Untick all',
  play: 'Play the slide show',
  playShort: 'Play',
  removed: (n: number): string => (n === 1 ? 'Photo removed' : `${count(n, 'photo')} removed`),
  unavailable: 'Unavailable',
  picking: 'Waiting for your photos…',
  adding: (done: number, total: number): string => `Adding ${done + 1} of ${total}…`,
  full: FULL,
  leftOut: (n: number): string => `${count(n, 'photo')} not added. ${FULL}`,
  denied: 'Photo access is needed to choose photos.',
  spoilt: 'The tablet could not open one of those, so none was added. Try a few at a time.',
  choice: (n: number): string => `choice ${n}`,
  skipped: (names: string[]): string =>
    `Skipped, not a picture that this device can read: ${names.slice(0, 5).join(', ')}${names.length > 5 ? ` and ${names.length - 5} more` : ''}`,
  idle: 'Start after',
  interval: 'Each photo',
  minutes: (n: number): string => `${n} min`,
  seconds: (n: number): string => `${n} s`,
  sleep: 'Sleep hours',
  sleepDetail: 'Black but for a faint clock',
  sleepStart: 'Sleep starts',
  sleepEnd: 'Sleep ends',
};
