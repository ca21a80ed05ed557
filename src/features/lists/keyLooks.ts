import Apple from 'lucide-react-native/icons/apple';
import Banana from 'lucide-react-native/icons/banana';
import Bean from 'lucide-react-native/icons/bean';
import Beef from 'lucide-react-native/icons/beef';
import Carrot from 'lucide-react-native/icons/carrot';
import Cherry from 'lucide-react-native/icons/cherry';
import Citrus from 'lucide-react-native/icons/citrus';
import Coffee from 'lucide-react-native/icons/coffee';
import Cookie from 'lucide-react-native/icons/cookie';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Croissant from 'lucide-react-native/icons/croissant';
import Cuboid from 'lucide-react-native/icons/cuboid';
import CupSoda from 'lucide-react-native/icons/cup-soda';
import Dessert from 'lucide-react-native/icons/dessert';
import Drumstick from 'lucide-react-native/icons/drumstick';
import Egg from 'lucide-react-native/icons/egg';
import Fish from 'lucide-react-native/icons/fish';
import GlassWater from 'lucide-react-native/icons/glass-water';
import Grape from 'lucide-react-native/icons/grape';
import Ham from 'lucide-react-native/icons/ham';
import Leaf from 'lucide-react-native/icons/leaf';
import Milk from 'lucide-react-native/icons/milk';
import Pizza from 'lucide-react-native/icons/pizza';
import Salad from 'lucide-react-native/icons/salad';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Soup from 'lucide-react-native/icons/soup';
import Sprout from 'lucide-react-native/icons/sprout';
import Toilet from 'lucide-react-native/icons/toilet';
import Wheat from 'lucide-react-native/icons/wheat';
import type { ColorKey } from '../../domain/colors';
import type { LucideIcon } from '../../ui/Icon';

type Look = readonly [LucideIcon, ColorKey];

const LOOKS: readonly (readonly [RegExp, ...Look])[] = [
  [/milk/i, Milk, 'blue'],
  [/bread|toast|roll|bagel/i, Croissant, 'orange'],
  [/egg/i, Egg, 'gold'],
  [/butter/i, Cuboid, 'gold'],
  [/cheese|pizza/i, Pizza, 'orange'],
  [/yog|cream|pudding/i, Dessert, 'pink'],
  [/apple|pear/i, Apple, 'red'],
  [/banana/i, Banana, 'gold'],
  [/orange|lemon|lime/i, Citrus, 'orange'],
  [/tomato|cherr|berr/i, Cherry, 'red'],
  [/carrot/i, Carrot, 'orange'],
  [/potato|bean/i, Bean, 'gold'],
  [/onion|garlic|herb/i, Sprout, 'purple'],
  [/salad|lettuce|spinach/i, Salad, 'green'],
  [/chicken|turkey/i, Drumstick, 'orange'],
  [/fish|salmon|tuna/i, Fish, 'teal'],
  [/\bham\b|bacon|sausage/i, Ham, 'pink'],
  [/beef|steak|mince|meat/i, Beef, 'red'],
  [/pasta|noodle|spaghetti/i, CookingPot, 'orange'],
  [/rice|soup/i, Soup, 'teal'],
  [/cereal|flour|oat/i, Wheat, 'gold'],
  [/coffee/i, Coffee, 'orange'],
  [/\btea\b/i, Leaf, 'green'],
  [/juice|cola|squash/i, CupSoda, 'orange'],
  [/water/i, GlassWater, 'blue'],
  [/biscuit|cookie|chocolate/i, Cookie, 'orange'],
  [/grape/i, Grape, 'purple'],
  [/toilet|paper|tissue/i, Toilet, 'blue'],
];

/** A key's icon and colour. The last word that is known decides, so "Orange juice" is a drink. */
export function lookOf(label: string): Look {
  for (const word of label.split(' ').reverse()) {
    const found = LOOKS.find(([pattern]) => pattern.test(word));
    if (found) return [found[1], found[2]];
  }
  return [ShoppingBasket, 'green'];
}
