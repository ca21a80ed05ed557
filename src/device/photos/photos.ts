import type { Photos } from './types';

export const photos = {} as Photos; // PLACEHOLDER
