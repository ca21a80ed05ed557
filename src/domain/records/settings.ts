import { flag, integer, oneOf, since, time, type RecordOf, type Table } from './fields';

const settings = {
  fields: {
    idleMinutes: integer(1, 30),
    slideIntervalSec: integer(5, 60),
    doorTriggerOn: flag,
    doorSensitivity: integer(1, 10),
    doorWakesOnChange: flag,
    themeMode: oneOf(['day', 'night', 'auto']),
    nightStart: time,
    nightEnd: time,
    sleepOn: flag,
    sleepStart: time,
    sleepEnd: time,
    keepAwake: flag,
    weekStart: integer(0, 6),
    use24h: flag,
    groupByAisle: since(2, flag),
    hideChores: since(2, flag),
    hideDinners: since(2, flag),
  },
} satisfies Table;

export const settingsTables = { settings };

export type Settings = RecordOf<typeof settings>;

export const SETTINGS_ID = 'settings';

export const firstSettings = ({ weekStart, use24h }: Pick<Settings, 'weekStart' | 'use24h'>): Settings => ({
  id: SETTINGS_ID,
  idleMinutes: 5,
  slideIntervalSec: 15,
  doorTriggerOn: false,
  doorSensitivity: 5,
  doorWakesOnChange: false,
  themeMode: 'auto',
  nightStart: '21:00',
  nightEnd: '07:00',
  sleepOn: false,
  sleepStart: '23:00',
  sleepEnd: '06:00',
  keepAwake: true,
  weekStart,
  use24h,
  groupByAisle: false,
  hideChores: false,
  hideDinners: false,
});
