#!/usr/bin/env node
import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { buildWeb, installPackages } from './commands/prepare.mjs';
import { ROOT, fail } from './commands/run.mjs';

const USAGE = `Serves the family board.

  --host   let other devices on this network open it
  PORT=n   the port (default 8480). A browser keeps a separate board for each address.`;

const flags = process.argv.slice(2);
if (flags.includes('--help')) {
  console.log(USAGE);
  process.exit(0);
}
const unknown = flags.find((flag) => flag !== '--host');
if (unknown) fail(`Unknown option: ${unknown}\n\n${USAGE}`);
// npm keeps the flag for itself when it is typed as "npm start --host".
const shared = flags.includes('--host') || process.env.npm_config_host === 'true';

const port = process.env.PORT || '8480';
if (!/^\d+$/.test(port) || Number(port) > 65_535) fail(`PORT must be a number up to 65535, not "${port}".`);

// An installed copy has no source: it comes built.
if (existsSync(join(ROOT, 'src'))) {
  installPackages();
  buildWeb();
}

const { default: sirv } = await import('sirv');
const site = sirv(join(ROOT, 'dist'), {
  brotli: true,
  gzip: true,
  etag: true,
  setHeaders: (response, path) =>
    response.setHeader('Cache-Control', path.startsWith('/assets/') ? 'max-age=31536000, immutable' : 'no-cache'),
});

const server = createServer(site);
server.on('error', ({ code, message }) =>
  fail(
    code === 'EADDRINUSE'
      ? `Port ${port} is already in use. Stop what is using it, or choose another with PORT.`
      : `The board cannot be served: ${message}`,
  ),
);
server.listen(Number(port), shared ? '0.0.0.0' : '127.0.0.1', () => {
  const address = (host) => `http://${host}:${server.address().port}/`;
  console.log(`The board is at ${address('127.0.0.1')}`);
  if (!shared) return;
  for (const { family, internal, address: host } of Object.values(networkInterfaces()).flat()) {
    if (family === 'IPv4' && !internal) console.log(`On this network: ${address(host)}`);
  }
});
