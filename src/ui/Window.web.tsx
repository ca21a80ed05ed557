import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Viewport, WindowProps } from './viewport.types';

// The page does not ask to be drawn under notches, so the browser keeps it clear of them.
const insets = { top: 0, right: 0, bottom: 0, left: 0 };
const ACTIVITY = ['pointerdown', 'keydown', 'input', 'wheel'];

// Styles cannot say "focused by keyboard". A panel or screen takes the focus only to be read out, and needs no ring.
const FOCUS_RING = `[tabindex="0"]:focus-visible{outline-style:solid;outline-width:3px;outline-offset:1px;z-index:1}
[tabindex="-1"]{outline:none}`;

const measure = (): Viewport => ({
  width: window.innerWidth,
  height: window.innerHeight,
  fontScale: parseFloat(getComputedStyle(document.documentElement).fontSize) / 16,
  insets,
});

/** The whole display. Its content shrinks to stay above the keyboard. */
export function Window({ onActivity, children }: WindowProps): ReactNode {
  const [viewport, setViewport] = useState(measure);
  const [heightAboveKeyboard, setHeightAboveKeyboard] = useState<number | null>(null);

  useEffect(() => {
    const visual = window.visualViewport;
    function onResize(): void {
      const next = measure();
      const visible = visual ? Math.round(visual.height * visual.scale) : next.height;
      const typing = document.activeElement?.matches('input, textarea');
      // A keyboard must not make an upright tablet count as a wide one.
      const covered = typing && next.width === viewport.width && visible < viewport.height - 100;
      setHeightAboveKeyboard(covered ? visible : null);
      if (covered) window.scrollTo(0, 0);
      else if (JSON.stringify(next) !== JSON.stringify(viewport)) setViewport(next);
    }
    const sources = [window, visual];
    sources.forEach((source) => source?.addEventListener('resize', onResize));
    return () => sources.forEach((source) => source?.removeEventListener('resize', onResize));
  }, [viewport]);

  useEffect(() => {
    ACTIVITY.forEach((type) => document.addEventListener(type, onActivity, { capture: true, passive: true }));
    return () => ACTIVITY.forEach((type) => document.removeEventListener(type, onActivity, { capture: true }));
  }, [onActivity]);

  return (
    <View style={{ height: heightAboveKeyboard ?? viewport.height }}>
      <style>{FOCUS_RING}</style>
      {children(viewport, heightAboveKeyboard !== null)}
    </View>
  );
}
