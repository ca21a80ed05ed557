import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBoard, useStore } from '../../board/context';
import { Show } from '../../board/slideshow/show';
import type { Photo } from '../../domain/records/photos';
import { Picture } from '../../ui/Picture';

function useAddress({ id, localUri }: Photo, small: boolean): string | null {
  const board = useBoard();
  const [opened, setOpened] = useState<{ localUri: string; uri: string } | null>(null);
  useEffect(() => {
    let wanted = true;
    const opening = board.use('photos', (photos) => photos.open(localUri, small));
    void opening.then((picture) => {
      if (!picture) board.get(Show).note(id, false);
      else if (picture !== 'failed' && wanted) setOpened({ localUri, uri: picture.uri });
    });
    return () => {
      wanted = false;
      void opening.then((picture) => picture !== 'failed' && picture?.release());
    };
  }, [board, id, localUri, small]);
  return opened?.localUri === localUri ? opened.uri : null;
}

/** The whole photo, with a blurred and darkened copy in the spare space. */
export function PhotoView({ photo, small, onLoad }: { photo: Photo; small: boolean; onLoad?: () => void }): ReactNode {
  const show = useStore(Show);
  const backdrop = useAddress(photo, true);
  const whole = useAddress(photo, small);
  return (
    <View style={[StyleSheet.absoluteFill, styles.ground]}>
      {backdrop && <Picture uri={backdrop} fit="backdrop" />}
      {whole && <Picture uri={whole} fit="whole" onLoad={onLoad} onError={() => show.note(photo.id, false)} />}
    </View>
  );
}

const styles = StyleSheet.create({ ground: { backgroundColor: 'black', overflow: 'hidden' } });
