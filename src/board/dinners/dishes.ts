import { computed, makeObservable } from 'mobx';
import { checkDish, dishFrom, draftOfDish, type DishDraft, type DishProblem } from '../../domain/dinners/dishes';
import { rebased } from '../../domain/edits';
import type { Dish } from '../../domain/records/dinners';
import { matchKey } from '../../domain/text';
import type { Board, Outcome } from '../board';
import { Bin } from '../safety/bin';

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
    return this.board.commit<DishProblem>((writes) => {
      const old = dishes.get(id);
      const draft = rebased(form, opened, old && draftOfDish(old));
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
