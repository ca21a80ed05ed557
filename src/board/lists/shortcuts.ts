import { computed, makeObservable } from 'mobx';
import { newId } from '../../domain/ids';
import { LIST_LIMITS, type ListProblem } from '../../domain/lists/items';
import { byPosition, moved, nextPosition } from '../../domain/order';
import type { ShortcutKey } from '../../domain/records/lists';
import { defaultShortcuts } from '../../domain/shortcutDefaults';
import { checkText, matchKey, oneLine } from '../../domain/text';
import { listWords as say } from '../../i18n/en/lists';
import type { Board, Outcome } from '../board';
import { Bin } from '../safety/bin';

export class Shortcuts {
  constructor(private readonly board: Board) {
    makeObservable(this, { all: computed });
  }

  get all(): ShortcutKey[] {
    return byPosition(this.board.records.shortcutKeys.all);
  }

  /** Adds a key, or changes the one with this id. With no icon, a key's picture follows its label. */
  save(typed: string, id = newId(), icon: string | null = null): Promise<Outcome<ListProblem>> {
    return this.board.commit<ListProblem>((writes) => {
      const label = oneLine(typed);
      const problem = checkText(label, LIST_LIMITS.label);
      if (problem) return problem;
      if (this.all.some((key) => key.id !== id && matchKey(key.label) === matchKey(label)))
        return { code: 'duplicate' };
      const old = this.board.records.shortcutKeys.get(id);
      if (!old && this.all.length >= LIST_LIMITS.keys) return { code: 'keysFull' };
      writes.put('shortcutKeys', { id, label, icon, position: old?.position ?? nextPosition(this.all) });
    });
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
}
