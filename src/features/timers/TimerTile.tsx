import Pause from 'lucide-react-native/icons/pause';
import TimerIcon from 'lucide-react-native/icons/timer';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useBoard, useStore } from '../../board/context';
import { Timers } from '../../board/timers/timers';
import type { Timer } from '../../domain/records/timers';
import { MOST_TIMERS, isPaused, isRunning, secondsLeft, timerDigits } from '../../domain/timers';
import { timerName, timerTileWords as say } from '../../i18n/en/timerTile';
import { Icon } from '../../ui/Icon';
import { useGo } from '../../ui/navigation';
import { Press, type PressProps } from '../../ui/Press';
import { Text } from '../../ui/Text';
import { themedStyles, useTheme } from '../../ui/theme';
import { Tile, type TileSize } from '../../ui/Tile';
import { Digits } from './Digits';
import { TapForSound } from './TapForSound';

/** The tile's button, whose name follows the digits. Its children are not redrawn with it. */
const Spoken = observer(function Spoken({
  timers,
  ...rest
}: Omit<PressProps, 'label'> & { timers: readonly Timer[] }): ReactNode {
  const { clock } = useBoard();
  const now = timers.some(isRunning) ? clock.second : 0;
  const label = say.label([
    ...timers.map((timer) => `${timerName(timer)} ${timerDigits(secondsLeft(timer, now))}`),
    ...(useStore(Timers).needsTap ? [say.needsTap] : []),
    ...timers.filter(isPaused).map((timer) => say.pausedName(timerName(timer))),
  ]);
  return <Press label={label} {...rest} />;
});

const isWide = ({ width, height }: TileSize): boolean => width >= height * 3;

/** With timers running the heading gives way, so that the digits can be read across the room. */
function Counting({ timers, reserved, ...tile }: TileSize & { timers: readonly Timer[]; reserved: number }): ReactNode {
  const { fonts, gap, half, pad } = useTheme();
  const styles = useStyles();
  const inside = { width: tile.width - pad * 2, height: tile.height - half * 2 - reserved };
  const alone = timers.length === 1 && isWide(tile);
  const stacked = timers.length > 1 && !isWide(tile);
  // A name goes beside its digits, or over them where timers stand side by side.
  const beside = alone || stacked;
  const cell = stacked ? inside.width : (inside.width - gap * (timers.length - 1)) / timers.length;
  const room = stacked ? inside.height / timers.length : inside.height - (beside ? 0 : fonts.caption.lineHeight);
  const size = Math.min(fonts.timer.fontSize, room / 1.15);
  return timers.map((timer) => (
    <View key={timer.id} style={[{ width: cell }, beside && styles.beside]}>
      <View style={[styles.name, beside && styles.grow]}>
        {(!stacked || isPaused(timer)) && (
          <Icon
            icon={isPaused(timer) ? Pause : TimerIcon}
            tone="orange"
            size={fonts[alone ? 'title' : 'caption'].fontSize}
          />
        )}
        <Text
          size={alone ? 'body' : 'caption'}
          weight="bold"
          tone="orange"
          lines={1}
          grow
          style={stacked && room < fonts.caption.lineHeight && { fontSize: size, lineHeight: room }}
        >
          {timerName(timer)}
        </Text>
      </View>
      <Digits timer={timer} size={size} width={beside ? cell * 0.55 : cell} />
    </View>
  ));
}

export const TimerTile = observer(function TimerTile(size: TileSize): ReactNode {
  const { all, needsTap } = useStore(Timers);
  const timers = all.slice(0, MOST_TIMERS);
  const { fonts } = useTheme();
  const styles = useStyles();
  const go = useGo();
  const open = (): void => go.to('Timer');
  if (timers.length === 0)
    return (
      <Tile
        {...size}
        title={say.title}
        icon={TimerIcon}
        tone="orange"
        label={say.label([say.invitation])}
        onPress={open}
      >
        <Text size="label" tone="muted" lines={isWide(size) ? 1 : 2}>
          {say.invitation}
        </Text>
      </Tile>
    );
  return (
    <Spoken timers={timers} onPress={open} style={[styles.tile, size]}>
      <View style={isWide(size) && styles.beside}>
        <Counting timers={timers} reserved={needsTap ? fonts.caption.lineHeight : 0} {...size} />
      </View>
      {needsTap && <TapForSound />}
    </Spoken>
  );
});

const useStyles = themedStyles(({ colors, gap, half, pad, radius }) => ({
  tile: {
    justifyContent: 'center',
    paddingHorizontal: pad,
    borderRadius: radius,
    backgroundColor: colors.hues.orange.tint,
  },
  beside: { flexDirection: 'row', alignItems: 'center', gap },
  name: { flexDirection: 'row', alignItems: 'center', gap: half },
  grow: { flex: 1 },
}));
