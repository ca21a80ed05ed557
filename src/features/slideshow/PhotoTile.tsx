import { observer } from 'mobx-react-lite';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useBoard } from '../../board/context';
import { loadable } from '../../ui/loadable';
import { useTheme } from '../../ui/theme';
import type { TileSize } from '../../ui/Tile';
import { Invitation } from './Invitation';

const Rotating = loadable<TileSize>(async () => (await import('./RotatingTile')).RotatingTile);

/** At a start, today's events come first. On later visits to Home the photo shows at once. */
const HOLD_BACK_MS = 100;
let started = false;

export const PhotoTile = observer(function PhotoTile(size: TileSize): ReactNode {
  const empty = useBoard().records.photos.all.length === 0;
  const { colors, radius } = useTheme();
  const [due, setDue] = useState(started);
  useEffect(() => {
    if (empty) return;
    const timeout = setTimeout(() => setDue((started = true)), HOLD_BACK_MS);
    return () => clearTimeout(timeout);
  }, [empty]);
  return (
    <View style={{ ...size, borderRadius: radius, overflow: 'hidden', backgroundColor: colors.raised }}>
      {empty ? <Invitation {...size} /> : due && <Rotating {...size} />}
    </View>
  );
});
