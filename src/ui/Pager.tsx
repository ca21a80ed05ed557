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
  const resting = useRef(true);
  // The neighbours can wait until the page itself is on screen. Until then each slot keeps what it showed.
  const settled = useDeferredValue(page);

  useLayoutEffect(() => {
    if (landed.current !== MIDDLE) pager.current?.setPageWithoutAnimation(MIDDLE);
    landed.current = MIDDLE;
  }, [page]);

  // Android names the new page and then comes to rest. iOS can come to rest first.
  function turnIfLanded(): void {
    if (resting.current && landed.current !== MIDDLE) onChange(page + landed.current - MIDDLE);
  }

  return (
    <PagerView
      ref={pager}
      style={styles.fill}
      initialPage={MIDDLE}
      onPageSelected={({ nativeEvent }) => {
        landed.current = nativeEvent.position;
        turnIfLanded();
      }}
      onPageScrollStateChanged={({ nativeEvent }) => {
        resting.current = nativeEvent.pageScrollState === 'idle';
        turnIfLanded();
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
