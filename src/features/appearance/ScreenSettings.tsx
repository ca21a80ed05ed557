import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Maximize from 'lucide-react-native/icons/maximize';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useBoard, useStore } from '../../board/context';
import { Display } from '../../board/screen/display';
import { screenWords as say } from '../../i18n/en/screen';
import { LinkRow, Toggle } from '../../ui/rows';

export const ScreenSettings = observer(function ScreenSettings(): ReactNode {
  const { preferences } = useBoard();
  const display = useStore(Display);
  return (
    <>
      <Toggle
        icon={Lightbulb}
        label={say.keepAwake}
        detail={say.keepAwakeDetail[display.awake]}
        value={preferences.settings.keepAwake}
        onChange={(keepAwake) => preferences.change({ keepAwake })}
      />
      {display.fullScreen === 'onTap' && (
        <LinkRow icon={Maximize} label={say.fullScreen} detail={say.fullScreenDetail} onPress={() => display.fill()} />
      )}
    </>
  );
});
