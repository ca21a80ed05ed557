import { Agenda } from '../../board/calendar/agenda';
import { useComputed, useStore } from '../../board/context';
import { addDays, daysFrom, type CivilDate } from '../../domain/dates';
import { byDay, type CalendarDay } from '../../domain/events/agenda';

/** Each day's occurrences. With `people`, only theirs. Call it in an observer. */
export function useDays(first: CivilDate, count: number, people: readonly string[]): CalendarDay[] {
  const agenda = useStore(Agenda);
  return useComputed(() => {
    const all = count === 1 ? agenda.on(first) : agenda.between(first, addDays(first, count - 1));
    const theirs = people.length > 0 ? all.filter(({ event }) => event.people.some((id) => people.includes(id))) : all;
    return byDay(theirs, daysFrom(first, count));
  }, [agenda, first, count, people]);
}
