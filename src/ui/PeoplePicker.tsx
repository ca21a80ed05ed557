import type { ReactNode } from 'react';
import type { Person } from '../domain/records/people';
import { toggled } from '../domain/toggled';
import { Row } from './Box';
import { Chip } from './Choice';
import { Field } from './Field';
import { PersonBadge } from './PersonBadge';

interface PeoplePickerProps {
  label: string;
  people: readonly Person[];
  /** Ids, in the order chosen. */
  chosen: readonly string[];
  onChange: (chosen: string[]) => void;
  /** At most one; tapping the chosen person chooses nobody. */
  single?: boolean;
  /** Follows the people: a button to add one, say. */
  children?: ReactNode;
}

export function PeoplePicker({ label, people, chosen, onChange, single, children }: PeoplePickerProps): ReactNode {
  const toggle = (id: string): void => onChange(single && !chosen.includes(id) ? [id] : toggled(chosen, id));
  return (
    <Field label={label}>
      <Row gap="half" wrap role="group" aria-label={label}>
        {people.map((person) => (
          <Chip
            key={person.id}
            role="checkbox"
            label={person.name}
            on={chosen.includes(person.id)}
            onPress={() => toggle(person.id)}
          >
            <PersonBadge person={person} />
          </Chip>
        ))}
        {children}
      </Row>
    </Field>
  );
}
