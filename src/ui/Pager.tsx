import { useDeferredValue, useLayoutEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import PagerView from 'react-native-pager-view';
import type { PagerProps } from './Pager.types';

const SLOTS = [-1, 0, 1];
const MIDDLE = 1;

/** Three fixed slots. After a swipe the new page is drawn in the middle one, and the pager returns there unseen. */
export function Pager({ page, onChange, renderPage }: PagerProps): ReactNode {
  const pager = useRef<PagerView>(null);
  const landed = useRef(MIDDLE);
  // The neighbours can wait until the page itself is on screen. Until then each slot keeps what it showed.
  const settled = useDeferredValue(page);

  useLayoutEffect(() => {
    if (landed.current !== MIDDLE) pager.current?.setPageWithoutAnimation(MIDDLE);
    landed.current = MIDDLE;
  }, [page]);

  return (
    <PagerView
      ref={pager}
      style={styles.fill}
      initialPage={MIDDLE}
      onPageSelected={({ nativeEvent }) => void (landed.current = nativeEvent.position)}
      onPageScrollStateChanged={({ nativeEvent }) => {
        if (nativeEvent.pageScrollState === 'idle' && landed.current !== MIDDLE)
          onChange(page + landed.current - MIDDLE);
      }}
    >
      {SLOTS.map((slot) => (
        <View key={slot} collapsable={false} aria-hidden={slot !== 0}>
          {renderPage(slot === 0 ? page : settled + slot)}
        </View>
      ))}
    </PagerView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
