import { ruleDays, type Rule } from '../../domain/calendar/rule';
import { readsDates } from '../../domain/calendar/rulePeriods';
import { DAY_MINUTES, fromDay, toDay, type DayNumber } from '../../domain/dates';
import { dayOfMinutes, timeIn } from '../../domain/zones';
import { lineOf, linesOf, textOf, type Component } from '../contentLines';
import { readRepeats, writtenOut, type OnClock } from './repeats';
import { itemsOf, readStamp, stampOf, type Stamp } from './stamps';
import { dayMeant, spanOf, timingOf, type Reading, type Timing } from './timing';

/** What becomes one event on the board. A file's series needs several when its times of day or lengths differ. */
export interface Piece extends Timing {
  /** Tells it from the other pieces of its UID. */
  readonly tag: string;
  /** Where its title, place and note come from. The first that has each wins. */
  readonly texts: readonly Component[];
  readonly rule: Rule | null;
  readonly skipped: Set<DayNumber>;
  readonly extra: Set<DayNumber>;
  /** For one changed occurrence: the day that it stands in for. */
  readonly replaces?: DayNumber;
}

export const isCancelled = (event: Component): boolean => /^cancell?ed$/i.test(textOf(event, 'STATUS'));

const pieceOf = (timing: Timing, tag: string, texts: readonly Component[], rule: Rule | null = null): Piece => ({
  allDay: timing.allDay,
  zone: timing.zone,
  start: timing.start,
  length: timing.length,
  tag,
  texts,
  rule,
  skipped: new Set(),
  extra: new Set(),
});

const rulesOf = (event: Component, name: string): string[] =>
  [...new Set(linesOf(event, name).map(({ value }) => value.trim()))].filter(
    (text) => !/^(FREQ=(NONE)?;?)?$/i.test(text),
  );

/** An event that happens once. It goes on the board's clock, which is the one that its editor should show. */
export const single = (texts: readonly [Component, ...Component[]], tag: string, reading: Reading): Piece =>
  pieceOf(timingOf(spanOf(texts[0]), reading.zones.board, reading), tag, texts);

/** An EXDATE this far from an occurrence still means it: exporters get daylight saving wrong. */
const NEAR_MINUTES = 60;

/** One VEVENT with its rules and dates, and then the VEVENTs that change some of its occurrences. */
export class Series {
  private pieces: Piece[] = [];
  private readonly timing: Timing;
  private readonly onClock: OnClock;

  constructor(
    private readonly event: Component,
    private readonly reading: Reading,
  ) {
    const { zones } = reading;
    const span = spanOf(event);
    const rules = rulesOf(event, 'RRULE');
    const repeats = rules.length + linesOf(event, 'RDATE').length > 0;
    const endless = rules.some((text) => !/COUNT=|UNTIL=/i.test(text));
    const { zone, stale } = repeats ? zones.ofSeries(span.start, endless) : { zone: zones.board, stale: false };
    if (stale) reading.note('staleZone');
    this.timing = timingOf(span, zone, reading);
    this.onClock = (stamp) => zones.wallIn({ ...stamp, tzid: stamp.tzid ?? span.start.tzid }, zone ?? zones.board);

    this.addRules(rules);
    for (const { value, params } of itemsOf(linesOf(event, 'RDATE'))) {
      const [from = '', to = ''] = value.split('/');
      const start = readStamp(from, params);
      const lasts = /^\+?P/i.test(to);
      const period = { start, end: to === '' || lasts ? null : readStamp(to, params), duration: lasts ? to : '' };
      this.addDate(
        this.startOf(start),
        to === '' || this.timing.allDay ? this.timing.length : timingOf(period, zone, reading).length,
      );
    }
    for (const { value, params } of itemsOf(linesOf(event, 'EXDATE'))) this.skip(readStamp(value, params), false);
    for (const text of rulesOf(event, 'EXRULE'))
      for (const repeat of readRepeats(text, this.timing, this.onClock, reading))
        for (const day of writtenOut(repeat, dayOfMinutes(repeat.start), reading))
          this.at(repeat.start, 0).forEach((piece) => piece.skipped.add(day));
  }

  /** The series' pieces, then those of its changed occurrences. */
  with(changes: readonly Component[]): Piece[] {
    const singles: Piece[] = [];
    const onwards: [number, Component][] = [];
    for (const change of changes) {
      const line = lineOf(change, 'RECURRENCE-ID');
      const id = stampOf(line);
      if (!id) continue;
      const start = this.startOf(id);
      if (line?.params.RANGE?.toUpperCase() === 'THISANDFUTURE') onwards.push([start, change]);
      else {
        this.skip(id, true);
        if (!isCancelled(change))
          singles.push({ ...this.changed(change, `at ${start}`), replaces: dayOfMinutes(start) });
      }
    }
    const later = onwards.sort(([a], [b]) => b - a).flatMap(([start, change]) => this.splitOff(start, change));
    return [...this.pieces, ...later, ...singles];
  }

  /** A change that gives no times of its own keeps the series' length. */
  private changed(change: Component, tag: string): Piece {
    const piece = single([change, this.event], tag, this.reading);
    const timed = ['DTSTART', 'DTEND', 'DURATION'].some((name) => change.lines.has(name));
    return timed || piece.allDay !== this.timing.allDay ? piece : { ...piece, length: this.timing.length };
  }

  private startOf(stamp: Stamp): number {
    if (!this.timing.allDay && !stamp.dateOnly) return this.onClock(stamp);
    return dayMeant(stamp, this.reading) * DAY_MINUTES + timeIn(this.timing.start);
  }

  private at(start: number, within: number): Piece[] {
    return this.pieces.filter((piece) => Math.abs(timeIn(piece.start) - timeIn(start)) <= within);
  }

  private addRules(rules: readonly string[]): void {
    const { timing, reading } = this;
    const repeats = rules.flatMap((text) => readRepeats(text, timing, this.onClock, reading));
    for (const repeat of repeats) {
      const [sameTime] = this.at(repeat.start, 0);
      const tag = this.pieces.length === 0 ? '' : `daily at ${timeIn(repeat.start)}`;
      if (sameTime) writtenOut(repeat, dayOfMinutes(repeat.start), reading).forEach((day) => sameTime.extra.add(day));
      else this.pieces.push(pieceOf({ ...timing, start: repeat.start }, tag, [this.event], repeat.rule));
    }
    // A series that ends before it starts is what "delete this and later ones" leaves of a first occurrence.
    const first = fromDay(dayOfMinutes(timing.start));
    if (repeats.length === 0 || repeats.some(({ rule }) => (rule.until ?? first) >= first))
      this.addDate(timing.start, timing.length);
  }

  private addDate(start: number, length: number | null): void {
    const day = dayOfMinutes(start);
    const sameTime = this.at(start, 0);
    const home = sameTime.find((piece) => piece.length === length);
    if (home && (home.extra.has(day) || ownDays(home, day, day).length > 0)) return;
    if (home) return void home.extra.add(day);
    sameTime.forEach((piece) => ownDays(piece, day, day).forEach(() => piece.skipped.add(day)));
    const tag = this.pieces.length === 0 ? '' : `also at ${timeIn(start)} for ${length}`;
    this.pieces.push(pieceOf({ ...this.timing, start, length }, tag, [this.event]));
  }

  /** A changed occurrence replaces its day's occurrence even if the series' time has been edited since. */
  private skip(stamp: Stamp, anyTime: boolean): void {
    const start = this.startOf(stamp);
    const day = dayOfMinutes(start);
    const occurs = (piece: Piece): boolean => piece.extra.has(day) || ownDays(piece, day, day).length > 0;
    const choices = stamp.dateOnly ? [this.pieces] : [this.at(start, 0), this.at(start, NEAR_MINUTES)];
    if (anyTime || timeIn(start) === 0) choices.push(this.pieces);
    const meant = choices.map((pieces) => pieces.filter(occurs)).find((pieces) => pieces.length > 0);
    meant?.forEach((piece) => piece.skipped.add(day));
  }

  /** Ends each piece before an occurrence, and answers what follows as RANGE=THISANDFUTURE has changed it. */
  private splitOff(from: number, change: Component): Piece[] {
    const moved = timingOf(spanOf(change), this.timing.zone, this.reading);
    const later: Piece[] = [];
    this.pieces = this.pieces.map((piece) => {
      const cut = dayOfMinutes(from) + (timeIn(piece.start) < timeIn(from) ? 1 : 0);
      const tag = `from ${from} ${piece.tag}`;
      if (!isCancelled(change))
        later.push(...this.shifted(piece, cut, moved.start - from, pieceOf(moved, tag, [change, this.event])));
      const skipped = new Set([...piece.skipped].filter((day) => day < cut));
      if (!piece.rule && dayOfMinutes(piece.start) >= cut) skipped.add(dayOfMinutes(piece.start));
      const ends = piece.rule && ownDays(piece, cut, cut + 3660, 1).length > 0;
      const rule = ends && piece.rule ? { ...piece.rule, count: null, until: fromDay(cut - 1) } : piece.rule;
      return { ...piece, rule, skipped, extra: new Set([...piece.extra].filter((day) => day < cut)) };
    });
    return later;
  }

  private shifted(piece: Piece, cut: DayNumber, minutes: number, like: Piece): Piece[] {
    const time = timeIn(piece.start) + minutes;
    const days = dayOfMinutes(time);
    const onward = (all: Iterable<DayNumber>): Set<DayNumber> =>
      new Set([...all].filter((day) => day >= cut).map((day) => day + days));
    const [first] = ownDays(piece, cut, cut + 3660, 1);
    const rule = piece.rule && first !== undefined ? shiftedRule(piece, piece.rule, first, days) : null;
    const listed = rule
      ? []
      : piece.rule
        ? writtenOut({ ...piece, rule: piece.rule }, cut, this.reading)
        : ownDays(piece, cut, Infinity);
    const extra = onward([...piece.extra, ...listed]);
    const day = rule && first !== undefined ? first + days : [...extra].sort((a, b) => a - b)[0];
    if (day === undefined) return [];
    extra.delete(day);
    return [
      {
        ...like,
        start: day * DAY_MINUTES + (like.allDay ? 0 : timeIn(time)),
        rule,
        extra,
        skipped: onward(piece.skipped),
      },
    ];
  }
}

/** The days that a piece's rule gives, or else its one day. */
export function ownDays(piece: Piece, from: DayNumber, to: DayNumber, limit?: number): DayNumber[] {
  const day = dayOfMinutes(piece.start);
  return piece.rule ? ruleDays(piece.rule, day, from, to, limit) : day >= from && day <= to ? [day] : [];
}

/** The rule for a piece's occurrences from `first` on, each some days later. Null if no rule can say that. */
function shiftedRule(piece: Piece, rule: Rule, first: DayNumber, days: number): Rule | null {
  if (days !== 0 && (readsDates(rule) || rule.freq === 'MONTHLY' || rule.freq === 'YEARLY')) return null;
  const turned = (weekday: number): number => (((weekday + days) % 7) + 7) % 7;
  return {
    ...rule,
    count: rule.count && rule.count - ownDays(piece, -Infinity, first - 1).length,
    until: rule.until && fromDay(toDay(rule.until) + days),
    byDay: rule.byDay.map((day) => ({ ...day, weekday: turned(day.weekday) })),
    weekStart: rule.interval === 1 && rule.bySetPos.length === 0 ? rule.weekStart : turned(rule.weekStart),
  };
}
