import Baby from 'lucide-react-native/icons/baby';
import Cake from 'lucide-react-native/icons/cake';
import { useState, type ReactNode } from 'react';
import { LEAP_YEAR, dateOf, daysInMonth, partsOf, type CivilDate } from '../../../domain/dates';
import { birthdayFields } from '../../../domain/events/birthday';
import { checkBirthYear, withDate, type EventProblem } from '../../../domain/events/drafts';
import { words } from '../../../i18n/en/common';
import { editorWords as say } from '../../../i18n/en/eventEditor';
import { Button } from '../../../ui/Button';
import { Chip } from '../../../ui/Choice';
import { Dialog } from '../../../ui/Dialog';
import { DialogActions } from '../../../ui/DialogActions';
import { Field } from '../../../ui/Field';
import { Grid } from '../../../ui/Grid';
import { Keypad } from '../../../ui/Keypad';
import { LiveText } from '../../../ui/LiveText';
import { useLocale } from '../../../ui/locale';
import { PickerField } from '../../../ui/PickerField';
import { Columns } from '../../../ui/Screen';
import { Problem, Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme';
import { problemWith, type FieldsProps } from './fields';

const CELL = { minWidth: 0, paddingHorizontal: 0 };
const upTo = (last: number): number[] => Array.from({ length: last }, (_, index) => index + 1);

interface DialogProps<V> {
  value: V;
  onChange: (value: V) => void;
  onClose: () => void;
}

/** No year is asked for, so 29 February is always there. */
function DayDialog({ value, onChange, onClose }: DialogProps<CivilDate>): ReactNode {
  const { wording } = useLocale();
  const { portrait } = useTheme();
  const was = partsOf(value);
  const [month, setMonth] = useState(was.month);
  const [day, setDay] = useState(was.day);
  const last = daysInMonth(LEAP_YEAR, month);
  const chosen = Math.min(day, last);
  function done(): void {
    onChange(birthdayFields(chosen, month, was.year).date);
    onClose();
  }
  const actions = <DialogActions onCancel={onClose} confirm={words.done} onConfirm={done} />;
  return (
    <Dialog
      wide={!portrait}
      title={wording.date(dateOf(LEAP_YEAR, month, chosen), 'dayMonth')}
      onClose={onClose}
      actions={actions}
    >
      <Columns>
        <Field label={say.month}>
          <Grid columns={portrait ? 6 : 3} gap={4} role="radiogroup" aria-label={say.month}>
            {upTo(12).map((one) => (
              <Chip
                key={one}
                role="radio"
                label={wording.month(one)}
                text={wording.month(one, 'shortMonth')}
                on={one === month}
                onPress={() => setMonth(one)}
                style={CELL}
              />
            ))}
          </Grid>
        </Field>
        <Field label={say.day}>
          <Grid columns={6} gap={4} role="radiogroup" aria-label={say.day}>
            {upTo(31).map((one) => (
              <Chip
                key={one}
                role="radio"
                label={`${one}`}
                on={one === chosen}
                disabled={one > last}
                onPress={() => setDay(one)}
                style={CELL}
              />
            ))}
          </Grid>
        </Field>
      </Columns>
    </Dialog>
  );
}

function YearDialog({ value, onChange, onClose }: DialogProps<number | null>): ReactNode {
  const { today } = useLocale();
  const [digits, setDigits] = useState(`${value ?? ''}`);
  const [problem, setProblem] = useState<EventProblem | null>(null);
  function finish(year: number | null): void {
    const refused = checkBirthYear(year, today);
    if (refused) return setProblem(refused);
    onChange(year);
    onClose();
  }
  function type(typed: string): void {
    // A fifth digit starts a new year.
    setDigits(typed.length > 4 ? typed.slice(4) : typed);
    setProblem(null);
  }
  const actions = (
    <DialogActions onCancel={onClose} confirm={words.done} onConfirm={() => finish(digits ? +digits : null)}>
      <Button grow label={say.noYear} onPress={() => finish(null)} />
    </DialogActions>
  );
  return (
    <Dialog title={say.birthYear} onClose={onClose} actions={actions}>
      <LiveText size="hero" weight="bold" center>
        {digits.padEnd(4, '–')}
      </LiveText>
      <Problem>{problemWith('birthYear', problem)}</Problem>
      <Keypad value={digits} maxLength={5} onChange={type} />
    </Dialog>
  );
}

export function BirthdayFields({ draft, problem, onChange }: FieldsProps): ReactNode {
  const { wording } = useLocale();
  const { date, birthYear } = draft;
  return (
    <>
      <PickerField label={say.date} shown={wording.date(date, 'dayMonth')} icon={Cake}>
        {(close) => <DayDialog value={date} onChange={(day) => onChange(withDate(draft, day))} onClose={close} />}
      </PickerField>
      <PickerField label={say.birthYear} shown={`${birthYear ?? say.noYear}`} unset={birthYear === null} icon={Baby}>
        {(close) => <YearDialog value={birthYear} onChange={(year) => onChange({ birthYear: year })} onClose={close} />}
      </PickerField>
      <Problem>{problemWith('birthYear', problem)}</Problem>
      <Text size="caption" tone="muted">
        {say.birthYearHint}
      </Text>
    </>
  );
}
