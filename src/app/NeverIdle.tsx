import { reaction } from 'mobx';
import { useEffect, type ReactNode } from 'react';
import { useBoard } from '../board/context';

/** Stands in for a slide show that has crashed. An idle board draws no Home, and only the show can wake it. */
export function NeverIdle(): ReactNode {
  const { presence } = useBoard();
  useEffect(
    () =>
      reaction(
        () => presence.idle,
        (idle) => idle && presence.wake(),
        { fireImmediately: true },
      ),
    [presence],
  );
  return null;
}
