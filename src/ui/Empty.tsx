import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type LucideIcon } from './Icon';
import { Text } from './Text';
import { themedStyles, useTheme } from './theme';

interface EmptyProps {
  icon: LucideIcon;
  title: string;
  /** What to do next. */
  hint?: string;
  children?: ReactNode;
}

export function Empty({ icon, title, hint, children }: EmptyProps): ReactNode {
  const { dp } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.empty}>
      <View style={styles.disc}>
        <Icon icon={icon} tone="muted" size={dp(56)} />
      </View>
      <Text weight="medium" center>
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

const useStyles = themedStyles(({ colors, dp, half, pad }) => ({
  empty: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: half, padding: pad },
  disc: { padding: dp(24), marginBottom: half, borderRadius: dp(60), backgroundColor: colors.raised },
  hint: { maxWidth: dp(560), marginBottom: half },
}));
