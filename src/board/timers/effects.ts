import type { Board } from '../board';

export function startTimersEffects(_board: Board): void {} // PLACEHOLDER
