import { useEffect, useReducer, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from '../../board/context';
import { Addresses } from '../../board/slideshow/addresses';
import { Show } from '../../board/slideshow/show';
import type { Photo } from '../../domain/records/photos';
import { Picture } from '../../ui/Picture';

function useAddress(photo: Photo, small: boolean): string | null {
  const addresses = useStore(Addresses);
  const [, redraw] = useState<string | null>(null);
  useEffect(() => addresses.hold(photo, small, () => redraw(addresses.of(photo, small))), [addresses, photo, small]);
  return addresses.of(photo, small);
}

export interface PhotoViewProps {
  photo: Photo;
  /** A `small` view shows the thumbnail. A `rough` one stands in for a `full` one, at the same size. */
  size: 'small' | 'rough' | 'full';
  /** The view's width over its height, if it is fixed. A photo of that shape needs no backdrop. */
  frame?: number;
  /** Where a photo of this shape should lie, from the middle. */
  shift?: (shape: number) => { x: number; y: number };
  onLoad?: () => void;
}

/** Known once a photo has been drawn, so that the next view of it starts in the right place. */
const shapes = new WeakMap<Photo, number>();

/** The whole photo, with a blurred and darkened copy in the spare space. */
export function PhotoView({ photo, size, frame, shift, onLoad }: PhotoViewProps): ReactNode {
  const show = useStore(Show);
  const backdrop = useAddress(photo, true);
  const whole = useAddress(photo, size !== 'full');
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  const shape = shapes.get(photo);
  const fills = frame !== undefined && Math.abs((shape ?? frame) - frame) < 0.01;
  const at = shift && shape ? shift(shape) : null;
  function loaded(found: number): void {
    shapes.set(photo, found);
    if (found !== shape) redraw();
    onLoad?.();
  }
  const picture = whole && (
    <Picture
      uri={whole}
      fit={size === 'rough' ? 'rough' : 'whole'}
      onLoad={loaded}
      onError={() => show.markUnavailable(photo)}
    />
  );
  return (
    <View style={styles.ground}>
      {backdrop && !fills && <Picture uri={backdrop} fit="backdrop" />}
      {shift ? (
        <View style={[styles.fill, at ? { transform: [{ translateX: at.x }, { translateY: at.y }] } : styles.unseen]}>
          {picture}
        </View>
      ) : (
        picture
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { position: 'absolute', width: '100%', height: '100%', backgroundColor: 'black', overflow: 'hidden' },
  fill: { flex: 1 },
  unseen: { opacity: 0 },
});
