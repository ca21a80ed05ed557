import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from '../../../board/context';
import { Timers } from '../../../board/timers/timers';
import { useTheme } from '../../../ui/theme';
import { DayLines, useDayFit } from './DayLines';

/** With no photos there is room to say that the day is free. Over a photo, a free day takes none. */
export const TodayGlance = observer(function TodayGlance({ large }: { large: boolean }): ReactNode {
  const { width, height, portrait, fonts, dp, gap, half } = useTheme();
  const timers = useStore(Timers).all.length;
  // The clock, the timers and tonight's dinner share the panel, and keep their size. A large clock on a wide
  // screen stands beside them.
  const clock = !large ? dp(115) : portrait ? fonts.giant.lineHeight + fonts.hero.lineHeight : 0;
  const counting = timers && Math.max(fonts.timer.lineHeight, timers * (fonts.hero.lineHeight + half)) + dp(40);
  const left = height - dp(96) - clock - counting - fonts.title.lineHeight * 2 - gap * 2;
  const room = {
    width: width * (portrait ? 0.7 : large ? 0.42 : 0.37),
    height: Math.min(left, height * (!large ? 0.26 : portrait ? 0.38 : 0.6)),
  };
  const fit = useDayFit(room);
  if (!large && fit.free && fit.tomorrow.length === 0) return null;
  return (
    <View>
      <DayLines fit={{ ...fit, air: 0 }} />
    </View>
  );
});
