import type { Screen } from './types';

export const screen = {} as Screen; // PLACEHOLDER
