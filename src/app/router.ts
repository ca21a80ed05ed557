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

interface Step {
  readonly route: RouteName;
  readonly draftsUnder: number;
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
  /** The open places, from the bottom, with how many unsaved forms lie under each. Going back loses none of those. */
  private trail: readonly Step[] = [];

  constructor(private readonly board: Board) {
    makeObservable<Router, 'enter' | 'follow'>(this, { entry: observableRef, enter: action, follow: action });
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

  readonly back = (): void => this.leaving(this.done, this.trail.at(-1)?.draftsUnder);

  readonly done = (): void => {
    this.follow(this.trail.slice(0, -1));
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
    const { route } = place;
    const draftsUnder = this.board.presence.drafts;
    if (!this.entry || !this.stack) this.enter(place);
    else if (this.stack.open(place))
      this.follow(isTab(route) ? [{ route, draftsUnder: 0 }] : [...this.trail, { route, draftsUnder }]);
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
    this.follow(place ? [{ route: place.route, draftsUnder: 0 }] : []);
  }

  /** Also tells the child lock how to leave the guarded places for whatever lies under them. */
  private follow(trail: readonly Step[]): void {
    this.trail = trail;
    const first = trail.findIndex(({ route }) => GUARDED.has(route));
    const leave = (): void => (first === 0 ? this.enter(null) : trail.slice(first).forEach(this.done));
    this.board.get(Lock).leavePage = first < 0 ? null : () => this.leaving(leave, trail[first]?.draftsUnder);
  }
}
