import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Gift from 'lucide-react-native/icons/gift';
import Plus from 'lucide-react-native/icons/plus';
import Star from 'lucide-react-native/icons/star';
import Users from 'lucide-react-native/icons/users';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { Chores } from '../../board/chores/chores';
import { Rota } from '../../board/chores/rota';
import { useBoard, useStore } from '../../board/context';
import { People } from '../../board/people/people';
import { ruleOf } from '../../domain/calendar/rule';
import type { Chore } from '../../domain/records/chores';
import type { Person } from '../../domain/records/people';
import { choreWords as say } from '../../i18n/en/chores';
import { words } from '../../i18n/en/common';
import { describeRule } from '../../i18n/en/repeats';
import { Column, Row } from '../../ui/Box';
import { Button } from '../../ui/Button';
import { Empty } from '../../ui/Empty';
import { Icon } from '../../ui/Icon';
import { IconDisc } from '../../ui/IconDisc';
import { useLocale } from '../../ui/locale';
import { useGo } from '../../ui/navigation';
import { PersonBadge } from '../../ui/PersonBadge';
import { Press } from '../../ui/Press';
import { LinkRow, Section } from '../../ui/rows';
import { Columns, Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { themedStyles, useTheme } from '../../ui/theme';
import { CHORE_PICTURES, REWARD_PICTURES } from './pictures';
import { RewardDialog } from './RewardDialog';

const ChoreRow = observer(function ChoreRow({ chore }: { chore: Chore }): ReactNode {
  const names = useStore(People)
    .among(chore.people)
    .map(({ name }) => name);
  const over = useStore(Chores).comingTurns(chore, 1).length === 0;
  const { wording } = useLocale();
  const { target } = useTheme();
  const styles = useStyles();
  const go = useGo();
  const { icon, color } = CHORE_PICTURES.of(chore.icon);
  const rule = ruleOf(chore);
  const who = chore.takesTurns && names.length > 1 ? say.inTurn(names) : names.join(', ') || say.nobody;
  const when = [
    rule ? describeRule(chore.rrule, chore.date, wording) : wording.date(chore.date, 'medium'),
    chore.time && wording.time(chore.time),
    rule && chore.skipsHolidays && say.notInHolidays,
    over && say.noMoreDays,
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <Press
      label={`${words.editThing(chore.title)}. ${who}. ${when}`}
      onPress={() => go.to('ChoreEditor', { id: chore.id })}
      style={styles.row}
    >
      <IconDisc icon={icon} color={color} size={target - 8} />
      <Column gap="none" grow>
        <Text size="label" weight="bold">
          {chore.title}
        </Text>
        <Text size="caption" tone={names.length > 0 ? 'text' : 'danger'}>
          {who}
        </Text>
        <Text size="caption" tone="muted">
          {when}
        </Text>
      </Column>
      <Icon icon={ChevronRight} tone="muted" />
    </Press>
  );
});

const RewardRow = observer(function RewardRow({ person }: { person: Person }): ReactNode {
  const reward = useBoard().records.rewards.get(person.id);
  const { target } = useTheme();
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  const summary = reward ? say.rewardSummary(reward.title, reward.goal) : say.setReward;
  const picture = reward && REWARD_PICTURES.of(reward.icon);
  return (
    <Row>
      <PersonBadge person={person} size={target - 8} />
      <Press
        label={`${say.rewardFor(person.name)}: ${summary}`}
        onPress={() => setOpen(true)}
        style={[styles.row, styles.grow]}
      >
        <Column gap="none" grow>
          <Text size="label" weight="bold">
            {person.name}
          </Text>
          <Text size="caption" tone={reward ? 'text' : 'accent'}>
            {summary}
          </Text>
        </Column>
        {picture && <IconDisc icon={picture.icon} color={picture.color} size={target - 16} />}
        <Icon icon={ChevronRight} tone="muted" />
      </Press>
      {open && <RewardDialog person={person} onClose={() => setOpen(false)} />}
    </Row>
  );
});

export const ChoreSetup = observer(function ChoreSetup(): ReactNode {
  const chores = useStore(Rota).all;
  const people = useStore(People).all;
  const go = useGo();

  if (people.length === 0 && chores.length === 0) {
    return (
      <Screen back title={say.setUp}>
        <Empty icon={Users} title={say.whoFirst} hint={say.noPeople}>
          <Button kind="primary" label={say.addPeople} onPress={() => go.to('People')} />
        </Empty>
      </Screen>
    );
  }
  return (
    <Screen
      back
      scroll
      title={say.setUp}
      actions={<Button kind="primary" icon={Plus} label={say.addChore} onPress={() => go.to('ChoreEditor')} />}
    >
      <Columns>
        <Section title={say.title} icon={Star}>
          {chores.length === 0 && <Empty icon={Star} color="gold" title={say.none} hint={say.firstChore} />}
          {chores.map((chore) => (
            <ChoreRow key={chore.id} chore={chore} />
          ))}
        </Section>
        <Section title={say.rewards} icon={Gift}>
          <Text size="caption" tone="muted">
            {say.rewardsHint}
          </Text>
          {people.map((person) => (
            <RewardRow key={person.id} person={person} />
          ))}
          <LinkRow icon={Users} label={say.people} onPress={() => go.to('People')} />
        </Section>
      </Columns>
    </Screen>
  );
});

const useStyles = themedStyles(({ gap }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap },
  grow: { flex: 1 },
}));
