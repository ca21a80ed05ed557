import type { ReactNode } from 'react';
import { timerTileWords } from '../../i18n/en/timerTile';
import { Text } from '../../ui/Text';

export const TapForSound = (): ReactNode => (
  <Text size="caption" weight="bold" tone="red" lines={1}>
    {timerTileWords.needsTap}
  </Text>
);
