import type { Files } from './types';

export const files = {} as Files; // PLACEHOLDER
