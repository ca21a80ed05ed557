import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useBoard } from '../../board/context';
import { addDays, type CivilDate } from '../../domain/dates';
import type { ListItem } from '../../domain/records/lists';
import { listWords as say } from '../../i18n/en/lists';
import { Column, Row } from '../../ui/Box';
import { useLocale } from '../../ui/locale';
import { PersonBadge } from '../../ui/PersonBadge';
import { Text } from '../../ui/Text';
import { themedStyles, useTheme } from '../../ui/theme';

/** Whose a to-do is, and when it is due. */
export const Plans = observer(function Plans({ item: { personId, dueDate } }: { item: ListItem }): ReactNode {
  const { people } = useBoard().records;
  const { today, wording } = useLocale();
  const { phone } = useTheme();
  const styles = useStyles();
  const person = personId === null ? undefined : people.get(personId);

  function due(date: CivilDate): string {
    if (date === today) return say.dueToday;
    if (date === addDays(today, 1)) return say.dueTomorrow;
    const day = wording.date(date, date.slice(0, 4) === today.slice(0, 4) ? 'short' : 'medium');
    return date < today ? say.wasDue(day) : say.dueOn(day);
  }

  return (
    <Row gap="half" style={styles.plans}>
      <Column gap="none" style={styles.words}>
        {person && (
          <Text size={phone ? 'caption' : 'label'} weight="medium" lines={1} style={styles.right}>
            {person.name}
          </Text>
        )}
        {dueDate && (
          <Text size="caption" weight="medium" tone={dueDate <= today ? 'danger' : 'muted'} style={styles.right}>
            {due(dueDate)}
          </Text>
        )}
      </Column>
      {person && <PersonBadge person={person} />}
    </Row>
  );
});

const useStyles = themedStyles(({ half }) => ({
  plans: { maxWidth: '36%', paddingLeft: half },
  words: { flexShrink: 1 },
  right: { textAlign: 'right' },
}));
