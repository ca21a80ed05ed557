import Clock from 'lucide-react-native/icons/clock';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useBoard } from '../../board/context';
import { settingsWords as say } from '../../i18n/en/settings';
import { Row } from '../../ui/Box';
import { Chip, Choice } from '../../ui/Choice';
import { Field } from '../../ui/Field';
import { Grid } from '../../ui/Grid';
import { useLocale } from '../../ui/locale';
import { Section } from '../../ui/rows';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { TimeField } from '../../ui/TimeField';

const THEMES = (['day', 'night', 'auto'] as const).map((value) => ({ value, label: say.themes[value] }));
const CLOCKS = [
  { value: false, label: say.clocks.twelve },
  { value: true, label: say.clocks.twentyFour },
];
const NARROW = { paddingHorizontal: 0 };

export const ThemeSettings = observer(function ThemeSettings(): ReactNode {
  const { preferences } = useBoard();
  const { themeMode, nightStart, nightEnd } = preferences.settings;
  return (
    <Section title={say.appearance} icon={SunMoon}>
      <Choice
        label={say.theme}
        options={THEMES}
        value={themeMode}
        onChange={(mode) => preferences.change({ themeMode: mode })}
      />
      {themeMode === 'auto' && (
        <Row>
          <TimeField
            grow
            label={say.nightStart}
            value={nightStart}
            onChange={(time) => preferences.change({ nightStart: time })}
          />
          <TimeField
            grow
            label={say.nightEnd}
            value={nightEnd}
            onChange={(time) => preferences.change({ nightEnd: time })}
          />
        </Row>
      )}
      {themeMode === 'auto' && nightStart === nightEnd && (
        <Text size="caption" tone="muted">
          {say.noNight}
        </Text>
      )}
    </Section>
  );
});

export const DateTimeSettings = observer(function DateTimeSettings(): ReactNode {
  const { preferences } = useBoard();
  const { wording, weekStart } = useLocale();
  const { phone, portrait, width } = useTheme();
  const weekdays = [1, 2, 3, 4, 5, 6, 0].map((value) => ({
    value,
    label: wording.weekday(value),
    text: wording.weekday(value, 'shortWeekday'),
  }));
  return (
    <Section title={say.dateAndTime} icon={Clock}>
      <Choice
        label={say.clock}
        options={CLOCKS}
        value={wording.use24h}
        onChange={(use24h) => preferences.change({ use24h })}
      />
      <Field label={say.weekStart}>
        <Grid columns={phone || (width < 1270 && !portrait) ? 4 : 7} role="radiogroup" aria-label={say.weekStart}>
          {weekdays.map(({ value, ...named }) => (
            <Chip
              key={value}
              role="radio"
              on={value === weekStart}
              onPress={() => preferences.change({ weekStart: value })}
              style={NARROW}
              {...named}
            />
          ))}
        </Grid>
      </Field>
    </Section>
  );
});
