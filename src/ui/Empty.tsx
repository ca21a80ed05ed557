import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorKey } from '../domain/colors';
import type { LucideIcon } from './Icon';
import { IconDisc } from './IconDisc';
import { Text } from './Text';
import { themedStyles, useTheme } from './theme';

interface EmptyProps {
  icon: LucideIcon;
  color?: ColorKey;
  title: string;
  /** What to do next. */
  hint?: string;
  children?: ReactNode;
}

export function Empty({ icon, color = 'blue', title, hint, children }: EmptyProps): ReactNode {
  const { dp } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.empty}>
      <IconDisc icon={icon} color={color} size={dp(112)} />
      <Text weight="bold" center style={styles.title}>
        {title}
      </Text>
      {hint ? (
        <Text size="label" tone="muted" center style={styles.hint}>
          {hint}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

const useStyles = themedStyles(({ dp, half, pad }) => ({
  empty: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: half, padding: pad },
  title: { marginTop: half },
  hint: { maxWidth: dp(560), marginBottom: half },
}));
