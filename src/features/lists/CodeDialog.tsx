import CheckCheck from 'lucide-react-native/icons/check-check';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useDeferredValue, useEffect, useMemo, useState, type ReactNode } from 'react';
import { useStore } from '../../board/context';
import { Trips, type Parcel } from '../../board/lists/trips';
import type { ListName } from '../../domain/records/lists';
import { listWords as say } from '../../i18n/en/lists';
import { Column, Row } from '../../ui/Box';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { LiveText } from '../../ui/LiveText';
import { QrCode } from '../../ui/QrCode';
import { Text } from '../../ui/Text';
import { useTheme, type Theme } from '../../ui/theme';
import { useOnce } from '../../ui/useOnce';

/** As large as the dialog allows without scrolling. */
function codeSide({ width, height, insets, portrait, target, gap, pad, dp }: Theme): number {
  const free = height - insets.top - insets.bottom - target - gap * 2 - pad * 4;
  return Math.floor(portrait ? Math.min(width - pad * 4, dp(560)) : Math.min(free, dp(560)));
}

interface CodeDialogProps {
  list: ListName;
  parcel: Parcel;
  onClose: () => void;
}

export function CodeDialog({ list, parcel, onClose }: CodeDialogProps): ReactNode {
  const trips = useStore(Trips);
  const theme = useTheme();
  const codes = useMemo(() => parcel.codes(), [parcel]);
  const [index, setIndex] = useState(0);
  const place = say.codeOf(index + 1, codes.length);
  // Marking a long list takes a moment, so the code is drawn first.
  const drawn = useDeferredValue(true, false);
  useEffect(() => void (drawn && trips.markSent(parcel)), [drawn, trips, parcel]);
  const tick = useOnce(async () => (await trips.tickSent(list)).ok && onClose());
  return (
    <Dialog wide={!theme.portrait} title={say.scan} onClose={onClose}>
      <Column style={{ flexDirection: theme.portrait ? 'column' : 'row', alignItems: 'center' }}>
        <QrCode text={codes[index] ?? ''} label={say.code} side={codeSide(theme)} />
        <Column grow={!theme.portrait} style={{ alignSelf: 'stretch', justifyContent: 'center' }}>
          {codes.length > 1 && (
            <Row gap="half">
              <Button
                iconOnly
                icon={ChevronLeft}
                label={say.previousCode}
                disabled={index === 0}
                onPress={() => setIndex(index - 1)}
              />
              <LiveText size="label" weight="bold" center grow>
                {place}
              </LiveText>
              <Button
                iconOnly
                kind="primary"
                icon={ChevronRight}
                label={say.nextCode}
                disabled={index === codes.length - 1}
                onPress={() => setIndex(index + 1)}
              />
            </Row>
          )}
          <Text size="label" tone="muted" center>
            {say.codeHint(parcel.items.length, codes.length)}
          </Text>
          <Button icon={CheckCheck} label={say.tickSent} onPress={tick} />
        </Column>
      </Column>
    </Dialog>
  );
}
