import { computed, makeObservable } from 'mobx';
import { addDays, type CivilDate } from '../../domain/dates';
import { DISH_LIMITS } from '../../domain/dinners/dishes';
import { DINNERS_KEPT, ideasFrom, type Idea } from '../../domain/dinners/menu';
import { forgotten } from '../../domain/history';
import type { ListProblem } from '../../domain/lists/items';
import { nextPosition } from '../../domain/order';
import type { Dinner } from '../../domain/records/dinners';
import { checkText, matchKey, oneLine, type TextProblem } from '../../domain/text';
import { dinnerWords as say } from '../../i18n/en/dinners';
import { listWords } from '../../i18n/en/lists';
import type { Board, Outcome, Writes } from '../board';
import { Lists } from '../lists/lists';
import { Bin, type Deed } from '../safety/bin';
import { Dishes } from './dishes';
import { overwrite } from './overwrite';

export interface Meal {
  readonly dinner: Dinner;
  readonly ingredients: readonly string[];
}

type Planned = Omit<Dinner, 'position'>;

/** What is for dinner on each day. */
export class Dinners {
  constructor(private readonly board: Board) {
    makeObservable(this, { ideas: computed });
  }

  get ideas(): Idea[] {
    const { dishes, dinners } = this.board.records;
    return ideasFrom(dishes.all, dinners.all);
  }

  /** The dinners on these days that have ingredients. */
  mealsToShopFor(days: readonly CivilDate[]): Meal[] {
    return days.flatMap((day) => {
      const dinner = this.on(day);
      const ingredients = dinner && this.board.get(Dishes).named(dinner.name)?.ingredients;
      return dinner && ingredients?.length ? { dinner, ingredients } : [];
    });
  }

  /** What the week before could put on those of these days that are free. */
  copyable(days: readonly CivilDate[]): Planned[] {
    return days.flatMap((day) => {
      const earlier = this.on(addDays(day, -7));
      return earlier && !this.on(day) ? { id: day, name: earlier.name, shopped: false } : [];
    });
  }

  plan(date: CivilDate, typed: string): Promise<Outcome<TextProblem>> {
    const isSame = ({ name }: Dinner): boolean => matchKey(name) === matchKey(typed);
    const loss = (): Deed | null => {
      const old = this.on(date);
      return old && !isSame(old) ? { name: old.name, table: 'dinners', message: say.replaced(old.name) } : null;
    };
    return overwrite<TextProblem>(this.board, loss, (writes) => {
      const problem = checkText(oneLine(typed), DISH_LIMITS.name);
      if (problem) return problem;
      const name = this.board.get(Dishes).named(typed)?.name ?? oneLine(typed);
      const old = this.on(date);
      if (old && isSame(old)) writes.put('dinners', { ...old, name });
      else this.keep(writes, [{ id: date, name, shopped: false }]);
    });
  }

  /** A dinner already on the other day takes this one's place. */
  move(from: CivilDate, to: CivilDate): Promise<Outcome> {
    return this.board.commit<never>((writes) => {
      const [moving, displaced] = [this.on(from), this.on(to)];
      if (!moving) return;
      if (!displaced) writes.remove('dinners', from);
      this.keep(writes, [{ ...moving, id: to }, ...(displaced ? [{ ...displaced, id: from }] : [])]);
    });
  }

  copyWeekBefore(days: readonly CivilDate[]): Promise<Outcome> {
    const deed = { name: say.copyLastWeek, table: 'dinners', message: say.copied, unlisted: true } as const;
    return this.board.get(Bin).undoable<never>(deed, (writes) => this.keep(writes, this.copyable(days)));
  }

  /** Adds the meals' ingredients to the shopping list, all or none, and notes that those dinners are seen to. */
  shopFor(meals: readonly Meal[]): Promise<Outcome<ListProblem>> {
    const lines = meals.flatMap(({ ingredients }) => ingredients);
    const message = listWords.added(lines.length, 'shopping');
    return this.board.get(Bin).undoable<ListProblem>({ name: message, table: 'listItems', message }, (writes) => {
      for (const { dinner, ingredients } of meals) {
        const current = this.on(dinner.id);
        if (current && ingredients.length > 0) writes.put('dinners', { ...current, shopped: true });
      }
      return this.board.get(Lists).write(writes, 'shopping', lines);
    });
  }

  clear({ id, name }: Dinner): Promise<Outcome> {
    const deed = { name, table: 'dinners', message: say.cleared(name) } as const;
    return this.board.get(Bin).discard<never>(deed, (writes) => writes.remove('dinners', id));
  }

  private on(date: CivilDate): Dinner | undefined {
    return this.board.records.dinners.get(date);
  }

  private keep(writes: Writes, plans: readonly Planned[]): void {
    const { all } = this.board.records.dinners;
    const position = nextPosition(all);
    const days = plans.map(({ id }) => id);
    for (const plan of plans) writes.put('dinners', { ...plan, position });
    for (const { id } of forgotten(all, days, DINNERS_KEPT)) writes.remove('dinners', id);
  }
}
