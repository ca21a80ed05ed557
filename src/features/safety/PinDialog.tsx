import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { useBoard, useStore } from '../../board/context';
import { Lock } from '../../board/safety/lock';
import { Pin } from '../../board/safety/pin';
import { words } from '../../i18n/en/common';
import { lockWords as say } from '../../i18n/en/lock';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { PinPad } from './PinPad';

export const PinDialog = observer(function PinDialog(): ReactNode {
  const { clock, notices } = useBoard();
  const lock = useStore(Lock);
  const pin = useStore(Pin);
  const [wrong, setWrong] = useState(false);
  const wait = pin.waitSeconds();
  // Reading the second redraws this until the wait is over.
  if (wait > 0) void clock.second;

  const close = (): void => lock.answer(false);
  async function forgot(): Promise<void> {
    const question = { title: say.forgotTitle, detail: say.forgotDetail, confirm: say.startCountdown };
    if (await notices.confirm(question)) await pin.forgot();
  }
  const actions = (
    <>
      {lock.record?.opensAt === null && <Button grow kind="plain" label={say.forgot} onPress={forgot} />}
      <Button grow label={words.cancel} onPress={close} />
    </>
  );
  const mistake = wrong ? say.wrong : null;
  return (
    <Dialog title={say.enter} onClose={close} actions={actions}>
      <PinPad
        disabled={wait > 0}
        problem={wait > 0 ? say.wait(wait) : mistake}
        onPin={async (typed) => setWrong((await pin.enter(typed)) === 'wrong')}
      />
    </Dialog>
  );
});
