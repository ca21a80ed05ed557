import type { Board } from '../board';

export function startSlideshowEffects(_board: Board): void {} // PLACEHOLDER
