import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorKey } from '../domain/colors';
import { Icon, type LucideIcon } from './Icon';
import { useTheme } from './theme';

/** A picture that is told from its neighbours by colour as well as by shape. */
export interface Look {
  readonly icon: LucideIcon;
  readonly color: ColorKey;
}

export function IconDisc({ icon, color, size, solid }: Look & { size: number; solid?: boolean }): ReactNode {
  const backgroundColor = useTheme().colors.hues[color][solid ? 'solid' : 'tint'];
  return (
    <View style={[styles.disc, { width: size, height: size, borderRadius: size / 2, backgroundColor }]}>
      <Icon icon={icon} tone={solid ? 'onSolid' : color} size={Math.round(size * 0.6)} />
    </View>
  );
}

const styles = StyleSheet.create({ disc: { alignItems: 'center', justifyContent: 'center' } });
