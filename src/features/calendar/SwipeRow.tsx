import Trash from 'lucide-react-native/icons/trash';
import { useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { Animated, PanResponder, View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { NATIVE_DRIVER, useReducedMotion } from '../../ui/motion';
import { themedStyles } from '../../ui/theme';

/** A swipe starts after this many dp leftwards, and counts after that many. */
const SLOP = 16;
const ENOUGH = 96;

interface SwipeRowProps {
  onSwipe: () => void;
  /** A browser ends a drag with a click. `swiping` tells the row's buttons to ignore it. */
  children: (swiping: () => boolean) => ReactNode;
}

/** Pulling it to the left uncovers a bin. */
export function SwipeRow({ onSwipe, children }: SwipeRowProps): ReactNode {
  const styles = useStyles();
  const [shift, setShift] = useState<Animated.Value | null>(null);
  const swiping = useRef(false);
  const duration = useReducedMotion() ? 0 : 120;
  const latest = useRef({ onSwipe, duration });
  useLayoutEffect(() => void (latest.current = { onSwipe, duration }));

  const [handlers] = useState(() => {
    const value = new Animated.Value(0);
    function end(): void {
      setTimeout(() => (swiping.current = false));
      Animated.timing(value, { toValue: 0, duration: latest.current.duration, useNativeDriver: NATIVE_DRIVER }).start();
    }
    return PanResponder.create({
      onMoveShouldSetPanResponderCapture: (_, { dx, dy }) => -dx > Math.max(SLOP, Math.abs(dy) * 2),
      onPanResponderGrant() {
        swiping.current = true;
        setShift(value);
      },
      onPanResponderMove: (_, { dx }) => value.setValue(Math.min(0, dx)),
      onPanResponderTerminationRequest: () => false,
      onPanResponderTerminate: end,
      onPanResponderRelease(_, { dx }) {
        end();
        if (-dx >= ENOUGH) latest.current.onSwipe();
      },
    }).panHandlers;
  });

  return (
    <View style={styles.frame} {...handlers}>
      {shift && (
        <View style={styles.under}>
          <Icon icon={Trash} tone="onSolid" />
        </View>
      )}
      <Animated.View style={shift && { transform: [{ translateX: shift }] }}>
        {children(() => swiping.current)}
      </Animated.View>
    </View>
  );
}

const useStyles = themedStyles(({ colors, dp, half, pad }) => ({
  frame: { marginBottom: half },
  under: {
    position: 'absolute',
    top: 1,
    right: 1,
    bottom: 1,
    left: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: pad,
    borderRadius: dp(20),
    backgroundColor: colors.danger,
  },
}));
