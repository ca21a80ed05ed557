import { useState, type ReactNode } from 'react';
import { Field } from './Field';
import { Icon, type LucideIcon } from './Icon';
import { Press } from './Press';
import { Text } from './Text';
import { themedStyles } from './theme';

interface PickerFieldProps {
  label: string;
  /** The value in words. */
  shown: string;
  unset?: boolean;
  icon: LucideIcon;
  grow?: boolean;
  /** The dialog that changes the value. */
  children: (close: () => void) => ReactNode;
}

/** A field that opens a dialog. Its accessible name is "label: value". */
export function PickerField({ label, shown, unset, icon, grow, children }: PickerFieldProps): ReactNode {
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  return (
    <Field label={label} grow={grow}>
      <Press label={`${label}: ${shown}`} onPress={() => setOpen(true)} style={styles.box}>
        <Icon icon={icon} tone="accent" />
        <Text size="label" weight="medium" tone={unset ? 'muted' : 'text'} grow>
          {shown}
        </Text>
      </Press>
      {open && children(() => setOpen(false))}
    </Field>
  );
}

const useStyles = themedStyles(({ colors, dp, gap, half }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: dp(12),
    paddingHorizontal: gap,
    paddingVertical: half,
    borderRadius: dp(18),
    backgroundColor: colors.raised,
  },
}));
