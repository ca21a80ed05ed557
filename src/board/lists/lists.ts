import { MINUTE_MS } from '../../domain/dates';
import type { Entry } from '../../domain/lists/entry';
import { LIST_LIMITS, added, joined, openByName, ticked, withMore } from '../../domain/lists/items';
import type { Line, ListProblem } from '../../domain/lists/items';
import { asWritten, groceryReader, linesIn } from '../../domain/lists/paste';
import type { ListItem, ListName } from '../../domain/records/lists';
import { checkText, matchKey, oneLine } from '../../domain/text';
import { listWords as say } from '../../i18n/en/lists';
import type { Board, Outcome, Writes } from '../board';
import { Bin } from '../safety/bin';
import { Aisles } from './aisles';
import { ListContents } from './contents';
import { Purchases } from './purchases';
import { Rows } from './rows';

/** A tick taken back this soon was a slip, and not a purchase. */
const SLIP_MS = 10 * MINUTE_MS;

/** Only the fields that the form changed, so that another tab's edit stays. */
export interface ItemEdit extends Partial<Pick<ListItem, 'text' | 'personId' | 'dueDate'>> {
  /** Set when the family has chosen another aisle for it. */
  readonly aisleId?: string;
}

/** Adds, ticks, changes and deletes items. */
export class Lists {
  constructor(private readonly board: Board) {}

  /** Typed or pasted text. Several lines are several items, added together or not at all. */
  async add(list: ListName, typed: string): Promise<Outcome<ListProblem>> {
    const lines = linesIn(typed, Object.values(say.shareTitles));
    if ('code' in lines) return { ok: false, problem: lines };
    const plan = (writes: Writes): ListProblem | void => this.write(writes, list, lines);
    if (lines.length <= 1) return this.board.commit(plan);
    const message = say.added(lines.length, list);
    return this.board.get(Bin).undoable({ name: message, table: 'listItems', message }, plan);
  }

  /** A key's label or a suggestion, which is a name whatever it looks like. */
  addGrocery(text: string, quantity = 1): Promise<Outcome<ListProblem>> {
    return this.board.commit<ListProblem>((writes) => this.put(writes, 'shopping', [{ text, quantity }]));
  }

  /** Adds lines as part of a plan. */
  write(writes: Writes, list: ListName, lines: readonly Line[]): ListProblem | void {
    const { shortcutKeys, purchases } = this.board.records;
    const texts = [...this.items('shopping'), ...purchases.all].map(({ text }) => text);
    const read = list === 'todo' ? asWritten : groceryReader([...texts, ...shortcutKeys.all.map(({ label }) => label)]);
    return this.put(writes, list, lines.map(read));
  }

  /** Sets the opposite of what the row showed, so that both taps of a quick double tap agree. */
  tick({ id, done }: ListItem): Promise<Outcome> {
    const now = this.board.clock.now();
    return this.board.get(Rows).holding(id, done, () =>
      this.update(id, (item, writes) => {
        if (item.done !== done) return item;
        if (!done || Math.abs(now - (item.doneAt ?? 0)) < SLIP_MS)
          this.board.get(Purchases).count(writes, [item], done ? -1 : 1);
        return ticked(item, done ? null : now);
      }),
    );
  }

  changeQuantity(id: string, more: number): Promise<Outcome> {
    return this.update(id, (item) => withMore(item, more));
  }

  async edit(id: string, { text: typed, aisleId, ...plans }: ItemEdit): Promise<Outcome<ListProblem>> {
    const problem = typed !== undefined && checkText(oneLine(typed), LIST_LIMITS.text);
    if (problem) return { ok: false, problem };
    return this.update(id, (item, writes) => {
      const text = typed === undefined ? item.text : oneLine(typed);
      if (aisleId) this.board.get(Aisles).choose(writes, text, aisleId);
      return { ...item, ...plans, text };
    });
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

  private put(writes: Writes, list: ListName, entries: readonly Entry[]): ListProblem | void {
    const result = added(this.items(list), list, entries, this.board.clock.now());
    return 'code' in result ? result : result.forEach((item) => writes.put('listItems', item));
  }

  /** An item that is reopened or renamed onto another open one joins it. */
  private update(id: string, change: (item: ListItem, writes: Writes) => ListItem): Promise<Outcome> {
    return this.board.commit<never>((writes) => {
      const old = this.board.records.listItems.get(id);
      if (!old) return;
      const item = change(old, writes);
      const mayJoin = !item.done && (old.done || old.text !== item.text);
      const twin =
        mayJoin && openByName(this.items(item.list).filter((other) => other !== old)).get(matchKey(item.text));
      writes.put('listItems', twin ? joined(twin, item) : item);
      if (twin) writes.remove('listItems', id);
    });
  }
}
