import { isHeading, linesOf, tidyLine, withoutBullet } from '../lists/lines';
import type { Dish } from '../records/dinners';
import { checkText, isLongerThan, matchKey, oneLine, type TextProblem } from '../text';

/** An ingredient is as long as a shopping item may be. */
export const DISH_LIMITS = { dishes: 200, name: 60, ingredients: 40, ingredient: 60 } as const;

export interface DishDraft {
  readonly name: string;
  /** One a line. */
  readonly ingredients: string;
}

export type DishProblem =
  | TextProblem
  | { code: 'duplicate' }
  | { code: 'full'; limit: number }
  | { code: 'tooManyIngredients'; limit: number }
  | { code: 'longIngredient'; line: number; limit: number };

export const draftOfDish = ({ name, ingredients }: Omit<Dish, 'id'>): DishDraft => ({
  name,
  ingredients: ingredients.join('\n'),
});

/** A heading leaves an empty line, so that a message can still give a line's number. */
const ingredientsIn = (text: string): string[] =>
  linesOf(text)
    .map(tidyLine)
    .map((line) => (isHeading(line) ? '' : withoutBullet(line)));

export const dishFrom = (id: string, draft: DishDraft): Dish => ({
  id,
  name: oneLine(draft.name),
  ingredients: ingredientsIn(draft.ingredients).filter(Boolean),
});

export function dropsIngredients(dish: Dish, draft: DishDraft): boolean {
  const kept = new Set(ingredientsIn(draft.ingredients).map(matchKey));
  return dish.ingredients.some((ingredient) => !kept.has(matchKey(ingredient)));
}

export function checkDish(id: string, draft: DishDraft, dishes: readonly Dish[]): DishProblem | null {
  const others = dishes.filter((dish) => dish.id !== id);
  const name = oneLine(draft.name);
  const problem = checkText(name, DISH_LIMITS.name);
  if (problem) return problem;
  if (others.some((dish) => matchKey(dish.name) === matchKey(name))) return { code: 'duplicate' };
  if (others.length === dishes.length && dishes.length >= DISH_LIMITS.dishes) {
    return { code: 'full', limit: DISH_LIMITS.dishes };
  }
  const lines = ingredientsIn(draft.ingredients);
  if (lines.filter(Boolean).length > DISH_LIMITS.ingredients) {
    return { code: 'tooManyIngredients', limit: DISH_LIMITS.ingredients };
  }
  const long = lines.findIndex((line) => isLongerThan(line, DISH_LIMITS.ingredient));
  return long < 0 ? null : { code: 'longIngredient', line: long + 1, limit: DISH_LIMITS.ingredient };
}
