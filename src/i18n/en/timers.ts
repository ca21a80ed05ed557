import { MOST_TIMERS, TIMER_LABEL_LIMIT, type TimerProblem } from '../../domain/timers';
import { count, words } from './common';
import { screenWords } from './screen';

function ago(seconds: number): string {
  if (seconds < 60) return count(seconds, 'second');
  if (seconds < 3600) return count(Math.floor(seconds / 60), 'minute');
  return seconds < 172_800 ? count(Math.floor(seconds / 3600), 'hour') : count(Math.floor(seconds / 86_400), 'day');
}

export const timerWords = {
  preset: (minutes: number): string => `${minutes} min`,
  minutesUnit: 'min',
  units: ['h', 'm', 's'],
  typed: (hours: number, minutes: number, seconds: number): string =>
    `${count(hours, 'hour')}, ${count(minutes, 'minute')}, ${count(seconds, 'second')}`,
  custom: 'Custom',
  customTitle: 'Custom timer',
  customHint: 'Type 130 for 1 min 30 s, or 2000 for 20 min.',
  start: 'Start',
  label: 'Label (optional)',
  labelHint: 'What is it for?',
  labelTitle: 'Label this timer',
  relabel: (name: string): string => `${name}: change label`,
  none: 'No timers running',
  noneHint: 'Tap a time to start one. Three can run at once.',
  pause: 'Pause',
  resume: 'Resume',
  addMinute: '+1 min',
  /** A button's full name, where several timers each have that button. */
  actOn: (action: string, name: string): string => `${action} ${name}`,
  ringsAt: (time: string): string => `Rings at ${time}`,
  cancelled: (name: string): string => `Cancelled “${name}”`,
  undo: 'Undo',
  timeIsUp: 'Time’s up',
  finished: (seconds: number): string => (seconds < 5 ? 'Just finished' : `Finished ${ago(seconds)} ago`),
  problems: {
    tooMany: `Only ${MOST_TIMERS} timers can run at once. Cancel one first.`,
    noTime: 'Enter a time.',
    tooMuchTime: 'The longest timer is 9 h 59 min 59 s.',
    longLabel: words.textProblem({ code: 'tooLong', limit: TIMER_LABEL_LIMIT }, 'a label'),
  } satisfies Record<TimerProblem['code'], string>,
  risks: {
    noSound: 'Sound is not working, so timers show without ringing. Restart the app to try again.',
    blocked: 'This browser will not ring until the board has been tapped.',
    muted: 'The volume is off, so timers will not be heard. Turn it up.',
    noAlerts: 'Notifications are not working, so timers will not ring while the screen is locked.',
    unasked: 'Timers will not ring while the screen is locked until you allow notifications.',
    denied: 'Notifications are off, so timers will not ring while the screen is locked.',
    inexact: 'Timers may ring late while the screen is locked. Allow “Alarms & reminders” for this app.',
    silent: 'Notification sounds are off, so timers will not be heard while the screen is locked.',
    browser: 'In a browser, timers will not ring while the screen is locked. Keep this page on screen.',
  },
  fixes: {
    testSound: 'Test sound',
    allowAlerts: 'Allow notifications',
    openSettings: words.openSettings,
    keepAwake: screenWords.keepAwake,
  },
  lockedNote: 'While the screen is locked, silent mode and Do Not Disturb can mute a timer.',
  testSoundDetail: 'Plays the timer’s alarm once.',
  testSoundPlayed: 'The alarm is playing. If it is too quiet, turn the volume up now.',
};
