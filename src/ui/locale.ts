import { createContext, useContext } from 'react';
import type { CivilDate } from '../domain/dates';
import { Wording } from '../i18n/wording';

/** What every control needs to show a date or a time. It changes at midnight and with Settings. */
export interface Locale {
  readonly wording: Wording;
  readonly weekStart: number;
  readonly today: CivilDate;
}

export const LocaleContext = createContext<Locale>({
  wording: new Wording('en', true),
  weekStart: 1,
  today: '1970-01-01',
});

export const useLocale = (): Locale => useContext(LocaleContext);
