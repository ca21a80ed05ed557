/** `blocked`: a browser that plays nothing until the page has been tapped. A sound that cannot be played rejects. */
export type Played = 'played' | 'blocked';

export interface Sound {
  /** Plays one short, gentle sound, for a reminder. */
  chime(): Promise<Played>;
  /** Plays the alarm once through, as loudly as a timer would. Resolves as it starts. */
  sample(): Promise<Played>;
  /** Loops the alarm until `silence`, in silent mode too. If blocked, it starts at the next tap. */
  ring(): Promise<Played>;
  silence(): Promise<void>;
  /** Whether an alarm would be heard now. A browser cannot tell that the volume is down. */
  readiness(): Promise<'ready' | 'blocked' | 'muted'>;
  /** After `blocked`: resolves at the next tap. */
  unblocked(): Promise<void>;
}
