import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactNode } from 'react';
import { photoTileWords as say } from '../../i18n/en/photosTile';
import { IconDisc } from '../../ui/IconDisc';
import { useGo } from '../../ui/navigation';
import { Press } from '../../ui/Press';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import type { TileSize } from '../../ui/Tile';

export function Invitation(size: TileSize): ReactNode {
  const { colors, half, dp } = useTheme();
  const go = useGo();
  const backgroundColor = colors.hues.teal.tint;
  return (
    <Press
      label={say.invite}
      onPress={() => go.to('Photos')}
      style={{ ...size, alignItems: 'center', justifyContent: 'center', gap: half, backgroundColor }}
    >
      <IconDisc solid icon={ImagePlus} color="teal" size={Math.min(dp(80), Math.round(size.height * 0.4))} />
      <Text size="label" tone="teal" weight="bold" center>
        {say.invite}
      </Text>
    </Press>
  );
}
