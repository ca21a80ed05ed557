import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { useState, type ReactNode } from 'react';
import { addMonths, monthGrid, partsOf, startOfMonth, weekdayOf, type CivilDate } from '../domain/dates';
import { words } from '../i18n/en/common';
import { pickerWords } from '../i18n/en/pickers';
import { Column, Row } from './Box';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Grid } from './Grid';
import { LiveText } from './LiveText';
import { useLocale } from './locale';
import { PickerField } from './PickerField';
import { Press } from './Press';
import { Text } from './Text';
import { themedStyles } from './theme';

interface DateFieldProps {
  label: string;
  value: CivilDate | null;
  onChange: (date: CivilDate) => void;
  /** With this, the dialog offers "No date". */
  onClear?: () => void;
  /** Earlier days cannot be chosen. */
  min?: CivilDate;
  grow?: boolean;
}

export function DateField({ grow, ...props }: DateFieldProps): ReactNode {
  const { wording, today } = useLocale();
  const { value } = props;
  const shown = value
    ? wording.date(value, partsOf(value).year === partsOf(today).year ? 'short' : 'medium')
    : pickerWords.noDate;
  return (
    <PickerField label={props.label} shown={shown} unset={!value} icon={CalendarDays} grow={grow}>
      {(close) => <DateDialog {...props} onClose={close} />}
    </PickerField>
  );
}

function DateDialog({
  label,
  value,
  min,
  onChange,
  onClear,
  onClose,
}: DateFieldProps & { onClose: () => void }): ReactNode {
  const { wording, weekStart, today } = useLocale();
  const styles = useStyles();
  const [month, setMonth] = useState(startOfMonth(value ?? (min && min > today ? min : today)));
  const days = monthGrid(month, weekStart);
  const turn = (months: number) => () => setMonth(addMonths(month, months));
  const finish = (change: () => void) => () => {
    change();
    onClose();
  };
  const actions = (
    <>
      <Button grow label={words.cancel} onPress={onClose} />
      {onClear && <Button grow label={pickerWords.noDate} onPress={finish(onClear)} />}
      <Button
        grow
        label={words.today}
        disabled={min !== undefined && today < min}
        onPress={finish(() => onChange(today))}
      />
    </>
  );
  return (
    <Dialog title={label} onClose={onClose} actions={actions}>
      <Column gap="half">
        <Row gap="none">
          <Button kind="plain" iconOnly icon={ChevronsLeft} label={pickerWords.previousYear} onPress={turn(-12)} />
          <Button iconOnly icon={ChevronLeft} label={pickerWords.previousMonth} onPress={turn(-1)} />
          <LiveText size="label" weight="bold" center grow>
            {wording.date(month, 'monthYear')}
          </LiveText>
          <Button iconOnly icon={ChevronRight} label={pickerWords.nextMonth} onPress={turn(1)} />
          <Button kind="plain" iconOnly icon={ChevronsRight} label={pickerWords.nextYear} onPress={turn(12)} />
        </Row>
        <Grid columns={7} gap={0} style={styles.days}>
          {days.slice(0, 7).map((day) => (
            <Text key={`name ${day}`} size="caption" tone="muted" center aria-hidden>
              {wording.weekday(weekdayOf(day), 'shortWeekday')}
            </Text>
          ))}
          {days.map((day) => (
            <Press
              key={day}
              label={wording.date(day, 'full')}
              disabled={min !== undefined && day < min}
              onPress={finish(() => onChange(day))}
              style={[styles.day, day === today && styles.today, day === value && styles.chosen]}
            >
              <Text
                size="label"
                weight={startOfMonth(day) === month ? 'bold' : 'regular'}
                tone={day === value ? 'onSolid' : startOfMonth(day) === month ? 'text' : 'muted'}
              >
                {partsOf(day).day}
              </Text>
            </Press>
          ))}
        </Grid>
      </Column>
    </Dialog>
  );
}

const useStyles = themedStyles(({ colors, dp, fonts, target }) => ({
  // Room for six weeks, so that the arrows stay under the finger from month to month.
  days: { minHeight: target * 6 + fonts.caption.lineHeight, alignContent: 'flex-start' },
  day: { minWidth: 0, alignItems: 'center', justifyContent: 'center', borderRadius: dp(18) },
  today: { borderWidth: 2, borderColor: colors.accent },
  chosen: { backgroundColor: colors.accent },
}));
