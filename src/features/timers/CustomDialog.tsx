import Play from 'lucide-react-native/icons/play';
import { useState, type ReactNode } from 'react';
import { useDraft, useStore } from '../../board/context';
import { TimerControls } from '../../board/timers/controls';
import { typedParts, typedSeconds } from '../../domain/timers';
import { timerWords as say } from '../../i18n/en/timers';
import { Column, Row } from '../../ui/Box';
import { Dialog } from '../../ui/Dialog';
import { DialogActions } from '../../ui/DialogActions';
import { Keypad } from '../../ui/Keypad';
import { Problem, Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { themedStyles, useTheme } from '../../ui/theme';
import { useOnce } from '../../ui/useOnce';
import { refusalIn } from './refusals';

const KEYS = 5;

function Readout({ keys }: { keys: string }): ReactNode {
  const styles = useStyles();
  const parts = typedParts(keys);
  const [hours, minutes, seconds] = parts;
  return (
    <Row
      accessible
      role="img"
      aria-live="polite"
      aria-label={say.typed(+hours, +minutes, +seconds)}
      style={styles.readout}
    >
      {parts.map((part, index) => (
        <Text key={index} size="timer" weight="bold" tone={keys.length > (2 - index) * 2 ? 'orange' : 'muted'}>
          {part}
          <Text tone="muted">{say.units[index]}</Text>
        </Text>
      ))}
    </Row>
  );
}

export function CustomDialog({ onClose }: { onClose: () => void }): ReactNode {
  const controls = useStore(TimerControls);
  const { portrait } = useTheme();
  const [keys, setKeys] = useState('');
  const [label, setLabel] = useState('');
  const [refused, setRefused] = useState<ReturnType<typeof refusalIn>>(null);
  useDraft(keys !== '' || label !== '');

  const start = useOnce(async () => {
    const outcome = await controls.start(typedSeconds(keys), label);
    if (outcome.ok) onClose();
    else setRefused(refusalIn(outcome));
  });
  const edit = (set: (value: string) => void) => (value: string) => {
    set(value);
    setRefused(null);
  };

  const time = (
    <Column gap="half">
      <Readout keys={keys} />
      {refused && refused !== 'longLabel' ? (
        <Problem>{say.problems[refused]}</Problem>
      ) : (
        <Text size="caption" tone="muted" center>
          {say.customHint}
        </Text>
      )}
    </Column>
  );
  const keypad = <Keypad value={keys} maxLength={KEYS} onChange={edit((typed) => setKeys(typed.replace(/^0+/, '')))} />;
  const field = (
    <TextField
      label={say.label}
      placeholder={say.labelHint}
      returnKeyType="done"
      value={label}
      problem={refused === 'longLabel' ? say.problems.longLabel : null}
      onChange={edit(setLabel)}
    />
  );
  const actions = <DialogActions onCancel={onClose} confirm={say.start} icon={Play} onConfirm={start} />;
  return (
    <Dialog wide={!portrait} title={say.customTitle} onClose={onClose} actions={actions}>
      {portrait ? (
        <>
          {time}
          {keypad}
          {field}
        </>
      ) : (
        <Row>
          <Column grow>
            {time}
            {field}
          </Column>
          <Column grow>{keypad}</Column>
        </Row>
      )}
    </Dialog>
  );
}

const useStyles = themedStyles(({ colors, dp, half }) => ({
  readout: { justifyContent: 'center', padding: half, borderRadius: dp(18), backgroundColor: colors.background },
}));
