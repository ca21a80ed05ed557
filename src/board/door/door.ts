import { action, makeObservable, observableRef, reaction } from 'mobx';
import type { CameraProblem } from '../../device/camera/types';
import { look, type Cells, type Reading, type Watch } from '../../domain/door/detector';
import { doorWords as say } from '../../i18n/en/door';
import type { Board } from '../board';
import { Show } from '../slideshow/show';

export class Door {
  reading: Reading | null = null;
  /** Whether the test indicator is open. */
  testing = false;
  /** Why the camera last gave up. A notice is gone before anyone who was out comes home. */
  problem: CameraProblem | null = null;
  private watch: Watch | null = null;
  private running = false;
  private queue: Promise<unknown> = Promise.resolve();

  constructor(private readonly board: Board) {
    makeObservable<Door, 'judge' | 'note'>(this, {
      reading: observableRef,
      testing: observableRef,
      problem: observableRef,
      note: action,
      test: action,
      judge: action,
    });
  }

  /** Keeps the camera on exactly while it is wanted. */
  follow(): void {
    const { board } = this;
    const wanted = (): boolean =>
      board.clock.foreground && (board.presence.idle ? board.preferences.settings.doorTriggerOn : this.testing);
    board.onClose(
      reaction(wanted, () => void this.inTurn<unknown>(() => (wanted() ? this.start() : this.stop())), {
        fireImmediately: true,
      }),
    );
  }

  test(testing: boolean): void {
    this.testing = testing;
    this.reading = null;
  }

  /** Turning it on tries the camera first, so that the question is asked while someone is there to answer. */
  async turn(on: boolean): Promise<void> {
    const works = on && (await this.inTurn(() => this.start().finally(() => this.stop())));
    await this.board.preferences.change({ doorTriggerOn: works });
  }

  private inTurn<T>(job: () => Promise<T>): Promise<T> {
    return (this.queue = this.queue.then(job)) as Promise<T>;
  }

  private async start(): Promise<boolean> {
    if (this.running) return true;
    this.running = true;
    this.watch = null;
    this.note(null);
    const watcher = {
      onSample: (cells: Cells) => this.judge(cells),
      onReexpose: () => void (this.watch = null),
      onLost: (problem: CameraProblem) => this.giveUp(problem),
    };
    const outcome = await this.board.use('camera', (camera) => camera.start(watcher, !this.board.presence.idle));
    if (outcome !== 'started') this.giveUp(outcome);
    return outcome === 'started';
  }

  private async stop(): Promise<void> {
    if (!this.running) return;
    this.running = false;
    // A camera that cannot be stopped has already been reported as failing.
    await this.board
      .capability('camera')
      .then((camera) => camera.stop())
      .catch(() => {});
  }

  private giveUp(problem: CameraProblem | 'failed'): void {
    if (problem !== 'failed') this.board.notices.warn(say.problems[problem]);
    this.note(problem === 'failed' ? 'stopped' : problem);
    void this.board.preferences.change({ doorTriggerOn: false });
    void this.inTurn(() => this.stop());
  }

  private note(problem: CameraProblem | null): void {
    this.problem = problem;
  }

  private judge(cells: Cells): void {
    const { preferences, presence, system } = this.board;
    const { doorSensitivity: sensitivity, doorWakesOnChange: wakesOnChange } = preferences.settings;
    const tuning = { sensitivity, wakesOnChange, slideChanging: presence.idle && this.board.get(Show).changing };
    ({ watch: this.watch, reading: this.reading } = look(this.watch, cells, system.monotonic(), tuning));
    if (this.reading?.triggered && presence.idle) presence.wake();
  }
}
