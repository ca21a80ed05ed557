import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { observer } from 'mobx-react-lite';
import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBoard, useComputed, useStore } from '../../board/context';
import { Show } from '../../board/slideshow/show';
import { photoWords as say } from '../../i18n/en/photos';
import { Row } from '../../ui/Box';
import { Button } from '../../ui/Button';
import { useLayerFocus } from '../../ui/focus';
import { Pager } from '../../ui/Pager';
import { Press } from '../../ui/Press';
import { ThemeContext, themeFor, useTheme } from '../../ui/theme';
import { ClockCard, LargeClock } from './clocks';
import { awayFrom, cornerAt, marginOf, type Corner } from './corner';
import { PhotoView } from './PhotoView';
import { Slides } from './Slides';

export interface ShowProps {
  glance: (large: boolean) => ReactNode;
}

interface PartProps {
  corner: Corner;
  onTap: () => void;
}

/** At night the photo is dimmed twice and the words once, which leaves them readable. */
const Veil = ({ share }: { share: number }): ReactNode => (
  <View style={[StyleSheet.absoluteFill, styles.veil, { backgroundColor: `rgba(0,0,0,${share})` }]} />
);

/** Apart from the clock's card, so that a new slide does not redraw it. */
const Photos = observer(function Photos({ corner, onTap }: PartProps): ReactNode {
  const show = useStore(Show);
  const theme = useTheme();
  // The pager's page changes only at a swipe. That has brought its photo in, so the slides start afresh with no fade.
  const [swiped, setSwiped] = useState(0);
  const shift = (shape: number): { x: number; y: number } => awayFrom(corner, theme, shape);
  const { turn } = show;

  function page(at: number): ReactNode {
    const photo = show.photoAt(turn + at - swiped);
    return (
      <Press label={say.wake} onPress={onTap} style={styles.fill}>
        {at === swiped ? (
          <Slides key={swiped} size="full" shift={shift} />
        ) : (
          photo && <PhotoView key={photo.id} photo={photo} size="rough" shift={shift} />
        )}
      </Press>
    );
  }
  function swipe(to: number): void {
    setSwiped(to);
    show.turnTo(turn + to - swiped);
  }
  return show.readable.length > 1 ? <Pager page={swiped} onChange={swipe} renderPage={page} /> : page(swiped);
});

/** In a corner that the card leaves free. */
function Arrows({ corner }: Pick<PartProps, 'corner'>): ReactNode {
  const show = useStore(Show);
  const theme = useTheme();
  const margin = marginOf(theme);
  const top = theme.portrait ? !corner.top : corner.top;
  return (
    <Row
      gap="half"
      style={{ position: 'absolute', [top ? 'top' : 'bottom']: margin, [corner.left ? 'right' : 'left']: margin }}
    >
      <Button
        iconOnly
        icon={ChevronLeft}
        label={say.previous}
        onPress={() => show.turnTo(show.turn - 1)}
        style={styles.arrow}
      />
      <Button
        iconOnly
        icon={ChevronRight}
        label={say.next}
        onPress={() => show.turnTo(show.turn + 1)}
        style={styles.arrow}
      />
    </Row>
  );
}

export const Running = observer(function Running({ glance, onTap }: ShowProps & Pick<PartProps, 'onTap'>): ReactNode {
  const { clock } = useBoard();
  const show = useStore(Show);
  const theme = useTheme();
  const night = useMemo(() => themeFor(theme, true), [theme]);
  const frame = useRef<View>(null);
  useLayerFocus(frame);
  const corner = useComputed(() => cornerAt(clock.minute), [clock]);
  const { asleep } = show;
  const count = asleep ? 0 : show.readable.length;
  // Morning, or the end of sleep hours, lights a dark kitchen as a new slide does.
  useEffect(() => show.expectChange(), [show, asleep, corner, theme.night]);

  return (
    <ThemeContext value={night}>
      <View ref={frame} role="region" aria-label={say.show} tabIndex={-1} style={styles.frame}>
        {count === 0 ? (
          <>
            <Press label={say.wake} onPress={onTap} style={styles.fill} />
            <LargeClock corner={corner}>{!asleep && glance(true)}</LargeClock>
          </>
        ) : (
          <>
            <Photos corner={corner} onTap={onTap} />
            {theme.night && <Veil share={0.35} />}
            <ClockCard corner={corner}>{glance(false)}</ClockCard>
            {count > 1 && <Arrows corner={corner} />}
          </>
        )}
        {(asleep || theme.night) && <Veil share={asleep ? 0.8 : 0.2} />}
      </View>
    </ThemeContext>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  frame: { flex: 1, backgroundColor: 'black', outlineWidth: 0 },
  veil: { pointerEvents: 'none' },
  arrow: { borderRadius: 999, backgroundColor: 'rgba(0,0,0,0.5)' },
});
