import { observable, runInAction } from 'mobx';
import { observer } from 'mobx-react-lite';
import { createContext, useContext, useDeferredValue, useId, useLayoutEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Boundary } from './Boundary';
import { coveredProps } from './platformProps';

/** From the bottom up. Screens lie under them all. */
const LEVELS = { dialog: 1, slideShow: 2, reminder: 4, wipe: 5, alarm: 6 };
/** Passing messages show over the slide show, and cover nothing. */
export const NOTICE_LEVEL = 3;

interface LayerProps {
  level: keyof typeof LEVELS;
  /** What Escape, Android's back button and VoiceOver's scrub do while this is on top. Without it they do nothing. */
  onBack?: () => void;
  children: ReactNode;
}

interface Raised extends LayerProps {
  onCrash: (error: unknown) => void;
}

class LayerStack {
  readonly layers = observable.map<string, Raised>(undefined, { deep: false });

  /** The highest level wins, and within a level the latest. */
  top(): [string, LayerProps] | undefined {
    return [...this.layers].reduce<[string, LayerProps] | undefined>(
      (best, entry) => (best && LEVELS[best[1].level] > LEVELS[entry[1].level] ? best : entry),
      undefined,
    );
  }
}

const StackContext = createContext(new LayerStack());

export const useLayers = (): LayerStack => useContext(StackContext);

/**
 * Covers the whole display, from wherever it is rendered, and puts all below it out of reach.
 * React Native's `Modal` is a window of its own, which a ringing timer could not cover.
 */
export function Layer(props: LayerProps): ReactNode {
  const { layers } = useLayers();
  const id = useId();
  const [crash, setCrash] = useState<{ error: unknown } | null>(null);
  const onCrash = (error: unknown): void => setCrash({ error });
  useLayoutEffect(() => runInAction(() => void layers.set(id, { ...props, onCrash })));
  useLayoutEffect(() => () => runInAction(() => void layers.delete(id)), [layers, id]);
  // The children are drawn by the host, but their crash belongs to the boundary around this.
  if (crash) throw crash.error;
  return null;
}

interface HostProps {
  screens: ReactNode;
  /** Never covered: what raises layers, and passing messages. */
  children: ReactNode;
}

const Stacked = observer(function Stacked({ screens }: Pick<HostProps, 'screens'>): ReactNode {
  const stack = useLayers();
  const top = stack.top()?.[0];
  // Putting a whole screen out of reach restyles all of it, so that follows the layer's first frame.
  const covered = useDeferredValue(top !== undefined) && top !== undefined;
  return (
    <>
      <View style={styles.fill} {...coveredProps(covered)}>
        {screens}
      </View>
      {[...stack.layers].map(([id, { level, onBack, onCrash, children }]) => (
        <View
          key={id}
          onAccessibilityEscape={onBack}
          style={[StyleSheet.absoluteFill, { zIndex: LEVELS[level] }]}
          {...coveredProps(id !== top)}
        >
          <Boundary fallback={() => null} onCrash={onCrash}>
            {children}
          </Boundary>
        </View>
      ))}
    </>
  );
});

export function LayerHost({ screens, children }: HostProps): ReactNode {
  const [stack] = useState(() => new LayerStack());
  return (
    <StackContext value={stack}>
      <Stacked screens={screens} />
      {children}
    </StackContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, zIndex: 0 } });
