import Star from 'lucide-react-native/icons/star';
import { useEffect, useState, type ReactNode } from 'react';
import { Animated, Easing, StyleSheet, View } from 'react-native';
import { COLORS } from '../../domain/colors';
import type { LucideIcon } from '../../ui/Icon';
import { NATIVE_DRIVER } from '../../ui/motion';
import { DAY, NIGHT } from '../../ui/palette';

interface StarBurstProps {
  count: number;
  /** How far the farthest star flies, and how large it is, in dp. */
  reach: number;
  size: number;
  ms: number;
}

const Glyph = Star as LucideIcon;

/** Spreads any number of stars evenly, with no two in line. */
const GOLDEN_ANGLE = 2.39996;

/** Stars that fly once from the middle of its parent, as it mounts. */
export function StarBurst({ count, reach, size, ms }: StarBurstProps): ReactNode {
  const [flight] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const flying = Animated.timing(flight, {
      toValue: 1,
      duration: ms,
      easing: Easing.out(Easing.quad),
      useNativeDriver: NATIVE_DRIVER,
    });
    flying.start();
    return () => flying.stop();
  }, [flight, ms]);
  const upTo = (end: number): Animated.AnimatedInterpolation<number> =>
    flight.interpolate({ inputRange: [0, 1], outputRange: [0, end] });

  return (
    <View aria-hidden style={styles.origin}>
      {Array.from({ length: count }, (_, index) => {
        const distance = reach * Math.sqrt(0.25 + (0.75 * (index + 1)) / count);
        // The night palette holds the bright shades, and the day's makes their outline.
        const hue = COLORS[index % COLORS.length] ?? 'gold';
        const transform = [
          { translateX: upTo(Math.cos(index * GOLDEN_ANGLE) * distance) },
          { translateY: upTo(Math.sin(index * GOLDEN_ANGLE) * distance) },
          {
            rotate: flight.interpolate({ inputRange: [0, 1], outputRange: ['0deg', index % 2 ? '200deg' : '-200deg'] }),
          },
          { scale: flight.interpolate({ inputRange: [0, 0.3, 0.85, 1], outputRange: [0.2, 1, 1, 0] }) },
        ];
        return (
          <Animated.View key={index} style={{ position: 'absolute', transform }}>
            <Glyph color={DAY.hues[hue].solid} fill={NIGHT.hues[hue].solid} size={size * (1 - (index % 3) * 0.2)} />
          </Animated.View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  origin: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
