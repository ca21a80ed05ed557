import { computed, makeObservable } from 'mobx';
import {
  checkDish,
  dishFrom,
  draftOfDish,
  dropsIngredients,
  type DishDraft,
  type DishProblem,
} from '../../domain/dinners/dishes';
import { rebased } from '../../domain/edits';
import type { Dish } from '../../domain/records/dinners';
import { matchKey } from '../../domain/text';
import { dinnerWords as say } from '../../i18n/en/dinners';
import type { Board, Outcome } from '../board';
import { Bin, type Deed } from '../safety/bin';
import { overwrite } from './overwrite';

/** The family's own dishes. */
export class Dishes {
  constructor(private readonly board: Board) {
    makeObservable<Dishes, 'byName'>(this, { all: computed, byName: computed });
  }

  get all(): Dish[] {
    const { compare } = new Intl.Collator(this.board.system.locale());
    return [...this.board.records.dishes.all].sort((a, b) => compare(a.name, b.name));
  }

  private get byName(): Map<string, Dish> {
    return new Map(this.board.records.dishes.all.map((dish) => [matchKey(dish.name), dish]));
  }

  named(name: string): Dish | undefined {
    return this.byName.get(matchKey(name));
  }

  /** Adds or changes a dish. Dinners planned with it follow a new name. */
  save(id: string, form: DishDraft, opened?: DishDraft): Promise<Outcome<DishProblem>> {
    const { dishes, dinners } = this.board.records;
    const draftOver = (old?: Dish): DishDraft => rebased(form, opened, old && draftOfDish(old));
    const loss = (): Deed | null => {
      const old = dishes.get(id);
      if (!old || !dropsIngredients(old, draftOver(old))) return null;
      return { name: say.ingredientsOf(old.name), table: 'dishes', message: say.ingredientsChanged(old.name) };
    };
    return overwrite<DishProblem>(this.board, loss, (writes) => {
      const old = dishes.get(id);
      const draft = draftOver(old);
      const problem = checkDish(id, draft, dishes.all);
      if (problem) return problem;
      const dish = dishFrom(id, draft);
      const formerKey = matchKey((old ?? dish).name);
      writes.put('dishes', dish);
      for (const dinner of dinners.all) {
        if (matchKey(dinner.name) === formerKey) writes.put('dinners', { ...dinner, name: dish.name });
      }
      return null;
    });
  }

  remove({ id, name }: Dish): Promise<Outcome> {
    return this.board.get(Bin).discard<never>({ name, table: 'dishes' }, (writes) => writes.remove('dishes', id));
  }
}
