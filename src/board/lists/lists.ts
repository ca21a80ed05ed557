import { action, makeObservable, observableRef } from 'mobx';
import { LIST_LIMITS, added, openMatch, withMore, type ListProblem } from '../../domain/lists/items';
import type { ListItem, ListName } from '../../domain/records/lists';
import { checkText, oneLine } from '../../domain/text';
import { listWords as say } from '../../i18n/en/lists';
import type { Board, Outcome, Writes } from '../board';
import { Bin } from '../safety/bin';
import { ListContents } from './contents';

/** Rows hold their places this long after a tick, so that a double tap cannot tick a neighbour. */
const SETTLE_MS = 600;

export class Lists {
  /** For rows ticked a moment ago: whether each still sits among the done ones. */
  private held: ReadonlyMap<string, boolean> = new Map();
  private timeout: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly board: Board) {
    makeObservable<Lists, 'held' | 'hold'>(this, { held: observableRef, hold: action });
    board.onClose(() => clearTimeout(this.timeout));
  }

  /** Open items, then done ones. */
  rows(list: ListName): ListItem[] {
    const items = this.items(list);
    const sunk = (item: ListItem): boolean => this.held.get(item.id) ?? item.done;
    return [...items.filter((item) => !sunk(item)), ...items.filter(sunk)];
  }

  add(list: ListName, typed: string): Promise<Outcome<ListProblem>> {
    return this.board.commit<ListProblem>((writes) => {
      const result = added(this.items(list), list, typed, this.board.clock.now());
      return 'code' in result ? result : writes.put('listItems', result);
    });
  }

  /** Sets the opposite of what the row showed, so that both taps of a quick double tap agree. */
  async tick({ id, done }: ListItem): Promise<Outcome> {
    clearTimeout(this.timeout);
    this.hold(new Map([[id, done], ...this.held]));
    const doneAt = done ? null : this.board.clock.now();
    const outcome = await this.update(id, (item) => ({ ...item, done: !done, doneAt }));
    clearTimeout(this.timeout);
    this.timeout = setTimeout(() => this.hold(new Map()), SETTLE_MS);
    return outcome;
  }

  changeQuantity(id: string, more: number): Promise<Outcome> {
    return this.update(id, (item) => withMore(item, more));
  }

  async rename(id: string, typed: string): Promise<Outcome<ListProblem>> {
    const text = oneLine(typed);
    const problem = checkText(text, LIST_LIMITS.text);
    return problem ? { ok: false, problem } : this.update(id, (item) => ({ ...item, text }));
  }

  remove(item: ListItem): Promise<Outcome> {
    return this.board
      .get(Bin)
      .discard<never>({ name: item.text, table: 'listItems' }, (writes) => writes.remove('listItems', item.id));
  }

  clearDone(list: ListName): Promise<Outcome> {
    const done = (): ListItem[] => this.items(list).filter((item) => item.done);
    const name = say.doneItems(done().length, list);
    return this.board
      .get(Bin)
      .discard<never>({ name, table: 'listItems', message: say.cleared(name) }, (writes) =>
        done().forEach(({ id }) => writes.remove('listItems', id)),
      );
  }

  private items(list: ListName): ListItem[] {
    return this.board.get(ListContents)[list];
  }

  private hold(held: ReadonlyMap<string, boolean>): void {
    this.held = held;
  }

  /** An item that is reopened or renamed onto another open one joins it. */
  private update(id: string, change: (item: ListItem) => ListItem): Promise<Outcome> {
    return this.board.commit<never>((writes: Writes) => {
      const old = this.board.records.listItems.get(id);
      if (!old) return;
      const item = change(old);
      const mayJoin = !item.done && (old.done || old.text !== item.text);
      const twin =
        mayJoin &&
        openMatch(
          this.items(item.list).filter((other) => other.id !== id),
          item.text,
        );
      writes.put('listItems', twin ? withMore(twin, item.quantity) : item);
      if (twin) writes.remove('listItems', id);
    });
  }
}
