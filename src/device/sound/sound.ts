import type { Sound } from './types';

export const sound = {} as Sound; // PLACEHOLDER
