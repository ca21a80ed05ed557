import { flushSync } from 'react-dom';
import { createRoot } from 'react-dom/client';
import { App, start } from '../App';

async function main(): Promise<void> {
  // Anything older leaves the page's own "too old" message showing.
  if (!CSS.supports('inset', '0')) return;
  if (!('findLast' in Array.prototype && 'toReversed' in Array.prototype)) await import('./polyfills');
  const started = await start();
  const root = createRoot(document.getElementById('root') ?? document.body);
  flushSync(() => root.render(<App started={started} />));
}

void main();
