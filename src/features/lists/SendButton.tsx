import Copy from 'lucide-react-native/icons/copy';
import Send from 'lucide-react-native/icons/send';
import { useEffect, useState, type ReactNode } from 'react';
import { useBoard, useStore } from '../../board/context';
import { Trips, type Parcel } from '../../board/lists/trips';
import type { ListName } from '../../domain/records/lists';
import { words } from '../../i18n/en/common';
import { listWords as say } from '../../i18n/en/lists';
import { Button, type ButtonProps } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { Text } from '../../ui/Text';
import { useOnce } from '../../ui/useOnce';

/** Further taps are ignored no longer than this, since iOS can close its sheet without ever saying so. */
const OPENING_MS = 1500;

/** Opens the share sheet, or where there is none shows the text with Copy. */
export function SendButton({
  list,
  ...look
}: { list: ListName } & Pick<ButtonProps, 'disabled' | 'style' | 'iconOnly'>): ReactNode {
  const board = useBoard();
  const trips = useStore(Trips);
  const [shown, setShown] = useState<Parcel | null>(null);
  // Safari opens its sheet only straight after a tap, so the code is loaded beforehand.
  useEffect(() => void board.use('share', () => {}), [board]);

  async function offer(): Promise<void> {
    const parcel = trips.parcel(list);
    const outcome = await board.use('share', (share) => share.text(parcel.text()));
    if (outcome === 'shared') await trips.markSent(parcel);
    else if (outcome !== 'cancelled') setShown(parcel);
  }
  const send = useOnce(() => Promise.race([offer(), new Promise<void>((opened) => setTimeout(opened, OPENING_MS))]));
  async function copy(parcel: Parcel): Promise<void> {
    if ((await board.use('share', (share) => share.copy(parcel.text()))) !== 'copied')
      return board.notices.warn(say.notCopied);
    setShown(null);
    board.notices.say(say.copied);
    await trips.markSent(parcel);
  }
  const close = (): void => setShown(null);

  return (
    <>
      <Button icon={Send} label={say.send} onPress={send} {...look} />
      {shown && (
        <Dialog
          title={say.send}
          onClose={close}
          actions={
            <>
              <Button grow label={words.close} onPress={close} />
              <Button grow kind="primary" icon={Copy} label={say.copy} onPress={() => copy(shown)} />
            </>
          }
        >
          <Text size="label" selectable>
            {shown.text()}
          </Text>
        </Dialog>
      )}
    </>
  );
}
