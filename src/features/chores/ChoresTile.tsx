import Check from 'lucide-react-native/icons/check';
import Star from 'lucide-react-native/icons/star';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Rota } from '../../board/chores/rota';
import { useStore } from '../../board/context';
import { kitchenTileWords as say } from '../../i18n/en/kitchenTiles';
import { Icon } from '../../ui/Icon';
import { useGo } from '../../ui/navigation';
import { PersonBadge } from '../../ui/PersonBadge';
import { Text } from '../../ui/Text';
import { themedStyles, useTheme } from '../../ui/theme';
import { More, Tile, roomIn, type TileSize } from '../../ui/Tile';

export const useHasChoresTile = (): boolean => useStore(Rota).inUse;

export const ChoresTile = observer(function ChoresTile(size: TileSize): ReactNode {
  const progress = useStore(Rota).progressToday;
  const theme = useTheme();
  const styles = useStyles();
  const go = useGo();
  const { fonts, colors, half } = theme;
  const { width } = roomIn(theme, size);
  const badge = fonts.body.lineHeight + 2;
  const fitting = (room: number, each: number): number => Math.floor((room + half) / (each + half));
  // When room runs short the figures go first, and the bars alone tell the story.
  const figures =
    progress.length <=
    fitting(width, badge + half + fonts.caption.fontSize * (progress.some(({ total }) => total > 9) ? 2.8 : 1.7));
  const crowded = progress.length > fitting(width, badge);
  const shown = crowded ? progress.slice(0, fitting(width - fonts.caption.fontSize * 5, badge)) : progress;
  const said = progress.map(({ person, done, total }) => say.progress(person.name, done, total));

  return (
    <Tile
      {...size}
      label={`${say.chores}. ${said.join(', ') || say.noChores}`}
      place={say.chores}
      title={say.chores}
      icon={Star}
      tone="gold"
      aside={progress.length > 0 && progress.every(({ done, total }) => done === total) ? say.allDone : undefined}
      onPress={() => go.to('Chores')}
    >
      <View style={styles.people}>
        {progress.length === 0 && (
          <Text size="label" tone="muted">
            {say.noChores}
          </Text>
        )}
        {shown.map(({ person, done, total }) => (
          <View key={person.id} role="img" aria-label={say.progress(person.name, done, total)} style={styles.person}>
            <View aria-hidden style={[styles.line, !figures && styles.centred]}>
              <PersonBadge person={person} size={badge} />
              {figures && done === total && <Icon icon={Check} tone={person.color} size={fonts.label.fontSize} />}
              {figures && done < total && <Text size="caption" weight="bold" lines={1}>{`${done}/${total}`}</Text>}
            </View>
            <View style={styles.track}>
              <View
                style={[
                  styles.bar,
                  { width: `${(done / total) * 100}%`, backgroundColor: colors.hues[person.color].solid },
                ]}
              />
            </View>
          </View>
        ))}
        <More count={progress.length - shown.length} />
      </View>
    </Tile>
  );
});

const useStyles = themedStyles(({ colors, dp, half }) => ({
  people: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: half },
  person: { flex: 1, gap: dp(6) },
  line: { flexDirection: 'row', alignItems: 'center', gap: dp(6) },
  centred: { justifyContent: 'center' },
  track: { borderRadius: dp(5), backgroundColor: colors.raised },
  bar: { height: dp(10), borderRadius: dp(5) },
}));
