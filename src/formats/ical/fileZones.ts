import { WINDOWS_TO_IANA_MAP } from 'windows-iana';
import { DAY_MINUTES, dayFromParts, partsOfDay } from '../../domain/dates';
import { UTC, dayOfMinutes, inZone, isZone, offsetAt, type Minutes } from '../../domain/zones';
import { decoded, linesOf, textOf, unescaped, type Component } from '../contentLines';
import { Unreadable, readOffset, type Stamp } from './stamps';
import { agrees, definedYear, offsetOn, type ZoneYear } from './zoneDefinition';

const WINDOWS = new Map<string, string>(
  WINDOWS_TO_IANA_MAP.filter(({ territory }) => territory === '001').map(({ windowsName, iana }) => [
    windowsName.toLowerCase(),
    iana[0],
  ]),
);
const FIXED = Array.from({ length: 27 }, (_, index) => `Etc/GMT${index < 14 ? '' : '+'}${index - 14}`);
const EVERY_KIND = [...new Set(WINDOWS.values())];

/** An IANA name, alone or after a vendor's prefix. `Intl` also takes short names, but reads "BST" as Bangladesh. */
function ianaIn(tzid: string): string | undefined {
  if (/^\/?(etc\/)?(UTC|GMT|UT|Z|Zulu|tzone:\/\/Microsoft\/Utc|Coordinated Universal Time)$/i.test(tzid)) return UTC;
  const parts = tzid.replace(/ /g, '_').split('/');
  return [3, 2]
    .map((count) => parts.slice(-count).join('/'))
    .find((name) => /^\w+\/[\w/+-]+$/.test(name) && isZone(name));
}

const PLAIN_NAMES = /^([CEMW]ET|[CEMP]ST\d[CEMP]DT|[A-Z][a-z]{3,}|GB|NZ|PRC)$/;

/** For a name with no definition: Outlook's "(UTC+01:00) Amsterdam, Berlin" and "Eastern Standard Time 1", or "CET". */
function byLooks(tzid: string, year: number): string | undefined {
  if (PLAIN_NAMES.test(tzid) && isZone(tzid)) return tzid;
  const [, shown, places = tzid] = /^\((?:UTC|GMT)([^)]*)\)(.*)$/i.exec(tzid) ?? [];
  const words = places.trim().toLowerCase();
  const windows = words.replace(/( standard| daylight)?( time)?( \d+| \(us (&|and) canada\))?$/, ' standard time');
  if (WINDOWS.has(windows) || shown === undefined) return WINDOWS.get(windows);
  const winter = (zone: string): number =>
    Math.min(...[1, 7].map((month) => offsetAt(dayFromParts(year, month, 1) * DAY_MINUTES, zone)));
  const cities = words.split(/\s*[,/]\s*/);
  return WINDOWS_TO_IANA_MAP.flatMap(({ iana }): readonly string[] => iana)
    .filter((zone) => cities.includes(zone.replace(/.*\//, '').replace(/_/g, ' ').toLowerCase()))
    .find((zone) => isZone(zone) && winter(zone) === (readOffset(shown) ?? 0));
}

const yearOf = (wall: Minutes): number => partsOfDay(dayOfMinutes(wall)).year;

function remembered<T>(known: Map<string, T>, key: string, find: () => T): T {
  if (!known.has(key)) known.set(key, find());
  return known.get(key) as T;
}

/** Turns one file's names for zones into IANA zones, whose rules the device keeps up to date. */
export class FileZones {
  /** The zone of the calendar as a whole, if the file gives one. */
  readonly home: string | undefined;
  private readonly definitions = new Map<string, Component>();
  private readonly names = new Map<string, string | undefined>();
  private readonly years = new Map<string, ZoneYear | null>();
  private readonly matches = new Map<string, string | undefined>();

  constructor(
    calendar: Component,
    readonly board: string,
    private readonly thisYear: number,
  ) {
    for (const child of calendar.children)
      for (const line of child.name === 'VTIMEZONE' ? linesOf(child, 'TZID') : [])
        this.definitions.set(unescaped(decoded(line)).replace(/"/g, '').trim().toLowerCase(), child);
    const [only = ''] = this.definitions.size === 1 ? this.definitions.keys() : [];
    const tzid = textOf(calendar, 'X-WR-TIMEZONE') || only;
    this.home = tzid === '' ? undefined : (this.named(tzid) ?? this.matching(tzid, [thisYear]));
  }

  knows({ tzid, wall }: Stamp): boolean {
    return tzid === null || Boolean(this.named(tzid) ?? this.defined(tzid, yearOf(wall)));
  }

  /** A stamp's time on the clocks of `zone`. A floating time, or one in an unknown zone, stays as it is. */
  wallIn({ wall, tzid }: Stamp, zone: string): Minutes {
    if (tzid === null) return wall;
    const named = this.named(tzid);
    if (named) return inZone(wall, named, zone);
    const defined = this.defined(tzid, yearOf(wall));
    return defined ? inZone(wall - offsetOn(defined, wall), UTC, zone) : wall;
  }

  /** The zone in which a series repeats. It is `stale` if the file's rules for it hold nowhere today. */
  ofSeries(start: Stamp, endless: boolean): { zone: string | null; stale?: boolean } {
    const { tzid } = start;
    if (tzid === null || !this.knows(start)) return { zone: null };
    const first = yearOf(start.wall);
    const latest = endless ? Math.max(first, this.thisYear) : first;
    const zone = this.named(tzid) ?? this.matching(tzid, [first, latest]) ?? this.matching(tzid, [latest]);
    const former = zone ?? this.matching(tzid, [first]);
    if (!former) throw new Unreadable('unmatchedZone');
    return { zone: former, stale: !zone };
  }

  private named(tzid: string): string | undefined {
    return remembered(this.names, tzid, () => {
      const definition = this.definitions.get(tzid.toLowerCase());
      const byName = WINDOWS.get(tzid.toLowerCase());
      const zone =
        ianaIn(tzid) ??
        byName ??
        (definition?.children.length ? ianaIn(textOf(definition, 'X-LIC-LOCATION')) : byLooks(tzid, this.thisYear));
      return zone && isZone(zone) ? zone : undefined;
    });
  }

  private defined(tzid: string, year: number): ZoneYear | null {
    return remembered(this.years, `${year} ${tzid}`, () => {
      const definition = this.definitions.get(tzid.toLowerCase());
      if (definition) return definedYear(definition, year);
      const offset = readOffset(tzid.replace(/^(UTC|GMT)\s*/i, ''));
      return offset === null ? null : { year, offset, changes: [] };
    });
  }

  private matching(tzid: string, years: readonly number[]): string | undefined {
    return remembered(this.matches, `${years} ${tzid}`, () => {
      const defined = years.map((year) => this.defined(tzid, year));
      const steady = defined.every((year) => year?.changes.every(({ from, to }) => from === to));
      const likely = [byLooks(tzid, this.thisYear) ?? this.board, this.board, ...(steady ? FIXED : [])];
      return [...likely, ...EVERY_KIND].find((zone) =>
        defined.every((year) => year && isZone(zone) && agrees(year, zone)),
      );
    });
  }
}
