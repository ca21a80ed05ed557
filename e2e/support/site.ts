import { createServer } from 'node:http';
import { join } from 'node:path';
import sirv from 'sirv';

export const DIST = join(__dirname, '../../dist');

/** Serves the production build on a free loopback port. */
export async function serveSite(folder = DIST) {
  const server = createServer(sirv(folder, { dev: true, brotli: true, gzip: true }));
  await new Promise((listening) => server.listen(0, '127.0.0.1', listening));
  const stop = () =>
    new Promise((closed) => {
      server.close(closed);
      server.closeAllConnections();
    });
  return { url: `http://127.0.0.1:${server.address().port}/`, stop };
}
