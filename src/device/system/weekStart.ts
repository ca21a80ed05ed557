// From the Unicode CLDR's week data. Hermes and older browsers have no `Intl.Locale` week information.
const SUNDAY =
  'AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN JM JP KE KH KR LA MH MM MO MT MX MZ NI NP PA PE PH PK PR PT PY SA SG SV TH TT TW UM US VE VI WS YE ZA ZW';
const SATURDAY = 'AF BH DJ DZ EG IQ IR JO KW LY OM QA SD SY';

/** The weekday (0 is Sunday) on which calendars start in a country. */
export function weekStartIn(country: string | undefined): number {
  if (country?.length !== 2) return 1;
  if (SUNDAY.includes(country)) return 0;
  return SATURDAY.includes(country) ? 6 : 1;
}
