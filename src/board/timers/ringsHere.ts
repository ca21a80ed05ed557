import type { Board } from '../board';

/** Of several browser tabs, only one rings and notifies. */
export const ringsHere = (_board: Board): boolean => true; // PLACEHOLDER: board.get(Tabs).leads
