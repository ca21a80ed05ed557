/** FlashList puts a new row's view last, wherever it shows. Keyed by place, rows are read and tabbed through in order. */
export const IN_ORDER = {
  keyExtractor: (_: unknown, index: number): string => String(index),
  maintainVisibleContentPosition: { disabled: true },
};
