import type { Cells } from '../../domain/door/detector';

export type CameraProblem = 'denied' | 'missing' | 'busy' | 'stopped' | 'needsHttps';

export interface Watcher {
  /** Twice a second. Only these few numbers leave the camera's code; no frame is kept. */
  onSample(cells: Cells): void;
  /** Exposure is about to change, so the next samples cannot be compared with earlier ones. */
  onReexpose(): void;
  /** The camera has stopped by itself. */
  onLost(problem: CameraProblem): void;
}

/** The front camera. Calls must not overlap. */
export interface Camera {
  /** A tablet asks for permission only if `attended`: with nobody there, the question would cover the show for hours. */
  start(watcher: Watcher, attended: boolean): Promise<'started' | CameraProblem>;
  stop(): Promise<void>;
}
