import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Person } from '../domain/records/people';
import { Text } from './Text';
import { fontOf, useTheme } from './theme';

/** A colour always comes with an initial, since some of the colours merge under colour blindness. */
export function PersonBadge({ person, size }: { person: Pick<Person, 'initial' | 'color'>; size?: number }): ReactNode {
  const { colors, fonts } = useTheme();
  const side = size ?? fonts.body.lineHeight + 4;
  const shape = { width: side, height: side, borderRadius: side, borderColor: colors.surface };
  return (
    <View aria-hidden style={[styles.badge, shape, { backgroundColor: colors.hues[person.color].solid }]}>
      <Text tone="onSolid" weight="bold" style={fontOf(side * (person.initial.length > 1 ? 0.4 : 0.52))}>
        {person.initial}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ badge: { alignItems: 'center', justifyContent: 'center', borderWidth: 1 } });
