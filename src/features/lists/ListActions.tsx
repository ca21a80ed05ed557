import CheckCheck from 'lucide-react-native/icons/check-check';
import Eraser from 'lucide-react-native/icons/eraser';
import QrCode from 'lucide-react-native/icons/qr-code';
import X from 'lucide-react-native/icons/x';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { useComputed, useStore } from '../../board/context';
import { ListContents } from '../../board/lists/contents';
import { Lists } from '../../board/lists/lists';
import { Trips, type Parcel } from '../../board/lists/trips';
import type { ListName } from '../../domain/records/lists';
import { listWords as say } from '../../i18n/en/lists';
import { Row } from '../../ui/Box';
import { Button } from '../../ui/Button';
import { themedStyles, useTheme } from '../../ui/theme';
import { CodeDialog } from './CodeDialog';
import { SendButton } from './SendButton';

/** What can be done with a whole list. */
export const ListActions = observer(function ListActions({ list }: { list: ListName }): ReactNode {
  const lists = useStore(Lists);
  const trips = useStore(Trips);
  const contents = useStore(ListContents);
  const { phone, portrait, fontScale } = useTheme();
  const styles = useStyles();
  const [shown, setShown] = useState<Parcel | null>(null);
  const anyOpen = useComputed(() => contents[list].some((item) => !item.done), [contents, list]);
  const anyDone = useComputed(() => contents[list].some((item) => item.done), [contents, list]);
  const anySent = useComputed(() => trips.sent(list).length > 0, [trips, list]);

  const look = { style: styles.button, iconOnly: phone && fontScale > 1 };

  return (
    <>
      {anySent && (
        <Row gap="half">
          <Button grow kind="primary" icon={CheckCheck} label={say.tickSent} onPress={() => trips.tickSent(list)} />
          <Button iconOnly icon={X} label={say.forgetSent} onPress={() => trips.forget(list)} />
        </Row>
      )}
      <Row gap="half" wrap>
        <SendButton list={list} disabled={!anyOpen} {...look} />
        <Button
          icon={QrCode}
          label={say.showCode}
          text={phone || (list === 'shopping' && !portrait) ? say.code : say.showCode}
          disabled={!anyOpen}
          onPress={() => setShown(trips.parcel(list))}
          {...look}
        />
        <Button
          icon={Eraser}
          label={say.clearDone}
          disabled={!anyDone}
          onPress={() => lists.clearDone(list)}
          {...look}
        />
      </Row>
      {shown && <CodeDialog list={list} parcel={shown} onClose={() => setShown(null)} />}
    </>
  );
});

const useStyles = themedStyles(({ gap }) => ({ button: { flexGrow: 1, paddingHorizontal: gap } }));
