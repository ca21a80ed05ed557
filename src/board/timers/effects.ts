import { reaction } from 'mobx';
import { isRunning } from '../../domain/timers';
import type { Board } from '../board';
import { keepAlerts } from './alerts';
import { Hearing } from './hearing';
import { Tabs } from '../tabs';
import { keepTime } from './timekeeper';
import { Timers } from './timers';

function keepRinging(board: Board): void {
  const timers = board.get(Timers);
  let turn: Promise<unknown> = Promise.resolve();
  let sounding = false;
  const silence = (): Promise<unknown> => board.use('sound', (sound) => sound.silence());
  board.onClose(
    reaction(
      // The system may stop the sound while the app is away, so each return asks for it again.
      () => timers.ringing.length > 0 && board.get(Tabs).leads && { foreground: board.clock.foreground },
      (wanted) => {
        if (!wanted && !sounding) return;
        sounding = Boolean(wanted);
        turn = turn.then(() => (wanted ? board.get(Hearing).ring() : silence()));
      },
      { fireImmediately: true },
    ),
  );
  board.onClose(() => void (sounding && turn.then(silence)));

  board.onClose(
    reaction(
      () => timers.ringing.length > 0 && board.presence.idle,
      (asleep) => asleep && board.presence.wake(),
      { fireImmediately: true },
    ),
  );
}

/** Permissions and volume change while the app is away, and a reload makes a browser forget that it was tapped. */
function keepListening(board: Board): void {
  const hearing = board.get(Hearing);
  const timers = board.get(Timers);
  // A browser allows sound only from a tap that the sound module has seen, so it must be there before the first.
  if (board.system.platform === 'web') void board.use('sound', () => {});
  board.onClose(
    reaction(
      () => board.clock.foreground && timers.all.some(isRunning),
      (counting) => counting && void hearing.check(),
      { fireImmediately: true },
    ),
  );
  board.onClose(
    reaction(
      () => hearing.sound === 'blocked',
      (blocked) => {
        timers.needsTap = blocked;
        if (blocked) void board.use('sound', (sound) => sound.unblocked()).then(() => hearing.check());
      },
    ),
  );
}

export function startTimersEffects(board: Board): void {
  keepTime(board);
  keepRinging(board);
  keepAlerts(board);
  keepListening(board);
}
