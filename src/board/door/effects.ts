import type { Board } from '../board';
import { Door } from './door';

export const startDoorEffects = (board: Board): void => board.get(Door).follow();
