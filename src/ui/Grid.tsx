import { Children, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useTheme } from './theme';

/** Equal cells, filled row by row. For a few dozen children; longer grids are FlashLists. */
export function Grid({
  columns,
  gap,
  children,
  style,
  ...rest
}: ViewProps & { columns: number; gap?: number }): ReactNode {
  const { half } = useTheme();
  const inset = (gap ?? half) / 2;
  // Rounded down, so that a rounding error cannot push the last cell onto the next row.
  const cell = { width: `${Math.floor(10_000 / columns) / 100}%` as const, padding: inset };
  return (
    <View style={[{ flexDirection: 'row', flexWrap: 'wrap', margin: -inset }, style]} {...rest}>
      {Children.map(children, (child) => child && <View style={cell}>{child}</View>)}
    </View>
  );
}
