import { DAY_MS, toDay, twoDigits, type CivilDate, type WallTime } from '../domain/dates';

const STYLES = {
  /** Wednesday 6 January 2027 */
  full: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  /** Wednesday 6 January */
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  /** Wed 6 Jan 2027 */
  medium: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  /** Wed 6 Jan */
  short: { weekday: 'short', day: 'numeric', month: 'short' },
  /** 6 January 2027 */
  dated: { day: 'numeric', month: 'long', year: 'numeric' },
  /** 6 January */
  dayMonth: { day: 'numeric', month: 'long' },
  /** 6 Jan */
  brief: { day: 'numeric', month: 'short' },
  monthYear: { month: 'long', year: 'numeric' },
  month: { month: 'long' },
  shortMonth: { month: 'short' },
  weekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof STYLES;

export const AM = 'AM';
export const PM = 'PM';

const formats = new Map<string, Intl.DateTimeFormat>();

/** Dates in the device's locale, and times on the family's choice of clock. */
export class Wording {
  constructor(
    private readonly locale: string,
    readonly use24h: boolean,
  ) {}

  date(date: CivilDate, style: DateStyle): string {
    const key = `${this.locale} ${style}`;
    let format = formats.get(key);
    if (!format) {
      // The board's grids are Gregorian, whatever calendar the locale prefers.
      format = new Intl.DateTimeFormat(this.locale, { ...STYLES[style], timeZone: 'UTC', calendar: 'gregory' });
      formats.set(key, format);
    }
    return format.format(toDay(date) * DAY_MS);
  }

  /** 0 is Sunday. */
  weekday(weekday: number, style: 'weekday' | 'shortWeekday' = 'weekday'): string {
    return this.date(`2023-01-0${weekday + 1}`, style);
  }

  month(month: number, style: 'month' | 'shortMonth' = 'month'): string {
    return this.date(`2023-${twoDigits(month)}-01`, style);
  }

  /** A time split for a clock face. `period` is empty on the 24-hour clock. */
  clock(time: WallTime): { digits: string; period: string } {
    if (this.use24h) return { digits: time, period: '' };
    const hour = +time.slice(0, 2);
    return { digits: `${hour % 12 || 12}${time.slice(2)}`, period: hour < 12 ? AM : PM };
  }

  time(time: WallTime): string {
    const { digits, period } = this.clock(time);
    return period ? `${digits} ${period}` : digits;
  }
}
