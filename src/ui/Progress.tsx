import type { ReactNode } from 'react';
import { View } from 'react-native';
import { toneColor, type Tone } from './Text';
import { themedStyles, useTheme } from './theme';

/** `value` runs from 0 to 1. */
export function Progress({ label, value, tone = 'accent' }: { label: string; value: number; tone?: Tone }): ReactNode {
  const theme = useTheme();
  const styles = useStyles();
  const percent = Math.round(Math.min(Math.max(value, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: toneColor(theme, tone) }]} />
    </View>
  );
}

const useStyles = themedStyles(({ colors, dp }) => ({
  track: { alignSelf: 'stretch', borderRadius: dp(7), backgroundColor: colors.raised },
  bar: { height: dp(14), borderRadius: dp(7) },
}));
