import DoorOpen from 'lucide-react-native/icons/door-open';
import Eye from 'lucide-react-native/icons/eye';
import Refrigerator from 'lucide-react-native/icons/refrigerator';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useBoard, useStore } from '../../board/context';
import { Door } from '../../board/door/door';
import { doorWords as say } from '../../i18n/en/door';
import { useGo } from '../../ui/navigation';
import { LinkRow, Section, Toggle } from '../../ui/rows';
import { CameraProblem } from './CameraProblem';
import { Tuning } from './Tuning';

export const DoorSettings = observer(function DoorSettings(): ReactNode {
  const { doorTriggerOn } = useBoard().preferences.settings;
  const door = useStore(Door);
  const go = useGo();
  return (
    <Section title={say.section} icon={Refrigerator}>
      <Toggle
        icon={DoorOpen}
        label={say.trigger}
        detail={say.triggerDetail}
        value={doorTriggerOn}
        onChange={(on) => door.turn(on)}
      />
      {doorTriggerOn ? <Tuning /> : <CameraProblem />}
      <LinkRow icon={Eye} label={say.test} onPress={() => go.to('DoorTest')} />
    </Section>
  );
});
