import type { Board } from '../board';

export function startDoorEffects(_board: Board): void {} // PLACEHOLDER
