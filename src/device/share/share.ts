import type { Share } from './types';

export const share = {} as Share; // PLACEHOLDER
