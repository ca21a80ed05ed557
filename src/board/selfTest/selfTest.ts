import { action, makeObservable, observableRef } from 'mobx';
import { version } from '../../../package.json';
import { words } from '../../i18n/en/common';
import { selfTestWords as say } from '../../i18n/en/selfTest';
import type { Board } from '../board';
import { PROBE, STEPS, type Finding, type StepName } from './steps';

export type Result = Finding | { readonly state: 'untried' | 'running'; readonly note?: undefined };

export const STEP_NAMES = Object.keys(STEPS) as StepName[];

/** "Check this tablet". Results last until the app closes, since some steps leave the page or lock the screen. */
export class SelfTest {
  private results: Partial<Record<StepName, Result>> = {};

  constructor(private readonly board: Board) {
    makeObservable<SelfTest, 'results' | 'set'>(this, { results: observableRef, set: action });
  }

  result(step: StepName): Result {
    return this.results[step] ?? { state: 'untried' };
  }

  async run(step: StepName): Promise<Result> {
    if (this.result(step).state === 'running') return this.result(step);
    this.set(step, { state: 'running' });
    const finding = await this.board.presence
      .during(() => STEPS[step](this.board))
      .catch((error: unknown): Finding => ({ state: 'failed', note: String(error).slice(0, 300) }));
    this.set(step, finding);
    return finding;
  }

  async answer(step: StepName, worked: boolean): Promise<void> {
    this.set(step, { state: worked ? 'passed' : 'failed', note: this.result(step).note });
    if (step === 'notification') await this.board.use('notifications', (notifications) => notifications.cancel(PROBE));
  }

  report(): string {
    const { system } = this.board;
    const { device, errors } = system.describe();
    const line = (step: StepName): string => {
      const { state, note } = this.result(step);
      return `${say.steps[step].title}: ${say.states[state]}${note ? `. ${note}` : ''}`;
    };
    return [
      `${words.appName} ${version}`,
      device,
      `${system.locale()}, ${system.zone()}`,
      '',
      ...STEP_NAMES.map(line),
      ...(errors.length > 0 ? ['', say.errors, ...errors] : []),
    ].join('\n');
  }

  async hand(how: 'copy' | 'text'): Promise<void> {
    const { board } = this;
    const outcome = await board.use('share', (share) => share[how](this.report()));
    if (outcome === 'copied') board.notices.say(say.copied);
    if (outcome === 'unsupported') board.notices.warn(say.byHand);
  }

  private set(step: StepName, result: Result): void {
    this.results = { ...this.results, [step]: result };
  }
}
