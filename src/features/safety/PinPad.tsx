import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { PIN_LENGTH } from '../../domain/safety/pin';
import { lockWords as say } from '../../i18n/en/lock';
import { Column } from '../../ui/Box';
import { Keypad } from '../../ui/Keypad';
import { Problem } from '../../ui/Text';
import { themedStyles } from '../../ui/theme';

interface PinPadProps {
  /** Called with the last digit. The pad empties when it has finished. */
  onPin: (pin: string) => unknown;
  problem: string | null;
  disabled?: boolean;
}

export function PinPad({ onPin, problem, disabled }: PinPadProps): ReactNode {
  const styles = useStyles();
  const [digits, setDigits] = useState('');
  async function change(typed: string): Promise<void> {
    setDigits(typed);
    if (typed.length < PIN_LENGTH) return;
    await onPin(typed);
    setDigits('');
  }
  return (
    <Column gap="half">
      <View accessible role="img" aria-label={say.entered(digits.length, PIN_LENGTH)} style={styles.dots}>
        {Array.from({ length: PIN_LENGTH }, (_, index) => (
          <View key={index} style={[styles.dot, index < digits.length && styles.filled]} />
        ))}
      </View>
      <View style={styles.message}>
        <Problem>{digits === '' ? problem : null}</Problem>
      </View>
      <Keypad value={digits} maxLength={PIN_LENGTH} onChange={change} disabled={disabled} />
    </Column>
  );
}

const useStyles = themedStyles(({ colors, dp, fonts, pad }) => ({
  dots: { flexDirection: 'row', justifyContent: 'center', gap: pad },
  dot: { width: dp(28), height: dp(28), borderRadius: dp(14), borderWidth: 2, borderColor: colors.outline },
  filled: { borderColor: colors.accent, backgroundColor: colors.accent },
  // The keys must not move under a finger when a message comes or goes.
  message: { minHeight: fonts.label.lineHeight, alignItems: 'center' },
}));
