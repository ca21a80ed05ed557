import Star from 'lucide-react-native/icons/star';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useBoard } from '../../board/context';
import { choreWords as say } from '../../i18n/en/chores';
import { Toggle } from '../../ui/rows';

export const ChoresSettings = observer(function ChoresSettings(): ReactNode {
  const { preferences } = useBoard();
  return (
    <Toggle
      icon={Star}
      label={say.show}
      detail={say.showDetail}
      value={!preferences.settings.hideChores}
      onChange={(shown) => void preferences.change({ hideChores: !shown })}
    />
  );
});
