import { compareShallow, computed, makeObservable } from 'mobx';
import { byPosition } from '../../domain/order';
import type { ListItem, ListName } from '../../domain/records/lists';
import type { Board } from '../board';

/** Each list in the order it was written. Home needs only this, so the commands live apart. */
export class ListContents {
  constructor(private readonly board: Board) {
    const list = computed({ equals: compareShallow });
    makeObservable(this, { shopping: list, todo: list });
  }

  get shopping(): ListItem[] {
    return this.itemsOf('shopping');
  }

  get todo(): ListItem[] {
    return this.itemsOf('todo');
  }

  private itemsOf(list: ListName): ListItem[] {
    return byPosition(this.board.records.listItems.all.filter((item) => item.list === list));
  }
}
