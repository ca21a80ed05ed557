import Check from 'lucide-react-native/icons/check';
import ImageOff from 'lucide-react-native/icons/image-off';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from '../../board/context';
import { Show } from '../../board/slideshow/show';
import type { Photo } from '../../domain/records/photos';
import { photoWords as say } from '../../i18n/en/photos';
import { Icon } from '../../ui/Icon';
import { Press } from '../../ui/Press';
import { Text } from '../../ui/Text';
import { themedStyles } from '../../ui/theme';
import { PhotoView } from './PhotoView';

interface CellProps {
  photo: Photo;
  index: number;
  ticked: boolean;
  onToggle: (id: string) => void;
}

const SHAPE = 4 / 3;

export const PhotoCell = observer(function PhotoCell({ photo, index, ticked, onToggle }: CellProps): ReactNode {
  const styles = useStyles();
  const unavailable = useStore(Show).unavailable.has(photo.localUri);
  const name = say.numbered(index + 1);
  return (
    <Press
      role="checkbox"
      aria-checked={ticked}
      label={unavailable ? `${name}, ${say.unavailable}` : name}
      onPress={() => onToggle(photo.id)}
      style={styles.cell}
    >
      {unavailable ? (
        <>
          <Icon icon={ImageOff} tone="muted" />
          <Text size="label" tone="muted">
            {say.unavailable}
          </Text>
        </>
      ) : (
        <PhotoView photo={photo} size="small" frame={SHAPE} />
      )}
      {ticked && (
        <View style={styles.ring}>
          <View style={styles.tick}>
            <Icon icon={Check} tone="onSolid" />
          </View>
        </View>
      )}
    </Press>
  );
});

const useStyles = themedStyles(({ colors, dp, half }) => ({
  cell: {
    margin: half,
    aspectRatio: SHAPE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: half,
    borderRadius: dp(18),
    overflow: 'hidden',
    backgroundColor: colors.raised,
  },
  ring: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    alignItems: 'flex-end',
    borderRadius: dp(18),
    borderWidth: dp(6),
    borderColor: colors.accent,
  },
  tick: { padding: half, margin: -1, borderBottomLeftRadius: dp(18), backgroundColor: colors.accent },
}));
