import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { Later } from './Later';

export type ListHandle<T> = FlashListRef<T>;

/** Left on, this holds a row in place as it moves down the list, and the list scrolls after it. */
const FREE_TO_MOVE = { disabled: true };
/** The first screenful is otherwise drawn and measured two rows at a time. */
const IN_ONE_GO = { initialDrawBatchSize: 16 };

const idOf = (row: unknown): string => (row as { id: string }).id;

/** FlashList puts a new row's view last, wherever it shows. Keyed by place, rows are read and tabbed through in order. */
export const byPlace = (_: unknown, index: number): string => String(index);

/** A list of any length, of which only the rows in view exist. Rows are keyed by their `id` unless told otherwise. */
export const List = <T,>(props: FlashListProps<T> & { ref?: Ref<ListHandle<T>> }): ReactNode => (
  <Later>
    <FlashList
      keyExtractor={idOf}
      drawDistance={80}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={FREE_TO_MOVE}
      overrideProps={IN_ONE_GO}
      {...props}
    />
  </Later>
);
