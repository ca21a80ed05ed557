/** Records hold these keys, not colour values, so that they follow the theme. */
export const COLORS = ['red', 'orange', 'gold', 'green', 'teal', 'blue', 'purple', 'pink'] as const;

export type ColorKey = (typeof COLORS)[number];
