import { MOST_PHOTOS } from '../../domain/records/photos';
import { count } from './common';
import { photoTileWords } from './photosTile';

export const photoWords = {
  ...photoTileWords,
  show: 'Slide show',
  wake: 'Wake the board',
  previous: 'Previous photo',
  next: 'Next photo',
  add: 'Add photos',
  none: 'No photos yet',
  noneHint: 'Until you add some, the slide show is a large clock.',
  photo: 'A photo',
  numbered: (n: number): string => `photo ${n}`,
  total: (n: number): string => count(n, 'photo'),
  removed: 'Photo removed',
  unavailable: 'Unavailable',
  adding: (done: number, total: number): string => `Adding ${done + 1} of ${total}…`,
  full: `The board holds up to ${count(MOST_PHOTOS, 'photo')}. Remove some to add more.`,
  denied: 'Photo access is needed to choose photos.',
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
