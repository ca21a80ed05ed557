import Download from 'lucide-react-native/icons/download';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { View } from 'react-native';
import { eraseStorage, isDamage } from '../data/storage';
import { NewerDataError } from '../data/storage.types';
import { words } from '../i18n/en/common';
import { shellWords as say } from '../i18n/en/shell';
import { snapshotWords } from '../i18n/en/snapshot';
import { Button } from '../ui/Button';
import { Empty } from '../ui/Empty';
import { useTheme } from '../ui/theme';
import { DATABASE } from './boot';

const RECOVER_MS = 8000;
const REOPEN_MS = 30_000;

/** Nobody may be there to press the button, so the page presses it itself. */
function useEvery(period: number, action: () => void): void {
  const act = useEffectEvent(action);
  useEffect(() => {
    const interval = setInterval(() => act(), period);
    return () => clearInterval(interval);
  }, [period]);
}

export function Crashed({ onRecover }: { onRecover: () => void }): ReactNode {
  useEvery(RECOVER_MS, onRecover);
  return (
    <Empty icon={LifeBuoy} title={say.crashTitle} hint={say.crashDetail}>
      <Button kind="primary" label={say.places.Home} onPress={onRecover} />
    </Empty>
  );
}

export function CannotOpen({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  useEvery(REOPEN_MS, onRetry);
  return (
    <View role="alert" style={{ flex: 1, backgroundColor: useTheme().colors.background }}>
      {error instanceof NewerDataError ? (
        <Empty icon={Download} title={say.newerTitle} hint={words.newerData} />
      ) : isDamage(error) ? (
        <Empty icon={HardDrive} title={snapshotWords.damagedTitle} hint={snapshotWords.cannotOpen}>
          <Button kind="primary" label={snapshotWords.repair} onPress={() => eraseStorage(DATABASE).then(onRetry)} />
        </Empty>
      ) : (
        <Empty icon={HardDrive} title={say.openFailedTitle} hint={say.openFailedDetail}>
          <Button kind="primary" label={words.tryAgain} onPress={onRetry} />
        </Empty>
      )}
    </View>
  );
}
