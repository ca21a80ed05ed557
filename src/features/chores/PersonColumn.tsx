import PartyPopper from 'lucide-react-native/icons/party-popper';
import Star from 'lucide-react-native/icons/star';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import { compareStructural } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useCallback, type ReactNode } from 'react';
import { View } from 'react-native';
import { Chores } from '../../board/chores/chores';
import { useBoard, useComputed, useStore } from '../../board/context';
import type { Duty } from '../../domain/chores/duties';
import { addDays, startOfWeek, toDay, type CivilDate } from '../../domain/dates';
import type { Person } from '../../domain/records/people';
import { choreWords as say } from '../../i18n/en/chores';
import { Column, Row } from '../../ui/Box';
import { Icon } from '../../ui/Icon';
import { useLocale } from '../../ui/locale';
import { PersonBadge } from '../../ui/PersonBadge';
import { headingProps } from '../../ui/platformProps';
import { Text } from '../../ui/Text';
import { themedStyles, useTheme } from '../../ui/theme';
import { Bounce } from './Bounce';
import { DutyCard } from './DutyCard';
import { RewardTrack } from './RewardTrack';

interface PersonColumnProps {
  person: Person;
  date: CivilDate;
  /** Everyone's duties on that day. */
  day: { get(): readonly Duty[] };
  roomy: boolean;
  onCelebrate: (person: Person) => void;
}

export const PersonColumn = observer(function PersonColumn(props: PersonColumnProps): ReactNode {
  const { person, date, day, roomy, onCelebrate } = props;
  const { notices, records } = useBoard();
  const chores = useStore(Chores);
  const { today, weekStart } = useLocale();
  const { colors, dp, target } = useTheme();
  const styles = useStyles();
  // Compared by value, so that one person's tick leaves the other columns alone.
  const { duties, stars, weekBefore } = useComputed(
    () => ({
      duties: day.get().filter(({ personId }) => personId === person.id),
      stars: chores.starsInWeekOf(date, person.id),
      weekBefore: chores.starsInWeekOf(addDays(date, -7), person.id),
    }),
    [chores, date, day, person.id],
    compareStructural,
  );

  const tick = useCallback(
    async (choreId: string, who: Person, done: boolean): Promise<boolean> => {
      const hadEarned = chores.hasEarned(date, who.id);
      const outcome = await chores.tick({ choreId, personId: who.id, date, done });
      if (!outcome.ok && outcome.problem.code === 'notYet') notices.say(say.notYet);
      if (outcome.ok && !hadEarned && chores.hasEarned(date, who.id)) onCelebrate(who);
      return outcome.ok;
    },
    [chores, date, notices, onCelebrate],
  );

  const week = Math.floor((toDay(date) - toDay(startOfWeek(today, weekStart))) / 7);
  const reward = records.rewards.get(person.id);
  const done = duties.filter((duty) => duty.done).length;
  const allDone = done > 0 && done === duties.length;
  const status = date > today ? say.toDo(duties.length) : allDone ? say.allDone : say.progress(done, duties.length);
  return (
    <View
      role="group"
      aria-label={say.choresOf(person.name)}
      style={[styles.column, { backgroundColor: colors.hues[person.color].tint }]}
    >
      <Row gap="half" style={styles.heading}>
        <PersonBadge person={person} size={target - (roomy ? 4 : 16)} />
        <Column gap="none" grow>
          <Text weight="bold" lines={1} {...headingProps(2)}>
            {person.name}
          </Text>
          <Text size="caption" weight={allDone ? 'bold' : 'regular'} tone={allDone ? person.color : 'muted'} lines={1}>
            {duties.length > 0 ? status : say.dayOff}
          </Text>
        </Column>
        <Bounce level={allDone ? 1 : 0}>
          {allDone && <Icon icon={PartyPopper} tone={person.color} size={dp(40)} />}
        </Bounce>
      </Row>
      {reward ? (
        <RewardTrack person={person} reward={reward} stars={stars} onCelebrate={onCelebrate} />
      ) : (
        <Row gap="half" style={styles.heading}>
          <Bounce level={stars}>
            <Icon filled icon={Star} tone={person.color} />
          </Bounce>
          <Text size="caption" weight="bold" grow>
            {say.starsIn(stars, week)}
          </Text>
        </Row>
      )}
      {duties.map(({ personId, ...duty }) => (
        <DutyCard key={`${date} ${duty.choreId}`} {...duty} person={person} roomy={roomy} onTick={tick} />
      ))}
      <View style={styles.rest}>
        {duties.length === 0 && <Icon icon={TreePalm} tone={person.color} size={dp(80)} />}
      </View>
      {weekBefore > 0 && (
        <Text size="caption" tone="muted" center>
          {say.starsBefore(weekBefore, week)}
        </Text>
      )}
    </View>
  );
});

const useStyles = themedStyles(({ dp, half, radius }) => ({
  column: { flex: 1, minWidth: 0, gap: half, padding: dp(10), borderRadius: radius + dp(4) },
  heading: { padding: dp(4) },
  rest: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
}));
