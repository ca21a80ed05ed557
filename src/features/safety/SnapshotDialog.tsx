import type { ReactNode } from 'react';
import { useBoard, useStore } from '../../board/context';
import type { Offer } from '../../board/safety/rescue';
import { Snapshot } from '../../board/safety/snapshot';
import { snapshotWords as say } from '../../i18n/en/snapshot';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { Text } from '../../ui/Text';
import { Comparison } from './Comparison';
import { instantWords } from './instantWords';

/** Offers the daily snapshot to a board whose database was found empty or damaged. */
export function SnapshotDialog({ offer: { copy, damaged, empty } }: { offer: Offer }): ReactNode {
  const snapshot = useStore(Snapshot);
  const { date, time } = instantWords(useBoard(), copy?.createdAt ?? 0);
  const accept = async (): Promise<void> => (await snapshot.rescue()).accept();
  const decline = async (): Promise<void> => (await snapshot.rescue()).decline();
  const actions = copy ? (
    <>
      <Button grow label={empty ? say.startEmpty : say.keep} onPress={decline} />
      <Button grow kind="primary" label={say.accept} onPress={accept} />
    </>
  ) : (
    <Button grow kind="primary" label={say.repair} onPress={decline} />
  );
  return (
    <Dialog title={damaged ? say.damagedTitle : say.emptyTitle} onClose={() => snapshot.ask(false)} actions={actions}>
      <Text size="label">{copy ? say.offer(date, time) : say.noCopy}</Text>
      {copy && (
        <>
          <Comparison counts={copy.counts} other={say.inCopy} spoken={say.comparison} />
          <Text size="caption" tone="muted">
            {say.offerDetail}
          </Text>
        </>
      )}
    </Dialog>
  );
}
