import { computed } from 'mobx';
import { createContext, useContext, useLayoutEffect, useMemo, type DependencyList } from 'react';
import type { Board, StoreClass } from './board';

export const BoardContext = createContext<Board | null>(null);

export function useBoard(): Board {
  const board = useContext(BoardContext);
  if (!board) throw new Error('No board above this component');
  return board;
}

export const useStore = <S>(Store: StoreClass<S>): S => useBoard().get(Store);

/** While a form is unsaved, leaving it asks first, the slide show wakes back to it, and updates wait. */
export function useDraft(unsaved: boolean): void {
  const { presence } = useBoard();
  useLayoutEffect(() => (unsaved ? presence.holdDraft() : undefined), [presence, unsaved]);
}

/** For an observer that should redraw only when this one value changes, and not whenever its sources do. */
export function useComputed<T>(derive: () => T, dependencies: DependencyList, equals?: (a: T, b: T) => boolean): T {
  // eslint-disable-next-line react-hooks/exhaustive-deps -- The caller lists them.
  return useMemo(() => computed(derive, { equals }), dependencies).get();
}
