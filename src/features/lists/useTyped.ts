import { useRef, useState } from 'react';
import { useBoard } from '../../board/context';

/** Key presses made before a field was emptied have arrived by then. */
const LATE_MS = 1000;

interface Typed {
  /** As last drawn. */
  readonly text: string;
  /** As last reported. A tablet can deliver several key presses, and Enter, with no drawing between them. */
  latest(): string;
  /** Takes what the field reports, and answers the part that has not been sent. */
  hear(reported: string): string;
  empty(): void;
  replace(text: string): void;
}

/**
 * The text of a field that is emptied while typing goes on. A native field ignores new text while any of its key
 * presses are still on their way, and then reports what was sent again, with the next letters after it.
 */
export function useTyped(): Typed {
  const { system } = useBoard();
  const [text, setText] = useState('');
  const field = useRef({ text, reported: '', sent: [] as string[], heardAt: 0 });

  function show(next: string, sent: string[] = []): string {
    Object.assign(field.current, { text: next, sent, heardAt: system.monotonic() });
    setText(next);
    return next;
  }
  return {
    text,
    latest: () => field.current.text,
    hear(reported) {
      const { sent, heardAt } = field.current;
      const late = system.platform !== 'web' && system.monotonic() - heardAt < LATE_MS;
      const old = late && sent.find((start) => start !== reported && reported.startsWith(start));
      field.current.reported = reported;
      return old ? show(reported.slice(old.length), [old]) : show(reported);
    },
    empty: () => show('', [field.current.reported, field.current.text]),
    replace: show,
  };
}
