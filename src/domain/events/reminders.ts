import { occurrencesBetween, type Occurrence, type Surroundings } from '../calendar/occurrences';
import { DAY_MINUTES, MINUTE_MS, addDays, minutesOf, toDay, type CivilDate, type WallTime } from '../dates';
import type { EventRecord } from '../records/calendar';
import { instantOf, type Minutes } from '../zones';

/** An all-day event's reminder counts back from here, so that none chimes at midnight. */
export const ALL_DAY_START: WallTime = '08:00';

/** Minutes before the start. */
export const REMINDER_CHOICES = {
  timed: [0, 10, 30, 60, 120, DAY_MINUTES],
  allDay: [0, 14 * 60, DAY_MINUTES, 2 * DAY_MINUTES, 7 * DAY_MINUTES],
};

const LONGEST_DAYS = 7;
/** A reminder that nobody saw is still worth showing this long after the start. */
const GRACE_MINUTES = 30;

export interface Reminder {
  readonly occurrence: Occurrence;
  /** Tells this reminder from the next of its series, and from its own before the event was moved. */
  readonly key: string;
  /** The instants at which it is due, and at which it no longer matters. */
  readonly from: Minutes;
  readonly until: Minutes;
}

/** The reminders that can be due at some time on a day. */
export function remindersAround(events: readonly EventRecord[], today: CivilDate, around: Surroundings): Reminder[] {
  const reminding = events.filter(({ reminder }) => reminder !== null);
  return occurrencesBetween(reminding, addDays(today, -1), addDays(today, LONGEST_DAYS + 1), around).map(
    (occurrence) => {
      const { event, seriesDate, startDate, startTime } = occurrence;
      const midnight = toDay(startDate) * DAY_MINUTES;
      const start = midnight + minutesOf(startTime ?? ALL_DAY_START);
      const lead = event.reminder ?? 0;
      // "The day before" keeps its time on the wall across a clock change; "30 minutes before" is time that passes.
      const byWall = startTime === null || lead >= DAY_MINUTES;
      return {
        occurrence,
        key: `${event.id} ${seriesDate} ${event.startTime} ${lead}`,
        from: byWall ? instantOf(start - lead, around.zone) : instantOf(start, around.zone) - lead,
        until: instantOf(startTime === null ? midnight + DAY_MINUTES : start + GRACE_MINUTES, around.zone),
      };
    },
  );
}

/** Whoever saves an event after its reminder's time needs no reminding. */
export function isDue({ occurrence, from, until }: Reminder, now: Minutes): boolean {
  const saved = Math.floor(occurrence.event.updatedAt / MINUTE_MS);
  return now >= from && now < until && !(saved >= from && saved <= now);
}
