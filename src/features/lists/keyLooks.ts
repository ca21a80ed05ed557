import Apple from 'lucide-react-native/icons/apple';
import Baby from 'lucide-react-native/icons/baby';
import Banana from 'lucide-react-native/icons/banana';
import Bean from 'lucide-react-native/icons/bean';
import Beef from 'lucide-react-native/icons/beef';
import Beer from 'lucide-react-native/icons/beer';
import BottleWine from 'lucide-react-native/icons/bottle-wine';
import Broccoli from 'lucide-react-native/icons/broccoli';
import CakeSlice from 'lucide-react-native/icons/cake-slice';
import CanSoda from 'lucide-react-native/icons/can-soda';
import Candy from 'lucide-react-native/icons/candy';
import Carrot from 'lucide-react-native/icons/carrot';
import Cheese from 'lucide-react-native/icons/cheese';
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
import IceCreamCone from 'lucide-react-native/icons/ice-cream-cone';
import Leaf from 'lucide-react-native/icons/leaf';
import Milk from 'lucide-react-native/icons/milk';
import Nut from 'lucide-react-native/icons/nut';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Pill from 'lucide-react-native/icons/pill';
import Pizza from 'lucide-react-native/icons/pizza';
import Popcorn from 'lucide-react-native/icons/popcorn';
import Salad from 'lucide-react-native/icons/salad';
import Sandwich from 'lucide-react-native/icons/sandwich';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Snowflake from 'lucide-react-native/icons/snowflake';
import SoapDispenserDroplet from 'lucide-react-native/icons/soap-dispenser-droplet';
import Soup from 'lucide-react-native/icons/soup';
import SprayCan from 'lucide-react-native/icons/spray-can';
import Sprout from 'lucide-react-native/icons/sprout';
import Toilet from 'lucide-react-native/icons/toilet';
import Toothbrush from 'lucide-react-native/icons/toothbrush';
import Wheat from 'lucide-react-native/icons/wheat';
import Wine from 'lucide-react-native/icons/wine';
import { groceryOf, type GroceryIcon } from '../../domain/lists/groceries';
import { listWords as say } from '../../i18n/en/lists';
import type { Look } from '../../ui/IconDisc';
import type { NamedLook } from '../../ui/LookPicker';

/** These keys are stored with a family's shortcut keys, so none may be renamed. */
const LOOKS: Readonly<Record<GroceryIcon, Look>> = {
  apple: { icon: Apple, color: 'red' },
  banana: { icon: Banana, color: 'gold' },
  citrus: { icon: Citrus, color: 'orange' },
  berries: { icon: Cherry, color: 'red' },
  grapes: { icon: Grape, color: 'purple' },
  carrot: { icon: Carrot, color: 'orange' },
  potato: { icon: Bean, color: 'gold' },
  onion: { icon: Sprout, color: 'purple' },
  salad: { icon: Salad, color: 'green' },
  broccoli: { icon: Broccoli, color: 'green' },
  bread: { icon: Sandwich, color: 'orange' },
  croissant: { icon: Croissant, color: 'orange' },
  cake: { icon: CakeSlice, color: 'pink' },
  chicken: { icon: Drumstick, color: 'orange' },
  meat: { icon: Beef, color: 'red' },
  ham: { icon: Ham, color: 'pink' },
  fish: { icon: Fish, color: 'teal' },
  milk: { icon: Milk, color: 'blue' },
  egg: { icon: Egg, color: 'gold' },
  butter: { icon: Cuboid, color: 'gold' },
  cheese: { icon: Cheese, color: 'gold' },
  dessert: { icon: Dessert, color: 'pink' },
  pasta: { icon: CookingPot, color: 'orange' },
  rice: { icon: Soup, color: 'teal' },
  wheat: { icon: Wheat, color: 'gold' },
  bottle: { icon: BottleWine, color: 'green' },
  biscuit: { icon: Cookie, color: 'orange' },
  sweets: { icon: Candy, color: 'pink' },
  snacks: { icon: Popcorn, color: 'red' },
  nuts: { icon: Nut, color: 'orange' },
  coffee: { icon: Coffee, color: 'orange' },
  tea: { icon: Leaf, color: 'green' },
  juice: { icon: CupSoda, color: 'orange' },
  can: { icon: CanSoda, color: 'red' },
  water: { icon: GlassWater, color: 'blue' },
  wine: { icon: Wine, color: 'purple' },
  beer: { icon: Beer, color: 'gold' },
  iceCream: { icon: IceCreamCone, color: 'pink' },
  pizza: { icon: Pizza, color: 'orange' },
  frozen: { icon: Snowflake, color: 'blue' },
  paper: { icon: Toilet, color: 'blue' },
  cleaning: { icon: SprayCan, color: 'teal' },
  soap: { icon: SoapDispenserDroplet, color: 'teal' },
  teeth: { icon: Toothbrush, color: 'teal' },
  medicine: { icon: Pill, color: 'red' },
  baby: { icon: Baby, color: 'pink' },
  pet: { icon: PawPrint, color: 'purple' },
  basket: { icon: ShoppingBasket, color: 'green' },
};

export const PICTURES: readonly NamedLook[] = Object.entries(LOOKS).map(([key, look]) => ({
  key,
  name: say.pictureName(key),
  ...look,
}));

/** The picture that the family chose, or else one that fits the label. */
export const pictureKey = (label: string, chosen?: string | null): GroceryIcon =>
  PICTURES.some(({ key }) => key === chosen) ? (chosen as GroceryIcon) : groceryOf(label).icon;

export const lookOf = (label: string, chosen?: string | null): Look => LOOKS[pictureKey(label, chosen)];
