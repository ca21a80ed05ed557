import { twoDigits } from './dates';
import type { Timer } from './records/timers';

export const MOST_TIMERS = 3;
const LONGEST_TIMER_SEC = 35_999;
export const TIMER_LABEL_LIMIT = 30;
export const PRESET_MINUTES = [1, 3, 5, 10, 15] as const;

export type Running = Timer & { readonly endsAt: number };

/** A restored record can be "idle", or "running" with no end. Both count as paused. */
export const isRunning = (timer: Timer): timer is Running => timer.state === 'running' && timer.endsAt !== null;

export const isRinging = (timer: Timer): boolean => timer.state === 'ringing';

export const isPaused = (timer: Timer): boolean => !isRunning(timer) && !isRinging(timer);

/** While a timer runs, `remainingSec` is what was left when it last set off. */
export const running = (timer: Timer, seconds: number, now: number): Timer => ({
  ...timer,
  state: 'running',
  remainingSec: seconds,
  endsAt: now + seconds * 1000,
});

/** To the nearest second, and zero only once the time is up. */
export function secondsLeft(timer: Timer, now: number): number {
  if (!isRunning(timer)) return isRinging(timer) ? 0 : timer.remainingSec;
  return timer.endsAt <= now ? 0 : Math.max(1, Math.round((timer.endsAt - now) / 1000));
}

export const secondsSinceEnd = (timer: Timer, now: number): number =>
  Math.max(0, Math.floor((now - (timer.endsAt ?? now)) / 1000));

const OVER_SEC = 60;

/** A timer in a backup or in Recently deleted whose moment has gone. It stays out, or it would ring for nothing. */
export const isOver = (timer: Timer, now: number): boolean =>
  !isPaused(timer) && secondsSinceEnd(timer, now) > OVER_SEC;

/** From 1 at the start to 0 at the end. */
export const shareLeft = (timer: Timer, now: number): number =>
  Math.min(1, secondsLeft(timer, now) / Math.max(timer.durationSec, timer.remainingSec));

/** Two clocks read one after the other never agree exactly. A smaller difference is not a jump. */
export const JUMP_MS = 2000;

/** What a timer has become by `now`, given that the clock was moved by `jump` ms. The same object if nothing changed. */
export function caughtUp(timer: Timer, now: number, jump: number): Timer {
  const moved = jump !== 0 && timer.endsAt !== null ? { ...timer, endsAt: timer.endsAt + jump } : timer;
  if (!isRunning(moved)) return moved;
  if (moved.endsAt <= now) return { ...moved, state: 'ringing', remainingSec: 0 };
  // More left than it set off with: the clock was put back while the app was closed.
  const overlong = moved.endsAt - now > moved.remainingSec * 1000 + JUMP_MS;
  return overlong ? running(moved, moved.remainingSec, now) : moved;
}

export const splitSeconds = (total: number): [hours: number, minutes: number, seconds: number] => [
  Math.floor(total / 3600),
  Math.floor(total / 60) % 60,
  total % 60,
];

/** "4:05", "1:04:05". */
export function timerDigits(total: number): string {
  const [hours, minutes, seconds] = splitSeconds(total);
  return `${hours > 0 ? `${hours}:${twoDigits(minutes)}` : minutes}:${twoDigits(seconds)}`;
}

/** Keys fill H MM SS from the right, as on a microwave. */
export function typedParts(keys: string): [hours: string, minutes: string, seconds: string] {
  const padded = keys.padStart(5, '0');
  return [padded.slice(0, 1), padded.slice(1, 3), padded.slice(3)];
}

/** Minutes and seconds may pass 59, so 9000 is an hour and a half. */
export const typedSeconds = (keys: string): number => typedParts(keys).reduce((sum, part) => sum * 60 + +part, 0);

export type TimerProblem = { code: 'tooMany' | 'noTime' | 'tooMuchTime' | 'longLabel' };

export function checkLength(seconds: number): TimerProblem | null {
  if (!Number.isInteger(seconds) || seconds < 1) return { code: 'noTime' };
  return seconds > LONGEST_TIMER_SEC ? { code: 'tooMuchTime' } : null;
}
