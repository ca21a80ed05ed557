import type { ReactNode } from 'react';
import { Column } from './Box';
import { Text } from './Text';

/** A control under its label. */
export const Field = ({ label, grow, children }: { label: string; grow?: boolean; children: ReactNode }): ReactNode => (
  <Column gap="half" grow={grow}>
    <Text size="label" tone="muted" weight="medium">
      {label}
    </Text>
    {children}
  </Column>
);
