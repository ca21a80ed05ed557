import { observer } from 'mobx-react-lite';
import { useCallback, useEffect, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Board } from '../board/board';
import { BoardContext, useBoard, useStore } from '../board/context';
import { ActivityContext, KeyboardContext } from '../ui/activity';
import { Boundary } from '../ui/Boundary';
import { LayerHost } from '../ui/Layers';
import { loadable } from '../ui/loadable';
import { LocaleContext } from '../ui/locale';
import { GoContext } from '../ui/navigation';
import { ThemeContext, themeFor } from '../ui/theme';
import type { Viewport } from '../ui/viewport.types';
import { Window } from '../ui/Window';
import { Home } from './home/Home';
import { Navigator, Router } from './router';

const Background = loadable(async () => (await import('./Background')).Background);
const Crashed = loadable(async () => (await import('./Recovery')).Crashed);

export function Root({ board }: { board: Board }): ReactNode {
  const touch = useCallback(() => board.presence.touch(), [board]);
  const router = board.get(Router);
  const content = useMemo(
    () => (
      <Boundary fallback={(reset) => <Crashed onRecover={() => router.recover(reset)} />}>
        <LayerHost screens={<Screens />}>
          <AfterFirstFrame />
        </LayerHost>
      </Boundary>
    ),
    [router],
  );
  return (
    <BoardContext value={board}>
      <GoContext value={router}>
        <ActivityContext value={touch}>
          <Window onActivity={touch}>
            {(viewport, keyboardOpen) => (
              <KeyboardContext value={keyboardOpen}>
                <Themed viewport={viewport}>{content}</Themed>
              </KeyboardContext>
            )}
          </Window>
        </ActivityContext>
      </GoContext>
    </BoardContext>
  );
}

const Themed = observer(function Themed({
  viewport,
  children,
}: {
  viewport: Viewport;
  children: ReactNode;
}): ReactNode {
  const { preferences, clock } = useBoard();
  const { isNight, wording, settings } = preferences;
  const { today } = clock;
  const theme = useMemo(() => themeFor(viewport, isNight), [viewport, isNight]);
  const locale = useMemo(
    () => ({ wording, weekStart: settings.weekStart, today }),
    [wording, settings.weekStart, today],
  );
  return (
    <ThemeContext value={theme}>
      <LocaleContext value={locale}>
        <View style={[styles.fill, { backgroundColor: theme.colors.background }]}>{children}</View>
      </LocaleContext>
    </ThemeContext>
  );
});

/**
 * Only the screen in use exists, so nothing out of sight does any work. React's `Activity` cannot keep Home built:
 * MobX observers that it has hidden and shown again may never redraw.
 */
const Screens = observer(function Screens(): ReactNode {
  const router = useStore(Router);
  const { presence } = useBoard();
  if (router.entry) return <Navigator router={router} entry={router.entry} />;
  return !presence.idle && <Home />;
});

/** Today's events get the first frame to themselves. */
function AfterFirstFrame(): ReactNode {
  const [painted, setPainted] = useState(false);
  useEffect(() => {
    // A page opened in the background draws no frames, and its timers must still ring.
    let timeout = setTimeout(() => setPainted(true), 500);
    const frame = requestAnimationFrame(() => {
      clearTimeout(timeout);
      timeout = setTimeout(() => setPainted(true), 30);
    });
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timeout);
    };
  }, []);
  return painted && <Background />;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
