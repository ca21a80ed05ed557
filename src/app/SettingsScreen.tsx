import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Tablet from 'lucide-react-native/icons/tablet';
import { type ComponentType, type ReactNode } from 'react';
import { AboutSettings } from '../features/about';
import { DateTimeSettings, ScreenSettings, ThemeSettings } from '../features/appearance';
import { ChoresSettings } from '../features/chores';
import { DinnersSettings } from '../features/dinners';
import { DoorSettings } from '../features/door';
import { ExchangeSettings } from '../features/exchange';
import { ListsSettings } from '../features/lists';
import { PeopleSettings } from '../features/people';
import { SafetySettings } from '../features/safety';
import { SlideShowSettings } from '../features/slideshow';
import { SoundSettings } from '../features/timers';
import { settingsWords as say } from '../i18n/en/settings';
import { Section } from '../ui/rows';
import { Columns, Screen } from '../ui/Screen';

function SettingsScreen(): ReactNode {
  return (
    <Screen title={say.title} scroll>
      <Columns>
        <>
          <Section title={say.family} icon={CalendarDays}>
            <PeopleSettings />
            <ExchangeSettings />
          </Section>
          <SlideShowSettings />
          <DoorSettings />
          <Section title={say.kitchen} icon={CookingPot}>
            <ListsSettings />
            <ChoresSettings />
            <DinnersSettings />
          </Section>
        </>
        <>
          <ThemeSettings />
          <DateTimeSettings />
          <SafetySettings />
          <Section title={say.tablet} icon={Tablet}>
            <ScreenSettings />
            <SoundSettings />
            <AboutSettings />
          </Section>
        </>
      </Columns>
    </Screen>
  );
}

const PARTS = [
  PeopleSettings,
  ExchangeSettings,
  SlideShowSettings,
  DoorSettings,
  ListsSettings,
  ChoresSettings,
  DinnersSettings,
  SafetySettings,
  SoundSettings,
  AboutSettings,
];

/** Each feature brings its own part of Settings. They load together, so that the page does not jump. */
export async function loadSettingsScreen(): Promise<ComponentType> {
  await Promise.all(PARTS.map((part) => part.load()));
  return SettingsScreen;
}
