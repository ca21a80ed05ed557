import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { words } from '../i18n/en/common';
import { Card, Column, Row } from './Box';
import { Button } from './Button';
import { Icon, type LucideIcon } from './Icon';
import { headingProps } from './platformProps';
import { Press } from './Press';
import { Text } from './Text';
import { themedStyles } from './theme';

interface RowProps {
  label: string;
  detail?: string;
  icon?: LucideIcon;
}

/** A titled card of rows, as in Settings. */
export const Section = ({
  title,
  icon,
  children,
}: {
  title: string;
  icon?: LucideIcon;
  children: ReactNode;
}): ReactNode => (
  <Card>
    <Row gap="half">
      {icon && <Icon icon={icon} tone="accent" />}
      <Text weight="bold" grow {...headingProps(2)}>
        {title}
      </Text>
    </Row>
    {children}
  </Card>
);

const RowText = ({ label, detail, icon }: RowProps): ReactNode => (
  <>
    {icon && <Icon icon={icon} tone="muted" />}
    <Column gap="none" grow>
      <Text size="label" weight="medium">
        {label}
      </Text>
      {detail ? (
        <Text size="caption" tone="muted">
          {detail}
        </Text>
      ) : null}
    </Column>
  </>
);

export function Toggle({
  value,
  onChange,
  disabled,
  ...text
}: RowProps & { value: boolean; onChange: (on: boolean) => void; disabled?: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <Press
      role="switch"
      label={text.label}
      accessibilityHint={text.detail}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <RowText {...text} />
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.thumb, value && styles.thumbOn]} />
      </View>
    </Press>
  );
}

/** A row that opens a page or starts something. */
export function LinkRow({
  onPress,
  disabled,
  ...text
}: RowProps & { onPress: () => void; disabled?: boolean }): ReactNode {
  return (
    <Press
      label={text.label}
      accessibilityHint={text.detail}
      onPress={onPress}
      disabled={disabled}
      style={useStyles().row}
    >
      <RowText {...text} />
      <Icon icon={ChevronRight} tone="muted" />
    </Press>
  );
}

interface StepperProps extends RowProps {
  value: number;
  min: number;
  max: number;
  step?: number;
  /** The value in words: "5 min". */
  format?: (value: number) => string;
  onChange: (value: number) => void;
}

export function Stepper({ value, min, max, step = 1, format = String, onChange, ...text }: StepperProps): ReactNode {
  const styles = useStyles();
  return (
    <Row gap="half">
      <RowText {...text} />
      <Button
        iconOnly
        icon={Minus}
        label={words.less(text.label)}
        disabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <Text size="label" weight="bold" center aria-live="polite" style={styles.value}>
        {format(value)}
      </Text>
      <Button
        iconOnly
        icon={Plus}
        label={words.greater(text.label)}
        disabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </Row>
  );
}

const useStyles = themedStyles(({ colors, dp, fonts, gap }) => {
  const thumb = Math.max(22, dp(30));
  return {
    row: { flexDirection: 'row', alignItems: 'center', gap },
    track: {
      width: thumb * 2 + 12,
      padding: 4,
      borderWidth: 2,
      borderRadius: thumb,
      borderColor: colors.outline,
      backgroundColor: colors.raised,
    },
    trackOn: { alignItems: 'flex-end', borderColor: colors.accent, backgroundColor: colors.accent },
    thumb: { width: thumb, height: thumb, borderRadius: thumb, backgroundColor: colors.outline },
    thumbOn: { backgroundColor: colors.onSolid },
    value: { minWidth: fonts.label.fontSize * 3.4 },
  };
});
