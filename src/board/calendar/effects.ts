import type { Board } from '../board';

export function startCalendarEffects(_board: Board): void {} // PLACEHOLDER
