import Delete from 'lucide-react-native/icons/delete';
import type { ReactNode } from 'react';
import { pickerWords } from '../i18n/en/pickers';
import { Button } from './Button';
import { Grid } from './Grid';
import { Press } from './Press';
import { Text } from './Text';
import { themedStyles } from './theme';

interface KeypadProps {
  /** The digits typed so far. */
  value: string;
  maxLength: number;
  onChange: (digits: string) => void;
  disabled?: boolean;
}

export function Keypad({ value, maxLength, onChange, disabled }: KeypadProps): ReactNode {
  const styles = useStyles();
  const key = (digit: string): ReactNode => (
    <Press
      key={digit}
      label={digit}
      disabled={disabled}
      onPress={() => value.length < maxLength && onChange(value + digit)}
      style={styles.key}
    >
      <Text size="title" weight="medium">
        {digit}
      </Text>
    </Press>
  );
  return (
    <Grid columns={3}>
      {[...'123456789'].map(key)}
      <Button kind="plain" label={pickerWords.clear} disabled={disabled} onPress={() => onChange('')} />
      {key('0')}
      <Button
        kind="plain"
        iconOnly
        icon={Delete}
        label={pickerWords.backspace}
        disabled={disabled}
        onPress={() => onChange(value.slice(0, -1))}
      />
    </Grid>
  );
}

const useStyles = themedStyles(({ colors, dp }) => ({
  key: { alignItems: 'center', justifyContent: 'center', borderRadius: dp(18), backgroundColor: colors.raised },
}));
