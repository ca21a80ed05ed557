import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useId, type ReactNode } from 'react';
import { View } from 'react-native';
import { words } from '../i18n/en/common';
import { Card, Column, Row } from './Box';
import { Button } from './Button';
import { Icon, type LucideIcon } from './Icon';
import { LiveText } from './LiveText';
import { description, headingProps } from './platformProps';
import { Press, type PressProps } from './Press';
import { Text, type TextProps } from './Text';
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

const RowText = ({ label, detail, icon, detailProps }: RowProps & { detailProps?: TextProps }): ReactNode => (
  <>
    {icon && <Icon icon={icon} tone="muted" />}
    <Column gap="none" grow>
      <Text size="label" weight="medium">
        {label}
      </Text>
      {detail ? (
        <Text size="caption" tone="muted" {...detailProps}>
          {detail}
        </Text>
      ) : null}
    </Column>
  </>
);

/** Its label is its name, and its detail is its description. */
function PressRow({ label, detail, icon, children, ...rest }: RowProps & PressProps): ReactNode {
  const id = useId();
  const said = detail ? description(id, detail) : undefined;
  return (
    <Press label={label} style={useStyles().row} {...said?.control} {...rest}>
      <RowText label={label} detail={detail} icon={icon} detailProps={said?.shown} />
      {children}
    </Press>
  );
}

export function Toggle({
  value,
  onChange,
  ...rest
}: RowProps & { value: boolean; onChange: (on: boolean) => void; disabled?: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <PressRow role="switch" aria-checked={value} onPress={() => onChange(!value)} {...rest}>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.thumb, value && styles.thumbOn]} />
      </View>
    </PressRow>
  );
}

/** A row that opens a page or starts something. */
export const LinkRow = (props: RowProps & { onPress: () => void; disabled?: boolean }): ReactNode => (
  <PressRow {...props}>
    <Icon icon={ChevronRight} tone="muted" />
  </PressRow>
);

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
      <LiveText size="label" weight="bold" center style={styles.value}>
        {format(value)}
      </LiveText>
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
    row: { flexDirection: 'row', alignItems: 'center', gap, borderRadius: dp(8) },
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
