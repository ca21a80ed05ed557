import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Agenda } from '../../../board/calendar/agenda';
import { useStore } from '../../../board/context';
import { People } from '../../../board/people/people';
import type { Occurrence } from '../../../domain/calendar/occurrences';
import { addDays } from '../../../domain/dates';
import { agendaWords as say } from '../../../i18n/en/agenda';
import { words } from '../../../i18n/en/common';
import { Icon } from '../../../ui/Icon';
import { useLocale } from '../../../ui/locale';
import { Text } from '../../../ui/Text';
import { themedStyles, useTheme } from '../../../ui/theme';
import { More, widthOf, type TileSize } from '../../../ui/Tile';
import { entryOf, keyOf } from '../entry';
import { Badges, Mark, unmarked } from '../marks';
import { Confetti } from './Confetti';
import { celebrates, fitDay, measuresOf, smallSize, type Fit, type Line } from './fit';

/** Call it in an observer. */
export function useDayFit(room: TileSize): Fit & { free: boolean } {
  const agenda = useStore(Agenda);
  const people = useStore(People);
  const { wording, today } = useLocale();
  const entries = (occurrences: Occurrence[], day: string) =>
    occurrences.map((one) => entryOf(one, day, wording, people.among(one.event.people)));
  const over = new Set(agenda.over.map(keyOf));
  const day = {
    today: entries(agenda.today, today),
    tomorrow: entries(agenda.tomorrow, addDays(today, 1)),
    isOver: ({ key }: { key: string }) => over.has(key),
  };
  return { ...fitDay(useTheme(), room, day, today), free: day.today.length === 0 };
}

function EventLine({ line, fit: { air, columns } }: { line: Line; fit: Fit }): ReactNode {
  const { entry, style, over, lines, spare } = line;
  const theme = useTheme();
  const styles = useStyles();
  const party = celebrates(entry, useLocale().today);
  const { title, color } = entry.one.event;
  const { fonts } = theme;
  const size = measuresOf(theme, style);
  const small = smallSize(style);
  const others = line.badges ? unmarked(entry) : [];
  const badge = fonts[style.stacked ? small : 'label'].lineHeight;
  const badges = <Badges people={others} size={badge} most={style.stacked ? 5 : 3} />;
  const when = (
    <Text
      size={!style.stacked && widthOf(entry.start, fonts.label.fontSize) > columns.time ? 'caption' : small}
      weight="bold"
      tone={over ? 'muted' : color}
      lines={1}
      style={style.stacked ? styles.when : { width: columns.time }}
    >
      {style.stacked ? (party ? say.happyBirthday : entry.when) : entry.start}
    </Text>
  );
  const roomy = spare > fonts.label.fontSize * 6;
  const detail = !over && (style.stacked || roomy) && entry.detail !== '' && (
    <Text size={small} tone="muted" lines={1} grow>
      {entry.detail}
    </Text>
  );
  const name = (
    <View style={[styles.name, !style.stacked && styles.shrink]}>
      <Text
        size={style.size}
        weight={over ? 'regular' : 'medium'}
        tone={over ? 'muted' : 'text'}
        lines={lines}
        style={styles.shrink}
      >
        {title}
      </Text>
      {entry.age !== '' && (
        <Text size={style.size === 'body' ? 'label' : 'body'} weight="bold" tone={color}>
          {entry.age}
        </Text>
      )}
    </View>
  );
  const band = party && [styles.band, { paddingVertical: size.band, backgroundColor: theme.colors.hues[color].tint }];
  return (
    <View style={[styles.line, { marginTop: air, marginBottom: size.gap }, band]}>
      {party && roomy && entry.detail === '' && <Confetti />}
      {over ? (
        <View role="img" aria-label={say.finished} style={[styles.lead, { width: columns.mark }]}>
          <Icon icon={Check} tone="muted" size={fonts.label.fontSize} />
        </View>
      ) : (
        <View style={[styles.lead, { width: columns.mark }]}>
          <Mark entry={entry} size={size.mark} />
        </View>
      )}
      {style.stacked ? (
        <View style={styles.grow}>
          <View style={styles.meta}>
            {when}
            {badges}
            {detail}
          </View>
          {name}
        </View>
      ) : (
        <>
          {!party && when}
          {name}
          {badges}
          {detail}
        </>
      )}
    </View>
  );
}

export function DayLines({ fit }: { fit: Fit & { free: boolean } }): ReactNode {
  const styles = useStyles();
  const lines = (list: readonly Line[]): ReactNode =>
    list.map((line) => <EventLine key={line.entry.key} line={line} fit={fit} />);
  return (
    <>
      {fit.free && (
        <Text tone="muted" style={styles.free}>
          {say.noEvents}
        </Text>
      )}
      {lines(fit.today)}
      {fit.tomorrow.length > 0 && (
        <View style={[styles.meta, styles.free, { marginTop: fit.air }]}>
          <Text size="label" weight="bold" tone="blue">
            {words.tomorrow}
          </Text>
          <View style={styles.rule} />
        </View>
      )}
      {lines(fit.tomorrow)}
      <More count={fit.hidden} />
    </>
  );
}

const useStyles = themedStyles(({ colors, dp, half }) => ({
  line: { flexDirection: 'row', alignItems: 'center', gap: dp(12) },
  band: { marginHorizontal: -dp(10), paddingHorizontal: dp(10), borderRadius: dp(18) },
  meta: { flexDirection: 'row', alignItems: 'center', gap: dp(10) },
  name: { flexDirection: 'row', alignItems: 'baseline', gap: dp(10) },
  when: { maxWidth: '100%' },
  lead: { alignItems: 'center' },
  grow: { flex: 1 },
  shrink: { flexShrink: 1 },
  free: { marginBottom: half },
  rule: { flex: 1, height: 2, backgroundColor: colors.raised },
}));
