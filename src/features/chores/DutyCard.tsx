import Check from 'lucide-react-native/icons/check';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { memo, useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { WallTime } from '../../domain/dates';
import type { Person } from '../../domain/records/people';
import { choreWords as say } from '../../i18n/en/chores';
import { Icon, type LucideIcon } from '../../ui/Icon';
import { IconDisc } from '../../ui/IconDisc';
import { useLocale } from '../../ui/locale';
import { useReducedMotion } from '../../ui/motion';
import { Press } from '../../ui/Press';
import { Text } from '../../ui/Text';
import { themedStyles, useTheme } from '../../ui/theme';
import { Bounce } from './Bounce';
import { CHORE_PICTURES } from './pictures';
import { StarBurst } from './StarBurst';

/** While the stars fly, a second tap does not untick: small fingers tap twice. */
const CHEER_MS = 800;

const skyAt = (time: WallTime): LucideIcon => (time < '12:00' ? Sunrise : time < '18:00' ? Sun : Moon);

/** Plain values, so that a tick redraws one card although it rewrites a shared chore. */
interface DutyCardProps {
  choreId: string;
  title: string;
  icon: string;
  time: WallTime | null;
  stars: number;
  done: boolean;
  person: Person;
  /** Whether the name fits between the picture and the tick box. If not, it goes under them. */
  roomy: boolean;
  /** Answers whether it was stored. */
  onTick: (choreId: string, person: Person, done: boolean) => Promise<boolean>;
}

export const DutyCard = memo(function DutyCard(props: DutyCardProps): ReactNode {
  const { choreId, title, time, stars, done, person, roomy, onTick } = props;
  const { colors, dp, fonts, target } = useTheme();
  const { wording } = useLocale();
  const calm = useReducedMotion();
  const styles = useStyles();
  const [cheering, setCheering] = useState(false);
  useEffect(() => {
    if (!cheering) return undefined;
    const timeout = setTimeout(() => setCheering(false), CHEER_MS);
    return () => clearTimeout(timeout);
  }, [cheering]);

  async function toggle(): Promise<void> {
    if (!cheering && (await onTick(choreId, person, !done))) setCheering(!done);
  }

  const { icon, color } = CHORE_PICTURES.of(props.icon);
  const hue = colors.hues[person.color];
  const mark = done ? { backgroundColor: hue.solid, borderColor: hue.solid } : null;
  const tone = done ? 'onSolid' : 'muted';
  const worth = stars > 1 && (
    <Text size="caption" tone={tone} weight="medium">
      {'★'.repeat(stars)}
    </Text>
  );
  const name = (
    <Text size={roomy ? 'body' : 'label'} weight="medium" tone={done ? 'onSolid' : 'text'} style={styles.name}>
      {title}
    </Text>
  );
  return (
    <Press
      role="checkbox"
      label={say.duty(title, person.name, time && wording.time(time))}
      aria-checked={done}
      onPress={() => void toggle()}
      style={[styles.card, mark, cheering && styles.lifted]}
    >
      <View style={[styles.line, roomy && styles.spaced]}>
        <View>
          <Bounce level={done ? 1 : 0}>
            <IconDisc
              icon={icon}
              color={done ? person.color : color}
              size={roomy ? Math.max(target - 8, dp(76)) : dp(56)}
            />
          </Bounce>
          {cheering && !calm && <StarBurst count={9} reach={dp(130)} size={dp(38)} ms={CHEER_MS} />}
        </View>
        <View style={styles.words}>
          {roomy && name}
          <View style={styles.details}>
            {time && (
              <>
                <Icon icon={skyAt(time)} tone={tone} size={fonts.caption.fontSize + 2} />
                <Text size="caption" tone={tone} weight="medium">
                  {wording.time(time)}
                </Text>
              </>
            )}
            {roomy && worth}
          </View>
        </View>
        <View style={[styles.box, roomy && styles.large, done && styles.ticked]}>
          {done && <Icon icon={Check} tone={person.color} size={roomy ? undefined : dp(26)} />}
        </View>
      </View>
      {!roomy && (
        <View style={[styles.details, styles.spread]}>
          {name}
          {worth}
        </View>
      )}
    </Press>
  );
});

const useStyles = themedStyles(({ colors, dp, target }) => ({
  card: {
    justifyContent: 'center',
    gap: dp(2),
    padding: dp(10),
    borderRadius: dp(20),
    backgroundColor: colors.surface,
  },
  lifted: { zIndex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: dp(6) },
  spaced: { gap: dp(12) },
  words: { flex: 1, minWidth: 0 },
  name: { maxWidth: '100%' },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: dp(4) },
  spread: { justifyContent: 'space-between' },
  box: {
    width: dp(36),
    height: dp(36),
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: target,
    borderWidth: 3,
    borderColor: colors.outline,
  },
  large: { width: target * 0.66, height: target * 0.66 },
  ticked: { borderColor: colors.surface, backgroundColor: colors.surface },
}));
