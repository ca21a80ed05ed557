import type { Board } from '../board';

export function startSafetyEffects(_board: Board): void {} // PLACEHOLDER
