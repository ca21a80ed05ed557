import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const SHIELD_MS = 450;
const OVER_EVERY_LAYER = { zIndex: 100 };

/** For a tap that uncovers other controls: once raised, the shield takes the second half of a double tap. */
export function useTapShield(): [shield: ReactNode, raise: () => void] {
  const [raised, setRaised] = useState(false);
  useEffect(() => {
    if (!raised) return;
    const timeout = setTimeout(() => setRaised(false), SHIELD_MS);
    return () => clearTimeout(timeout);
  }, [raised]);
  const style = [StyleSheet.absoluteFill, OVER_EVERY_LAYER];
  return [
    raised && <View collapsable={false} onStartShouldSetResponder={() => true} style={style} />,
    () => setRaised(true),
  ];
}
