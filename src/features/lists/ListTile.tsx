import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useBoard, useStore } from '../../board/context';
import { ListContents } from '../../board/lists/contents';
import type { CivilDate } from '../../domain/dates';
import { briefly } from '../../domain/lists/shown';
import type { ListItem, ListName } from '../../domain/records/lists';
import { words } from '../../i18n/en/common';
import { listTileWords as say } from '../../i18n/en/listsTile';
import { Row } from '../../ui/Box';
import { Icon } from '../../ui/Icon';
import { useLocale } from '../../ui/locale';
import { useGo } from '../../ui/navigation';
import { PersonBadge } from '../../ui/PersonBadge';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { More, Tile, TileHint, roomIn, rowsThatFit, type TileSize } from '../../ui/Tile';

export const LIST_LOOKS = {
  shopping: { icon: ShoppingCart, tone: 'green' },
  todo: { icon: ListChecks, tone: 'teal' },
} as const;

const urgency = ({ dueDate }: ListItem, today: CivilDate): string | null =>
  dueDate === null || dueDate > today ? null : dueDate < today ? say.overdue : words.today;

const TileLine = observer(function TileLine({
  item,
  style,
}: {
  item: ListItem;
  style: { marginBottom: number };
}): ReactNode {
  const { people } = useBoard().records;
  const { fonts } = useTheme();
  const urgent = urgency(item, useLocale().today);
  const person = item.personId === null ? undefined : people.get(item.personId);
  const plain = !urgent && !person;
  const text = (
    <Text lines={1} grow={!plain} style={plain && style}>
      {briefly(item)}
    </Text>
  );
  if (plain) return text;
  return (
    <Row gap="half" style={style}>
      {text}
      {urgent && <Icon icon={CircleAlert} tone="danger" size={fonts.label.fontSize} />}
      {person && <PersonBadge person={person} size={fonts.body.fontSize} />}
    </Row>
  );
});

const ListTile = observer(function ListTile({ list, ...size }: TileSize & { list: ListName }): ReactNode {
  const theme = useTheme();
  const go = useGo();
  const { today } = useLocale();
  const open = useStore(ListContents).open(list);
  const row = { marginBottom: theme.dp(6) };
  const { icon, tone } = LIST_LOOKS[list];
  const room = roomIn(theme, size).height;
  const shown = open.slice(0, rowsThatFit(theme, open.length, room, theme.fonts.body.lineHeight + row.marginBottom));
  const hidden = open.length - shown.length;
  const said =
    open.length === 0
      ? [say.none[list], say.invite]
      : [
          open.length,
          ...shown.flatMap((item) => [briefly(item), urgency(item, today) ?? []].flat()),
          ...(hidden ? [words.more(hidden)] : []),
        ];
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
        <TileLine key={item.id} item={item} style={row} />
      ))}
      <More count={hidden} />
      {open.length === 0 && <TileHint icon={icon} color={tone} title={say.none[list]} hint={say.invite} room={room} />}
    </Tile>
  );
});

export const ShoppingTile = (size: TileSize): ReactNode => <ListTile list="shopping" {...size} />;
export const TodoTile = (size: TileSize): ReactNode => <ListTile list="todo" {...size} />;
