import { addDays, addMonths, partsOf, startOfWeek, toDay, type CivilDate } from '../../domain/dates';
import { agendaWords } from '../../i18n/en/agenda';
import type { Locale } from '../../ui/locale';

export type ViewName = 'today' | 'week' | 'month';

interface Period {
  /** Consecutive periods have consecutive numbers. */
  number(date: CivilDate, locale: Locale): number;
  step(date: CivilDate, steps: number): CivilDate;
  name(date: CivilDate, locale: Locale, short: boolean): string;
}

export const PERIODS: Record<ViewName, Period> = {
  today: {
    number: toDay,
    step: addDays,
    name: (date, { wording, today }, short) =>
      wording.date(date, date.slice(0, 4) !== today.slice(0, 4) ? 'medium' : short ? 'short' : 'long'),
  },
  week: {
    number: (date, { weekStart }) => Math.floor(toDay(startOfWeek(date, weekStart)) / 7),
    step: (date, steps) => addDays(date, steps * 7),
    name(date, { wording, weekStart }, short) {
      const first = startOfWeek(date, weekStart);
      const last = addDays(first, 6);
      const span = agendaWords.span(wording.date(first, 'brief'), wording.date(last, 'brief'));
      return short ? span : `${span} ${partsOf(last).year}`;
    },
  },
  month: {
    number: (date) => partsOf(date).year * 12 + partsOf(date).month,
    step: addMonths,
    name: (date, { wording }) => wording.date(date, 'monthYear'),
  },
};
