import Database from 'better-sqlite3';
import assert from 'node:assert/strict';
import { fork } from 'node:child_process';
import { EventEmitter, once } from 'node:events';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { killRounds, type Victim } from './rounds';

async function openBoard(file: string, folder: string): Promise<Victim> {
  const child = fork(join(__dirname, 'sqliteBoard.ts'), [file, folder], {
    stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
  });
  const signals = new EventEmitter();
  createInterface(child.stdout).on('line', (line) => signals.emit(line));
  const closed = once(child, 'close');
  const [facts] = await Promise.race([once(child, 'message'), closed]);
  assert(Array.isArray(facts), 'The board did not open');
  return {
    signals,
    facts: async () => facts,
    start: async (operation) => child.send(operation),
    async kill() {
      child.kill('SIGKILL');
      await closed;
      // SQLite keeps a journal from a transaction's first write until its commit.
      return existsSync(`${file}-journal`);
    },
  };
}

export async function sqliteKills({ size, seed, folder }): Promise<void> {
  const file = join(folder, 'board.db');
  await killRounds(() => openBoard(file, folder), size, seed);
  const database = new Database(file);
  assert.equal(database.pragma('integrity_check', { simple: true }), 'ok');
  database.close();
}
