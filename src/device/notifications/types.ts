/** A notification that rings like a timer. It makes no sound of its own while the app is on screen. */
export interface Alert {
  readonly id: string;
  /** Milliseconds since 1970. One that has passed shows at once. */
  readonly at: number;
  readonly title: string;
  readonly body: string;
}

/**
 * `inexact`: Android may deliver late, because exact alarms are refused.
 * `silent`: alerts show, but the family has turned their sound off.
 * `pageOnly`: a browser, which can notify only while the page runs, so not under a locked screen.
 */
export type AlertStatus = 'granted' | 'unasked' | 'denied' | 'inexact' | 'silent' | 'pageOnly' | 'unsupported';

export interface Notifications {
  status(): Promise<AlertStatus>;
  /** Shows the system's prompt, if it has not been answered before. */
  request(): Promise<AlertStatus>;
  /** Opens the page of the system's settings that mends this status. */
  openSettings(status: AlertStatus): Promise<'opened' | 'unsupported'>;
  /** Replaces any alert with the same id. */
  schedule(alert: Alert): Promise<void>;
  /** Removes an alert, whether waiting or showing. */
  cancel(id: string): Promise<void>;
  /** The ids of the alerts that are waiting or showing, those of earlier runs included. */
  ids(): Promise<string[]>;
}
