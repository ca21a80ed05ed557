import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { birthdayFields } from '../events/birthday';
import type { EventRecord } from '../records/calendar';
import { firstCharacters, matchKey } from '../text';
import { IMPORT_LIMITS, SOURCE_DEFAULTS, blankEvent, type Birthday } from './incoming';

const looksOf = ({ title, date }: EventRecord): string => `${date.slice(5)} ${matchKey(title)}`;

/** The id comes from the name and day, so a birthday renamed to "Gran" on the board is still known next time. */
export function birthdayEvent({ name, month, day, year }: Birthday, now: number): EventRecord {
  const title = firstCharacters(name, IMPORT_LIMITS.title);
  const born = birthdayFields(day, month, year);
  const event: EventRecord = {
    ...blankEvent('', { ...SOURCE_DEFAULTS, title, date: born.date }, now),
    ...born,
    kind: 'birthday',
    allDay: true,
    color: 'pink',
    note: title === name ? null : firstCharacters(name, IMPORT_LIMITS.note),
  };
  const bytes = new Uint8Array(Uint16Array.from(looksOf(event).split(''), (unit) => unit.charCodeAt(0)).buffer);
  return { ...event, id: bytesToHex(sha256(bytes)).slice(0, 16) };
}

/** Says whether a birthday is on the board already, imported or typed. */
export function knownBirthdays(events: readonly EventRecord[]): (birthday: EventRecord) => boolean {
  const ids = new Set(events.map(({ id }) => id));
  const looks = new Set(events.filter(({ kind }) => kind === 'birthday').map(looksOf));
  return (birthday) => ids.has(birthday.id) || looks.has(looksOf(birthday));
}
