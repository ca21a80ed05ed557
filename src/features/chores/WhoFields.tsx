import UserPlus from 'lucide-react-native/icons/user-plus';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { Chores } from '../../board/chores/chores';
import { useStore } from '../../board/context';
import { People } from '../../board/people/people';
import type { ChoreDraft } from '../../domain/chores/drafts';
import { choreWords as say } from '../../i18n/en/chores';
import { words } from '../../i18n/en/common';
import { Column, Row } from '../../ui/Box';
import { Button } from '../../ui/Button';
import { Choice } from '../../ui/Choice';
import { Field } from '../../ui/Field';
import { useLocale } from '../../ui/locale';
import { useGo } from '../../ui/navigation';
import { PeoplePicker } from '../../ui/PeoplePicker';
import { PersonBadge } from '../../ui/PersonBadge';
import { Problem, Text } from '../../ui/Text';

const TURNS_SHOWN = 4;
const WAYS = [
  { value: true, label: say.takeTurns },
  { value: false, label: say.everyone },
];

interface WhoFieldsProps {
  id: string;
  draft: ChoreDraft;
  problem: string | null;
  onChange: (changes: Partial<ChoreDraft>) => void;
}

/** Who does a chore, with the coming turns spelt out, so that saving holds no surprise. */
export const WhoFields = observer(function WhoFields({ id, draft, problem, onChange }: WhoFieldsProps): ReactNode {
  const people = useStore(People);
  const chores = useStore(Chores);
  const { today, wording } = useLocale();
  const go = useGo();
  const sharers = people.among(draft.people);
  const inTurns = sharers.length > 1 && draft.takesTurns;
  const chore = chores.fromDraft(id, draft);
  const turns = inTurns ? chores.comingTurns(chore, TURNS_SHOWN) : [];

  return (
    <>
      <PeoplePicker
        label={say.who}
        people={people.all}
        chosen={draft.people}
        onChange={(chosen) => onChange({ people: chosen })}
      >
        <Button
          iconOnly={people.all.length > 0}
          icon={UserPlus}
          label={say.addPeople}
          onPress={() => go.to('People')}
        />
      </PeoplePicker>
      <Problem>{problem}</Problem>
      {sharers.length > 1 && (
        <Choice
          label={say.sharing}
          options={WAYS}
          value={draft.takesTurns}
          onChange={(takesTurns) => onChange({ takesTurns })}
        />
      )}
      {inTurns && (
        <Field label={say.nextTurn}>
          <Choice
            wrap
            label={say.nextTurn}
            options={sharers.map(({ id: value, name }) => ({ value, label: say.goesNext(name), text: name }))}
            value={chore.turn?.personId ?? ''}
            onChange={(next) => onChange({ next })}
          />
        </Field>
      )}
      {turns.length > 0 && (
        <Row gap="half" style={TOP}>
          {turns.map(({ date, personId }) => {
            const person = sharers.find((one) => one.id === personId);
            const day = date === today ? words.today : wording.date(date, 'short');
            return (
              person && (
                <Column
                  key={date}
                  gap="none"
                  grow
                  accessible
                  role="img"
                  aria-label={say.turnOn(day, person.name)}
                  style={CENTRED}
                >
                  <PersonBadge person={person} />
                  <Text size="caption" tone="muted" center>
                    {day}
                  </Text>
                </Column>
              )
            );
          })}
        </Row>
      )}
    </>
  );
});

const TOP = { alignItems: 'flex-start' } as const;
const CENTRED = { alignItems: 'center' } as const;
