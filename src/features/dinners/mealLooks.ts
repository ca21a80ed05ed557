import Beef from 'lucide-react-native/icons/beef';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Drumstick from 'lucide-react-native/icons/drumstick';
import EggFried from 'lucide-react-native/icons/egg-fried';
import Fish from 'lucide-react-native/icons/fish';
import Hamburger from 'lucide-react-native/icons/hamburger';
import Pizza from 'lucide-react-native/icons/pizza';
import Refrigerator from 'lucide-react-native/icons/refrigerator';
import Salad from 'lucide-react-native/icons/salad';
import Sandwich from 'lucide-react-native/icons/sandwich';
import Soup from 'lucide-react-native/icons/soup';
import Store from 'lucide-react-native/icons/store';
import Utensils from 'lucide-react-native/icons/utensils';
import Wheat from 'lucide-react-native/icons/wheat';
import type { Look } from '../../ui/IconDisc';

/** The first match wins, so the kind of meal comes before what is in it: chicken soup is a soup. */
const LOOKS: readonly [RegExp, Look][] = [
  [/\bleftover/, { icon: Refrigerator, color: 'teal' }],
  [/\b(take-?away|take-?out|eat(ing)? out|restaurant)/, { icon: Store, color: 'purple' }],
  [/\bpizza/, { icon: Pizza, color: 'red' }],
  [/burger/, { icon: Hamburger, color: 'orange' }],
  [/\b(soup|ramen|noodle|broth|chowder|stir[- ]fry|risotto)/, { icon: Soup, color: 'pink' }],
  [/\b(curry|stew|chill?i|casserole|hotpot|da?h?al\b|tagine)/, { icon: CookingPot, color: 'orange' }],
  [/\b(pasta|spag|lasagn|macaroni|penne|ravioli|carbonara|gnocchi)/, { icon: Wheat, color: 'gold' }],
  [/\b(salad|veg)/, { icon: Salad, color: 'green' }],
  [/\b(sandwich|toast|wrap|taco|fajita|burrito)/, { icon: Sandwich, color: 'green' }],
  [/\b(fish|salmon|tuna|cod\b|prawn|sushi)/, { icon: Fish, color: 'blue' }],
  [/\b(chicken|turkey|duck)/, { icon: Drumstick, color: 'orange' }],
  [/\b(steak|beef|roast|lamb|pork|sausage|meat)/, { icon: Beef, color: 'red' }],
  [/\b(eggs?\b|omelet|frittata|quiche|pancake)/, { icon: EggFried, color: 'gold' }],
];

const PLAIN: Look = { icon: Utensils, color: 'purple' };

/** A picture for those who cannot read the name yet. */
export const lookOfMeal = (name: string): Look => LOOKS.find(([words]) => words.test(name.toLowerCase()))?.[1] ?? PLAIN;
