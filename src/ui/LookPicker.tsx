import type { ReactNode } from 'react';
import { Row } from './Box';
import { Field } from './Field';
import { IconDisc, type Look } from './IconDisc';
import { Press } from './Press';
import { themedStyles, useTheme } from './theme';

export interface NamedLook extends Look {
  readonly key: string;
  readonly name: string;
}

interface LookPickerProps {
  label: string;
  looks: readonly NamedLook[];
  /** The key of the chosen one. */
  value: string;
  onChange: (look: NamedLook) => void;
}

export function LookPicker({ label, looks, value, onChange }: LookPickerProps): ReactNode {
  const { target } = useTheme();
  const styles = useStyles();
  return (
    <Field label={label}>
      <Row gap="none" wrap role="radiogroup" aria-label={label}>
        {looks.map((look) => (
          <Press
            key={look.key}
            role="radio"
            label={look.name}
            aria-checked={look.key === value}
            onPress={() => onChange(look)}
            style={[styles.option, look.key === value && styles.chosen]}
          >
            <IconDisc icon={look.icon} color={look.color} size={target - 4} solid={look.key === value} />
          </Press>
        ))}
      </Row>
    </Field>
  );
}

const useStyles = themedStyles(({ colors, target }) => ({
  option: { padding: 3, borderRadius: target, borderWidth: 3, borderColor: 'transparent' },
  chosen: { borderColor: colors.text },
}));
