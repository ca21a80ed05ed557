import { compareShallow, computed, makeObservable } from 'mobx';
import { inListOrder } from '../../domain/lists/shown';
import type { ListItem, ListName } from '../../domain/records/lists';
import type { Board } from '../board';

/** What is on each list. Home needs only this, so the commands live apart. */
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

  open(list: ListName): ListItem[] {
    return this[list].filter((item) => !item.done);
  }

  private itemsOf(list: ListName): ListItem[] {
    return inListOrder(this.board.records.listItems.all.filter((item) => item.list === list));
  }
}
