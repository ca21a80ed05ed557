import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Hourglass from 'lucide-react-native/icons/hourglass';
import House from 'lucide-react-native/icons/house';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Settings from 'lucide-react-native/icons/settings';
import Star from 'lucide-react-native/icons/star';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Timer from 'lucide-react-native/icons/timer';
import Utensils from 'lucide-react-native/icons/utensils';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useBoard } from '../board/context';
import { shellWords as say } from '../i18n/en/shell';
import { Dialog } from '../ui/Dialog';
import { Icon, type LucideIcon } from '../ui/Icon';
import { useGo } from '../ui/navigation';
import { Press } from '../ui/Press';
import { LinkRow } from '../ui/rows';
import { Text } from '../ui/Text';
import { themedStyles, useTheme, type Theme } from '../ui/theme';
import { TABS, type TabName } from './routes';

const ICONS: Record<TabName, LucideIcon> = {
  Calendar: CalendarDays,
  Upcoming: Hourglass,
  Lists: ListChecks,
  Chores: Star,
  Dinners: Utensils,
  Timer,
  Notes: StickyNote,
  Settings,
};

/** When not all fit, the first of these keep their place and the rest go under "More". */
const BY_NEED: readonly TabName[] = [
  'Calendar',
  'Lists',
  'Timer',
  'Notes',
  'Chores',
  'Dinners',
  'Upcoming',
  'Settings',
];

function slotsIn({ width, height, insets, portrait, fonts, target }: Theme): number {
  return portrait
    ? Math.floor((width - insets.left - insets.right) / Math.max(target, fonts.caption.fontSize * 4.8))
    : Math.floor((height - insets.top - insets.bottom) / Math.max(target, fonts.caption.lineHeight + 40));
}

function Stop({
  label,
  icon,
  on,
  onPress,
}: {
  label: string;
  icon: LucideIcon;
  on: boolean;
  onPress: () => void;
}): ReactNode {
  const styles = useStyles();
  return (
    <Press role="tab" label={label} aria-selected={on} onPress={onPress} style={styles.stop}>
      <View style={[styles.pill, on && styles.on]}>
        <Icon icon={icon} tone={on ? 'onSolid' : 'muted'} />
      </View>
      <Text size="caption" weight={on ? 'bold' : 'medium'} tone={on ? 'text' : 'muted'} lines={1}>
        {label}
      </Text>
    </Press>
  );
}

/** A rail on a wide screen, and a bottom bar on an upright one. */
export const Rail = observer(function Rail({ current }: { current: TabName | null }): ReactNode {
  const { hideChores, hideDinners } = useBoard().preferences.settings;
  const go = useGo();
  const styles = useStyles();
  const slots = slotsIn(useTheme());
  const [moreOpen, setMoreOpen] = useState(false);

  const offered = BY_NEED.filter((tab) => !(tab === 'Chores' && hideChores) && !(tab === 'Dinners' && hideDinners));
  const kept = offered.length < slots ? offered : offered.slice(0, Math.max(slots - 2, 0));
  const rest = TABS.filter((tab) => offered.includes(tab) && !kept.includes(tab));

  return (
    <View role="navigation" style={styles.rail}>
      <View role="tablist" aria-label={say.navigation} style={styles.stops}>
        <Stop label={say.places.Home} icon={House} on={false} onPress={go.home} />
        {TABS.filter((tab) => kept.includes(tab)).map((tab) => (
          <Stop key={tab} label={say.places[tab]} icon={ICONS[tab]} on={tab === current} onPress={() => go.to(tab)} />
        ))}
        {rest.length > 0 && (
          <Stop
            label={say.more}
            icon={Ellipsis}
            on={current !== null && rest.includes(current)}
            onPress={() => setMoreOpen(true)}
          />
        )}
      </View>
      {moreOpen && rest.length > 0 && (
        <Dialog title={say.more} onClose={() => setMoreOpen(false)}>
          {rest.map((tab) => (
            <LinkRow
              key={tab}
              label={say.places[tab]}
              icon={ICONS[tab]}
              onPress={() => {
                setMoreOpen(false);
                go.to(tab);
              }}
            />
          ))}
        </Dialog>
      )}
    </View>
  );
});

const useStyles = themedStyles(({ colors, dp, fonts, insets, portrait }) => ({
  rail: {
    backgroundColor: colors.surface,
    paddingLeft: insets.left,
    paddingBottom: insets.bottom,
    ...(portrait ? { paddingRight: insets.right } : { paddingTop: insets.top }),
  },
  stops: portrait
    ? { flexDirection: 'row', paddingVertical: dp(8) }
    : { flex: 1, width: Math.round(fonts.caption.fontSize * 6.2) },
  stop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    ...(portrait ? {} : { maxHeight: dp(104) }),
  },
  pill: { paddingHorizontal: dp(18), paddingVertical: dp(6), borderRadius: dp(24) },
  on: { backgroundColor: colors.accent },
}));
