import type { Notifications } from './types';

export const notifications = {} as Notifications; // PLACEHOLDER
