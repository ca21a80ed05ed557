import { count } from './common';

export const calendarWords = {
  view: 'View',
  views: { today: 'Today', week: 'Week', month: 'Month' },
  previous: { today: 'Previous day', week: 'Previous week', month: 'Previous month' },
  next: { today: 'Next day', week: 'Next week', month: 'Next month' },
  backToToday: 'Back to today',
  addEvent: 'Add event',
  day: (date: string, events: number): string => `${date}, ${events === 0 ? 'no events' : count(events, 'event')}`,
  moreOn: (more: string, date: string): string => `${more} on ${date}`,
  nothing: 'Nothing planned',
  nothingFor: 'Nothing planned for them',
  nothingHint: 'Tap “Add event” to put something in.',
  schoolHoliday: 'School holiday',
  filter: 'Filter by person',
  showOnly: 'Show only',
  everyone: 'Show everyone',
  nothingUpcoming: 'Nothing in the next year',
  upcomingHint: 'Add birthdays and trips, and the board counts down the days.',
  reminder: 'Reminder',
  startsIn: (minutes: number): string => (minutes <= 0 ? 'Now' : `In ${count(minutes, 'minute')}`),
  at: (day: string, time: string): string => `${day} at ${time}`,
};
