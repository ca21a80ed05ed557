import Cake from 'lucide-react-native/icons/cake';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { Events } from '../../../board/calendar/events';
import { useBoard, useDraft, useStore } from '../../../board/context';
import { changesIn } from '../../../domain/edits';
import { checkDraft, draftOf, foreignZone, isSeries, newDraft, withKind } from '../../../domain/events/drafts';
import type { EventDraft, EventProblem } from '../../../domain/events/drafts';
import { editScopes, type Opened, type Scope } from '../../../domain/events/series';
import { newId } from '../../../domain/ids';
import { editorWords as say } from '../../../i18n/en/eventEditor';
import { Card } from '../../../ui/Box';
import { Button } from '../../../ui/Button';
import { Choice } from '../../../ui/Choice';
import { ColorPicker } from '../../../ui/ColorPicker';
import { EditorActions } from '../../../ui/EditorActions';
import { Later } from '../../../ui/Later';
import { useLocale } from '../../../ui/locale';
import { useGo, type ScreenProps } from '../../../ui/navigation';
import { Columns, Screen } from '../../../ui/Screen';
import { Problem, Text } from '../../../ui/Text';
import { TextField } from '../../../ui/TextField';
import { useTheme } from '../../../ui/theme';
import { useOnce } from '../../../ui/useOnce';
import { ScopeDialog } from '../ScopeDialog';
import { useDeleteEvent } from '../useDeleteEvent';
import { BirthdayFields } from './BirthdayFields';
import { problemWith } from './fields';
import { DetailFields, OptionFields, WhoField, usesMore } from './MoreFields';
import { TimingFields } from './TimingFields';

const KINDS = [
  { value: 'event', label: say.kinds.event, icon: CalendarDays },
  { value: 'birthday', label: say.kinds.birthday, icon: Cake },
] as const;

export function EventEditor({ params }: ScreenProps<'EventEditor'>): ReactNode {
  const { clock, notices, records } = useBoard();
  const { today, wording } = useLocale();
  const { phone, portrait } = useTheme();
  const events = useStore(Events);
  const go = useGo();
  const [id] = useState(newId);
  const [opened] = useState((): Opened | undefined => {
    const event = params.id === undefined ? undefined : records.events.get(params.id);
    return event && { event, date: params.occurrence ?? event.date };
  });
  const [first] = useState(() =>
    opened ? draftOf(opened.event, opened.date, clock.zone) : newDraft(params.date ?? today, params.kind),
  );
  const [draft, setDraft] = useState(first);
  const [more, setMore] = useState(() => usesMore(first));
  const [refused, setRefused] = useState<EventProblem | null>(null);
  const [scopes, setScopes] = useState<Scope[] | null>(null);
  const [askToDelete, deleteDialog] = useDeleteEvent(go.done);
  const changes = changesIn(draft, first);
  const unsaved = Object.keys(changes).length > 0;
  useDraft(unsaved);

  function refuse(problem: EventProblem): void {
    setRefused(problem);
    // Save stays in view while the field at fault may not.
    if (phone || problem.field === 'place' || problem.field === 'note') notices.warn(say.problem(problem));
  }

  const store = useOnce(async (scope: Scope) => {
    const outcome = await (opened ? events.edit(opened, changes, scope) : events.add(draft, id));
    if (outcome.ok && scope === 'one') notices.say(say.changed(wording.date(opened?.date ?? today, 'long')));
    if (outcome.ok) go.done();
    else if (outcome.problem.code !== 'notSaved') refuse(outcome.problem);
  });

  function save(): void {
    const choices: Scope[] = opened && unsaved ? editScopes(opened, changes) : ['all'];
    const problem = checkDraft(choices.includes('one') ? { ...draft, rrule: null } : draft, today, opened && changes);
    if (problem) refuse(problem);
    else if (choices.length > 1) setScopes(choices);
    else store(choices[0] ?? 'all');
  }

  function onChange(changed: Partial<EventDraft>): void {
    setDraft((current) => ({ ...current, ...changed }));
    setRefused(null);
  }

  const fields = { draft, problem: refused, onChange };
  const { kind } = draft;
  const twoColumns = !phone && !portrait;
  const details = more && <DetailFields {...fields} />;
  const actions = (
    <EditorActions onSave={save} deleteLabel={say.deleteEvent[kind]} onDelete={opened && (() => askToDelete(opened))} />
  );
  return (
    <Screen back scroll title={(opened ? say.editEvent : say.newEvent)[kind]} actions={actions}>
      <Problem>{problemWith(null, refused)}</Problem>
      <Columns>
        <>
          <Card>
            <TextField
              label={say.title}
              placeholder={say.titleHint[kind]}
              autoFocus={!opened}
              returnKeyType="done"
              value={draft.title}
              problem={problemWith('title', refused)}
              onChange={(title) => onChange({ title })}
            />
            <Later>
              <Choice
                label={say.kind}
                options={KINDS}
                value={kind}
                onChange={(next) => onChange(withKind(draft, next, opened?.date))}
              />
              <WhoField {...fields} />
              <ColorPicker value={draft.color} onChange={(color) => onChange({ color })} />
            </Later>
          </Card>
          <Later>{twoColumns && details}</Later>
        </>
        <Later>
          <Card>
            {kind === 'birthday' ? (
              <BirthdayFields {...fields} />
            ) : (
              <TimingFields
                {...fields}
                zone={opened && isSeries(opened.event) ? foreignZone(opened.event, clock.zone) : null}
              />
            )}
          </Card>
          {more ? (
            <OptionFields {...fields} />
          ) : (
            <Card>
              <Button icon={ChevronDown} label={say.more} onPress={() => setMore(true)} />
              <Text size="caption" tone="muted" center>
                {say.moreDetail[kind]}
              </Text>
            </Card>
          )}
          {!twoColumns && details}
        </Later>
      </Columns>
      {opened && scopes && (
        <ScopeDialog
          title={say.confirmChange(opened.event.title)}
          opened={opened}
          scopes={scopes}
          onChoose={store}
          onClose={() => setScopes(null)}
        />
      )}
      {deleteDialog}
    </Screen>
  );
}
