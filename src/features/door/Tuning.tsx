import Gauge from 'lucide-react-native/icons/gauge';
import ScanEye from 'lucide-react-native/icons/scan-eye';
import { observer } from 'mobx-react-lite';
import { useRef, useState, type ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { useBoard } from '../../board/context';
import { doorWords as say } from '../../i18n/en/door';
import { Stepper, Toggle } from '../../ui/rows';
import { themedStyles } from '../../ui/theme';

const STEPS = Array.from({ length: 10 }, (_, index) => index + 1);
/** A finger that moves less than this has tapped. */
const SLOP = 10;

/** The slider is for fingers. The − and + above it do the same for keyboards and screen readers. */
export const Tuning = observer(function Tuning(): ReactNode {
  const { preferences } = useBoard();
  const { doorSensitivity, doorWakesOnChange } = preferences.settings;
  const styles = useStyles();
  const [width, setWidth] = useState(1);
  const choose = (step: number): void =>
    void preferences.change({ doorSensitivity: Math.min(Math.max(step, 1), STEPS.length) });
  const start = useRef({ x: 0, y: 0 });
  // A finger that goes up or down is scrolling the page.
  function follow({ nativeEvent: { pageX, pageY, locationX } }: GestureResponderEvent, lifted: boolean): void {
    const across = Math.abs(pageX - start.current.x);
    const down = Math.abs(pageY - start.current.y);
    if (across > Math.max(down, SLOP) || (lifted && down <= SLOP))
      choose(Math.ceil((locationX / width) * STEPS.length));
  }
  return (
    <>
      <Stepper
        icon={Gauge}
        label={say.sensitivity}
        min={1}
        max={STEPS.length}
        value={doorSensitivity}
        onChange={choose}
      />
      <View
        aria-hidden
        style={styles.slider}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={({ nativeEvent }) => void (start.current = { x: nativeEvent.pageX, y: nativeEvent.pageY })}
        onResponderMove={(event) => follow(event, false)}
        onResponderRelease={(event) => follow(event, true)}
      >
        {STEPS.map((step) => (
          <View
            key={step}
            style={[styles.step, step <= doorSensitivity && styles.on, { height: `${20 + step * 8}%` }]}
          />
        ))}
      </View>
      <Toggle
        icon={ScanEye}
        label={say.onChange}
        detail={say.onChangeDetail}
        value={doorWakesOnChange}
        onChange={(on) => preferences.change({ doorWakesOnChange: on })}
      />
    </>
  );
});

const useStyles = themedStyles(({ colors, half, target }) => ({
  slider: { height: target, flexDirection: 'row', alignItems: 'flex-end', gap: half, pointerEvents: 'box-only' },
  step: { flex: 1, borderRadius: half, backgroundColor: colors.raised },
  on: { backgroundColor: colors.accent },
}));
