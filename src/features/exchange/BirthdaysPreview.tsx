import Cake from 'lucide-react-native/icons/cake';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { memo, useCallback, useState, type ReactNode } from 'react';
import type { BirthdayImport, OfferedBirthday } from '../../board/exchange/birthdayImport';
import { exchangeWords as say } from '../../i18n/en/exchange';
import { Card, Column, Row } from '../../ui/Box';
import { Button } from '../../ui/Button';
import { Empty } from '../../ui/Empty';
import { Grid } from '../../ui/Grid';
import { Icon } from '../../ui/Icon';
import { LiveText } from '../../ui/LiveText';
import { useLocale } from '../../ui/locale';
import { Press } from '../../ui/Press';
import { Text } from '../../ui/Text';
import { themedStyles, useTheme } from '../../ui/theme';
import { Remarks } from './Listing';
import { PreviewScreen } from './PreviewScreen';

const PAGE = 60;

const BirthdayRow = memo(function BirthdayRow({
  offer: { event, known },
  on,
  onToggle,
}: {
  offer: OfferedBirthday;
  on: boolean;
  onToggle: (id: string) => void;
}): ReactNode {
  const styles = useStyles();
  const date = useLocale().wording.date(event.date, event.birthYear === null ? 'dayMonth' : 'dated');
  const detail = known ? say.alreadyThere : date;
  return (
    <Press
      role="checkbox"
      label={`${event.title}, ${detail}`}
      aria-checked={on}
      disabled={known}
      onPress={() => onToggle(event.id)}
      style={[styles.row, on && styles.on]}
    >
      <Icon icon={on || known ? SquareCheck : Square} tone={on ? 'pink' : 'muted'} />
      <Column gap="none" grow>
        <Text size="label" weight="medium" lines={1}>
          {event.title}
        </Text>
        <Text size="caption" tone="muted">
          {detail}
        </Text>
      </Column>
    </Press>
  );
});

export function BirthdaysPreview({
  job,
  onChooseAnother,
}: {
  job: BirthdayImport;
  onChooseAnother: () => void;
}): ReactNode {
  const { offered, contacts } = job;
  const { phone, portrait } = useTheme();
  const [everyone] = useState<ReadonlySet<string>>(
    () => new Set(offered.flatMap(({ event, known }) => (known ? [] : [event.id]))),
  );
  const [ticked, setTicked] = useState(everyone);
  const [shown, setShown] = useState(PAGE);
  const toggle = useCallback((id: string) => {
    setTicked((before) => {
      const after = new Set(before);
      if (!after.delete(id)) after.add(id);
      return after;
    });
  }, []);

  return (
    <PreviewScreen edited={ticked !== everyone} ready={ticked.size > 0} store={() => job.store(ticked)}>
      <Card>
        {offered.length === 0 ? (
          <Empty icon={Cake} color="pink" title={say.noBirthdays} hint={say.noBirthdaysHint}>
            <Button label={say.chooseAnother} onPress={onChooseAnother} />
          </Empty>
        ) : (
          <>
            <Row wrap gap="half">
              <Column gap="none" style={SUMMARY}>
                <LiveText weight="bold">{say.ticked(ticked.size)}</LiveText>
                <Text size="caption" tone="muted">
                  {say.found(offered.length, contacts.cards)}
                </Text>
              </Column>
              <Row gap="half">
                <Button label={say.tickAll} onPress={() => setTicked(everyone)} />
                <Button label={say.tickNone} onPress={() => setTicked(new Set())} />
              </Row>
            </Row>
            <Grid columns={phone ? 1 : portrait ? 2 : 3}>
              {offered.slice(0, shown).map((offer) => (
                <BirthdayRow key={offer.event.id} offer={offer} on={ticked.has(offer.event.id)} onToggle={toggle} />
              ))}
            </Grid>
            {offered.length > shown && <Button label={say.showMore} onPress={() => setShown(shown + PAGE)} />}
          </>
        )}
        <Remarks remarks={contacts.remarks} />
      </Card>
    </PreviewScreen>
  );
}

const SUMMARY = { flexGrow: 1, maxWidth: '100%' } as const;

const useStyles = themedStyles(({ colors, dp, gap, half }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap,
    paddingHorizontal: gap,
    paddingVertical: half,
    borderRadius: dp(18),
    backgroundColor: colors.raised,
  },
  on: { backgroundColor: colors.hues.pink.tint },
}));
