export interface Screen {
  /**
   * Lasts until the app leaves the foreground, so call it again on each return.
   * `needsHttps`, `unsupported` and `refused` (a battery saver, say) come only from browsers.
   */
  keepAwake(on: boolean): Promise<'done' | 'needsHttps' | 'unsupported' | 'refused'>;
  /** Hides the system's bars. A browser does so only straight after a tap. */
  fillScreen(): Promise<'done' | 'refused'>;
  /** `automatic` on a tablet; `onTap` in a browser's tab; `unavailable` if the browser cannot. */
  fullScreen(): 'automatic' | 'onTap' | 'unavailable';
}
