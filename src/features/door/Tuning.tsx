import Gauge from 'lucide-react-native/icons/gauge';
import ScanEye from 'lucide-react-native/icons/scan-eye';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { useBoard } from '../../board/context';
import { doorWords as say } from '../../i18n/en/door';
import { Stepper, Toggle } from '../../ui/rows';
import { themedStyles } from '../../ui/theme';

const STEPS = Array.from({ length: 10 }, (_, index) => index + 1);

/** The slider is for fingers. The − and + above it do the same for keyboards and screen readers. */
export const Tuning = observer(function Tuning(): ReactNode {
  const { preferences } = useBoard();
  const { doorSensitivity, doorWakesOnChange } = preferences.settings;
  const styles = useStyles();
  const [width, setWidth] = useState(1);
  const choose = (step: number): void =>
    void preferences.change({ doorSensitivity: Math.min(Math.max(step, 1), STEPS.length) });
  const slide = ({ nativeEvent }: GestureResponderEvent): void =>
    choose(Math.ceil((nativeEvent.locationX / width) * STEPS.length));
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
        onResponderMove={slide}
        onResponderRelease={slide}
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
