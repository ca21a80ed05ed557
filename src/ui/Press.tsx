import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { pressProps } from './platformProps';
import { themedStyles } from './theme';

export interface PressProps extends Omit<PressableProps, 'style' | 'children' | 'onPress' | 'disabled'> {
  /** The accessible name. */
  label: string;
  onPress?: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Anything that can be tapped: named, at least a target in size, and dimmed while pressed. */
export function Press({ label, role = 'button', onPress, disabled, style, ...rest }: PressProps): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={onPress && (() => onPress())}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
      {...pressProps(role, disabled ? undefined : onPress)}
      {...rest}
    />
  );
}

const useStyles = themedStyles(({ colors, target }) => ({
  target: { minWidth: target, minHeight: target, userSelect: 'none', outlineColor: colors.text },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.38 },
}));
