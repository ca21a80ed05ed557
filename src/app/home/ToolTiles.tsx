import Settings from 'lucide-react-native/icons/settings';
import SprayCan from 'lucide-react-native/icons/spray-can';
import type { ReactNode } from 'react';
import { useStore } from '../../board/context';
import { Wipe } from '../../board/safety/wipe';
import { homeWords } from '../../i18n/en/home';
import { shellWords as say } from '../../i18n/en/shell';
import { Icon, type LucideIcon } from '../../ui/Icon';
import { useGo } from '../../ui/navigation';
import { Press } from '../../ui/Press';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import type { TileSize } from '../../ui/Tile';

function Tool({
  label,
  text = label,
  icon,
  onPress,
  ...size
}: TileSize & { label: string; text?: string; icon: LucideIcon; onPress: () => void }): ReactNode {
  const { colors, radius, dp, phone } = useTheme();
  const worded = !phone || size.width > size.height;
  return (
    <Press
      label={label}
      onPress={onPress}
      style={{
        ...size,
        alignItems: 'center',
        justifyContent: 'center',
        gap: dp(4),
        borderRadius: radius,
        backgroundColor: colors.surface,
      }}
    >
      <Icon icon={icon} tone="muted" size={dp(phone ? 44 : 36)} />
      {worded && (
        <Text size="caption" weight="medium" tone="muted" lines={1}>
          {text}
        </Text>
      )}
    </Press>
  );
}

export function GearTile(size: TileSize): ReactNode {
  const go = useGo();
  return <Tool {...size} label={say.places.Settings} icon={Settings} onPress={() => go.to('Settings')} />;
}

export function WipeTile(size: TileSize): ReactNode {
  const wipe = useStore(Wipe);
  return <Tool {...size} label={say.wipe} text={homeWords.wipe} icon={SprayCan} onPress={() => wipe.start()} />;
}
