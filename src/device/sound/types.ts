export interface Sound {
  /** Plays one short, gentle sound, for a reminder. */
  chime(): Promise<'played' | 'blocked'>;
}
