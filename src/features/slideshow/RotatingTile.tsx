import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useBoard, useStore } from '../../board/context';
import { Show } from '../../board/slideshow/show';
import { photoTileWords as say } from '../../i18n/en/photosTile';
import { Press } from '../../ui/Press';
import type { TileSize } from '../../ui/Tile';
import { Invitation } from './Invitation';
import { Slides } from './Slides';

export const RotatingTile = observer(function RotatingTile(size: TileSize): ReactNode {
  const { presence } = useBoard();
  if (useStore(Show).readable.length === 0) return <Invitation {...size} />;
  return (
    <Press label={say.title} onPress={() => presence.rest()} style={size}>
      <Slides size="small" />
    </Press>
  );
});
