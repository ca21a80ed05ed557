import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import { useCallback, useDeferredValue, useMemo, useState, type ComponentProps, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from '../../board/context';
import { People } from '../../board/people/people';
import type { Occurrence } from '../../domain/calendar/occurrences';
import type { CivilDate } from '../../domain/dates';
import { agendaWords } from '../../i18n/en/agenda';
import { calendarWords as say } from '../../i18n/en/calendar';
import { words } from '../../i18n/en/common';
import { Column, Row } from '../../ui/Box';
import { Button } from '../../ui/Button';
import { Choice } from '../../ui/Choice';
import { Dialog } from '../../ui/Dialog';
import { Later } from '../../ui/Later';
import { LiveText } from '../../ui/LiveText';
import { useLocale } from '../../ui/locale';
import { useGo, type ScreenProps } from '../../ui/navigation';
import { Pager } from '../../ui/Pager';
import { headingProps } from '../../ui/platformProps';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { themedStyles, useTheme } from '../../ui/theme';
import { DayList } from './DayList';
import { MonthPage, WeekPage } from './pages';
import { PeopleFilter } from './PeopleFilter';
import { PERIODS, type ViewName } from './periods';
import { useDays } from './useDays';

const VIEWS = Object.entries(say.views).map(([value, label]) => ({ value: value as ViewName, label }));

type DayProps = Pick<ComponentProps<typeof DayList>, 'day' | 'large' | 'onOpen'> & { people: readonly string[] };

const Day = observer(function Day({ people, ...props }: DayProps): ReactNode {
  const occurrences = useDays(props.day, 1, people)[0]?.occurrences ?? [];
  return <DayList {...props} occurrences={occurrences} filtered={people.length > 0} />;
});

/** The chosen day's events beside or under the grid. They follow a frame later, so that the grid answers at once. */
function DayPanel({ day, ...rest }: DayProps): ReactNode {
  const { wording } = useLocale();
  const styles = useStyles();
  const shown = useDeferredValue<CivilDate | null>(day, null);
  return (
    <Column gap="half" style={styles.panel}>
      <Text size="label" weight="bold" lines={1} style={styles.heading} {...headingProps(2)}>
        {wording.date(shown ?? day, 'long')}
      </Text>
      {shown && <Day day={shown} {...rest} />}
    </Column>
  );
}

export const CalendarScreen = observer(function CalendarScreen({ params }: ScreenProps<'Calendar'>): ReactNode {
  const locale = useLocale();
  const { today, wording } = locale;
  const { phone, portrait } = useTheme();
  const styles = useStyles();
  const go = useGo();
  const { all } = useStore(People);
  const [view, setView] = useState<ViewName>(params.view ?? 'month');
  // Null follows today, past midnight too.
  const [picked, setPicked] = useState(params.date ?? null);
  const [filter, setFilter] = useState<readonly string[]>([]);
  const [listing, setListing] = useState(false);
  const people = useMemo(() => filter.filter((id) => all.some((person) => person.id === id)), [filter, all]);

  const day = picked ?? today;
  const period = PERIODS[view];
  const page = period.number(day, locale);
  const narrow = phone && portrait;
  // Seven columns of words fill a wide screen, so a day's list opens over them.
  const listsInDialog = view === 'week' && !portrait;

  const pick = useCallback(
    (date: CivilDate) => {
      setPicked(date === today ? null : date);
      setListing(listsInDialog);
    },
    [today, listsInDialog],
  );
  const open = useCallback(
    ({ event, seriesDate }: Occurrence) => {
      setListing(false);
      go.to('EventEditor', { id: event.id, occurrence: seriesDate });
    },
    [go],
  );
  function add(): void {
    setListing(false);
    go.to('EventEditor', { date: day });
  }
  const turnTo = (next: number): void =>
    setPicked(next === period.number(today, locale) ? null : period.step(day, next - page));
  function show(next: ViewName): void {
    setView(next);
    if (next === 'today') setPicked(null);
  }

  const Page = view === 'week' ? WeekPage : MonthPage;
  const renderPage = (shown: number): ReactNode => (
    <Page
      date={period.step(day, shown - page)}
      chosen={shown === page ? day : null}
      people={people}
      onPick={pick}
      onOpen={open}
    />
  );
  const tabs = <Choice tabs label={say.view} options={VIEWS} value={view} onChange={show} />;
  const addButton = <Button kind="primary" icon={Plus} label={say.addEvent} onPress={add} />;
  const list = { day, people, onOpen: open };

  return (
    <Screen
      title={agendaWords.calendar}
      actions={
        <>
          {!narrow && tabs}
          {addButton}
        </>
      }
    >
      {narrow && tabs}
      <Row gap="half">
        <Button iconOnly icon={ChevronLeft} label={say.previous[view]} onPress={() => turnTo(page - 1)} />
        <Button iconOnly icon={ChevronRight} label={say.next[view]} onPress={() => turnTo(page + 1)} />
        <LiveText weight="bold" lines={2} grow size={narrow ? 'label' : 'body'} style={styles.heading}>
          {period.name(day, locale, narrow)}
        </LiveText>
        {page !== period.number(today, locale) && (
          <Button
            iconOnly={portrait}
            icon={CalendarCheck}
            label={say.backToToday}
            text={words.today}
            onPress={() => setPicked(null)}
          />
        )}
        <PeopleFilter people={all} chosen={people} onChange={setFilter} />
      </Row>
      {view === 'today' ? (
        <Day large {...list} />
      ) : (
        <View style={styles.split}>
          <View style={narrow ? styles[view] : styles.grid}>
            <Later key={view}>
              <Pager page={page} onChange={turnTo} renderPage={renderPage} />
            </Later>
          </View>
          {!listsInDialog && <DayPanel {...list} />}
        </View>
      )}
      {listing && listsInDialog && (
        <Dialog title={wording.date(day, 'long')} onClose={() => setListing(false)}>
          <View style={styles.sheet}>
            <Day {...list} />
          </View>
          {addButton}
        </Dialog>
      )}
    </Screen>
  );
});

const useStyles = themedStyles(({ colors, dp, fonts, gap, half, height, portrait, radius, target }) => ({
  split: { flex: 1, minHeight: 0, flexDirection: portrait ? 'column' : 'row', gap },
  grid: { flex: 3, minWidth: target * 7 + dp(24) },
  panel: { flex: 2, minHeight: 0, minWidth: 0 },
  week: { height: fonts.caption.lineHeight + fonts.body.lineHeight + dp(40) + 6 },
  month: { height: fonts.caption.lineHeight + 6 * (Math.max(target, fonts.body.lineHeight + dp(20) + 6) + dp(4)) },
  heading: { paddingHorizontal: half },
  sheet: {
    height: height * 0.55,
    padding: half,
    paddingBottom: 0,
    borderRadius: radius,
    backgroundColor: colors.background,
  },
}));
