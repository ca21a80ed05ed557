import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Row } from './Box';
import { Button } from './Button';
import { LiveText } from './LiveText';
import { useTheme } from './theme';

interface PeriodSwitchProps {
  /** The day or week in view, in words. */
  shown: string;
  previous: string;
  next: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

/** Steps through a few days or weeks. Its width is steady, so the arrows stay under the finger. */
export function PeriodSwitch({ shown, previous, next, value, min, max, onChange }: PeriodSwitchProps): ReactNode {
  const minWidth = useTheme().fonts.label.fontSize * 6;
  return (
    <Row gap="half">
      <Button
        iconOnly
        icon={ChevronLeft}
        label={previous}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <LiveText size="label" weight="bold" center style={{ minWidth }}>
        {shown}
      </LiveText>
      <Button iconOnly icon={ChevronRight} label={next} disabled={value >= max} onPress={() => onChange(value + 1)} />
    </Row>
  );
}
