import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { useStore } from '../../board/context';
import { People } from '../../board/people/people';
import { Roster } from '../../board/people/roster';
import { PEOPLE_LIMITS } from '../../domain/people/people';
import { newId } from '../../domain/ids';
import { words } from '../../i18n/en/common';
import { peopleWords as say } from '../../i18n/en/people';
import { Card, Row } from '../../ui/Box';
import { Button } from '../../ui/Button';
import { Empty } from '../../ui/Empty';
import { Icon } from '../../ui/Icon';
import { PersonBadge } from '../../ui/PersonBadge';
import { Press } from '../../ui/Press';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { themedStyles, useTheme } from '../../ui/theme';
import { PersonDialog } from './PersonDialog';

export const PeopleScreen = observer(function PeopleScreen(): ReactNode {
  const { all } = useStore(People);
  const roster = useStore(Roster);
  const { target } = useTheme();
  const styles = useStyles();
  const [editing, setEditing] = useState<string | null>(null);
  const full = all.length >= PEOPLE_LIMITS.people;
  return (
    <Screen
      back
      scroll={all.length > 0}
      title={say.title}
      actions={
        <Button kind="primary" icon={Plus} label={say.add} disabled={full} onPress={() => setEditing(newId())} />
      }
    >
      {full && (
        <Text size="label" tone="muted">
          {say.full}
        </Text>
      )}
      {all.length === 0 ? (
        <Empty icon={Users} title={say.nobody} hint={say.nobodyHint} />
      ) : (
        <Card>
          {all.map((person, index) => (
            <Row key={person.id} gap="half">
              <PersonBadge person={person} size={target} />
              <Press label={words.editThing(person.name)} onPress={() => setEditing(person.id)} style={styles.person}>
                <Text weight="medium" lines={2} grow>
                  {person.name}
                </Text>
                <Icon icon={Pencil} tone="muted" />
              </Press>
              <Button
                kind="plain"
                iconOnly
                icon={ArrowUp}
                label={words.earlier(person.name)}
                disabled={index === 0}
                onPress={() => void roster.move(person.id, -1)}
              />
              <Button
                kind="plain"
                iconOnly
                icon={ArrowDown}
                label={words.later(person.name)}
                disabled={index === all.length - 1}
                onPress={() => void roster.move(person.id, 1)}
              />
            </Row>
          ))}
        </Card>
      )}
      {editing && <PersonDialog id={editing} onClose={() => setEditing(null)} />}
    </Screen>
  );
});

const useStyles = themedStyles(({ gap, half }) => ({
  person: { flex: 1, flexDirection: 'row', alignItems: 'center', gap, paddingLeft: half, paddingRight: gap },
}));
