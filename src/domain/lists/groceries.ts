import { searchKey } from '../text';

/** By built-in aisle, in the order of a typical shop, and then by icon. An underscore joins the words of one name. */
const KNOWN = {
  produce: {
    apple: `apple pear peach nectarine plum apricot mango pineapple melon watermelon kiwi fig pomegranate fruit rhubarb
      coconut`,
    banana: 'banana plantain',
    citrus: 'orange lemon lime grapefruit clementine satsuma mandarin tangerine',
    berries: 'tomato cherry berry strawberry raspberry blueberry blackberry cranberry',
    grapes: 'grape',
    carrot: 'carrot parsnip swede turnip radish beetroot beet pumpkin butternut butternut_squash',
    potato: 'potato yam avocado mushroom',
    onion: 'onion garlic garlic_clove shallot leek ginger scallion',
    salad: `salad lettuce spinach rocket arugula kale cabbage watercress celery cucumber basil parsley coriander
      cilantro mint dill thyme rosemary chive herb`,
    broccoli: `broccoli cauliflower sprout asparagus courgette zucchini aubergine eggplant pepper chilli chili
      green_bean corn veg vegetable veggie fennel pak_choi bok_choy beansprout`,
  },
  bakery: {
    bread: 'bread loaf toast roll bun baguette bagel pitta pita wrap tortilla naan sourdough ciabatta crumpet sandwich',
    croissant: 'croissant brioche pastry scone',
    cake: 'cake muffin doughnut donut pie tart pancake waffle',
  },
  meat: {
    chicken: 'chicken turkey duck drumstick',
    meat: 'beef steak mince meat meatball lamb pork veal chop burger rib',
    ham: 'ham bacon sausage salami chorizo pepperoni prosciutto hot_dog gammon',
    fish: 'fish salmon cod haddock trout mackerel prawn shrimp mussel crab seafood sea_bass fish_cake fishcake',
  },
  dairy: {
    milk: 'milk buttermilk kefir',
    egg: 'egg',
    butter: 'butter margarine lard tofu',
    cheese: 'cheese cheddar mozzarella parmesan feta brie gouda halloumi ricotta mascarpone',
    dessert: 'yogurt yoghurt cream creme_fraiche custard pudding hummus houmous dip coleslaw guacamole quiche',
  },
  cupboard: {
    pasta: 'pasta spaghetti noodle macaroni penne fusilli lasagne lasagna tagliatelle gnocchi',
    rice: 'rice couscous quinoa soup stock stock_cube broth gravy rice_pudding',
    wheat: `cereal flour oat porridge muesli granola cornflake yeast baking_powder baking_soda breadcrumb sugar
      weetabix cheerio cornflour cornstarch chocolate_chip taco_shell corn_flake corn_flour bread_crumb oatmeal
      bicarbonate_of_soda cream_of_tartar`,
    potato: 'bean lentil chickpea',
    fish: 'tuna sardine anchovy',
    bottle: `oil vinegar sauce ketchup mayonnaise mayo mustard pesto passata puree dressing syrup honey jam marmalade
      peanut_butter coconut_milk chopped_tomato olive pickle sweetcorn salt black_pepper spice paprika cumin cinnamon
      oregano curry powder vanilla paste salsa tahini nutella marmite jelly salad_cream lemon_juice ground_pepper
      peppercorn turmeric nutmeg bay_leaf chilli_flake pepper_flake mixed_herb salt_and_pepper`,
  },
  snacks: {
    biscuit: 'biscuit cookie cracker cereal_bar rice_cake',
    sweets: 'chocolate sweet candy gum',
    snacks: 'crisp popcorn pretzel snack tortilla_chip potato_chip',
    nuts: 'nut almond cashew walnut peanut hazelnut raisin sultana date seed',
  },
  drinks: {
    coffee: 'coffee coffee_bean cocoa hot_chocolate',
    tea: 'tea teabag tea_bag',
    juice: 'juice squash cordial smoothie drink',
    can: 'cola coke lemonade soda tonic 7_up pepsi',
    water: 'water',
    wine: 'wine prosecco champagne gin whisky vodka rum',
    beer: 'beer lager ale cider',
  },
  frozen: {
    iceCream: 'ice_cream lolly sorbet',
    pizza: 'pizza',
    frozen: 'ice pea chip fry fish_finger fish_stick nugget',
  },
  household: {
    paper: `toilet_paper toilet_roll loo_roll kitchen_roll kitchen_towel paper paper_towel tissue napkin foil cling_film
      sandwich_bag freezer_bag plastic_wrap cling_wrap`,
    cleaning: `cleaner detergent bleach washing_up washing_powder washing_liquid dishwasher dishwasher_tablet
      dishwasher_salt dish_soap laundry softener sponge polish bin_bag bin_liner trash_bag fabric_conditioner
      freshener rubber_glove garbage_bag`,
    basket: 'battery light_bulb lightbulb candle match filter',
  },
  care: {
    soap: `soap shampoo conditioner shower_gel deodorant lotion sun_cream sunscreen hand_cream razor tampon pad
      hand_wash body_wash shaving_cream shaving_foam sanitary_towel cotton_wool cotton_bud face_cream`,
    teeth: 'toothpaste tooth_paste toothbrush floss mouthwash',
    medicine: 'medicine paracetamol ibuprofen aspirin plaster vitamin cough_syrup',
    baby: 'nappy diaper wipe formula baby_food baby_oil nappy_cream diaper_cream',
  },
  pets: {
    pet: 'cat_food dog_food pet_food fish_food litter dog_treat cat_treat dog_biscuit cat_biscuit kibble bird_seed',
  },
  other: { basket: '' },
} as const;

export type BuiltInAisle = keyof typeof KNOWN;
export type GroceryIcon = { [A in BuiltInAisle]: keyof (typeof KNOWN)[A] }[BuiltInAisle];

export interface Grocery {
  readonly aisle: BuiltInAisle;
  readonly icon: GroceryIcon;
}

export const BUILT_IN_AISLES = Object.keys(KNOWN) as BuiltInAisle[];

/** A built-in aisle is pictured by the first of its goods. */
export const iconOfAisle = (id: string): string | undefined =>
  id in KNOWN ? Object.keys(KNOWN[id as BuiltInAisle])[0] : undefined;

const UNKNOWN: Grocery = { aisle: 'other', icon: 'basket' };

/** Ginger or coriander, once it is ground. */
const SPICE: Grocery = { aisle: 'cupboard', icon: 'bottle' };

/** A can of beer, a tin of cat food and tin foil are not found with the tinned food. */
const TINNED_ANYWAY: readonly BuiltInAisle[] = ['drinks', 'pets', 'household'];

/** The same for a singular and its plural: "berry" and "berries", "tomato" and "tomatoes". */
const stem = (word: string): string =>
  word
    .replace(/ves$/, 'f')
    .replace(/ve$/, 'f')
    .replace(/(?:ie|e|y)?s?$/, '');

/** In the longest known name. */
const MOST_WORDS = 3;

let byName: Map<string, Grocery> | undefined;

function index(): Map<string, Grocery> {
  const entries = BUILT_IN_AISLES.flatMap((aisle) =>
    Object.entries(KNOWN[aisle]).flatMap(([icon, names]) =>
      (names.match(/\S+/g) ?? []).map((name): [string, Grocery] => [
        name.split('_').map(stem).join(' '),
        { aisle, icon: icon as GroceryIcon },
      ]),
    ),
  );
  return new Map(entries);
}

/** The last known name decides, so "Orange juice" is a drink. What follows "for", "with" or a comma does not count. */
export function groceryOf(text: string): Grocery {
  const known = (byName ??= index());
  const name = searchKey(text).split(/[,(]| (?:for|with) /)[0] ?? '';
  const words = (name.replace(/&/g, ' and ').match(/[a-z\d]+/g) ?? []).map(stem);
  let found: Grocery | undefined;
  for (let end = words.length; end > 0 && !found; end--)
    for (let start = Math.max(end - MOST_WORDS, 0); start < end && !found; start++)
      found = known.get(words.slice(start, end).join(' '));
  const grocery = found ?? UNKNOWN;
  if (/\bfrozen\b/.test(name)) return { ...grocery, aisle: 'frozen' };
  if (grocery.aisle === 'produce' && /\bground\b/.test(name)) return SPICE;
  const kept = /\b(?:tins?|tinned|cans?|canned|dried)\b/.test(name);
  return kept && !TINNED_ANYWAY.includes(grocery.aisle) ? { ...grocery, aisle: 'cupboard' } : grocery;
}
