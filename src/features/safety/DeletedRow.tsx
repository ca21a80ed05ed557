import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Image from 'lucide-react-native/icons/image';
import Keyboard from 'lucide-react-native/icons/keyboard';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Package from 'lucide-react-native/icons/package';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Signpost from 'lucide-react-native/icons/signpost';
import Star from 'lucide-react-native/icons/star';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Timer from 'lucide-react-native/icons/timer';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import User from 'lucide-react-native/icons/user';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorKey } from '../../domain/colors';
import type { BinEntry } from '../../domain/records/safety';
import { binWords as say } from '../../i18n/en/bin';
import { Column, Row } from '../../ui/Box';
import { Button } from '../../ui/Button';
import { Icon, type LucideIcon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { themedStyles, useTheme } from '../../ui/theme';

/** By table. Any other gets a parcel. */
const MARKS: Readonly<Record<string, readonly [LucideIcon, ColorKey]>> = {
  events: [CalendarDays, 'blue'],
  calendars: [CalendarDays, 'blue'],
  people: [User, 'pink'],
  listItems: [ListChecks, 'green'],
  shortcutKeys: [Keyboard, 'green'],
  aisles: [Signpost, 'green'],
  purchases: [ShoppingBasket, 'green'],
  notes: [StickyNote, 'gold'],
  photos: [Image, 'purple'],
  timers: [Timer, 'orange'],
  chores: [Star, 'teal'],
  dishes: [CookingPot, 'red'],
  dinners: [CookingPot, 'red'],
  settings: [ArchiveRestore, 'orange'],
};

interface DeletedRowProps {
  entry: BinEntry;
  when: string;
  onBringBack: (entry: BinEntry) => void;
  onForget: (entry: BinEntry) => void;
}

export const DeletedRow = memo(function DeletedRow({ entry, when, onBringBack, onForget }: DeletedRowProps): ReactNode {
  const { colors, phone } = useTheme();
  const styles = useStyles();
  const [icon, hue] = MARKS[entry.subject] ?? [Package, 'teal'];
  return (
    <Row gap="half" style={styles.row}>
      <View style={[styles.mark, { backgroundColor: colors.hues[hue].tint }]}>
        <Icon icon={icon} tone={hue} />
      </View>
      <Column gap="none" grow>
        <Text size="label" weight="medium" lines={2}>
          {entry.name}
        </Text>
        <Text size="caption" tone="muted">
          {when}
        </Text>
      </Column>
      <Button
        icon={Undo2}
        iconOnly={phone}
        label={say.bringBackThing(entry.name)}
        text={say.bringBack}
        onPress={() => onBringBack(entry)}
      />
      <Button iconOnly kind="plain" icon={Trash} label={say.forgetThing(entry.name)} onPress={() => onForget(entry)} />
    </Row>
  );
});

const useStyles = themedStyles(({ colors, dp, gap, half, radius }) => ({
  row: { marginBottom: half, padding: gap, borderRadius: radius, backgroundColor: colors.surface },
  mark: { marginRight: half, padding: dp(14), borderRadius: dp(40) },
}));
