import { reaction } from 'mobx';
import type { Board } from '../board';
import { Reminders } from './reminders';

export function startCalendarEffects(board: Board): void {
  const reminders = board.get(Reminders);
  board.onClose(
    reaction(
      () => reminders.unannounced,
      (due) => due.length > 0 && void reminders.announce(),
      { fireImmediately: true },
    ),
  );
}
