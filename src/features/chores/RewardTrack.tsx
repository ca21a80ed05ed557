import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Reward } from '../../domain/records/chores';
import type { Person } from '../../domain/records/people';
import { choreWords as say } from '../../i18n/en/chores';
import { Column } from '../../ui/Box';
import { Icon } from '../../ui/Icon';
import { IconDisc } from '../../ui/IconDisc';
import { Press } from '../../ui/Press';
import { Text } from '../../ui/Text';
import { themedStyles, useTheme } from '../../ui/theme';
import { Bounce } from './Bounce';
import { REWARD_PICTURES } from './pictures';

interface RewardTrackProps {
  person: Person;
  reward: Reward;
  stars: number;
  onCelebrate: (person: Person) => void;
}

/** A star that travels towards a picture of the reward, which needs no reading. Once there, a tap replays the party. */
export function RewardTrack({ person, reward, stars, onCelebrate }: RewardTrackProps): ReactNode {
  const { colors, dp, target } = useTheme();
  const styles = useStyles();
  const { icon, color } = REWARD_PICTURES.of(reward.icon);
  const earned = stars >= reward.goal;
  const reached = Math.min(stars, reward.goal);
  const content = (
    <>
      <Column gap="none" grow>
        <Text size="caption" weight="bold" lines={1}>
          {reward.title}
        </Text>
        <View style={styles.track}>
          <View style={[styles.rail, { flex: reached, backgroundColor: colors.hues[person.color].solid }]} />
          <Bounce level={stars}>
            <Icon filled icon={Star} tone={person.color} size={dp(32)} />
          </Bounce>
          <View style={[styles.rail, { flex: reward.goal - reached }]} />
        </View>
        <Text size="caption" tone={earned ? person.color : 'muted'} weight={earned ? 'bold' : 'regular'} lines={1}>
          {earned ? say.earned : say.starsOfGoal(stars, reward.goal)}
        </Text>
      </Column>
      <IconDisc icon={icon} color={color} size={target - 8} solid={earned} />
    </>
  );
  return earned ? (
    <Press label={say.earnedBy(person.name, reward.title)} onPress={() => onCelebrate(person)} style={styles.panel}>
      {content}
    </Press>
  ) : (
    <View
      accessible
      role="progressbar"
      aria-label={say.towards(person.name, reward.title)}
      aria-valuemin={0}
      aria-valuemax={reward.goal}
      aria-valuenow={stars}
      style={styles.panel}
    >
      {content}
    </View>
  );
}

const useStyles = themedStyles(({ colors, dp, half }) => ({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: dp(4),
    paddingVertical: half,
    paddingHorizontal: dp(14),
    borderRadius: dp(20),
    borderWidth: 2,
    borderColor: colors.surface,
  },
  track: { flexDirection: 'row', alignItems: 'center' },
  rail: { height: dp(12), borderRadius: dp(6), backgroundColor: colors.surface },
}));
