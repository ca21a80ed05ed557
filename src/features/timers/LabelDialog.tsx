import { useState, type ReactNode } from 'react';
import { useDraft, useStore } from '../../board/context';
import { TimerControls } from '../../board/timers/controls';
import type { Timer } from '../../domain/records/timers';
import { words } from '../../i18n/en/common';
import { timerWords as say } from '../../i18n/en/timers';
import { Dialog } from '../../ui/Dialog';
import { DialogActions } from '../../ui/DialogActions';
import { TextField } from '../../ui/TextField';
import { useOnce } from '../../ui/useOnce';
import { refusalIn } from './refusals';

export function LabelDialog({ timer, onClose }: { timer: Timer; onClose: () => void }): ReactNode {
  const controls = useStore(TimerControls);
  const [label, setLabel] = useState(timer.label ?? '');
  const [refused, setRefused] = useState<ReturnType<typeof refusalIn>>(null);
  useDraft(label !== (timer.label ?? ''));
  const save = useOnce(async () => {
    const outcome = await controls.relabel(timer.id, label);
    if (outcome.ok) onClose();
    else setRefused(refusalIn(outcome));
  });
  const actions = <DialogActions onCancel={onClose} confirm={words.save} onConfirm={save} />;
  return (
    <Dialog hasField title={say.labelTitle} onClose={onClose} actions={actions}>
      <TextField
        autoFocus
        label={say.label}
        placeholder={say.labelHint}
        returnKeyType="done"
        value={label}
        problem={refused && say.problems[refused]}
        onChange={(text) => {
          setLabel(text);
          setRefused(null);
        }}
        onSubmitEditing={save}
      />
    </Dialog>
  );
}
