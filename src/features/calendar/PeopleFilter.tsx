import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import type { Person } from '../../domain/records/people';
import { toggled } from '../../domain/toggled';
import { calendarWords as say } from '../../i18n/en/calendar';
import { words } from '../../i18n/en/common';
import { Row } from '../../ui/Box';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { PeoplePicker } from '../../ui/PeoplePicker';
import { PersonBadge } from '../../ui/PersonBadge';
import { Press } from '../../ui/Press';
import { themedStyles, useTheme } from '../../ui/theme';

interface PeopleFilterProps {
  people: readonly Person[];
  /** Nobody means everyone. */
  chosen: readonly string[];
  onChange: (chosen: readonly string[]) => void;
}

/** A badge for each person where they fit beside the dates, and otherwise a button that opens them. */
export function PeopleFilter({ people, chosen, onChange }: PeopleFilterProps): ReactNode {
  const { width, target, fonts, portrait } = useTheme();
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  if (people.length === 0) return null;

  if (people.length * target <= width - target * (portrait ? 4 : 6) - fonts.body.fontSize * 10)
    return (
      <Row gap="none" role="group" aria-label={say.filter}>
        {people.map((person) => {
          const on = chosen.includes(person.id);
          return (
            <Press
              key={person.id}
              role="checkbox"
              label={person.name}
              aria-checked={on}
              onPress={() => onChange(toggled(chosen, person.id))}
              style={[styles.person, on && styles.on]}
            >
              <PersonBadge person={person} size={target - (on || chosen.length === 0 ? 14 : 28)} />
            </Press>
          );
        })}
      </Row>
    );

  const close = (): void => setOpen(false);
  const showEveryone = (): void => {
    onChange([]);
    close();
  };
  const actions = (
    <>
      <Button grow label={say.everyone} onPress={showEveryone} />
      <Button grow kind="primary" label={words.done} onPress={close} />
    </>
  );
  return (
    <>
      <Button
        iconOnly
        icon={Users}
        kind={chosen.length > 0 ? 'primary' : 'secondary'}
        label={say.filter}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Dialog title={say.filter} onClose={close} actions={actions}>
          <PeoplePicker label={say.showOnly} people={people} chosen={chosen} onChange={onChange} />
        </Dialog>
      )}
    </>
  );
}

const useStyles = themedStyles(({ colors, target }) => ({
  person: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: target,
    borderWidth: 3,
    borderColor: 'transparent',
  },
  on: { borderColor: colors.accent },
}));
