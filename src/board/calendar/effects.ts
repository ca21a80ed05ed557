import { reaction } from 'mobx';
import type { Board } from '../board';
import { Tabs } from '../tabs';
import { Reminders } from './reminders';

export function startCalendarEffects(board: Board): void {
  const reminders = board.get(Reminders);
  board.onClose(
    reaction(
      () => (board.get(Tabs).leads ? reminders.unannounced : []),
      (due) => due.length > 0 && void reminders.announce(),
      { fireImmediately: true },
    ),
  );
}
