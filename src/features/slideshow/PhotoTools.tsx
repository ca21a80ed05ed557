import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowLeftToLine from 'lucide-react-native/icons/arrow-left-to-line';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useBoard, useStore } from '../../board/context';
import { Album } from '../../board/slideshow/album';
import { Show } from '../../board/slideshow/show';
import type { Photo } from '../../domain/records/photos';
import { words } from '../../i18n/en/common';
import { photoWords as say } from '../../i18n/en/photos';
import { Column, Row } from '../../ui/Box';
import { Button } from '../../ui/Button';
import { LiveText } from '../../ui/LiveText';
import { Progress } from '../../ui/Progress';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';

interface ToolsProps {
  ticked: Photo[];
  onUntick: () => void;
}

const Ticked = observer(function Ticked({ ticked, onUntick }: ToolsProps): ReactNode {
  const album = useStore(Album);
  const { all } = useStore(Show);
  const { phone } = useTheme();
  const [photo, second] = ticked;
  const at = photo ? all.indexOf(photo) : 0;
  const move = (steps: number) => (): void => void (photo && album.move(photo.id, steps));
  return (
    <>
      <Button iconOnly kind="plain" icon={X} label={say.untick} onPress={onUntick} />
      <LiveText size="label" weight="bold" lines={1} grow>
        {second ? say.ticked(ticked.length) : say.numbered(at + 1)}
      </LiveText>
      {!second && (
        <>
          <Button iconOnly icon={ArrowLeftToLine} label={say.first} disabled={at === 0} onPress={move(-at)} />
          <Button iconOnly icon={ArrowLeft} label={say.earlier} disabled={at === 0} onPress={move(-1)} />
          <Button iconOnly icon={ArrowRight} label={say.later} disabled={at === all.length - 1} onPress={move(1)} />
        </>
      )}
      <Button
        kind="danger"
        icon={Trash}
        iconOnly={phone}
        label={say.remove}
        text={words.delete}
        onPress={async () => (await album.remove(...ticked)).ok && onUntick()}
      />
    </>
  );
});

/** One row above the grid. It keeps its height whatever it holds, so that no photo moves under a finger. */
export const PhotoTools = observer(function PhotoTools(props: ToolsProps): ReactNode {
  const { presence } = useBoard();
  const { progress } = useStore(Album);
  const { all } = useStore(Show);
  const { target } = useTheme();
  const adding = progress !== 'picking' && progress;
  return (
    <Row gap="half" style={{ minHeight: target }}>
      {progress ? (
        <Column gap="half" grow>
          <Text size="label">{adding ? say.adding(adding.done, adding.total) : say.picking}</Text>
          <Progress label={say.add} value={adding ? adding.done / adding.total : 0} />
        </Column>
      ) : props.ticked.length > 0 ? (
        <Ticked {...props} />
      ) : (
        <>
          <Text size="label" tone="muted" lines={2} grow>
            {say.gridHint(all.length)}
          </Text>
          <Button icon={Play} label={say.play} text={say.playShort} onPress={() => presence.rest()} />
        </>
      )}
    </Row>
  );
});
