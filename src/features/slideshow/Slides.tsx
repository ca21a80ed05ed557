import { observer } from 'mobx-react-lite';
import { useEffect, useState, type ReactNode } from 'react';
import { useBoard, useStore } from '../../board/context';
import { Show } from '../../board/slideshow/show';
import { FadeIn } from '../../ui/FadeIn';
import { PhotoView, type PhotoViewProps } from './PhotoView';

type SlidesProps = Pick<PhotoViewProps, 'size' | 'shift'>;

interface Slide extends Pick<PhotoViewProps, 'photo' | 'size'> {
  /** Grows with each slide, so that a photo which comes round again also fades in again. */
  key: number;
  shown: boolean;
}

/** Advances by itself. A photo fades in over the last one that showed, so two are decoded at most. */
export const Slides = observer(function Slides({ size, shift }: SlidesProps): ReactNode {
  const show = useStore(Show);
  const { clock, preferences } = useBoard();
  const { slideIntervalSec } = preferences.settings;
  const { turn, resumed } = show;
  const photo = resumed ? show.photoAt(turn) : undefined;
  const rotates = show.readable.length > 1 && clock.foreground;

  useEffect(() => void show.resume(), [show]);
  useEffect(() => {
    if (!rotates) return;
    const timeout = setTimeout(() => show.turnTo(turn + 1), slideIntervalSec * 1000);
    return () => clearTimeout(timeout);
  }, [show, turn, rotates, slideIntervalSec]);

  // The show starts on the picture that was tapped or swiped in, and sharpens it.
  const [stack, setStack] = useState<Slide[]>(
    photo && size === 'full' ? [{ photo, size: 'rough', key: 0, shown: true }] : [],
  );
  const top = stack.at(-1);
  if (photo && (photo.localUri !== top?.photo.localUri || size !== top.size))
    setStack([
      ...stack.filter(({ shown }) => shown).slice(-1),
      { photo, size, key: (top?.key ?? 0) + 1, shown: false },
    ]);

  function reveal(key: number): void {
    show.expectChange();
    setStack((slides) => slides.map((slide) => (slide.key === key ? { ...slide, shown: true } : slide)));
  }
  return stack.map((slide) => (
    <FadeIn key={slide.key} shown={slide.shown}>
      <PhotoView photo={slide.photo} size={slide.size} shift={shift} onLoad={() => reveal(slide.key)} />
    </FadeIn>
  ));
});
