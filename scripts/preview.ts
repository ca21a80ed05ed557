import { holidaysOf, occurrencesBetween } from '../src/domain/calendar/occurrences';
import type { CivilDate } from '../src/domain/dates';
import type { Incoming, IncomingCalendar } from '../src/domain/exchange/incoming';
import { mergeCalendar } from '../src/domain/exchange/merge';
import { recordFrom, rowFrom } from '../src/domain/records/rows';
import { readIncoming } from '../src/formats/readIncoming';
import { exchangeWords } from '../src/i18n/en/exchange';

export interface Shown {
  title: string;
  startDate: CivilDate;
  startTime: string | null;
  endDate: CivilDate;
  endTime: string | null;
}

export function readWhole(name: string, contents: Uint8Array, zone: string, today: CivilDate): Incoming {
  const steps = readIncoming(name, contents, { zone, today, untitled: exchangeWords.untitled });
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}

const sortKey = ({ startDate, startTime, title }: Shown): Buffer =>
  Buffer.from(`${startDate} ${startTime ?? ''} ${title}`);

/** What an empty board shows after importing some calendars, old events included: all that starts in a range. */
export function shownBetween(
  calendars: readonly IncomingCalendar[],
  from: CivilDate,
  to: CivilDate,
  zone: string,
): Shown[] {
  const titles = new Map<string, string>();
  const calendar = { id: 'preview', name: '', color: 'blue', personId: null, importedAt: 0 } as const;
  const events = calendars.flatMap((incoming) => {
    const { added } = mergeCalendar({ incoming, calendar, entries: [], events: [], includeOld: true, now: 0 });
    added.forEach(({ id }, index) => titles.set(id, incoming.events[index]?.wholeTitle ?? ''));
    return added.flatMap((event) => recordFrom('events', rowFrom('events', event)) ?? []);
  });
  return occurrencesBetween(events, from, to, { zone, holidays: holidaysOf(events) })
    .filter(({ startDate }) => startDate >= from)
    .map(({ event, startDate, startTime, endDate, endTime }) => ({
      title: titles.get(event.id) ?? '',
      startDate,
      startTime,
      endDate,
      endTime: endTime ?? startTime,
    }))
    .sort((a, b) => Buffer.compare(sortKey(a), sortKey(b)));
}
