import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, StatusBar, StyleSheet, useWindowDimensions } from 'react-native';
import {
  SafeAreaProvider,
  initialWindowMetrics,
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import type { WindowProps } from './viewport.types';

/** The whole display. Its content shrinks to stay above the keyboard. */
export const Window = (props: WindowProps): ReactNode => (
  <SafeAreaProvider initialMetrics={initialWindowMetrics}>
    <StatusBar hidden />
    <Measured {...props} />
  </SafeAreaProvider>
);

function Measured({ onActivity, children }: WindowProps): ReactNode {
  const { width, height } = useSafeAreaFrame();
  const { fontScale } = useWindowDimensions();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const viewport = useMemo(
    () => ({ width, height, fontScale, insets: { top, right, bottom, left } }),
    [width, height, fontScale, top, right, bottom, left],
  );

  const [keyboardOpen, setKeyboardOpen] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', () => setKeyboardOpen(true)),
      Keyboard.addListener('keyboardDidHide', () => setKeyboardOpen(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  // Android draws edge to edge, so there too the system no longer makes room for the keyboard.
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill} onTouchStart={onActivity}>
      {children(viewport, keyboardOpen)}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
