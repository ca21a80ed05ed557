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

/** How much width a column has. Only a roomy one has space for a tick box beside the words. */
export type Fit = 'tight' | 'snug' | 'roomy';

/** Plain values, so that a tick redraws one card although it rewrites a shared chore. */
interface DutyCardProps {
  choreId: string;
  title: string;
  icon: string;
  time: WallTime | null;
  stars: number;
  done: boolean;
  person: Person;
  fit: Fit;
  /** Answers whether it was stored. */
  onTick: (choreId: string, person: Person, done: boolean) => Promise<boolean>;
}

export const DutyCard = memo(function DutyCard(props: DutyCardProps): ReactNode {
  const { choreId, title, time, stars, done, person, fit, onTick } = props;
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
  const roomy = fit === 'roomy';
  const hue = colors.hues[person.color];
  const mark = done ? { backgroundColor: hue.solid, borderColor: hue.solid } : null;
  const tone = done ? 'onSolid' : 'muted';
  return (
    <Press
      role="checkbox"
      label={say.duty(title, person.name, time && wording.time(time))}
      aria-checked={done}
      onPress={() => void toggle()}
      style={[styles.card, mark, cheering && styles.lifted]}
    >
      <View>
        <Bounce level={done ? 1 : 0}>
          <IconDisc
            icon={icon}
            color={done ? person.color : color}
            size={fit === 'tight' ? target - 12 : Math.max(target - 8, dp(76))}
          />
          {!roomy && (
            <View style={[styles.seal, { borderColor: done ? hue.solid : colors.outline }]}>
              {done && <Icon icon={Check} tone={person.color} size={dp(22)} />}
            </View>
          )}
        </Bounce>
        {cheering && !calm && <StarBurst count={9} reach={dp(130)} size={dp(38)} ms={CHEER_MS} />}
      </View>
      <View style={styles.words}>
        <Text size={roomy ? 'body' : 'label'} weight="medium" tone={done ? 'onSolid' : 'text'} lines={3}>
          {title}
        </Text>
        {(time !== null || stars > 1) && (
          <View style={styles.details}>
            {time && <Icon icon={skyAt(time)} tone={tone} size={fonts.caption.fontSize + 2} />}
            <Text size="caption" tone={tone} weight="medium" grow>
              {[time && wording.time(time), stars > 1 && (stars > 2 && !roomy ? `★${stars}` : '★'.repeat(stars))]
                .filter(Boolean)
                .join(' ')}
            </Text>
          </View>
        )}
      </View>
      {roomy && (
        <View style={[styles.box, done && styles.ticked]}>{done && <Icon icon={Check} tone={person.color} />}</View>
      )}
    </Press>
  );
});

const useStyles = themedStyles(({ colors, dp, target }) => {
  const round = { alignItems: 'center', justifyContent: 'center', borderRadius: target } as const;
  return {
    card: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: dp(12),
      paddingVertical: dp(10),
      paddingHorizontal: dp(10),
      borderRadius: dp(20),
      backgroundColor: colors.surface,
    },
    lifted: { zIndex: 1 },
    words: { flex: 1, minWidth: 0 },
    details: { flexDirection: 'row', alignItems: 'center', gap: dp(6) },
    box: { ...round, width: target * 0.66, height: target * 0.66, borderWidth: 3, borderColor: colors.outline },
    ticked: { borderColor: colors.surface, backgroundColor: colors.surface },
    seal: {
      ...round,
      position: 'absolute',
      right: -dp(6),
      bottom: -dp(4),
      width: dp(28) + 4,
      height: dp(28) + 4,
      borderWidth: 2,
      backgroundColor: colors.surface,
    },
  };
});
