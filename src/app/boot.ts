import type { Board } from '../board/board';
import { createBoard } from '../board/createBoard';
import { openData } from '../data/data';
import { openStorage } from '../data/storage';
import { device } from '../device/device';

export const DATABASE = 'board';

export async function boot(): Promise<Board> {
  return createBoard({ data: await openData(await openStorage(DATABASE)), device });
}
