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
  /** False when that page is open already. */
  open(place: Place): boolean;
  /** False when there is nothing to go back to but Home. */
  pop(): boolean;
}

export const Navigator = loadable(async () => (await import('./Navigator')).Navigator);

/** Home lies outside React Navigation, so that it can draw before that library loads. This joins the two. */
export class Router implements Go {
  /** Where the family went from Home; null while they are there. */
  entry: Place | null = null;
  stack: Stack | null = null;
  /** For each page opened over another: how many unsaved forms lie under it. Going back loses none of those. */
  private draftsUnder: number[] = [];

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

  readonly back = (): void => this.leaving(this.done, this.draftsUnder.at(-1));

  readonly done = (): void => {
    this.draftsUnder.pop();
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
    if (isTab(place.route)) this.leaving(() => this.show(place));
    else this.show(place);
  }

  private show(place: Place): void {
    const { drafts } = this.board.presence;
    if (!this.entry || !this.stack) this.enter(place);
    else if (this.stack.open(place)) this.draftsUnder = isTab(place.route) ? [] : [...this.draftsUnder, drafts];
  }

  private leaving(leave: () => void, staying = 0): void {
    if (this.board.presence.drafts <= staying) return leave();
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
    this.draftsUnder = [];
  }
}
