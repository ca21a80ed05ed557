import { count } from './common';

export const exchangeSettingsWords = {
  import: 'Import calendar or contacts',
  importDetail: 'From Google, Apple, Outlook, school or the bin service',
  calendars: 'Imported calendars',
  calendarCount: (n: number): string => count(n, 'calendar'),
  export: 'Export calendar',
  exportDetail: 'An .ics file for other calendar apps',
  exportName: (date: string): string => `family-calendar-${date}.ics`,
  nothingToExport: 'There are no events to export yet.',
  exported: (n: number): string => `Exported ${count(n, 'event')}.`,
};
