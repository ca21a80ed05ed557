export type Notifications = object; // PLACEHOLDER
