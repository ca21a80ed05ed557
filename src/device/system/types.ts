/** What the board needs from the device before it can draw. */
export interface System {
  readonly platform: 'ios' | 'android' | 'web';
  /** Milliseconds since 1970. Anyone can set this clock. */
  now(): number;
  /** Milliseconds that only go forward, but may stand still while the device sleeps. */
  monotonic(): number;
  /** The IANA zone, which can change while the app runs. */
  zone(): string;
  /** The language tag that dates are worded in. */
  locale(): string;
  /** The device's habits, which the first run copies into Settings. */
  habits(): { weekStart: number; use24h: boolean };
  isForeground(): boolean;
  /** Returns the function that stops listening. */
  onForegroundChange(listener: (foreground: boolean) => void): () => void;
  /** Opens this app's page in the system's settings. A web page cannot. */
  openSettings(): Promise<'opened' | 'unsupported'>;
  /** For the self-test's report: the kind of device, and the last few errors that nothing caught. */
  describe(): { device: string; errors: readonly string[] };
}
