import Bell from 'lucide-react-native/icons/bell';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Reminders } from '../../board/calendar/reminders';
import { useBoard, useStore } from '../../board/context';
import { People } from '../../board/people/people';
import type { Occurrence } from '../../domain/calendar/occurrences';
import { daysBetween } from '../../domain/dates';
import type { Reminder } from '../../domain/events/reminders';
import { wallMinutes } from '../../domain/zones';
import { calendarWords as say } from '../../i18n/en/calendar';
import { words } from '../../i18n/en/common';
import { Column, Row } from '../../ui/Box';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Layer } from '../../ui/Layers';
import { useLocale } from '../../ui/locale';
import { ModalView } from '../../ui/ModalView';
import { headingProps, scrollProps } from '../../ui/platformProps';
import { Text } from '../../ui/Text';
import { themedStyles, useTheme } from '../../ui/theme';
import { More } from '../../ui/Tile';
import { entryOf } from './entry';
import { Badges, Mark, unmarked } from './marks';

const MOST_SHOWN = 20;

const When = observer(function When({ one }: { one: Occurrence }): ReactNode {
  const { wording, today } = useLocale();
  const { minute } = useBoard().clock;
  const { startDate, startTime } = one;
  const day = [words.today, words.tomorrow][daysBetween(today, startDate)] ?? wording.date(startDate, 'long');
  const left = startTime && wallMinutes(startDate, startTime) - wallMinutes(today, minute);
  const soon = typeof left === 'number' && left < 60;
  return (
    <Text weight="bold" tone={one.event.color}>
      {!startTime
        ? day
        : soon
          ? `${say.startsIn(left)} · ${wording.time(startTime)}`
          : say.at(day, wording.time(startTime))}
    </Text>
  );
});

const Item = observer(function Item({ one }: { one: Occurrence }): ReactNode {
  const { dp, fonts } = useTheme();
  const entry = entryOf(one, one.startDate, useLocale().wording, useStore(People).among(one.event.people));
  return (
    <Row>
      <Mark entry={entry} size={dp(80)} />
      <Column gap="none" grow>
        <When one={one} />
        <Text size="hero" weight="bold">
          {one.event.title}
        </Text>
        {(entry.age || entry.detail) !== '' && (
          <Text tone="muted">{[entry.age, entry.detail].filter(Boolean).join(' · ')}</Text>
        )}
        <Badges people={unmarked(entry)} size={fonts.body.lineHeight} most={6} />
      </Column>
    </Row>
  );
});

/** It may stand for hours, so against burn-in it changes place with the hour. */
const Panel = observer(function Panel({
  due,
  onDismiss,
}: {
  due: readonly Reminder[];
  onDismiss: () => void;
}): ReactNode {
  const styles = useStyles();
  const { half } = useTheme();
  const hour = +useBoard().clock.minute.slice(0, 2);
  return (
    <View style={styles.scrim}>
      <ModalView role="alertdialog" label={say.reminder} style={[styles.panel, { top: ((hour % 3) - 1) * half }]}>
        <Row gap="half">
          <Icon icon={Bell} tone="accent" />
          <Text size="label" weight="bold" tone="accent" aria-live="assertive" {...headingProps(2)}>
            {say.reminder}
          </Text>
        </Row>
        <ScrollView style={styles.list} contentContainerStyle={styles.items} {...scrollProps}>
          {due.slice(0, MOST_SHOWN).map(({ key, occurrence }) => (
            <Item key={key} one={occurrence} />
          ))}
          <More count={due.length - MOST_SHOWN} />
        </ScrollView>
        <Button kind="primary" label={words.dismiss} onPress={onDismiss} />
      </ModalView>
    </View>
  );
});

export const ReminderOverlay = observer(function ReminderOverlay(): ReactNode {
  const reminders = useStore(Reminders);
  const dismiss = (): void => void reminders.dismiss();
  return (
    reminders.showing.length > 0 && (
      <Layer level="reminder" onBack={dismiss}>
        <Panel due={reminders.showing} onDismiss={dismiss} />
      </Layer>
    )
  );
});

const useStyles = themedStyles(({ colors, dp, gap, insets, pad, radius }) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: Math.max(insets.top, insets.bottom) + pad,
    paddingHorizontal: Math.max(insets.left, insets.right) + pad,
    backgroundColor: colors.scrim,
  },
  panel: {
    width: '100%',
    maxWidth: dp(760),
    maxHeight: '100%',
    gap: dp(24),
    padding: dp(32),
    borderRadius: radius,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.surface,
  },
  list: { flexGrow: 0, flexShrink: 1 },
  items: { gap: gap * 1.5 },
}));
