import { useEffect } from 'react';
import type { Board } from '../board/board';
import { preload } from './preload';

/** Upkeep that differs between the tablet and the web. */
export function usePlatformDuties(board: Board): void {
  useEffect(() => preload(board), [board]);
}
