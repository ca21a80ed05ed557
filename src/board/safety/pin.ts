import { LOCK_ID, type ChildLock } from '../../domain/records/safety';
import { FORGOTTEN_MS, afterWrongTry, isPin, lockFor, opens } from '../../domain/safety/pin';
import { NOT_SAVED, type Board, type Outcome } from '../board';
import { Lock } from './lock';
import { SeenTime } from './seenTime';

/** The child lock's commands. */
export class Pin {
  private readonly lock: Lock;
  private readonly seen: SeenTime;
  /** Wrong tries that storage had no room for. They slow the next try all the same. */
  private unsaved: ChildLock | null = null;

  constructor(private readonly board: Board) {
    this.lock = board.get(Lock);
    this.seen = board.get(SeenTime);
  }

  /** How long until the next try is heard. */
  waitSeconds(): number {
    return Math.max(0, Math.ceil((((this.unsaved ?? this.lock.record)?.waitUntil ?? 0) - this.seen.now()) / 1000));
  }

  /** Turns the lock on, or changes its PIN. */
  async choose(pin: string): Promise<Outcome<{ code: 'notAPin' }>> {
    if (!isPin(pin)) return { ok: false, problem: { code: 'notAPin' } };
    if (!(await this.lock.allow())) return { ok: false, problem: NOT_SAVED };
    const record = lockFor(pin);
    const outcome = await this.board.commit<never>((writes) => writes.put('childLock', record));
    if (outcome.ok) this.lock.answer(true);
    return outcome;
  }

  async turnOff(): Promise<Outcome> {
    if (!(await this.lock.allow())) return { ok: false, problem: NOT_SAVED };
    return this.board.commit<never>((writes) => writes.remove('childLock', LOCK_ID));
  }

  /** The right PIN also ends a "Forgot PIN" countdown. It works on full storage too, so that room can be made. */
  async enter(pin: string): Promise<'right' | 'wrong' | 'wait'> {
    const { record } = this.lock;
    if (this.waitSeconds() > 0) return 'wait';
    if (record && !opens(record, pin)) {
      const { ok } = await this.update(afterWrongTry);
      this.unsaved = ok ? null : afterWrongTry(this.unsaved ?? record, this.seen.now());
      return 'wrong';
    }
    this.unsaved = null;
    if (record && (record.failures > 0 || record.opensAt !== null))
      await this.update((lock) => ({ ...lock, failures: 0, waitUntil: 0, opensAt: null }));
    this.lock.answer(true);
    return 'right';
  }

  /** Starts the countdown after which the lock turns itself off. */
  async forgot(): Promise<Outcome> {
    const outcome = await this.update((lock, seenMs) => ({ ...lock, opensAt: lock.opensAt ?? seenMs + FORGOTTEN_MS }));
    if (outcome.ok) this.lock.answer(false);
    return outcome;
  }

  private update(change: (lock: ChildLock, seenMs: number) => ChildLock): Promise<Outcome> {
    return this.board.commit<never>((writes) => {
      const { record } = this.lock;
      if (record) writes.put('childLock', change(record, this.seen.stamp(writes)));
    });
  }
}
