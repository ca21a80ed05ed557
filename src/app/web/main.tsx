import { flushSync } from 'react-dom';
import { createRoot } from 'react-dom/client';
import { App, start } from '../App';

void start().then((started) => {
  const root = createRoot(document.getElementById('root') ?? document.body);
  flushSync(() => root.render(<App started={started} />));
});
