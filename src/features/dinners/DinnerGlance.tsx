import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useStore } from '../../board/context';
import { Tonight } from '../../board/dinners/tonight';
import { kitchenTileWords as say } from '../../i18n/en/kitchenTiles';
import { Row } from '../../ui/Box';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { lookOfMeal } from './mealLooks';

export const DinnerGlance = observer(function DinnerGlance({ large }: { large: boolean }): ReactNode {
  const { name } = useStore(Tonight);
  const { fonts } = useTheme();
  if (!name) return null;
  const size = large ? 'title' : 'body';
  const { icon, color } = lookOfMeal(name);
  return (
    <Row>
      <Icon icon={icon} tone={color} size={fonts[size].fontSize} />
      <Text size={size} weight="medium" lines={2} style={SHRINK}>
        {say.dinnerTonight(name)}
      </Text>
    </Row>
  );
});

const SHRINK = { flexShrink: 1 };
