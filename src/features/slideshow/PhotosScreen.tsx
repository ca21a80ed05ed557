import { FlashList } from '@shopify/flash-list';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ImageOff from 'lucide-react-native/icons/image-off';
import Images from 'lucide-react-native/icons/images';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { observer } from 'mobx-react-lite';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useBoard, useStore } from '../../board/context';
import { Album } from '../../board/slideshow/album';
import { Show } from '../../board/slideshow/show';
import type { Photo } from '../../domain/records/photos';
import { words } from '../../i18n/en/common';
import { photoWords as say } from '../../i18n/en/photos';
import { Row } from '../../ui/Box';
import { Button } from '../../ui/Button';
import { Empty } from '../../ui/Empty';
import { Icon } from '../../ui/Icon';
import { Progress } from '../../ui/Progress';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { themedStyles, useTheme } from '../../ui/theme';
import { useOnce } from '../../ui/useOnce';
import { PhotoView } from './PhotoView';

const Cell = observer(function Cell({ photo, index }: { photo: Photo; index: number }): ReactNode {
  const album = useStore(Album);
  const show = useStore(Show);
  const styles = useStyles();
  const name = say.numbered(index + 1);
  return (
    <View style={styles.cell}>
      <View style={styles.picture}>
        {show.unavailable.has(photo.id) ? (
          <>
            <Icon icon={ImageOff} tone="muted" />
            <Text size="label" tone="muted">
              {say.unavailable}
            </Text>
          </>
        ) : (
          <PhotoView photo={photo} small />
        )}
      </View>
      <Row gap="none">
        <Button
          grow
          kind="plain"
          iconOnly
          icon={ArrowLeft}
          label={words.earlier(name)}
          disabled={index === 0}
          onPress={() => album.move(photo.id, -1)}
        />
        <Button
          grow
          kind="plain"
          iconOnly
          icon={Trash}
          label={words.deleteThing(name)}
          onPress={() => album.remove(photo)}
        />
        <Button
          grow
          kind="plain"
          iconOnly
          icon={ArrowRight}
          label={words.later(name)}
          disabled={index === show.all.length - 1}
          onPress={() => album.move(photo.id, 1)}
        />
      </Row>
    </View>
  );
});

const draw = ({ item, index }: { item: Photo; index: number }): ReactElement => <Cell photo={item} index={index} />;
const idOf = (photo: Photo): string => photo.id;
const STAY_PUT = { disabled: true };

export const PhotosScreen = observer(function PhotosScreen(): ReactNode {
  const board = useBoard();
  const album = useStore(Album);
  const { all } = useStore(Show);
  const { width, target, half } = useTheme();
  const { progress } = album;
  const add = useOnce(() => album.add());
  // Safari opens a picker only straight after a tap, so the code is loaded beforehand.
  useEffect(() => void board.use('photos', () => {}), [board]);
  const columns = Math.max(1, Math.floor(width / (target * (width < 520 ? 3.6 : 4.1))));
  return (
    <Screen
      back
      title={say.title}
      actions={
        <Button
          kind="primary"
          icon={Plus}
          label={say.add}
          text={words.add}
          disabled={progress !== null}
          onPress={add}
        />
      }
    >
      {progress && (
        <>
          <Text size="label">{say.adding(progress.done, progress.total)}</Text>
          <Progress label={say.add} value={progress.done / progress.total} />
        </>
      )}
      {all.length === 0 ? (
        <Empty icon={Images} title={say.none} hint={say.noneHint} />
      ) : (
        <View style={{ flex: 1, margin: -half }}>
          <FlashList
            key={columns}
            numColumns={columns}
            data={all}
            keyExtractor={idOf}
            renderItem={draw}
            maintainVisibleContentPosition={STAY_PUT}
          />
        </View>
      )}
    </Screen>
  );
});

const useStyles = themedStyles(({ colors, half, radius }) => ({
  cell: { margin: half, borderRadius: radius, overflow: 'hidden', backgroundColor: colors.surface },
  picture: {
    aspectRatio: 4 / 3,
    alignItems: 'center',
    justifyContent: 'center',
    gap: half,
    backgroundColor: colors.raised,
  },
}));
