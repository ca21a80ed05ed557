import type { ShortcutKey } from './records/lists';

const LABELS = [
  'Milk',
  'Bread',
  'Eggs',
  'Butter',
  'Cheese',
  'Yogurt',
  'Apples',
  'Bananas',
  'Oranges',
  'Tomatoes',
  'Carrots',
  'Potatoes',
  'Onions',
  'Salad',
  'Chicken',
  'Fish',
  'Ham',
  'Pasta',
  'Rice',
  'Cereal',
  'Coffee',
  'Tea',
  'Juice',
  'Toilet paper',
];

export const defaultShortcuts = (): ShortcutKey[] =>
  LABELS.map((label, position) => ({ id: `starter-${position}`, label, position, icon: null }));
