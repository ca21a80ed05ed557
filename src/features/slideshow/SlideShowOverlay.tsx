import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { observer } from 'mobx-react-lite';
import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBoard, useStore } from '../../board/context';
import { Show } from '../../board/slideshow/show';
import { photoWords as say } from '../../i18n/en/photos';
import { Button } from '../../ui/Button';
import { useLayerFocus } from '../../ui/focus';
import { Layer } from '../../ui/Layers';
import { Pager } from '../../ui/Pager';
import { Press } from '../../ui/Press';
import { ThemeContext, themeFor, useTheme } from '../../ui/theme';
import { ClockPanel } from './ClockPanel';
import { PhotoView } from './PhotoView';
import { Slides } from './Slides';

interface ShowProps {
  glance: (large: boolean) => ReactNode;
}

/** After a waking tap, a second one this soon presses nothing. */
const SHIELD_MS = 450;
const DIMMING = { night: 'rgba(0,0,0,0.45)', asleep: 'rgba(0,0,0,0.8)' };

const Running = observer(function Running({ glance, onTap }: ShowProps & { onTap: () => void }): ReactNode {
  const show = useStore(Show);
  const theme = useTheme();
  const night = useMemo(() => themeFor(theme, true), [theme]);
  const frame = useRef<View>(null);
  useLayerFocus(frame);
  const { asleep, turn } = show;
  const count = asleep ? 0 : show.readable.length;

  function page(at: number): ReactNode {
    const photo = count > 0 && show.photoAt(at);
    return (
      <Press label={say.wake} onPress={onTap} style={styles.fill}>
        {photo && (at === turn ? <Slides /> : <PhotoView photo={photo} small />)}
      </Press>
    );
  }

  return (
    <ThemeContext value={night}>
      <View ref={frame} role="region" aria-label={say.show} tabIndex={-1} style={[styles.fill, styles.black]}>
        {count > 1 ? <Pager page={turn} onChange={(next) => show.turnTo(next)} renderPage={page} /> : page(turn)}
        <ClockPanel large={count === 0}>{!asleep && glance(count === 0)}</ClockPanel>
        {count > 1 && (
          <>
            <Button
              iconOnly
              icon={ChevronLeft}
              label={say.previous}
              onPress={() => show.turnTo(turn - 1)}
              style={[styles.arrow, { left: theme.insets.left }]}
            />
            <Button
              iconOnly
              icon={ChevronRight}
              label={say.next}
              onPress={() => show.turnTo(turn + 1)}
              style={[styles.arrow, { right: theme.insets.right }]}
            />
          </>
        )}
        {(asleep || theme.night) && (
          <View
            style={[StyleSheet.absoluteFill, styles.veil, { backgroundColor: DIMMING[asleep ? 'asleep' : 'night'] }]}
          />
        )}
      </View>
    </ThemeContext>
  );
});

export const SlideShowOverlay = observer(function SlideShowOverlay({ glance }: ShowProps): ReactNode {
  const { presence } = useBoard();
  const [shielding, setShielding] = useState(false);
  useEffect(() => {
    if (!shielding) return;
    const timeout = setTimeout(() => setShielding(false), SHIELD_MS);
    return () => clearTimeout(timeout);
  }, [shielding]);

  function wake(): void {
    setShielding(true);
    presence.wake();
  }
  if (!presence.idle)
    return (
      shielding && <View collapsable={false} onStartShouldSetResponder={() => true} style={StyleSheet.absoluteFill} />
    );
  return (
    <Layer level="slideShow" onBack={wake}>
      <Running glance={glance} onTap={wake} />
    </Layer>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  black: { backgroundColor: 'black' },
  veil: { pointerEvents: 'none' },
  arrow: { position: 'absolute', top: '46%', backgroundColor: 'rgba(0,0,0,0.3)' },
});
