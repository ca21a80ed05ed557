import ListChecks from 'lucide-react-native/icons/list-checks';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useStore } from '../../board/context';
import { ListContents } from '../../board/lists/contents';
import { briefly } from '../../domain/lists/shown';
import type { ListName } from '../../domain/records/lists';
import { words } from '../../i18n/en/common';
import { listTileWords as say } from '../../i18n/en/listsTile';
import { useGo } from '../../ui/navigation';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { More, Tile, roomIn, rowsThatFit, type TileSize } from '../../ui/Tile';

export const LIST_LOOKS = {
  shopping: { icon: ShoppingCart, tone: 'green' },
  todo: { icon: ListChecks, tone: 'teal' },
} as const;

const ListTile = observer(function ListTile({ list, ...size }: TileSize & { list: ListName }): ReactNode {
  const theme = useTheme();
  const go = useGo();
  const open = useStore(ListContents)[list].filter((item) => !item.done);
  const row = { marginBottom: theme.dp(6) };
  const shown = open.slice(
    0,
    rowsThatFit(theme, open.length, roomIn(theme, size).height, theme.fonts.body.lineHeight + row.marginBottom),
  );
  const hidden = open.length - shown.length;
  const said =
    open.length === 0
      ? [say.none[list], say.invite]
      : [open.length, ...shown.map(briefly), ...(hidden ? [words.more(hidden)] : [])];
  return (
    <Tile
      {...size}
      {...LIST_LOOKS[list]}
      title={say.names[list]}
      aside={open.length ? `${open.length}` : undefined}
      label={`${say.names[list]}: ${said.join(', ')}`}
      onPress={() => go.to('Lists', { list })}
    >
      {shown.map((item) => (
        <Text key={item.id} lines={1} style={row}>
          {briefly(item)}
        </Text>
      ))}
      <More count={hidden} />
      {open.length === 0 && (
        <>
          <Text size="label" weight="medium">
            {say.none[list]}
          </Text>
          <Text size="caption" tone="muted">
            {say.invite}
          </Text>
        </>
      )}
    </Tile>
  );
});

export const ShoppingTile = (size: TileSize): ReactNode => <ListTile list="shopping" {...size} />;
export const TodoTile = (size: TileSize): ReactNode => <ListTile list="todo" {...size} />;
