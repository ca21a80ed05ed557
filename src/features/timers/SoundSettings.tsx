import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Maximize from 'lucide-react-native/icons/maximize';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useBoard, useStore } from '../../board/context';
import { Display } from '../../board/screen/display';
import { Hearing } from '../../board/timers/hearing';
import { timerWords as say } from '../../i18n/en/timers';
import { LinkRow, Toggle } from '../../ui/rows';

export const SoundSettings = observer(function SoundSettings(): ReactNode {
  const { preferences } = useBoard();
  const display = useStore(Display);
  const hearing = useStore(Hearing);
  return (
    <>
      <Toggle
        icon={Lightbulb}
        label={say.fixes.keepAwake}
        detail={say.keepAwakeDetail[display.awake]}
        value={preferences.settings.keepAwake}
        onChange={(keepAwake) => preferences.change({ keepAwake })}
      />
      {display.fullScreen === 'onTap' && (
        <LinkRow icon={Maximize} label={say.fullScreen} detail={say.fullScreenDetail} onPress={() => display.fill()} />
      )}
      <LinkRow
        icon={Volume2}
        label={say.fixes.testSound}
        detail={say.testSoundDetail}
        onPress={() => hearing.testSound()}
      />
    </>
  );
});
