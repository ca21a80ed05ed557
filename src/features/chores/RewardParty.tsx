import PartyPopper from 'lucide-react-native/icons/party-popper';
import { useEffect, useState, type ReactNode } from 'react';
import type { Reward } from '../../domain/records/chores';
import type { Person } from '../../domain/records/people';
import { choreWords as say } from '../../i18n/en/chores';
import { Card } from '../../ui/Box';
import { Button } from '../../ui/Button';
import { IconDisc } from '../../ui/IconDisc';
import { Layer } from '../../ui/Layers';
import { ModalView } from '../../ui/ModalView';
import { useReducedMotion } from '../../ui/motion';
import { Text } from '../../ui/Text';
import { themedStyles, useTheme } from '../../ui/theme';
import { REWARD_PICTURES } from './pictures';
import { StarBurst } from './StarBurst';

const VOLLEYS = 3;
const VOLLEY_EVERY_MS = 900;

interface RewardPartyProps {
  person: Person;
  reward: Reward;
  stars: number;
  onClose: () => void;
}

/** Fills the screen with the child's colour and a picture of what they have earned. */
export const RewardParty = (props: RewardPartyProps): ReactNode => (
  <Layer level="dialog" onBack={props.onClose}>
    <Party {...props} />
  </Layer>
);

function Party({ person, reward, stars, onClose }: RewardPartyProps): ReactNode {
  const { colors, dp, width, height } = useTheme();
  const styles = useStyles();
  const calm = useReducedMotion();
  const [volleys, setVolleys] = useState(1);
  useEffect(() => {
    if (volleys === VOLLEYS) return undefined;
    const timeout = setTimeout(() => setVolleys(volleys + 1), VOLLEY_EVERY_MS);
    return () => clearTimeout(timeout);
  }, [volleys]);
  const { icon, color } = REWARD_PICTURES.of(reward.icon);
  const reach = Math.max(width, height) / 2;

  return (
    <ModalView
      label={say.wellDone(person.name)}
      style={[styles.party, { backgroundColor: colors.hues[person.color].tint }]}
    >
      {!calm &&
        Array.from({ length: volleys }, (_, volley) => (
          <StarBurst
            key={volley}
            count={22 + volley * 3}
            reach={reach * (1.2 - volley * 0.15)}
            size={dp(84)}
            ms={2600}
          />
        ))}
      <Card style={styles.prize}>
        <Text size="timer" weight="bold" tone={person.color} center lines={2}>
          {say.wellDone(person.name)}
        </Text>
        <IconDisc solid icon={icon} color={color} size={Math.min(width * 0.4, height * 0.3)} />
        <Text size="title" weight="bold" center lines={2}>
          {reward.title}
        </Text>
        <Text size="label" tone="muted" center>
          {say.starsInAWeek(stars)}
        </Text>
        <Button kind="primary" icon={PartyPopper} label={say.hooray} onPress={onClose} />
      </Card>
    </ModalView>
  );
}

const useStyles = themedStyles(({ pad, radius }) => ({
  party: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: pad, overflow: 'hidden' },
  // The stars come out from behind this, so they never cross the words.
  prize: { alignItems: 'center', maxWidth: '100%', padding: pad * 2, borderRadius: radius * 2 },
}));
