/** One look through the camera: the mean brightness, 0 to 255, of each cell of a coarse grid. */
export type Cells = readonly number[];

export const GRID = 4;
export const SAMPLE_MS = 500;

const WARM_UP_MS = 2000;
const REMEMBERED = 7;
/** How much a bright slide can add in a dark kitchen. A fridge light adds far more. */
const SLIDE_ALLOWANCE = 30;
const VIEW_SHARE = 0.6;

export interface Watch {
  readonly startedAt: number;
  readonly earlier: readonly Cells[];
}

export interface Tuning {
  /** 1 to 10; 10 needs the smallest rise. */
  readonly sensitivity: number;
  readonly wakesOnChange: boolean;
  readonly slideChanging: boolean;
}

export interface Reading {
  readonly level: number;
  /** The level that triggers. */
  readonly threshold: number;
  readonly triggered: boolean;
}

const mean = (values: Cells): number => values.reduce((sum, value) => sum + value, 0) / values.length;

/** What is left of the difference between two views after the best uniform change of gain and offset. */
function viewChange(before: Cells, after: Cells): number {
  const [a, b] = [before, after].map((cells) => cells.map((cell) => cell - mean(cells))) as [number[], number[]];
  const [spreadA, spreadB] = [a, b].map((cells) => mean(cells.map((cell) => cell * cell))) as [number, number];
  const shared = Math.max(0, mean(a.map((cell, index) => cell * (b[index] ?? 0))));
  // Measured on the view with less contrast, so that lights going on or off in the same room leave nothing.
  return Math.sqrt(Math.max(0, Math.min(spreadA, spreadB) - (shared * shared) / Math.max(spreadA, spreadB, 1)));
}

/** Judges one sample, taken at a monotonic time in milliseconds. */
export function look(
  watch: Watch | null,
  cells: Cells,
  at: number,
  tuning: Tuning,
): { watch: Watch; reading: Reading } {
  const { startedAt, earlier } = watch ?? { startedAt: at, earlier: [] };
  const level = mean(cells);
  const rise = 44 - 4 * tuning.sensitivity + (tuning.slideChanging ? SLIDE_ALLOWANCE : 0);
  // The brightest of the last few seconds, so that coming back from a flicker is no rise. The very last sample is
  // left out, since it may have caught the door half open.
  const settled = earlier.length > 1 ? earlier.slice(0, -1) : earlier;
  const threshold = (settled.length > 0 ? Math.max(...settled.map(mean)) : level) + rise;
  const moved =
    tuning.wakesOnChange && earlier.slice(-2).some((before) => viewChange(before, cells) >= rise * VIEW_SHARE);
  const ready = at - startedAt >= WARM_UP_MS;
  return {
    // While it warms up, only the latest sample says anything about the room.
    watch: { startedAt, earlier: ready ? [...earlier, cells].slice(-REMEMBERED) : [cells] },
    reading: { level, threshold, triggered: ready && (level >= threshold || moved) },
  };
}
