import RepeatIcon from 'lucide-react-native/icons/repeat';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { ruleOf, type Frequency } from '../domain/calendar/rule';
import type { CivilDate } from '../domain/dates';
import { newRepeat, repeatOf, ruleFor, type Repeat } from '../domain/events/repeats';
import { words } from '../i18n/en/common';
import { describeRule, repeatWords as say } from '../i18n/en/repeats';
import { Button } from './Button';
import { Choice } from './Choice';
import { Dialog } from './Dialog';
import { DialogActions } from './DialogActions';
import { LiveText } from './LiveText';
import { useLocale } from './locale';
import { PickerField } from './PickerField';
import { RepeatDays, RepeatEnding } from './RepeatFieldParts';
import { Columns } from './Screen';
import { Text } from './Text';
import { themedStyles, useTheme } from './theme';

interface RepeatFieldProps {
  label: string;
  /** The first day. When it changes, pass the rule through `reanchored`. */
  start: CivilDate;
  rrule: string | null;
  onChange: (rrule: string | null) => void;
  /** Leaves out "Does not repeat". */
  required?: boolean;
}

const FREQUENCIES = Object.entries(say.frequencies).map(([value, label]) => ({ value: value as Frequency, label }));

export function RepeatField(props: RepeatFieldProps): ReactNode {
  const { label, start, rrule } = props;
  const { wording } = useLocale();
  return (
    <PickerField label={label} shown={describeRule(rrule, start, wording)} unset={rrule === null} icon={RepeatIcon}>
      {(close) => <RepeatDialog {...props} onClose={close} />}
    </PickerField>
  );
}

function RepeatDialog(props: RepeatFieldProps & { onClose: () => void }): ReactNode {
  const { label, start, rrule, required, onChange, onClose } = props;
  const { wording, weekStart } = useLocale();
  const { portrait } = useTheme();
  const styles = useStyles();
  const given = ruleOf({ rrule });
  const [edited, setEdited] = useState(given ? null : newRepeat('WEEKLY', start, weekStart));
  const repeat = edited ?? repeatOf(rrule, start);
  // A rule that has only been looked at keeps its own text.
  const chosen = edited ? ruleFor(edited, start) : rrule;
  const change = (changes: Partial<Repeat>): void => setEdited(repeat && { ...repeat, ...changes });
  const restart = (freq: Frequency): void => {
    const { count = null, until = null } = repeat ?? given ?? {};
    if (freq !== repeat?.freq) setEdited({ ...newRepeat(freq, start, weekStart), count, until });
  };
  const finish = (result: string | null) => () => {
    onChange(result);
    onClose();
  };
  const actions = (
    <DialogActions onCancel={onClose} confirm={words.done} onConfirm={finish(chosen)}>
      {!required && <Button grow label={say.never} onPress={finish(null)} />}
    </DialogActions>
  );
  return (
    <Dialog wide={!portrait} title={label} onClose={onClose} actions={actions}>
      <Choice<Frequency | undefined>
        label={say.howOften}
        options={FREQUENCIES}
        value={repeat?.freq}
        onChange={(freq) => freq && restart(freq)}
      />
      <LiveText size="label" weight="bold" tone="blue" center style={styles.sentence}>
        {describeRule(chosen, start, wording)}
      </LiveText>
      <View style={styles.parts}>
        {repeat ? (
          <Columns>
            <RepeatDays repeat={repeat} start={start} onChange={change} />
            <RepeatEnding repeat={repeat} start={start} onChange={change} />
          </Columns>
        ) : (
          <Text size="label" tone="muted">
            {say.fixed}
          </Text>
        )}
      </View>
    </Dialog>
  );
}

const useStyles = themedStyles(({ colors, dp, fonts, gap, phone, portrait, target }) => ({
  // Room for the tallest choice, so that the buttons stay under the finger.
  parts: {
    minHeight: (portrait || phone ? 5 : 3) * (target + gap) + (portrait || phone ? 3 : 1) * fonts.label.lineHeight,
  },
  sentence: { padding: gap, borderRadius: dp(18), overflow: 'hidden', backgroundColor: colors.hues.blue.tint },
}));
