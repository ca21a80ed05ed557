import type { Timer } from '../../domain/records/timers';
import { splitSeconds, timerDigits } from '../../domain/timers';

/** A timer's label, or "5-minute timer". */
export function timerName({ label, durationSec }: Timer): string {
  if (label) return label;
  const [hours, minutes, seconds] = splitSeconds(durationSec);
  if (durationSec < 60) return `${seconds}-second timer`;
  if (seconds > 0) return `${timerDigits(durationSec)} timer`;
  return minutes === 0 ? `${hours}-hour timer` : `${durationSec / 60}-minute timer`;
}

export const timerTileWords = {
  title: 'Timer',
  invitation: 'Tap to start one',
  paused: 'Paused',
  label: (shown: readonly string[]): string => `Timer: ${shown.join(', ')}`,
  pausedName: (name: string): string => `${name} is paused`,
  needsTap: 'Tap to allow sound',
};
