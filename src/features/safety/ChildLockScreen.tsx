import Check from 'lucide-react-native/icons/check';
import Hand from 'lucide-react-native/icons/hand';
import KeyRound from 'lucide-react-native/icons/key-round';
import LockIcon from 'lucide-react-native/icons/lock';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { useBoard, useStore } from '../../board/context';
import { Lock, OPEN_MINUTES } from '../../board/safety/lock';
import { Pin } from '../../board/safety/pin';
import { lockWords as say } from '../../i18n/en/lock';
import { Card, Row } from '../../ui/Box';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { Icon, type LucideIcon } from '../../ui/Icon';
import { useGo } from '../../ui/navigation';
import { Section, Toggle } from '../../ui/rows';
import { Columns, Screen } from '../../ui/Screen';
import { Text, type Tone } from '../../ui/Text';
import { PinPad } from './PinPad';

function ChoosePin({ onClose }: { onClose: () => void }): ReactNode {
  const { notices } = useBoard();
  const pin = useStore(Pin);
  const [first, setFirst] = useState<string | null>(null);
  const [mismatch, setMismatch] = useState(false);
  async function take(typed: string): Promise<void> {
    if (typed !== first) {
      setMismatch(first !== null);
      setFirst(first === null ? typed : null);
    } else if ((await pin.choose(typed)).ok) {
      notices.say(say.chosen);
      onClose();
    }
  }
  return (
    <Dialog title={first === null ? say.choose : say.again} onClose={onClose}>
      <PinPad onPin={take} problem={mismatch ? say.mismatch : null} />
    </Dialog>
  );
}

const lines = (texts: readonly string[], icon: LucideIcon, tone: Tone): ReactNode =>
  texts.map((text) => (
    <Row key={text}>
      <Icon icon={icon} tone={tone} />
      <Text size="label" grow>
        {text}
      </Text>
    </Row>
  ));

export const ChildLockScreen = observer(function ChildLockScreen(): ReactNode {
  const lock = useStore(Lock);
  const pin = useStore(Pin);
  const go = useGo();
  const [choosing, setChoosing] = useState(false);
  const on = lock.record !== undefined;
  const choose = async (): Promise<void> => setChoosing(await lock.allow());
  function lockNow(): void {
    lock.shut();
    go.home();
  }
  return (
    <Screen title={say.title} back scroll>
      <Columns>
        <Card>
          <Toggle
            label={say.toggle}
            detail={say.toggleDetail}
            value={on}
            onChange={(wanted) => (wanted ? choose() : pin.turnOff())}
          />
          {on && (
            <Row wrap gap="half">
              <Button grow icon={KeyRound} label={say.change} onPress={choose} />
              <Button grow kind="primary" icon={LockIcon} label={say.lockNow} onPress={lockNow} />
            </Row>
          )}
          <Text size="label" tone="muted">
            {say.howLong(OPEN_MINUTES)}
          </Text>
          <Text size="label" tone="muted">
            {say.ifForgotten}
          </Text>
        </Card>
        <>
          <Section title={say.guarded} icon={KeyRound}>
            {lines(say.guardedThings, LockIcon, 'orange')}
          </Section>
          <Section title={say.open} icon={Hand}>
            {lines(say.openThings, Check, 'green')}
          </Section>
        </>
      </Columns>
      {choosing && <ChoosePin onClose={() => setChoosing(false)} />}
    </Screen>
  );
});
