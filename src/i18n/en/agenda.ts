import { count, words } from './common';

/** What Home and the slide show say about the calendar. The screens' words load later. */
export const agendaWords = {
  calendar: 'Calendar',
  upcoming: 'Upcoming',
  noEvents: 'No events today',
  allDay: 'All day',
  until: (when: string): string => `Until ${when}`,
  span: (from: string, to: string): string => `${from} – ${to}`,
  finished: 'finished',
  happyBirthday: 'Happy birthday!',
  birthday: 'Birthday',
  turns: (age: number): string => `turns ${age}`,
  addBirthday: 'Add a birthday',
  importCalendar: 'Import a calendar',
  noCountdowns: 'Nothing to count down to',
  days: 'days',
  daysLeft: (days: number): string => (days === 1 ? words.tomorrow : `${days} days`),
  inDays: (days: number): string =>
    days <= 0 ? words.today : days === 1 ? words.tomorrow : `in ${count(days, 'day')}`,
};
