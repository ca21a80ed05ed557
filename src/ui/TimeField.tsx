import Clock from 'lucide-react-native/icons/clock';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { DAY_MINUTES, minutesOf, timeOf, twoDigits, type WallTime } from '../domain/dates';
import { words } from '../i18n/en/common';
import { pickerWords } from '../i18n/en/pickers';
import { AM, PM } from '../i18n/wording';
import { Row } from './Box';
import { Button } from './Button';
import { Chip, Choice } from './Choice';
import { Dialog } from './Dialog';
import { DialogActions } from './DialogActions';
import { Field } from './Field';
import { Grid } from './Grid';
import { LiveText } from './LiveText';
import { useLocale } from './locale';
import { PickerField } from './PickerField';
import { Columns } from './Screen';
import { useTheme } from './theme';

interface TimeFieldProps {
  label: string;
  value: WallTime | null;
  onChange: (time: WallTime) => void;
  /** With this, the dialog offers "No time". */
  onClear?: () => void;
  /** Where the dialog starts when there is no value. */
  suggested?: WallTime;
  grow?: boolean;
}

const TWELVE = Array.from({ length: 12 }, (_, index) => index);
const PERIODS = [
  { value: 0, label: AM },
  { value: 12, label: PM },
];

export function TimeField({ grow, ...props }: TimeFieldProps): ReactNode {
  const { wording } = useLocale();
  return (
    <PickerField
      label={props.label}
      shown={props.value ? wording.time(props.value) : pickerWords.noTime}
      unset={!props.value}
      icon={Clock}
      grow={grow}
    >
      {(close) => <TimeDialog {...props} onClose={close} />}
    </PickerField>
  );
}

function TimeDialog({
  label,
  value,
  suggested = '09:00',
  onChange,
  onClear,
  onClose,
}: TimeFieldProps & { onClose: () => void }): ReactNode {
  const { wording } = useLocale();
  const { portrait } = useTheme();
  const [minutes, setMinutes] = useState(minutesOf(value ?? suggested));
  const hour = Math.floor(minutes / 60);
  const minute = minutes % 60;
  const period = hour < 12 ? 0 : 12;
  const hours = wording.use24h ? [...TWELVE, ...TWELVE.map((h) => h + 12)] : TWELVE.map((h) => h + period);
  const nudge = (step: number) => () => setMinutes((minutes + step + DAY_MINUTES) % DAY_MINUTES);
  const finish = (change: () => void) => () => {
    change();
    onClose();
  };
  const actions = (
    <DialogActions onCancel={onClose} confirm={words.done} onConfirm={finish(() => onChange(timeOf(minutes)))}>
      {onClear && <Button grow label={pickerWords.noTime} onPress={finish(onClear)} />}
    </DialogActions>
  );
  return (
    <Dialog wide={!portrait} title={label} onClose={onClose} actions={actions}>
      <Row style={styles.centred}>
        <Button iconOnly icon={Minus} label={pickerWords.minuteEarlier} onPress={nudge(-1)} />
        <LiveText size="hero" weight="bold" center style={styles.reading}>
          {wording.time(timeOf(minutes))}
        </LiveText>
        <Button iconOnly icon={Plus} label={pickerWords.minuteLater} onPress={nudge(1)} />
      </Row>
      <Columns>
        <Field label={pickerWords.hour}>
          <Grid columns={6} gap={4} role="radiogroup" aria-label={pickerWords.hour}>
            {hours.map((h) => (
              <Chip
                key={h % hours.length}
                role="radio"
                on={h === hour}
                label={wording.use24h ? twoDigits(h) : String(h % 12 || 12)}
                onPress={() => setMinutes(h * 60 + minute)}
                style={styles.cell}
              />
            ))}
          </Grid>
          {!wording.use24h && (
            <Choice
              label={pickerWords.period}
              options={PERIODS}
              value={period}
              onChange={(next) => setMinutes(minutes + (next - period) * 60)}
            />
          )}
        </Field>
        <Field label={pickerWords.minute}>
          <Grid columns={portrait ? 6 : 4} gap={4} role="radiogroup" aria-label={pickerWords.minute}>
            {TWELVE.map((step) => (
              <Chip
                key={step}
                role="radio"
                on={step * 5 === minute}
                label={`:${twoDigits(step * 5)}`}
                onPress={() => setMinutes(hour * 60 + step * 5)}
                style={styles.cell}
              />
            ))}
          </Grid>
        </Field>
      </Columns>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  centred: { justifyContent: 'center' },
  reading: { minWidth: '36%' },
  cell: { minWidth: 0, paddingHorizontal: 0 },
});
