import Copy from 'lucide-react-native/icons/copy';
import Send from 'lucide-react-native/icons/send';
import { observer } from 'mobx-react-lite';
import { useEffect, useState, type ReactNode } from 'react';
import { useBoard, useStore } from '../../board/context';
import { ListContents } from '../../board/lists/contents';
import { shareText } from '../../domain/lists/shown';
import type { ListName } from '../../domain/records/lists';
import { words } from '../../i18n/en/common';
import { listWords as say } from '../../i18n/en/lists';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { Text } from '../../ui/Text';
import { useOnce } from '../../ui/useOnce';

/** Opens the share sheet, or where there is none shows the text with Copy. */
export const SendButton = observer(function SendButton({ list }: { list: ListName }): ReactNode {
  const board = useBoard();
  const items = useStore(ListContents)[list];
  const [shown, setShown] = useState<string | null>(null);
  // Safari opens its sheet only straight after a tap, so the code is loaded beforehand.
  useEffect(() => void board.use('share', () => {}), [board]);

  const send = useOnce(async () => {
    const text = shareText(say.shareTitles[list], items);
    const outcome = await board.use('share', (share) => share.text(text));
    if (outcome === 'unsupported' || outcome === 'failed') setShown(text);
  });
  async function copy(text: string): Promise<void> {
    if ((await board.use('share', (share) => share.copy(text))) !== 'copied') return board.notices.warn(say.notCopied);
    setShown(null);
    board.notices.say(say.copied);
  }
  const close = (): void => setShown(null);

  return (
    <>
      <Button grow icon={Send} label={say.send} disabled={items.every((item) => item.done)} onPress={send} />
      {shown !== null && (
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
            {shown}
          </Text>
        </Dialog>
      )}
    </>
  );
});
