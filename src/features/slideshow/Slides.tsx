import { observer } from 'mobx-react-lite';
import { useEffect, useState, type ReactNode } from 'react';
import { useBoard, useStore } from '../../board/context';
import { Show } from '../../board/slideshow/show';
import type { Photo } from '../../domain/records/photos';
import { FadeIn } from '../../ui/FadeIn';
import { PhotoView } from './PhotoView';

function Slide({ photo, small }: { photo: Photo; small: boolean }): ReactNode {
  const [loaded, setLoaded] = useState(false);
  return (
    <FadeIn shown={loaded}>
      <PhotoView photo={photo} small={small} onLoad={() => setLoaded(true)} />
    </FadeIn>
  );
}

/** Advances by itself. The new photo fades in over the last, so two are decoded at most. */
export const Slides = observer(function Slides({ small = false }: { small?: boolean }): ReactNode {
  const show = useStore(Show);
  const { slideIntervalSec } = useBoard().preferences.settings;
  const { turn } = show;
  const photo = show.photoAt(turn);
  const rotates = show.readable.length > 1;

  useEffect(() => {
    if (!rotates) return;
    const timeout = setTimeout(() => show.turnTo(turn + 1), slideIntervalSec * 1000);
    return () => clearTimeout(timeout);
  }, [show, turn, rotates, slideIntervalSec]);

  // The key grows with each slide, so that a photo which comes round again also fades in again.
  const [stack, setStack] = useState<{ photo: Photo; key: number }[]>([]);
  const top = stack.at(-1);
  if (photo && photo.id !== top?.photo.id) setStack([...stack.slice(-1), { photo, key: (top?.key ?? 0) + 1 }]);
  return stack.map((slide) => <Slide key={slide.key} photo={slide.photo} small={small} />);
});
