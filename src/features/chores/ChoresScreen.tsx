import Pencil from 'lucide-react-native/icons/pencil';
import Star from 'lucide-react-native/icons/star';
import { computed } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useMemo, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Chores } from '../../board/chores/chores';
import { Rota } from '../../board/chores/rota';
import { useBoard, useStore } from '../../board/context';
import { addDays } from '../../domain/dates';
import type { Person } from '../../domain/records/people';
import { choreWords as say } from '../../i18n/en/chores';
import { words } from '../../i18n/en/common';
import { Button } from '../../ui/Button';
import { Empty } from '../../ui/Empty';
import { useLocale } from '../../ui/locale';
import { useGo } from '../../ui/navigation';
import { PeriodSwitch } from '../../ui/PeriodSwitch';
import { scrollProps } from '../../ui/platformProps';
import { Screen } from '../../ui/Screen';
import { themedStyles, useTheme, type Theme } from '../../ui/theme';
import { PersonColumn } from './PersonColumn';
import { RewardParty } from './RewardParty';

/** Back, for a tick that was forgotten; forward, to see whose turn is coming. */
const DAYS_AROUND = 6;
const NEAR_DAYS = [words.yesterday, words.today, words.tomorrow];

/** As many side by side as stay readable, in rows of even length. */
function arrange(
  people: readonly Person[],
  { width, phone, portrait, fonts, dp }: Theme,
): { rows: Person[][]; roomy: boolean } {
  const room = width - (portrait ? 0 : dp(130));
  const most = Math.max(1, Math.floor(room / (fonts.label.fontSize * 10.2 + dp(4))));
  const across = phone && portrait ? 1 : Math.ceil(people.length / Math.ceil(people.length / most));
  const rows = Array.from({ length: Math.ceil(people.length / across) }, (_, row) =>
    people.slice(row * across, (row + 1) * across),
  );
  const letters = room / across / fonts.body.fontSize;
  return { rows, roomy: letters >= 13.5 || across === 1 };
}

export const ChoresScreen = observer(function ChoresScreen(): ReactNode {
  const { records } = useBoard();
  const rota = useStore(Rota);
  const chores = useStore(Chores);
  const { today, wording } = useLocale();
  const theme = useTheme();
  const styles = useStyles();
  const go = useGo();
  const [offset, setOffset] = useState(0);
  const [winner, setWinner] = useState<Person | null>(null);
  const date = addDays(today, offset);
  const day = useMemo(() => computed(() => rota.dutiesOn(date)), [rota, date]);
  const people = chores.takingPart;

  if (people.length === 0) {
    return (
      <Screen title={say.title}>
        <Empty icon={Star} color="gold" title={say.none} hint={say.noneHint}>
          <Button kind="primary" label={say.setUp} onPress={() => go.to('ChoreSetup')} />
        </Empty>
      </Screen>
    );
  }

  const { rows, roomy } = arrange(people, theme);
  const days = (
    <PeriodSwitch
      shown={NEAR_DAYS[offset + 1] ?? wording.date(date, 'short')}
      previous={say.previousDay}
      next={say.nextDay}
      value={offset}
      min={-DAYS_AROUND}
      max={DAYS_AROUND}
      onChange={setOffset}
    />
  );
  const reward = winner && records.rewards.get(winner.id);
  return (
    <Screen
      title={say.title}
      actions={
        <>
          {!theme.phone && days}
          <Button
            icon={Pencil}
            iconOnly={theme.phone}
            label={say.setUp}
            text={say.setUpShort}
            onPress={() => go.to('ChoreSetup')}
          />
        </>
      }
    >
      {theme.phone && <View style={styles.days}>{days}</View>}
      <ScrollView contentContainerStyle={styles.rows} {...scrollProps}>
        {rows.map((row) => (
          <View key={row[0]?.id} style={styles.row}>
            {row.map((person) => (
              <PersonColumn
                key={person.id}
                person={person}
                date={date}
                day={day}
                roomy={roomy}
                onCelebrate={setWinner}
              />
            ))}
          </View>
        ))}
      </ScrollView>

      {winner && reward && (
        <RewardParty
          person={winner}
          reward={reward}
          stars={chores.starsInWeekOf(date, winner.id)}
          onClose={() => setWinner(null)}
        />
      )}
    </Screen>
  );
});

const useStyles = themedStyles(({ dp }) => ({
  days: { alignItems: 'center' },
  rows: { flexGrow: 1, gap: dp(12) },
  row: { flexGrow: 1, flexDirection: 'row', gap: dp(12) },
}));
