import { computed } from 'mobx';
import { useMemo } from 'react';
import { Agenda } from '../../board/calendar/agenda';
import { useStore } from '../../board/context';
import type { Occurrence } from '../../domain/calendar/occurrences';
import { addDays, daysFrom, type CivilDate } from '../../domain/dates';
import { onDay } from '../../domain/events/agenda';

export interface CalendarDay {
  readonly date: CivilDate;
  readonly occurrences: readonly Occurrence[];
}

/** Each day's occurrences. With `people`, only theirs. Call it in an observer. */
export function useDays(first: CivilDate, count: number, people: readonly string[]): CalendarDay[] {
  const agenda = useStore(Agenda);
  return useMemo(
    () =>
      computed(() => {
        const all = agenda.between(first, addDays(first, count - 1));
        const theirs =
          people.length > 0 ? all.filter(({ event }) => event.people.some((id) => people.includes(id))) : all;
        return daysFrom(first, count).map((date) => ({ date, occurrences: onDay(theirs, date) }));
      }),
    [agenda, first, count, people],
  ).get();
}
