import type { DishProblem } from '../../domain/dinners/dishes';
import { count, words } from './common';

export const dinnerWords = {
  title: 'Dinners',
  show: 'Show Dinners',
  showDetail: 'The week’s meals, and tonight’s on Home',
  previousWeek: 'Previous week',
  nextWeek: 'Next week',
  week: (offset: number): string => {
    if (Math.abs(offset) <= 1) return offset === 0 ? 'This week' : offset > 0 ? 'Next week' : 'Last week';
    return offset > 0 ? `In ${offset} weeks` : `${-offset} weeks ago`;
  },
  tonight: 'Tonight',
  plan: 'Plan dinner',
  day: (day: string, name: string | undefined): string => `${day}: ${name ?? 'Plan dinner'}`,
  dinnerOn: (day: string): string => `Dinner on ${day}`,
  dinner: 'Dinner',
  typeOrPick: 'Type a meal, or pick one',
  aMeal: 'a meal',
  ideas: 'Not had for longest',
  matches: 'Had before',
  moreIdeas: (n: number): string => `Type to find ${n} more.`,
  clear: 'Clear',
  cleared: (name: string): string => `Cleared “${name}”`,
  replaced: (name: string): string => `Replaced “${name}”`,
  move: 'Move',
  moveTitle: (name: string): string => `Move ${name} to`,
  swapsWith: (name: string): string => `Swaps with ${name}`,
  copyLastWeek: 'Copy the week before',
  copied: 'Filled the free days from the week before',
  addToShopping: 'Add to shopping',
  shopFor: (name: string): string => `Add to shopping: ${name}`,
  onTheList: 'Added to shopping',
  addIngredients: 'Add ingredients',
  addIngredientsTo: (name: string): string => `Add ingredients: ${name}`,
  cupboard: 'Untick what is already in the cupboard.',
  alreadyAdded: 'Already added once',
  tickAll: 'Tick all',
  untickAll: 'Untick all',
  addItems: (n: number): string => `Add ${count(n, 'item')}`,
  dishes: 'Our dishes',
  addDish: 'Add dish',
  editDish: 'Edit dish',
  deleteDish: 'Delete dish',
  noDishes: 'No dishes yet',
  noDishesHint: 'Add the meals you cook often. Their ingredients can go to the shopping list in one step.',
  noIngredients: 'No ingredients listed',
  name: 'Name',
  ingredients: 'Ingredients',
  ingredientsOf: (name: string): string => `Ingredients of ${name}`,
  ingredientsChanged: (name: string): string => `Changed the ingredients of “${name}”`,
  ingredientsHint: 'One on each line, as you would put it on the shopping list. You can paste them from a recipe.',
  ingredientsExample: 'For example:\n2 onions\nMinced beef\n500 g spaghetti',
  dishProblem(problem: DishProblem): string {
    switch (problem.code) {
      case 'duplicate':
        return 'You already have a dish with this name.';
      case 'full':
        return `There is room for ${count(problem.limit, 'dish', 'dishes')}. Delete one first.`;
      case 'tooManyIngredients':
        return `A dish can have at most ${count(problem.limit, 'ingredient')}.`;
      case 'longIngredient':
        return `Line ${problem.line} is too long. Use at most ${count(problem.limit, 'character')}.`;
      default:
        return words.textProblem(problem, 'a name');
    }
  },
};
