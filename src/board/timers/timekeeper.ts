import { reaction } from 'mobx';
import type { Timer } from '../../domain/records/timers';
import { JUMP_MS, caughtUp, isRunning } from '../../domain/timers';
import type { Board } from '../board';
import { Timers } from './timers';

/** Rings each timer when it is due, and keeps its length when someone sets the clock. */
export function keepTime(board: Board): void {
  const { clock, system } = board;
  const timers = board.get(Timers);
  /** How far the wall clock was ahead of the monotonic one when each version of a timer was last looked at. */
  const leads = new WeakMap<Timer, number>();
  let wasOnScreen = system.isForeground();

  function review(): void {
    const now = system.now();
    const lead = now - system.monotonic();
    // The monotonic clock stops in sleep, which then looks like a jump forwards. A tablet app is always sent to the
    // background before sleep and a web page is not, so only the app can rule sleep out. In doubt, time has passed.
    const awake = system.platform !== 'web' && wasOnScreen && system.isForeground();
    wasOnScreen = system.isForeground();
    for (const timer of timers.all) {
      const moved = Math.round(lead - (leads.get(timer) ?? lead));
      const next = caughtUp(timer, now, moved < -JUMP_MS || (awake && moved > JUMP_MS) ? moved : 0);
      leads.set(next, lead);
      if (next !== timer) timers.assume(timer.id, next);
    }
  }

  // Seconds tick on the clock's beat, and browsers slow a repeating timeout in a hidden tab. The end gets its own.
  let timeout: ReturnType<typeof setTimeout> | undefined;
  function aimAt(end: number): void {
    clearTimeout(timeout);
    if (end !== Infinity) timeout = setTimeout(review, Math.max(0, end - system.now()));
  }

  [
    reaction(() => [timers.all, clock.foreground, timers.all.some(isRunning) && clock.second], review, {
      fireImmediately: true,
    }),
    reaction(() => Math.min(...timers.all.filter(isRunning).map((timer) => timer.endsAt)), aimAt, {
      fireImmediately: true,
    }),
    reaction(
      () => timers.unsaved.size > 0 && [clock.minute, ...timers.unsaved.values()],
      (waiting) => waiting && void timers.save(),
      { fireImmediately: true },
    ),
    () => clearTimeout(timeout),
  ].forEach((stop) => board.onClose(stop));
}
