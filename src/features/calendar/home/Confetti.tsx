import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS } from '../../../domain/colors';
import { useTheme } from '../../../ui/theme';

/** Each scrap's distance from the right in dp, and from the top in hundredths. They thin out towards the words. */
const SCRAPS = [
  [10, 16],
  [14, 70],
  [28, 42],
  [38, 8],
  [42, 80],
  [58, 26],
  [76, 6],
  [72, 88],
  [100, 16],
  [128, 4],
  [112, 90],
] as const;

/** It keeps still: it is on screen all day, and must cost nothing. */
export function Confetti(): ReactNode {
  const { colors, dp } = useTheme();
  return (
    <View style={StyleSheet.absoluteFill}>
      {SCRAPS.map(([right, top], index) => (
        <View
          key={index}
          style={{
            position: 'absolute',
            right: dp(right),
            top: `${top}%`,
            width: dp(index % 3 ? 12 : 7),
            height: dp(index % 3 ? 5 : 7),
            borderRadius: dp(4),
            opacity: 0.55,
            backgroundColor: colors.hues[COLORS[(index * 3) % COLORS.length] ?? 'pink'].solid,
            transform: [{ rotate: `${index * 67}deg` }],
          }}
        />
      ))}
    </View>
  );
}
