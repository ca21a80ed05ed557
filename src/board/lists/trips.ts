import { ticked } from '../../domain/lists/items';
import { codeTexts, shareText, type Group } from '../../domain/lists/sharing';
import type { ListItem, ListName } from '../../domain/records/lists';
import { listWords as say } from '../../i18n/en/lists';
import type { Board, Outcome } from '../board';
import { Bin } from '../safety/bin';
import { Aisles } from './aisles';
import { ListContents } from './contents';
import { Purchases } from './purchases';

/** A list as it stood when it went to a phone. */
export interface Parcel {
  readonly items: readonly ListItem[];
  text(): string;
  codes(): string[];
}

/** Sends a list away, and closes the trip when the shopper is back. */
export class Trips {
  constructor(private readonly board: Board) {}

  parcel(list: ListName): Parcel {
    const items = this.board.get(ListContents).open(list);
    const groups: Group[] = this.board.get(Aisles).grouped(list, items);
    const title = say.shareTitles[list];
    return { items, text: () => shareText(title, groups), codes: () => codeTexts(title, groups) };
  }

  /** The open items that are on somebody's phone. */
  sent(list: ListName): ListItem[] {
    return this.board
      .get(ListContents)
      .open(list)
      .filter((item) => item.sent !== null);
  }

  markSent({ items }: Parcel): Promise<Outcome> {
    return this.board.commit<never>((writes) => {
      for (const { id, quantity } of items) {
        const item = this.board.records.listItems.get(id);
        if (item && !item.done) writes.put('listItems', { ...item, sent: quantity });
      }
    });
  }

  /** For a trip that never happened. */
  forget(list: ListName): Promise<Outcome> {
    return this.board.commit<never>((writes) =>
      this.sent(list).forEach((item) => writes.put('listItems', { ...item, sent: null })),
    );
  }

  /** Whatever was added since stays open, and so does the extra of a quantity that has been raised. */
  tickSent(list: ListName): Promise<Outcome> {
    const deed = { name: say.tickSent, table: 'listItems', message: say.tickedSent, unlisted: true } as const;
    return this.board.get(Bin).undoable<never>(deed, (writes) => {
      const items = this.sent(list);
      for (const item of items) {
        const quantity = item.quantity - (item.sent ?? 0);
        writes.put(
          'listItems',
          quantity > 0 ? { ...item, quantity, sent: null } : ticked(item, this.board.clock.now()),
        );
      }
      this.board.get(Purchases).count(writes, items, 1);
    });
  }
}
