import { reaction } from 'mobx';
import type { Alert, Notifications } from '../../device/notifications/types';
import { isRinging, isRunning } from '../../domain/timers';
import { timerWords as say } from '../../i18n/en/timers';
import { timerName } from '../../i18n/en/timerTile';
import type { Board } from '../board';
import { Hearing } from './hearing';
import { Tabs } from '../tabs';
import { Timers } from './timers';

const PREFIX = 'timer-';

/** Keeps the system's notifications in step with the timers. */
export function keepAlerts(board: Board): void {
  /** What the system holds, by id. Null until it has been asked what an earlier run left behind. */
  let held: Map<string, string> | null = null;
  let turn: Promise<unknown> = Promise.resolve();

  // On screen, the board rings by itself.
  const wanted = (): Alert[] =>
    board
      .get(Timers)
      .all.filter(
        (timer) => board.get(Tabs).leads && (isRunning(timer) || (isRinging(timer) && !board.clock.foreground)),
      )
      .map((timer) => ({ id: PREFIX + timer.id, at: timer.endsAt ?? 0, title: timerName(timer), body: say.timeIsUp }));

  // iOS drops an alert made before permission, and Android fixes its exactness when it is made. iOS also holds the
  // time as a local date, which a new zone would move.
  const conditions = (): string => `${board.get(Hearing).alerts} ${board.clock.zone}`;

  async function reconcile(device: Notifications): Promise<void> {
    held ??= new Map((await device.ids()).filter((id) => id.startsWith(PREFIX)).map((id) => [id, '']));
    const alerts = wanted();
    for (const id of [...held.keys()]) {
      if (alerts.some((alert) => alert.id === id)) continue;
      await device.cancel(id);
      held.delete(id);
    }
    for (const alert of alerts) {
      const version = JSON.stringify([alert, conditions()]);
      if (held.get(alert.id) === version) continue;
      await device.schedule(alert);
      held.set(alert.id, version);
    }
  }

  board.onClose(
    reaction(
      () => JSON.stringify([wanted(), conditions()]),
      () => void (turn = turn.then(() => board.use('notifications', reconcile))),
      { fireImmediately: true },
    ),
  );
}
