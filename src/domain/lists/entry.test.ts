import { entryFrom } from './entry';

test.each([
  ['2 milk', 'milk', 2],
  ['milk x2', 'milk', 2],
  ['Milk ×2', 'Milk', 2],
  ['Milk X 12', 'Milk', 12],
  ['3x tins of beans', 'tins of beans', 3],
  ['2 x 500 g flour', '500 g flour', 2],
  ['7 Up x2', '7 Up', 2],
  ['Size 4 ×2', 'Size 4', 2],
  ['6 rolls', 'rolls', 6],
  ['6 large rolls', 'large rolls', 6],
  ['2 large cheese pizzas', 'large cheese pizzas', 2],
  ['2 crème fraîche', 'crème fraîche', 2],
  ['4 🍌', '🍌', 4],
])('“%s” is %s, %i times', (typed, text, quantity) => expect(entryFrom(typed)).toEqual({ text, quantity }));

test.each([
  ...['7 Up', '7up', '2% milk', '2 % milk', '500 g flour', '50 g flour', '2 kg potatoes', '2 cloves garlic'],
  ...['1 1/2 cups rice', '00 flour', '2 in 1 shampoo', '5 spice', '6-pack beer', 'Screws 4 x 40', 'Twix 2'],
  ...['Xbox2', '0 milk', '100 eggs', 'milk x100', '2', 'x2'],
  ...['1 ⅓ cups flour', '2 ⅔ cups milk', '1 – 2 chillies', '2 heaped tbsp flour', '1 large tin tomatoes'],
  ...['2 (14 oz) cans beans', '2 stalks celery'],
])('“%s” stays as typed', (text) => expect(entryFrom(text)).toEqual({ text, quantity: 1 }));
