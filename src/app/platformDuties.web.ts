import { useEffect } from 'react';
import type { Board } from '../board/board';
import { preload } from './preload';
import { keepOffline } from './web/offline';

/** Upkeep that differs between the tablet and the web. */
export function usePlatformDuties(board: Board): void {
  useEffect(() => preload(board), [board]);
  useEffect(() => keepOffline(board), [board]);
}
