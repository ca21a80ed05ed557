import { makeObservable, observableRef, reaction, runInAction } from 'mobx';
import type { Screen } from '../../device/screen/types';
import { screenWords as say } from '../../i18n/en/screen';
import type { Board } from '../board';

/** Keeps the screen awake and filled. */
export class Display {
  /** How the last attempt to follow "Keep screen awake" went. */
  awake: Awaited<ReturnType<Screen['keepAwake']>> | 'failed' = 'done';
  fullScreen: ReturnType<Screen['fullScreen']> = 'unavailable';

  constructor(private readonly board: Board) {
    makeObservable(this, { awake: observableRef, fullScreen: observableRef });
  }

  start(): void {
    const { board } = this;
    const onScreen = (apply: () => unknown, read: () => unknown = () => true): void =>
      board.onClose(
        reaction(
          () => (board.clock.foreground ? read() : null),
          (value) => value !== null && apply(),
          { fireImmediately: true },
        ),
      );
    onScreen(() => this.hideBars());
    onScreen(
      () => this.followSetting(),
      () => board.preferences.settings.keepAwake,
    );
  }

  /** For a browser, which needs a tap. */
  async fill(): Promise<void> {
    const { board } = this;
    if ((await board.use('screen', (screen) => screen.fillScreen())) === 'refused')
      board.notices.warn(say.fullScreenRefused);
  }

  private hideBars(): Promise<unknown> {
    return this.board.use('screen', async (screen) => {
      runInAction(() => (this.fullScreen = screen.fullScreen()));
      if (this.fullScreen === 'automatic') await screen.fillScreen();
    });
  }

  private async followSetting(): Promise<void> {
    const { board } = this;
    const result = await board.use('screen', (screen) => screen.keepAwake(board.preferences.settings.keepAwake));
    runInAction(() => (this.awake = result));
  }
}
