import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type LucideIcon } from './Icon';
import { Press, type PressProps } from './Press';
import { Text } from './Text';
import { themedStyles } from './theme';

export interface Option<V> {
  value: V;
  label: string;
  /** What shows, if shorter than the label. */
  text?: string;
  icon?: LucideIcon;
}

interface ChipProps extends Omit<PressProps, 'role'> {
  role: 'radio' | 'checkbox' | 'tab';
  on: boolean;
  text?: string;
  icon?: LucideIcon;
}

/** One option that is on or off. Children come before its text. */
export function Chip({ role, on, label, text = label, icon, style, children, ...rest }: ChipProps): ReactNode {
  const styles = useStyles();
  // A tab only switches the view, so it is quieter than a value that is set, or the main button beside it.
  const quiet = role === 'tab';
  const tone = !on ? 'text' : quiet ? 'accent' : 'onSolid';
  const state = role === 'tab' ? { 'aria-selected': on } : { 'aria-checked': on };
  return (
    <Press
      role={role}
      label={label}
      style={[styles.chip, quiet && styles.tab, on && (quiet ? styles.current : styles.on), style]}
      {...state}
      {...rest}
    >
      {icon && <Icon icon={icon} tone={tone} />}
      {children}
      <Text size="label" weight="medium" tone={tone} center style={styles.text}>
        {text}
      </Text>
    </Press>
  );
}

interface ChoiceProps<V> {
  label: string;
  options: readonly Option<V>[];
  value: V;
  onChange: (value: V) => void;
  /** Tabs switch a view; radios, the default, set a value. */
  tabs?: boolean;
  /** Separate chips that wrap, for more options than fit in one bar. */
  wrap?: boolean;
}

export function Choice<V>({ label, options, value, onChange, tabs, wrap }: ChoiceProps<V>): ReactNode {
  const styles = useStyles();
  return (
    <View role={tabs ? 'tablist' : 'radiogroup'} aria-label={label} style={wrap ? styles.wrap : styles.bar}>
      {options.map(({ value: option, ...shown }) => (
        <Chip
          key={shown.label}
          role={tabs ? 'tab' : 'radio'}
          on={option === value}
          onPress={() => onChange(option)}
          style={!wrap && [styles.segment, !tabs && styles.close]}
          {...shown}
        />
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors, dp, gap, half }) => ({
  bar: { flexDirection: 'row', borderRadius: dp(18), backgroundColor: colors.raised },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', gap: half },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: half,
    maxWidth: '100%',
    paddingHorizontal: gap,
    borderRadius: dp(18),
    backgroundColor: colors.raised,
  },
  segment: { flexGrow: 1, flexShrink: 1 },
  close: { paddingHorizontal: half },
  tab: { borderWidth: 3, borderColor: 'transparent', paddingHorizontal: gap - 3 },
  current: { borderColor: colors.accent, backgroundColor: colors.surface },
  on: { backgroundColor: colors.accent },
  text: { flexShrink: 1 },
}));
