import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { COLORS, type ColorKey } from '../domain/colors';
import { words } from '../i18n/en/common';
import { Row } from './Box';
import { Field } from './Field';
import { Icon } from './Icon';
import { Press } from './Press';
import { themedStyles, useTheme } from './theme';

interface ColorPickerProps {
  value: ColorKey;
  onChange: (color: ColorKey) => void;
  /** Shows the pale shades, as notes use them. */
  tints?: boolean;
}

const HALVES = [COLORS.slice(0, 4), COLORS.slice(4)];

export function ColorPicker({ value, onChange, tints }: ColorPickerProps): ReactNode {
  const { hues } = useTheme().colors;
  const styles = useStyles();
  return (
    <Field label={words.color}>
      <Row gap="none" wrap role="radiogroup" aria-label={words.color}>
        {HALVES.map((half) => (
          <Row gap="none" key={half[0]} style={styles.half}>
            {half.map((color) => (
              <Press
                key={color}
                role="radio"
                label={words.colors[color]}
                aria-checked={color === value}
                onPress={() => onChange(color)}
                style={styles.option}
              >
                <View
                  style={[
                    styles.swatch,
                    { borderColor: hues[color].solid, backgroundColor: hues[color][tints ? 'tint' : 'solid'] },
                  ]}
                >
                  {color === value && <Icon icon={Check} tone={tints ? color : 'onSolid'} />}
                </View>
              </Press>
            ))}
          </Row>
        ))}
      </Row>
    </Field>
  );
}

const useStyles = themedStyles(({ target }) => ({
  half: { flexGrow: 1 },
  option: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  swatch: {
    width: target - 10,
    height: target - 10,
    borderRadius: target,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
