import Images from 'lucide-react-native/icons/images';
import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import { useCallback, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useBoard, useStore } from '../../board/context';
import { Album } from '../../board/slideshow/album';
import { Show } from '../../board/slideshow/show';
import type { Photo } from '../../domain/records/photos';
import { toggled } from '../../domain/toggled';
import { words } from '../../i18n/en/common';
import { photoWords as say } from '../../i18n/en/photos';
import { Button } from '../../ui/Button';
import { Empty } from '../../ui/Empty';
import { List } from '../../ui/List';
import { Screen } from '../../ui/Screen';
import { useTheme } from '../../ui/theme';
import { useOnce } from '../../ui/useOnce';
import { PhotoCell } from './PhotoCell';
import { PhotoTools } from './PhotoTools';

export const PhotosScreen = observer(function PhotosScreen(): ReactNode {
  const board = useBoard();
  const album = useStore(Album);
  const { all } = useStore(Show);
  const { width, phone, half, dp } = useTheme();
  const [ticked, setTicked] = useState<readonly string[]>([]);
  const add = useOnce(() => album.add());
  // Safari opens a picker only straight after a tap, so the code is loaded beforehand.
  useEffect(() => void board.use('photos', () => {}), [board]);

  const toggle = useCallback((id: string) => setTicked((ids) => toggled(ids, id)), []);
  const draw = useCallback(
    ({ item, index }: { item: Photo; index: number }): ReactElement => (
      <PhotoCell photo={item} index={index} ticked={ticked.includes(item.id)} onToggle={toggle} />
    ),
    [ticked, toggle],
  );
  const columns = Math.max(2, Math.floor(width / (phone ? 180 : dp(264))));
  const busy = album.progress !== null;
  return (
    <Screen
      back
      title={say.title}
      actions={<Button kind="primary" icon={Plus} label={say.add} text={words.add} disabled={busy} onPress={add} />}
    >
      {all.length === 0 && !busy ? (
        <Empty icon={Images} color="teal" title={say.none} hint={say.noneHint}>
          <Button kind="primary" icon={Plus} label={say.choose} onPress={add} />
        </Empty>
      ) : (
        <>
          <PhotoTools ticked={all.filter(({ id }) => ticked.includes(id))} onUntick={() => setTicked([])} />
          <View style={{ flex: 1, margin: -half }}>
            <List key={columns} numColumns={columns} data={all} renderItem={draw} />
          </View>
        </>
      )}
    </Screen>
  );
});
