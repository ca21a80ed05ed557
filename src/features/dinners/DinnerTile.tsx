import Utensils from 'lucide-react-native/icons/utensils';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useStore } from '../../board/context';
import { Tonight } from '../../board/dinners/tonight';
import { kitchenTileWords as say } from '../../i18n/en/kitchenTiles';
import { useGo } from '../../ui/navigation';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { Tile, roomIn, widthOf, type TileSize } from '../../ui/Tile';

export const useHasDinnerTile = (): boolean => useStore(Tonight).inUse;

export const DinnerTile = observer(function DinnerTile(size: TileSize): ReactNode {
  const { name } = useStore(Tonight);
  const theme = useTheme();
  const go = useGo();
  const room = roomIn(theme, size);
  const font = name && widthOf(name, theme.fonts.body.fontSize) <= room.width ? 'body' : 'label';
  return (
    <Tile
      {...size}
      label={say.dinnerLabel(name)}
      title={say.tonight}
      icon={Utensils}
      tone="red"
      onPress={() => go.to('Dinners')}
    >
      <Text
        size={font}
        weight={name ? 'medium' : 'regular'}
        tone={name ? 'text' : 'muted'}
        lines={Math.max(1, Math.floor(room.height / theme.fonts[font].lineHeight))}
      >
        {name ?? say.planDinner}
      </Text>
    </Tile>
  );
});
