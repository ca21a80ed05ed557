import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../../ui/theme';
import { DayLines, useDayFit } from './DayLines';

/** With no photos there is room to say that the day is free. Over a photo, a free day takes none. */
export const TodayGlance = observer(function TodayGlance({ large }: { large: boolean }): ReactNode {
  const { width, height, portrait } = useTheme();
  const room = { width: width * (portrait ? 0.7 : 0.38), height: height * (large ? 0.38 : 0.26) };
  const fit = useDayFit(room);
  if (!large && fit.free && fit.tomorrow.length === 0) return null;
  return (
    <View>
      <DayLines fit={{ ...fit, air: 0 }} />
    </View>
  );
});
