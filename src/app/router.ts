import { action, makeObservable, observableRef, reaction } from 'mobx';
import type { Board } from '../board/board';
import { Lock } from '../board/safety/lock';
import { shellWords as say } from '../i18n/en/shell';
import { loadable } from '../ui/loadable';
import type { Go, RouteName, Routes } from '../ui/navigation';
import { GUARDED, SCREENS, isTab } from './routes';

export interface Place {
  readonly route: RouteName;
  readonly params: object;
}

/** The mounted navigator. */
export interface Stack {
  open(place: Place): void;
  /** False when there is nothing to go back to but Home. */
  pop(): boolean;
}

export const Navigator = loadable(async () => (await import('./Navigator')).Navigator);

/** Home lies outside React Navigation, so that it can draw before that library loads. This joins the two. */
export class Router implements Go {
  /** Where the family went from Home; null while they are there. */
  entry: Place | null = null;
  stack: Stack | null = null;

  constructor(private readonly board: Board) {
    makeObservable<Router, 'enter'>(this, { entry: observableRef, enter: action });
    const { presence } = board;
    board.onClose(
      reaction(
        () => presence.idle && presence.drafts === 0,
        (unattended) => unattended && this.enter(null),
      ),
    );
  }

  readonly to = <R extends RouteName>(route: R, params?: Routes[R]): void =>
    void this.open({ route, params: params ?? {} });

  readonly back = (): void => this.leaving(this.done);

  readonly done = (): void => {
    if (!this.stack?.pop()) this.enter(null);
  };

  readonly home = (): void => this.leaving(() => this.enter(null));

  /** After a crash. */
  recover(redraw: () => void): void {
    this.enter(null);
    this.board.notices.clear();
    redraw();
  }

  private async open(place: Place): Promise<void> {
    if (GUARDED.has(place.route) && !(await this.board.get(Lock).allow())) return;
    try {
      await Promise.all([Navigator.load(), SCREENS[place.route].load()]);
    } catch {
      this.board.notices.warn(say.screenNotLoaded);
      return;
    }
    const show = (): void => (this.entry && this.stack ? this.stack.open(place) : this.enter(place));
    if (isTab(place.route)) this.leaving(show);
    else show();
  }

  private leaving(leave: () => void): void {
    if (this.board.presence.drafts === 0) return leave();
    void this.board.notices
      .confirm({
        title: say.discardTitle,
        detail: say.discardDetail,
        confirm: say.discard,
        cancel: say.keepEditing,
        danger: true,
      })
      .then((confirmed) => confirmed && leave());
  }

  private enter(place: Place | null): void {
    this.entry = place;
  }
}
