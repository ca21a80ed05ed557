import { DAY_MINUTES, minutesOf, timeOf } from '../../domain/dates';
import { EVENT_LIMITS, type EventProblem } from '../../domain/events/drafts';
import { ALL_DAY_START } from '../../domain/events/reminders';
import type { Scope } from '../../domain/events/series';
import type { Wording } from '../wording';
import { count, words } from './common';

const PROBLEMS = {
  noStart: 'Choose a start time, or turn on All day.',
  endsBeforeStart: 'The end is before the start.',
  endDateBeforeStart: 'The end date is before the start date.',
  lastsTooLong: 'A repeating event can last a year at most.',
  futureBirthYear: 'That year is in the future.',
  shortBirthYear: 'Enter all four digits of the year.',
  neverOccurs: 'The repeat ends before its first day. Choose a later last day.',
  full: `The board holds at most ${count(EVENT_LIMITS.events, 'event')}. Delete some first.`,
  tooManyChanged: 'Too many in this series were changed one at a time. Choose “This and later ones”.',
};

function before(minutes: number): string {
  if (minutes % DAY_MINUTES === 0) return `${count(minutes / DAY_MINUTES, 'day')} before`;
  return `${minutes % 60 === 0 ? count(minutes / 60, 'hour') : count(minutes, 'minute')} before`;
}

export const editorWords = {
  newEvent: { event: 'New event', birthday: 'New birthday' },
  editEvent: { event: 'Edit event', birthday: 'Edit birthday' },
  title: 'Title',
  titleHint: { event: 'What is happening?', birthday: 'Whose birthday?' },
  kind: 'Type',
  kinds: { event: 'Event', birthday: 'Birthday' },
  date: 'Date',
  endDate: 'End date',
  allDay: 'All day',
  starts: 'Start time',
  ends: 'End time',
  endsNextDay: 'Ends next day',
  inZone: (zone: string, here: string): string =>
    `These times are for ${zone.replace(/.*\//, '').replace(/_/g, ' ')}. Here it starts ${here}.`,
  yearly: 'Repeats yearly',
  month: 'Month',
  day: 'Day',
  birthYear: 'Birth year',
  noYear: 'No year',
  birthYearHint: 'With a birth year, the board shows the age.',
  more: 'More options',
  moreDetail: { event: 'Repeats, place, note, reminder', birthday: 'Place, note, reminder' },
  repeats: 'Repeats',
  people: 'Who',
  addPeople: 'Add people',
  place: 'Place',
  note: 'Note',
  noteHint: 'Anything to bring or remember?',
  reminder: 'Reminder',
  noReminder: 'No reminder',
  reminderAt(minutes: number, allDay: boolean, wording: Wording): string {
    if (!allDay) return minutes === 0 ? 'At the start' : before(minutes);
    const at = minutesOf(ALL_DAY_START) - minutes;
    const days = -Math.floor(at / DAY_MINUTES);
    const day = days === 0 ? 'On the day' : days === 1 ? 'The day before' : before(days * DAY_MINUTES);
    return `${day} at ${wording.time(timeOf(at + days * DAY_MINUTES))}`;
  },
  pin: 'Pin to Home',
  pinDetail: 'Keeps its countdown on Home, however far off',
  schoolHoliday: 'School holiday',
  schoolHolidayDetail: 'Clubs and chores can skip these days',
  skipsHolidays: 'Skip school holidays',
  skipsHolidaysDetail: 'Leaves out days marked as a school holiday',
  deleteEvent: { event: 'Delete event', birthday: 'Delete birthday' },
  confirmDelete: (title: string): string => `Delete “${title}”?`,
  everyYear: 'It goes from every year.',
  confirmChange: (title: string): string => `Change “${title}”?`,
  scopes: { one: 'Only this one', later: 'This and later ones', all: 'All of them' },
  scopeDetail: (scope: Scope, day: string): string =>
    ({ one: day, later: `From ${day}`, all: 'The whole series, past ones too' })[scope],
  changed: (day: string): string => `Changed only the one on ${day}.`,
  deedName: (title: string, scope: Scope, day: string): string =>
    ({ one: `${title} on ${day}`, later: `${title} from ${day}`, all: title })[scope],
  problem: (problem: EventProblem): string =>
    problem.code === 'empty' || problem.code === 'tooLong'
      ? words.textProblem(problem, 'a title')
      : PROBLEMS[problem.code],
};
