import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, mkdirSync, mkdtempSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { get } from 'node:http';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

let folder;
const started = [];

// Laid out as an installed copy: the packed files and no source.
beforeAll(() => {
  folder = mkdtempSync(join(tmpdir(), 'fridge-installed-'));
  for (const path of ['scripts/start.mjs', 'scripts/commands']) cpSync(path, join(folder, path), { recursive: true });
  symlinkSync(resolve('node_modules'), join(folder, 'node_modules'), 'junction');
  mkdirSync(join(folder, 'dist'));
  writeFileSync(join(folder, 'dist/index.html'), 'The board');
});
afterAll(() => {
  started.forEach((child) => child.kill());
  rmSync(folder, { recursive: true });
});

function start(PORT) {
  const child = spawn(process.execPath, [join(folder, 'scripts/start.mjs')], { env: { ...process.env, PORT } });
  started.push(child);
  return child;
}
const firstOutput = async (stream) => String((await once(stream, 'data'))[0]);

test('it serves the board on loopback, and says when the port is taken', async () => {
  const [address, port] = /http:\/\/127\.0\.0\.1:(\d+)\//.exec(await firstOutput(start('0').stdout));
  const [response] = await once(get(address), 'response');
  expect(await firstOutput(response)).toBe('The board');
  expect(await firstOutput(start(port).stderr)).toContain(`Port ${port} is already in use`);
});

test('a port that is no number gets a message', async () => {
  expect(await firstOutput(start('fridge').stderr)).toContain('PORT must be a number');
});
