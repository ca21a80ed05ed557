import type { Camera } from './types';

export const camera = {} as Camera; // PLACEHOLDER
