import { count } from './common';

export const lockWords = {
  title: 'Child lock',
  on: 'On',
  off: 'Off',
  toggle: 'Ask for a PIN',
  toggleDetail: 'Keeps small fingers away from what matters',
  guarded: 'Needs the PIN',
  guardedThings: ['Settings', 'Deleting anything', '“Clear done” and resets'],
  open: 'Open to everyone',
  openThings: ['Adding and ticking', 'Timers', 'Undo'],
  howLong: (minutes: number): string =>
    `The PIN opens the lock for ${count(minutes, 'minute')}, or until the slide show starts. Settings asks again once you pause.`,
  ifForgotten: 'If you forget it, “Forgot PIN” turns the lock off after 24 hours. Nothing is erased.',
  change: 'Change PIN',
  lockNow: 'Lock now',
  choose: 'Choose a PIN',
  again: 'Enter it again',
  mismatch: 'Those did not match. Start again.',
  chosen: 'The PIN is set.',
  enter: 'Enter the PIN',
  entered: (digits: number, length: number): string => `${digits} of ${length} digits entered`,
  wrong: 'That is not the PIN.',
  wait: (seconds: number): string =>
    `Too many tries. Wait ${seconds > 60 ? count(Math.ceil(seconds / 60), 'minute') : count(seconds, 'second')}.`,
  forgot: 'Forgot PIN',
  forgotTitle: 'Turn the lock off in 24 hours?',
  forgotDetail:
    'A countdown shows on Home and runs while the board is on. Entering the PIN cancels it. Nothing is erased.',
  startCountdown: 'Start countdown',
  countdown: (minutes: number): string =>
    `The child lock turns off in ${minutes >= 60 ? count(Math.round(minutes / 60), 'hour') : count(minutes, 'minute')}`,
  keep: 'Enter the PIN to keep it on',
  turnedOff: 'The child lock is now off. Choose a new PIN in Settings.',

  wipe: 'Wipe the screen',
  wipeDetail: (seconds: number): string => `Ignores touches for ${count(seconds, 'second')}`,
  wiping: 'Wipe away',
  wipingDetail: 'Touches do nothing until this reaches zero.',
};
