import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useBoard } from '../../board/context';
import { useLocale } from '../../ui/locale';
import { headingProps } from '../../ui/platformProps';
import { Text } from '../../ui/Text';
import { fontOf, themedStyles, useTheme } from '../../ui/theme';
import { widthOf, type TileSize } from '../../ui/Tile';

const Time = observer(function Time(): ReactNode {
  const styles = useStyles();
  const { digits, period } = useLocale().wording.clock(useBoard().clock.minute);
  return (
    <View style={styles.time}>
      <Text size="clock" weight="bold" style={styles.digits}>
        {digits}
      </Text>
      {period !== '' && (
        <Text size="title" weight="medium" tone="muted">
          {period}
        </Text>
      )}
    </View>
  );
});

export function ClockTile({ width, height }: TileSize): ReactNode {
  const { fonts, half } = useTheme();
  const { wording, today } = useLocale();
  const date = wording.date(today, 'long');
  const font = fontOf(Math.min(fonts.title.fontSize, (width - half * 2) / widthOf(date, 1.08)));
  return (
    <View style={{ width, height, justifyContent: 'center', paddingLeft: half, marginTop: -half }}>
      <Time />
      <Text weight="medium" lines={1} style={font} {...headingProps(1)}>
        {date}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ dp, half }) => ({
  time: { flexDirection: 'row', alignItems: 'baseline', gap: half },
  digits: { letterSpacing: -dp(3) },
}));
