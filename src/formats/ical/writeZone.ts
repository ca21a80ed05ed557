import {
  DAY_MINUTES,
  dayFromParts,
  daysInMonth,
  fromDay,
  partsOfDay,
  twoDigits,
  weekdayOfDay,
} from '../../domain/dates';
import { formatRule, makeRule, type Rule } from '../../domain/calendar/rule';
import { dayOfMinutes, offsetAt, timeOfMinutes, type Minutes } from '../../domain/zones';

export const stampText = (wall: Minutes): string =>
  `${fromDay(dayOfMinutes(wall))}T${timeOfMinutes(wall)}00`.replace(/[-:]/g, '');

const offsetText = (minutes: number): string =>
  `${minutes < 0 ? '-' : '+'}${twoDigits(Math.floor(Math.abs(minutes) / 60))}${twoDigits(Math.abs(minutes) % 60)}`;

/** The same clock change, year after year. */
interface Run {
  readonly from: number;
  readonly to: number;
  readonly walls: [Minutes, ...Minutes[]];
}

const STEP = 16 * DAY_MINUTES;
const dateAt = (wall: Minutes): ReturnType<typeof partsOfDay> => partsOfDay(dayOfMinutes(wall));

function continues({ walls }: Run, wall: Minutes): boolean {
  const [last, next] = [walls.at(-1) ?? wall, dateAt(wall)];
  const sameWeek = walls.every((other) => Math.abs(dateAt(other).day - next.day) < 7);
  return (
    sameWeek &&
    (wall - last) % (7 * DAY_MINUTES) === 0 &&
    dateAt(last).month === next.month &&
    dateAt(last).year === next.year - 1
  );
}

function runsOf(zone: string, begins: Minutes, ends: Minutes): Run[] {
  const runs: Run[] = [];
  for (let at = begins; at < ends; at += STEP) {
    const [from, to] = [offsetAt(at, zone), offsetAt(at + STEP, zone)];
    if (from === to) continue;
    let change = at + STEP;
    for (let step = 2 ** 14; step >= 1; step /= 2)
      if (change - step > at && offsetAt(change - step, zone) === to) change -= step;
    const run = runs.filter((other) => other.from === from && other.to === to).at(-1);
    if (run && continues(run, change + from)) run.walls.push(change + from);
    else runs.push({ from, to, walls: [change + from] });
  }
  return runs;
}

function ruleFor({ walls }: Run): Rule {
  const dates = walls.map(dateAt);
  const weekday = weekdayOfDay(dayOfMinutes(walls[0]));
  const byMonth = [dateAt(walls[0]).month];
  const earliest = Math.min(...dates.map(({ day }) => day));
  const last = dates.every(({ year, month, day }) => day + 7 > daysInMonth(year, month));
  const nth = last
    ? -1
    : dates.every(({ day }) => Math.ceil(day / 7) === Math.ceil(earliest / 7))
      ? Math.ceil(earliest / 7)
      : 0;
  const byMonthDay = nth === 0 ? [0, 1, 2, 3, 4, 5, 6].map((days) => earliest + days).filter((day) => day <= 31) : [];
  return makeRule('YEARLY', { byMonth, byMonthDay, byDay: [{ weekday, nth }] });
}

/** A VTIMEZONE from the device's own rules. Changes are written as yearly rules, the only form that Outlook reads. */
export function zoneLines(zone: string, firstYear: number, lastYear: number): string[] {
  const begins = dayFromParts(firstYear - 1, 1, 1) * DAY_MINUTES;
  const runs = runsOf(zone, begins, dayFromParts(lastYear + 1, 1, 1) * DAY_MINUTES);
  const steady = offsetAt(begins, zone);
  const parts = (runs.length > 0 ? runs : [{ from: steady, to: steady, walls: [begins] } satisfies Run]).flatMap(
    (run) => {
      const kind = run.to > run.from ? 'DAYLIGHT' : 'STANDARD';
      const last = run.walls.at(-1) ?? begins;
      const until = dateAt(last).year >= lastYear ? '' : `;UNTIL=${stampText(last - run.from)}Z`;
      return [
        `BEGIN:${kind}`,
        `DTSTART:${stampText(run.walls[0])}`,
        ...(run.walls.length > 1 ? [`RRULE:${formatRule(ruleFor(run))}${until}`] : []),
        `TZOFFSETFROM:${offsetText(run.from)}`,
        `TZOFFSETTO:${offsetText(run.to)}`,
        `END:${kind}`,
      ];
    },
  );
  const before = runs[0] && runs[0].walls[0] >= begins + 365 * DAY_MINUTES;
  const opening = [
    'BEGIN:STANDARD',
    `DTSTART:${stampText(begins)}`,
    `TZOFFSETFROM:${offsetText(steady)}`,
    `TZOFFSETTO:${offsetText(steady)}`,
    'END:STANDARD',
  ];
  return ['BEGIN:VTIMEZONE', `TZID:${zone}`, ...(before ? opening : []), ...parts, 'END:VTIMEZONE'];
}
