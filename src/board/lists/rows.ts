import { action, makeObservable, observableRef } from 'mobx';
import { DOUBLE_TAP_MS } from '../../domain/dates';
import type { ListItem, ListName } from '../../domain/records/lists';
import { listWords as say } from '../../i18n/en/lists';
import type { Board } from '../board';
import { Aisles } from './aisles';
import { ListContents } from './contents';

/** An item, or the heading of those under it. */
export type ListRow = ListItem | string;

/** The order in which a list is shown. */
export class Rows {
  /** For rows ticked a moment ago: whether each still sits among the done ones. */
  private held: ReadonlyMap<string, boolean> = new Map();
  private timeout: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly board: Board) {
    makeObservable<Rows, 'held' | 'hold'>(this, { held: observableRef, hold: action });
    board.onClose(() => clearTimeout(this.timeout));
  }

  /** Open items, by aisle if the family wants that, and then done ones. */
  of(list: ListName): ListRow[] {
    const items = this.board.get(ListContents)[list];
    const sunk = (item: ListItem): boolean => this.held.get(item.id) ?? item.done;
    const [open, done] = [items.filter((item) => !sunk(item)), items.filter(sunk)];
    const groups = this.board.get(Aisles).grouped(list, open);
    const rows = groups.flatMap(({ heading, items }): ListRow[] =>
      heading === null ? [...items] : [heading, ...items],
    );
    return [...rows, ...(done.length > 0 && typeof rows[0] === 'string' ? [say.doneHeading] : []), ...done];
  }

  /** Keeps a row where it is while `job` ticks it, and for a moment afterwards. */
  async holding<T>(id: string, done: boolean, job: () => Promise<T>): Promise<T> {
    clearTimeout(this.timeout);
    this.hold(new Map([[id, done], ...this.held]));
    const result = await job();
    clearTimeout(this.timeout);
    // Rows hold their places for a moment, so that a double tap cannot tick a neighbour.
    this.timeout = setTimeout(() => this.hold(new Map()), DOUBLE_TAP_MS);
    return result;
  }

  private hold(held: ReadonlyMap<string, boolean>): void {
    this.held = held;
  }
}
