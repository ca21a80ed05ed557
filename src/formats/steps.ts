import type { Steps } from '../domain/exchange/incoming';

/** Runs some steps as the stretch of a larger job that begins at `from`. */
export function* within<T>(steps: Steps<T>, from: number, share: number): Steps<T> {
  for (let step = steps.next(); ; step = steps.next()) {
    if (step.done) return step.value;
    yield from + step.value * share;
  }
}
