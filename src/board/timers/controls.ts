import { newId } from '../../domain/ids';
import type { Timer } from '../../domain/records/timers';
import { isLongerThan, oneLine } from '../../domain/text';
import {
  MOST_TIMERS,
  TIMER_LABEL_LIMIT,
  checkLength,
  isPaused,
  isRunning,
  running,
  secondsLeft,
  type TimerProblem,
} from '../../domain/timers';
import { timerWords as say } from '../../i18n/en/timers';
import { timerName } from '../../i18n/en/timerTile';
import type { Board, Outcome } from '../board';
import { Hearing } from './hearing';
import { Timers } from './timers';

const MINUTE_SEC = 60;
/** How long an answered alarm waits to be stored before it stops anyway. */
const PATIENCE_MS = 250;

type Result = Promise<Outcome<TimerProblem>>;

const checkLabel = (label: string): TimerProblem | null =>
  isLongerThan(oneLine(label), TIMER_LABEL_LIMIT) ? { code: 'longLabel' } : null;

export class TimerControls {
  private readonly timers: Timers;

  constructor(private readonly board: Board) {
    this.timers = board.get(Timers);
  }

  async start(seconds: number, label = ''): Result {
    const { board, timers } = this;
    const outcome = await board.commit<TimerProblem>((writes) => {
      const problem = checkLength(seconds) ?? checkLabel(label) ?? this.checkRoom();
      if (problem) return problem;
      const now = board.clock.now();
      writes.put('timers', {
        id: newId(),
        label: oneLine(label) || null,
        durationSec: seconds,
        remainingSec: seconds,
        endsAt: now + seconds * 1000,
        state: 'running',
        createdAt: Math.max(now, (timers.all.at(-1)?.createdAt ?? 0) + 1),
      });
    });
    if (outcome.ok) void board.get(Hearing).prepare();
    return outcome;
  }

  checkRoom(): TimerProblem | null {
    return this.timers.all.length >= MOST_TIMERS ? { code: 'tooMany' } : null;
  }

  pause(id: string): Result {
    return this.change(id, (timer, now) => {
      const remainingSec = secondsLeft(timer, now);
      return remainingSec > 0 ? { ...timer, state: 'paused', endsAt: null, remainingSec } : timer;
    });
  }

  resume(id: string): Result {
    return this.change(id, (timer, now) => (isPaused(timer) ? running(timer, timer.remainingSec, now) : timer));
  }

  addMinute(id: string): Result {
    return this.change(id, (timer, now) => {
      const remainingSec = secondsLeft(timer, now) + MINUTE_SEC;
      const problem = checkLength(remainingSec);
      if (problem) return problem;
      if (remainingSec === MINUTE_SEC) return running(timer, MINUTE_SEC, now);
      return { ...timer, remainingSec, endsAt: isRunning(timer) ? timer.endsAt + MINUTE_SEC * 1000 : null };
    });
  }

  relabel(id: string, label: string): Result {
    return this.change(id, (timer) => checkLabel(label) ?? { ...timer, label: oneLine(label) || null });
  }

  /** Timers stay open under the child lock and have no place in Recently deleted, so this offers its own Undo. */
  async cancel(id: string): Result {
    const timer = this.timers.get(id);
    const outcome = await this.board.commit<TimerProblem>((writes) => writes.remove('timers', id));
    if (outcome.ok && timer)
      this.board.notices.say(say.cancelled(timerName(timer)), { label: say.undo, run: () => this.putBack(timer) });
    return outcome;
  }

  dismiss(id: string): Promise<void> {
    return this.answer(id, () => null);
  }

  /** Rings again in a minute. */
  snooze(id: string): Promise<void> {
    return this.answer(id, (timer) => running(timer, MINUTE_SEC, this.board.clock.now()));
  }

  private async putBack(timer: Timer): Promise<void> {
    const outcome = await this.board.commit<TimerProblem>((writes) => this.checkRoom() ?? writes.put('timers', timer));
    if (!outcome.ok && outcome.problem.code === 'tooMany') this.board.notices.warn(say.problems.tooMany);
  }

  private change(id: string, next: (timer: Timer, now: number) => Timer | TimerProblem): Result {
    return this.board.commit<TimerProblem>((writes) => {
      const timer = this.timers.get(id);
      const result = timer && next(timer, this.board.clock.now());
      return result && ('code' in result ? result : writes.put('timers', result));
    });
  }

  /** Stops an alarm, whether storage works, fails or hangs. */
  private async answer(id: string, after: (timer: Timer) => Timer | null): Promise<void> {
    const timer = this.timers.ringing.find((ringing) => ringing.id === id);
    if (!timer) return;
    const next = after(timer);
    const stop = (): void => {
      if (this.timers.ringing.some((ringing) => ringing.id === id)) this.timers.assume(id, next);
    };
    const patience = setTimeout(stop, PATIENCE_MS);
    await this.board.data
      .commit((writes) => (next ? writes.put('timers', next) : writes.remove('timers', id)))
      .catch(stop);
    clearTimeout(patience);
  }
}
