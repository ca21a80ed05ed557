import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Trash from 'lucide-react-native/icons/trash';
import { observer } from 'mobx-react-lite';
import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { useBoard, useStore } from '../../board/context';
import { RecentlyDeleted } from '../../board/safety/recentlyDeleted';
import { upkeepOf } from '../../board/safety/seenTime';
import { DOUBLE_TAP_MS, daysBetween } from '../../domain/dates';
import type { BinEntry } from '../../domain/records/safety';
import { KEPT_DAYS, daysLeft } from '../../domain/safety/binEntries';
import { wallClockAt } from '../../domain/zones';
import { binWords as say } from '../../i18n/en/bin';
import { words } from '../../i18n/en/common';
import { Button } from '../../ui/Button';
import { Empty } from '../../ui/Empty';
import { List } from '../../ui/List';
import { Screen } from '../../ui/Screen';
import { DeletedRow } from './DeletedRow';

export const RecentlyDeletedScreen = observer(function RecentlyDeletedScreen(): ReactNode {
  const board = useBoard();
  const { clock, notices, preferences, system } = board;
  const bin = useStore(RecentlyDeleted);
  const [entries, setEntries] = useState<BinEntry[] | 'failed' | null>(null);
  const load = useCallback(() => bin.entries().then(setEntries, () => setEntries('failed')), [bin]);
  // The table is not mirrored. Each deletion moves the seen time, and each undo shows a notice.
  const { seenMs } = upkeepOf(board);
  const { notice } = notices;
  useEffect(() => void load(), [load, seenMs, notice]);

  const settledAt = useRef(0);
  const bringBack = useCallback(
    async (entry: BinEntry) => {
      if (system.monotonic() < settledAt.current) return;
      const question = { title: say.goBackTitle, detail: say.goBackDetail, confirm: say.bringBack };
      if (entry.wholeBoard && !(await notices.confirm(question))) return;
      // The next row slides under the finger.
      settledAt.current = system.monotonic() + DOUBLE_TAP_MS;
      await bin.bringBack(entry);
    },
    [bin, notices, system],
  );
  const forget = useCallback(
    async (title: string, chosen: readonly BinEntry[]) => {
      if (!(await notices.confirm({ title, detail: say.forgetDetail, confirm: say.forget, danger: true }))) return;
      await bin.forget(chosen);
      await load();
    },
    [bin, notices, load],
  );
  const forgetOne = useCallback((entry: BinEntry) => forget(say.forgetTitle(entry.name), [entry]), [forget]);

  const { today, zone } = clock;
  const { wording } = preferences;
  function when(entry: BinEntry): string {
    const { date, time } = wallClockAt(entry.deletedAt, zone);
    const day = [words.today, words.yesterday][daysBetween(date, today)] ?? wording.date(date, 'short');
    return say.when(day, wording.time(time), Math.max(1, daysLeft(entry, seenMs)));
  }

  const listed = Array.isArray(entries) && entries.length > 0 ? entries : null;
  const actions = listed && (
    <Button kind="danger" label={say.forgetAll} onPress={() => forget(say.forgetAllTitle(listed.length), listed)} />
  );
  return (
    <Screen title={say.title} back actions={actions}>
      {listed && (
        <List
          data={listed}
          renderItem={({ item }) => (
            <DeletedRow entry={item} when={when(item)} onBringBack={bringBack} onForget={forgetOne} />
          )}
        />
      )}
      {entries?.length === 0 && <Empty icon={Trash} title={say.empty} hint={say.kept(KEPT_DAYS)} />}
      {entries === 'failed' && (
        <Empty icon={CircleAlert} title={say.notLoaded}>
          <Button label={words.tryAgain} onPress={load} />
        </Empty>
      )}
    </Screen>
  );
});
