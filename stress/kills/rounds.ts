import assert from 'node:assert/strict';
import { once, type EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { randomFrom } from '../random';
import { EMPTY, KINDS, applied, expectedFacts, operationOf } from './model';
import type { Kind, Model, Operation } from './model';

/** A running board that is about to be killed. */
export interface Victim {
  /** Emits "begun" as an operation starts and "done" when the board acknowledges it. */
  readonly signals: EventEmitter;
  facts(): Promise<string[]>;
  start(operation: Operation): Promise<unknown>;
  /** Sends SIGKILL, and resolves when all that it had said has arrived. True if a write transaction was open. */
  kill(): Promise<boolean>;
}

const PATIENCE_MS = 60_000;
/** This share of the kills waits for the acknowledgement, which is when a board that saves late loses most. */
const AT_ACKNOWLEDGEMENT = 0.15;

const heard = (victim: Victim, signal: string): Promise<unknown> =>
  once(victim.signals, signal, { signal: AbortSignal.timeout(PATIENCE_MS) }).catch((error: Error) =>
    assert.fail(`The board never said "${signal}": ${error.message}`),
  );

function difference(facts: string[], model: Model): string {
  const expected = expectedFacts(model);
  const only = (these: string[], others: string[]): string => {
    const lines = these.filter((line) => !others.includes(line));
    return `${lines.length} [${lines.slice(0, 4).join('; ')}]`;
  };
  return `lacks ${only(expected, facts)}, has extra ${only(facts, expected)}`;
}

/** Kills a board again and again, and checks at each new start that it holds what it must. */
export async function killRounds(open: () => Promise<Victim>, kills: number, seed: number): Promise<void> {
  const random = randomFrom(seed);
  const row = () => ({ kills: 0, inside: 0, 'in a transaction': 0, 'kept whole': 0, untouched: 0, 'just after': 0 });
  const figures = Object.fromEntries(KINDS.map((kind) => [kind, row()]));
  const lasts = new Map<string, number>();
  let model = EMPTY;
  let serial = 0;
  let acknowledged = 0;

  async function begin(victim: Victim, kind: Kind) {
    const operation = operationOf(kind, model, ++serial, random);
    const run = { operation, from: 0, done: false, finished: heard(victim, 'done') };
    victim.signals.once('begun', () => (run.from = performance.now()));
    victim.signals.once('done', () => {
      run.done = true;
      acknowledged++;
      model = applied(model, operation);
      lasts.set(operation.name, performance.now() - run.from);
    });
    run.finished.catch(() => {});
    await Promise.all([heard(victim, 'begun'), victim.start(operation)]);
    return run;
  }

  async function verify(victim: Victim, round: number, unfinished: Operation | null): Promise<boolean> {
    const facts = await victim.facts();
    if (isDeepStrictEqual(facts, expectedFacts(model))) return false;
    const lost = `After kill ${round} the board ${difference(facts, model)}.`;
    assert(unfinished, `An acknowledged change is lost. ${lost}`);
    model = applied(model, unfinished);
    assert(
      isDeepStrictEqual(facts, expectedFacts(model)),
      `Half of "${unfinished.name}" is stored. ${lost} Against the finished change it ${difference(facts, model)}.`,
    );
    return true;
  }

  let victim = await open();
  try {
    for (const kind of ['restore', 'import', 'write'] as const) await (await begin(victim, kind)).finished;
    for (let round = 1; round <= kills; round++) {
      const kind = KINDS[round % KINDS.length];
      if (random.chance(0.5)) await (await begin(victim, 'write')).finished;
      // The root leans towards the end of an operation, which is when it stores.
      const share = random.chance(AT_ACKNOWLEDGEMENT) ? Infinity : Math.sqrt(random.share());
      const run = await begin(victim, kind);
      // The moment is a share of what the operation took when it last finished.
      const wait = Math.min(share * (lasts.get(run.operation.name) ?? Infinity) || 0, PATIENCE_MS * 2);
      const early = run.from + wait - performance.now() - 2;
      if (early > 0) await Promise.race([run.finished, sleep(early, null, { ref: false })]);
      // A write can be over within a millisecond, which is finer than a timer.
      while (!run.done && performance.now() < run.from + wait);
      const inTransaction = await victim.kill();

      victim = await open();
      const keptWhole = await verify(victim, round, run.done ? null : run.operation);
      const tally = figures[kind];
      tally.kills++;
      tally[run.done ? 'just after' : 'inside']++;
      if (run.done) continue;
      tally[keptWhole ? 'kept whole' : 'untouched']++;
      if (inTransaction) tally['in a transaction']++;
    }
  } finally {
    await victim.kill();
  }
  console.table(figures);
  console.log(`${kills} kills and ${acknowledged} acknowledged changes: none lost, none half applied.`);
}
