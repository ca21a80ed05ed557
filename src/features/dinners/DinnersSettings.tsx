import Utensils from 'lucide-react-native/icons/utensils';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useBoard } from '../../board/context';
import { dinnerWords as say } from '../../i18n/en/dinners';
import { Toggle } from '../../ui/rows';

export const DinnersSettings = observer(function DinnersSettings(): ReactNode {
  const { preferences } = useBoard();
  return (
    <Toggle
      icon={Utensils}
      label={say.show}
      detail={say.showDetail}
      value={!preferences.settings.hideDinners}
      onChange={(shown) => void preferences.change({ hideDinners: !shown })}
    />
  );
});
