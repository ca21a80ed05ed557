import ImagePlus from 'lucide-react-native/icons/image-plus';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useBoard, useStore } from '../../board/context';
import { Show } from '../../board/slideshow/show';
import { photoTileWords as say } from '../../i18n/en/photosTile';
import { Icon } from '../../ui/Icon';
import { loadable } from '../../ui/loadable';
import { useGo } from '../../ui/navigation';
import { Press } from '../../ui/Press';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import type { TileSize } from '../../ui/Tile';

const Slides = loadable(async () => (await import('./Slides')).Slides);

export const PhotoTile = observer(function PhotoTile(size: TileSize): ReactNode {
  const { presence } = useBoard();
  const { colors, radius, half, dp } = useTheme();
  const go = useGo();
  const empty = useStore(Show).readable.length === 0;
  return (
    <Press
      label={empty ? say.invite : say.title}
      onPress={() => (empty ? go.to('Photos') : presence.rest())}
      style={{
        ...size,
        alignItems: 'center',
        justifyContent: 'center',
        gap: half,
        borderRadius: radius,
        overflow: 'hidden',
        backgroundColor: colors.raised,
      }}
    >
      {empty ? (
        <>
          <Icon icon={ImagePlus} tone="muted" size={dp(44)} />
          <Text size="label" tone="muted" weight="medium" center>
            {say.invite}
          </Text>
        </>
      ) : (
        <Slides small />
      )}
    </Press>
  );
});
