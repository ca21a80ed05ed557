import { action, makeObservable, observableRef } from 'mobx';
import type { Board } from './board';

/** Several browser tabs can show one board. Only the one that leads makes sounds. */
export class Tabs {
  leads = false;

  constructor(board: Board) {
    makeObservable(this, { leads: observableRef });
    board.onClose(board.data.followLead(action((leads: boolean) => void (this.leads = leads))));
  }
}
