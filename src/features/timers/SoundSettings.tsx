import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactNode } from 'react';
import { useStore } from '../../board/context';
import { Hearing } from '../../board/timers/hearing';
import { timerWords as say } from '../../i18n/en/timers';
import { LinkRow } from '../../ui/rows';

export function SoundSettings(): ReactNode {
  const hearing = useStore(Hearing);
  return (
    <LinkRow
      icon={Volume2}
      label={say.fixes.testSound}
      detail={say.testSoundDetail}
      onPress={() => hearing.testSound()}
    />
  );
}
