import { observer } from 'mobx-react-lite';
import type { ComponentType, ReactNode } from 'react';
import { View } from 'react-native';
import { useBoard, useComputed } from '../../board/context';
import { CountdownsTile, TodayTile } from '../../features/calendar';
import { ChoresTile, useHasChoresTile } from '../../features/chores';
import { DinnerTile, useHasDinnerTile } from '../../features/dinners';
import { ShoppingTile, TodoTile } from '../../features/lists';
import { NotesTile } from '../../features/notes';
import { SafetyBanner, useHasSafetyBanner } from '../../features/safety';
import { PhotoTile } from '../../features/slideshow';
import { TimerTile } from '../../features/timers';
import { shellWords as say } from '../../i18n/en/shell';
import { Card } from '../../ui/Box';
import { Later } from '../../ui/Later';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import type { TileSize } from '../../ui/Tile';
import { Contained } from '../Contained';
import { ClockTile } from './ClockTile';
import { DRIFT, homeLayout, type TileName } from './layout';
import { Scroller } from './Scroller';
import { GearTile, WipeTile } from './ToolTiles';

const TILES: Record<TileName, ComponentType<TileSize>> = {
  banner: SafetyBanner,
  clock: ClockTile,
  today: TodayTile,
  countdowns: CountdownsTile,
  shopping: ShoppingTile,
  todo: TodoTile,
  photo: PhotoTile,
  timer: TimerTile,
  notes: NotesTile,
  gear: GearTile,
  wipe: WipeTile,
  chores: ChoresTile,
  dinner: DinnerTile,
};

/** What the family looks for gets the first frame to itself. */
const FIRST: ReadonlySet<TileName> = new Set(['clock', 'today']);

/** Against burn-in, everything moves a little each hour. */
const Drifting = observer(function Drifting({ height, children }: { height: number; children: ReactNode }): ReactNode {
  const { clock } = useBoard();
  const hour = useComputed(() => +clock.minute.slice(0, 2), [clock]);
  const offset = (step: number): number => ((step % 3) - 1) * DRIFT;
  return (
    <View style={{ height: height - DRIFT, left: offset(hour), top: offset(Math.floor(hour / 3)) }}>{children}</View>
  );
});

const crashed = (
  <Card grow>
    <Text size="caption" tone="muted">
      {say.tileCrashed}
    </Text>
  </Card>
);

export const Home = observer(function Home(): ReactNode {
  const theme = useTheme();
  const { frames, height } = homeLayout(theme, {
    banner: useHasSafetyBanner(),
    chores: useHasChoresTile(),
    dinner: useHasDinnerTile(),
  });
  return (
    <Scroller>
      <Drifting height={height}>
        {[...frames].map(([name, frame]) => {
          const Tile = TILES[name];
          const tile = <Tile width={frame.width} height={frame.height} />;
          return (
            <View key={name} style={{ position: 'absolute', ...frame }}>
              <Contained instead={crashed}>
                {FIRST.has(name) ? tile : <Later meanwhile={<Card grow />}>{tile}</Later>}
              </Contained>
            </View>
          );
        })}
      </Drifting>
    </Scroller>
  );
});
