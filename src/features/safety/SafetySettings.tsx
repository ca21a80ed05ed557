import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Download from 'lucide-react-native/icons/download';
import LockIcon from 'lucide-react-native/icons/lock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import SprayCan from 'lucide-react-native/icons/spray-can';
import Trash from 'lucide-react-native/icons/trash';
import { observer } from 'mobx-react-lite';
import { useEffect, type ReactNode } from 'react';
import { useBoard, useStore } from '../../board/context';
import { Backup } from '../../board/safety/backup';
import { Lock } from '../../board/safety/lock';
import { WIPE_SECONDS, Wipe } from '../../board/safety/wipe';
import { KEPT_DAYS } from '../../domain/safety/binEntries';
import { backupWords as say } from '../../i18n/en/backup';
import { binWords } from '../../i18n/en/bin';
import { lockWords } from '../../i18n/en/lock';
import { useGo } from '../../ui/navigation';
import { LinkRow, Section } from '../../ui/rows';
import { BackupDialog } from './BackupDialog';
import { instantWords } from './instantWords';
import { SnapshotRows } from './SnapshotRows';

export const SafetySettings = observer(function SafetySettings(): ReactNode {
  const board = useBoard();
  const backup = useStore(Backup);
  const locked = useStore(Lock).record !== undefined;
  const go = useGo();
  useEffect(() => {
    // Safari opens a picker only straight after the tap. A failure to load is reported then.
    board.capability('files').catch(() => {});
    return () => backup.cancel();
  }, [board, backup]);
  const last = backup.lastBackupAt;
  return (
    <Section title={say.section} icon={ShieldCheck}>
      <LinkRow
        icon={Download}
        label={say.backUp}
        detail={last === null ? say.never : say.last(instantWords(board, last).date)}
        onPress={() => backup.backUp()}
      />
      <LinkRow
        icon={ArchiveRestore}
        label={say.restoreFrom}
        detail={say.restoreDetail}
        onPress={() => backup.choose()}
      />
      <LinkRow
        icon={Trash}
        label={binWords.title}
        detail={binWords.kept(KEPT_DAYS)}
        onPress={() => go.to('RecentlyDeleted')}
      />
      <LinkRow
        icon={LockIcon}
        label={lockWords.title}
        detail={locked ? lockWords.on : lockWords.off}
        onPress={() => go.to('ChildLock')}
      />
      <LinkRow
        icon={SprayCan}
        label={lockWords.wipe}
        detail={lockWords.wipeDetail(WIPE_SECONDS)}
        onPress={() => board.get(Wipe).start()}
      />
      <SnapshotRows />
      <BackupDialog />
    </Section>
  );
});
