import type { ReactNode } from 'react';
import { Icon, type LucideIcon } from './Icon';
import { Press, type PressProps } from './Press';
import { Text, type Tone } from './Text';
import { themedStyles } from './theme';

const TONES = {
  primary: 'onSolid',
  secondary: 'text',
  plain: 'muted',
  danger: 'danger',
  destructive: 'onSolid',
} satisfies Record<string, Tone>;

export interface ButtonProps extends Omit<PressProps, 'children'> {
  icon?: LucideIcon;
  /** `danger` offers a deletion; `destructive` confirms one. */
  kind?: keyof typeof TONES;
  /** What shows, if shorter than the label. The label should contain it. */
  text?: string;
  iconOnly?: boolean;
  grow?: boolean;
}

export function Button({
  label,
  text = label,
  icon,
  kind = 'secondary',
  iconOnly,
  grow,
  style,
  ...rest
}: ButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Press
      label={label}
      style={[styles.button, styles[kind], !iconOnly && styles.worded, grow && styles.grow, style]}
      {...rest}
    >
      {icon && <Icon icon={icon} tone={TONES[kind]} />}
      {!iconOnly && (
        <Text size="label" weight="medium" tone={TONES[kind]} center style={styles.text}>
          {text}
        </Text>
      )}
    </Press>
  );
}

const useStyles = themedStyles(({ colors, dp, half, pad }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: dp(10),
    borderRadius: dp(18),
    maxWidth: '100%',
  },
  worded: { paddingHorizontal: pad, paddingVertical: half },
  text: { flexShrink: 1 },
  grow: { flexGrow: 1 },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.raised },
  plain: {},
  danger: { backgroundColor: colors.hues.red.tint },
  destructive: { backgroundColor: colors.danger },
}));
