import { computedStruct, makeObservable } from 'mobx';
import { CHORE_LIMITS, checkChore, checkReward, draftOfChore } from '../../domain/chores/drafts';
import type { ChoreDraft, ChoreProblem, RewardDraft } from '../../domain/chores/drafts';
import { CHORE_DAYS_KEPT, starsOf } from '../../domain/chores/stars';
import { dueDays, lineFrom, nextDueDays, whoseTurn } from '../../domain/chores/turns';
import { addDays, daysFrom, fromDay, startOfWeek, toDay, type CivilDate } from '../../domain/dates';
import { rebased } from '../../domain/edits';
import { forgotten } from '../../domain/history';
import { nextPosition } from '../../domain/order';
import type { Chore, Tick } from '../../domain/records/chores';
import type { Person } from '../../domain/records/people';
import { oneLine, type TextProblem } from '../../domain/text';
import { choreWords as say } from '../../i18n/en/chores';
import type { Board, Outcome, Writes } from '../board';
import { People } from '../people/people';
import { Bin } from '../safety/bin';
import { Rota } from './rota';

export interface Ticking {
  readonly choreId: string;
  readonly personId: string;
  readonly date: CivilDate;
  readonly done: boolean;
}

export type TickProblem = { code: 'notYet' } | { code: 'notTheirs' };

export interface Turn {
  readonly date: CivilDate;
  readonly personId: string | undefined;
}

/** Ticks, stars, rewards, and setting chores up. */
export class Chores {
  private readonly rota: Rota;

  constructor(private readonly board: Board) {
    this.rota = board.get(Rota);
    makeObservable(this, { takingPart: computedStruct });
  }

  /** Everyone who has a chore on any day, or stars from one that has gone. */
  get takingPart(): Person[] {
    const hasChore = (id: string): boolean => this.rota.all.some((chore) => chore.people.includes(id));
    return this.board
      .get(People)
      .all.filter(({ id }) => hasChore(id) || this.starsInWeekOf(this.board.clock.today, id) > 0);
  }

  starsInWeekOf(date: CivilDate, personId: string): number {
    return this.weekOf(date).reduce((sum, day) => sum + starsOf(personId, this.rota.ticksOn(day)), 0);
  }

  hasEarned(date: CivilDate, personId: string): boolean {
    return this.starsInWeekOf(date, personId) >= (this.board.records.rewards.get(personId)?.goal ?? Infinity);
  }

  /** What the next seven days offer, as a guide to a goal. */
  starsPossible(personId: string): number {
    return starsOf(
      personId,
      daysFrom(this.board.clock.today, 7).flatMap((day) => this.rota.dutiesOn(day)),
    );
  }

  /** The next days on which a chore is still to be done, and whose turn each would be. */
  comingTurns(chore: Chore, count: number): Turn[] {
    const { household } = this.rota;
    return nextDueDays(chore, toDay(this.firstOpenDay(chore)), count, household).map((day) => ({
      date: fromDay(day),
      personId: whoseTurn(chore, day, household),
    }));
  }

  /** The chore that saving a draft would store. Whoever was next stays next, unless the draft names someone else. */
  fromDraft(id: string, { next, ...draft }: ChoreDraft): Chore {
    const { chores } = this.board.records;
    const { household } = this.rota;
    const old = chores.get(id);
    const position = old?.position ?? nextPosition(chores.all);
    const chore = { ...draft, id, title: oneLine(draft.title), position, turn: null };
    const date = this.firstOpenDay(chore);
    const isIn = (personId: string): boolean => draft.people.includes(personId) && household.isPresent(personId);
    const oldLine = old?.takesTurns ? lineFrom(old.people, whoseTurn(old, toDay(date), household), isIn) : [];
    const personId = [next ?? '', ...oldLine, ...draft.people].find(isIn);
    if (!personId || !draft.takesTurns) return chore;
    return { ...chore, turn: { date, personId, earlier: old?.takesTurns ? this.turnsBefore(old, date) : [] } };
  }

  save(id: string, form: ChoreDraft, opened?: ChoreDraft): Promise<Outcome<ChoreProblem>> {
    const { chores } = this.board.records;
    return this.board.commit<ChoreProblem>((writes) => {
      const old = chores.get(id);
      const draft = rebased(form, opened, old && draftOfChore(old));
      if (!old && chores.all.length >= CHORE_LIMITS.chores) return { code: 'full', limit: CHORE_LIMITS.chores };
      return checkChore(draft, this.rota.household.isPresent) ?? writes.put('chores', this.fromDraft(id, draft));
    });
  }

  remove({ id, title }: Chore): Promise<Outcome> {
    return this.board
      .get(Bin)
      .discard<never>({ name: title, table: 'chores' }, (writes) => writes.remove('chores', id));
  }

  /** Part of a plan that removes a person: counts their chores' turns from today, so that only coming turns move up. */
  settleTurnsOf(writes: Writes, leaverId: string): void {
    for (const chore of this.rota.all) {
      if (!chore.takesTurns || chore.people.length < 2 || !chore.people.includes(leaverId)) continue;
      const date = this.firstOpenDay(chore);
      const personId = whoseTurn(chore, toDay(date), this.rota.household) ?? leaverId;
      writes.put('chores', { ...chore, turn: { date, personId, earlier: this.turnsBefore(chore, date) } });
    }
  }

  /** Says what the state should be, so a second tap that arrives early changes nothing. */
  tick({ choreId, personId, date, done }: Ticking): Promise<Outcome<TickProblem>> {
    const isThis = (one: Omit<Tick, 'stars'>): boolean => one.choreId === choreId && one.personId === personId;
    return this.board.commit<TickProblem>((writes) => {
      const chore = this.board.records.chores.get(choreId);
      const duty = chore && this.rota.dutiesOn(date, [chore]).find(isThis);
      if (!duty) return { code: 'notTheirs' };
      if (duty.done === done) return null;
      if (done && date > this.board.clock.today) return { code: 'notYet' };
      const others = this.rota.ticksOn(date).filter((tick) => !isThis(tick));
      this.keepTicks(writes, date, done ? [...others, { choreId, personId, stars: duty.stars }] : others);
      if (done) this.noteTurn(writes, chore, date);
      return null;
    });
  }

  setReward(personId: string, form: RewardDraft, opened?: RewardDraft): Promise<Outcome<TextProblem>> {
    return this.board.commit<TextProblem>((writes) => {
      const draft = rebased(form, opened, this.board.records.rewards.get(personId));
      return checkReward(draft) ?? writes.put('rewards', { ...draft, id: personId, title: oneLine(draft.title) });
    });
  }

  removeReward({ id, name }: Person): Promise<Outcome> {
    const deed = { name: say.rewardFor(name), table: 'rewards' } as const;
    return this.board.get(Bin).discard<never>(deed, (writes) => writes.remove('rewards', id));
  }

  private weekOf(date: CivilDate): CivilDate[] {
    return daysFrom(startOfWeek(date, this.board.preferences.settings.weekStart), 7);
  }

  /** Today, or tomorrow if today's turn has been done. */
  private firstOpenDay({ id, takesTurns }: Chore): CivilDate {
    const { today } = this.board.clock;
    return takesTurns && this.rota.ticksOn(today).some(({ choreId }) => choreId === id) ? addDays(today, 1) : today;
  }

  /** Whose turns they were in the week before a day, which is as far back as a forgotten tick can be made. */
  private turnsBefore(chore: Chore, before: CivilDate): { date: CivilDate; personId: string }[] {
    const { household } = this.rota;
    return dueDays(chore, toDay(before) - 7, toDay(before) - 1, household).flatMap((day) => {
      const date = fromDay(day);
      const tick = this.rota.ticksOn(date).find(({ choreId }) => choreId === chore.id);
      const personId = tick?.personId ?? whoseTurn(chore, day, household);
      return personId ? { date, personId } : [];
    });
  }

  private keepTicks(writes: Writes, date: CivilDate, ticks: readonly Tick[]): void {
    const { all } = this.board.records.choreDays;
    if (ticks.length === 0) return writes.remove('choreDays', date);
    writes.put('choreDays', { id: date, ticks, position: nextPosition(all) });
    for (const { id } of forgotten(all, [date], CHORE_DAYS_KEPT)) writes.remove('choreDays', id);
  }

  /** Counts turns from here on. No turn changes, but old holidays can no longer shift one, and the count stays short. */
  private noteTurn(writes: Writes, chore: Chore, doneOn: CivilDate): void {
    const from = chore.turn?.date ?? doneOn;
    // Only a clock that was set ahead leaves the count starting after tomorrow.
    const newer = from > doneOn && from <= addDays(this.board.clock.today, 1);
    if (!chore.takesTurns || chore.people.length < 2 || newer) return;
    const date = addDays(doneOn, 1);
    const personId = whoseTurn(chore, toDay(date), this.rota.household);
    const earlier = chore.turn?.earlier?.filter((turn) => turn.date < date) ?? [];
    if (personId) writes.put('chores', { ...chore, turn: { date, personId, earlier } });
  }
}
