import Cake from 'lucide-react-native/icons/cake';
import Sun from 'lucide-react-native/icons/sun';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Person } from '../../domain/records/people';
import { IconDisc } from '../../ui/IconDisc';
import { PersonBadge } from '../../ui/PersonBadge';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import type { Entry } from './entry';

/** What leads an event's row: a cake, its person, or its colour. */
export function Mark({ entry: { one, people }, size }: { entry: Entry; size: number }): ReactNode {
  const { color, kind, schoolHoliday } = one.event;
  const { solid, tint } = useTheme().colors.hues[color];
  if (kind === 'birthday') return <IconDisc solid icon={Cake} color={color} size={size} />;
  if (people.length === 1) return <Badges people={people} size={size} />;
  if (people.length > 1 || schoolHoliday)
    return <IconDisc icon={schoolHoliday ? Sun : Users} color={color} size={size} />;
  const dot = Math.round(size * 0.18) * 2;
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: tint }]}>
      <View style={[styles.disc, { width: dot, height: dot, backgroundColor: solid }]} />
    </View>
  );
}

/** The people whom an entry's Mark does not show. */
export const unmarked = ({ one, people }: Entry): readonly Person[] =>
  people.length > 1 || one.event.kind === 'birthday' ? people : [];

export function Badges({
  people,
  size,
  most = 4,
}: {
  people: readonly Person[];
  size: number;
  most?: number;
}): ReactNode {
  const shown = people.length > most ? people.slice(0, most - 1) : people;
  return (
    people.length > 0 && (
      <View role="img" aria-label={people.map(({ name }) => name).join(', ')} style={styles.badges}>
        {shown.map((person) => (
          <PersonBadge key={person.id} person={person} size={size} />
        ))}
        {shown !== people && (
          <Text size="caption" tone="muted" weight="medium" aria-hidden>
            {`+${people.length - shown.length}`}
          </Text>
        )}
      </View>
    )
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: 999 },
  badges: { flexDirection: 'row', alignItems: 'center' },
});
