import { computed, makeObservable } from 'mobx';
import { byHabit, counted, keyToOffer } from '../../domain/lists/purchases';
import type { ListItem, Purchase } from '../../domain/records/lists';
import type { Board, Outcome, Writes } from '../board';
import { Bin } from '../safety/bin';

/** What this family buys. */
export class Purchases {
  constructor(private readonly board: Board) {
    makeObservable(this, { all: computed, offer: computed });
  }

  get all(): Purchase[] {
    return byHabit(this.board.records.purchases.all);
  }

  /** Something bought often that has no shortcut key. */
  get offer(): Purchase | undefined {
    return keyToOffer(this.all, this.board.records.shortcutKeys.all);
  }

  /** Notes ticked items as part of a plan, or with a `step` of -1 takes that back. */
  count(writes: Writes, items: readonly ListItem[], step: 1 | -1): void {
    const texts = items.filter(({ list }) => list === 'shopping').map(({ text }) => text);
    if (texts.length === 0) return;
    const { kept, dropped } = counted(this.board.records.purchases.all, texts, step);
    for (const purchase of kept) writes.put('purchases', purchase);
    for (const { id } of dropped) writes.remove('purchases', id);
  }

  declineKey(id: string): Promise<Outcome> {
    return this.board.commit<never>((writes) => {
      const purchase = this.board.records.purchases.get(id);
      if (purchase) writes.put('purchases', { ...purchase, keyDeclined: true });
    });
  }

  forget({ id, text }: Purchase): Promise<Outcome> {
    return this.board
      .get(Bin)
      .discard<never>({ name: text, table: 'purchases' }, (writes) => writes.remove('purchases', id));
  }
}
