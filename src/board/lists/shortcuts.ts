import { computed, makeObservable } from 'mobx';
import { rebased } from '../../domain/edits';
import { newId } from '../../domain/ids';
import { LIST_LIMITS, type ListProblem } from '../../domain/lists/items';
import { byPosition, moved, nextPosition } from '../../domain/order';
import type { ShortcutKey } from '../../domain/records/lists';
import { defaultShortcuts } from '../../domain/shortcutDefaults';
import { checkText, matchKey, oneLine } from '../../domain/text';
import { listWords as say } from '../../i18n/en/lists';
import type { Board, Outcome, Writes } from '../board';
import { Bin } from '../safety/bin';

export class Shortcuts {
  constructor(private readonly board: Board) {
    makeObservable(this, { all: computed });
  }

  get all(): ShortcutKey[] {
    return byPosition(this.board.records.shortcutKeys.all);
  }

  /** Adds a key. With no icon, its picture follows its label. */
  save(label: string): Promise<Outcome<ListProblem>> {
    return this.board.commit<ListProblem>((writes) =>
      this.put(writes, { id: newId(), label, icon: null, position: nextPosition(this.all) }),
    );
  }

  edit(opened: ShortcutKey, form: Pick<ShortcutKey, 'label' | 'icon'>): Promise<Outcome<ListProblem>> {
    return this.board.commit<ListProblem>((writes) =>
      this.put(writes, rebased({ ...opened, ...form }, opened, this.board.records.shortcutKeys.get(opened.id))),
    );
  }

  move(id: string, steps: number): Promise<Outcome> {
    return this.board.commit<never>((writes) =>
      moved(this.all, id, steps).forEach((key) => writes.put('shortcutKeys', key)),
    );
  }

  remove(key: ShortcutKey): Promise<Outcome> {
    return this.board
      .get(Bin)
      .discard<never>({ name: key.label, table: 'shortcutKeys' }, (writes) => writes.remove('shortcutKeys', key.id));
  }

  reset(): Promise<Outcome> {
    return this.board
      .get(Bin)
      .discard<never>({ name: say.keys, table: 'shortcutKeys', message: say.wasReset }, (writes) => {
        this.all.forEach(({ id }) => writes.remove('shortcutKeys', id));
        defaultShortcuts().forEach((key) => writes.put('shortcutKeys', key));
      });
  }

  private put(writes: Writes, key: ShortcutKey): ListProblem | void {
    const label = oneLine(key.label);
    const problem = checkText(label, LIST_LIMITS.label);
    if (problem) return problem;
    const others = this.all.filter(({ id }) => id !== key.id);
    if (others.some((other) => matchKey(other.label) === matchKey(label))) return { code: 'duplicate' };
    if (!this.board.records.shortcutKeys.get(key.id) && others.length >= LIST_LIMITS.keys) return { code: 'keysFull' };
    writes.put('shortcutKeys', { ...key, label });
  }
}
