import Backpack from 'lucide-react-native/icons/backpack';
import Bath from 'lucide-react-native/icons/bath';
import Bed from 'lucide-react-native/icons/bed';
import Blocks from 'lucide-react-native/icons/blocks';
import BookOpen from 'lucide-react-native/icons/book-open';
import BrushCleaning from 'lucide-react-native/icons/brush-cleaning';
import Bubbles from 'lucide-react-native/icons/bubbles';
import Candy from 'lucide-react-native/icons/candy';
import Car from 'lucide-react-native/icons/car';
import Cat from 'lucide-react-native/icons/cat';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import Dog from 'lucide-react-native/icons/dog';
import FerrisWheel from 'lucide-react-native/icons/ferris-wheel';
import Fish from 'lucide-react-native/icons/fish';
import Gamepad2 from 'lucide-react-native/icons/gamepad-2';
import Gift from 'lucide-react-native/icons/gift';
import IceCreamCone from 'lucide-react-native/icons/ice-cream-cone';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Music from 'lucide-react-native/icons/music';
import Pencil from 'lucide-react-native/icons/pencil';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import Pill from 'lucide-react-native/icons/pill';
import Pizza from 'lucide-react-native/icons/pizza';
import Popcorn from 'lucide-react-native/icons/popcorn';
import Rabbit from 'lucide-react-native/icons/rabbit';
import Recycle from 'lucide-react-native/icons/recycle';
import Sandwich from 'lucide-react-native/icons/sandwich';
import Shirt from 'lucide-react-native/icons/shirt';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Sparkles from 'lucide-react-native/icons/sparkles';
import SportShoe from 'lucide-react-native/icons/sport-shoe';
import SprayCan from 'lucide-react-native/icons/spray-can';
import Sprout from 'lucide-react-native/icons/sprout';
import Toothbrush from 'lucide-react-native/icons/toothbrush';
import Trash from 'lucide-react-native/icons/trash';
import Utensils from 'lucide-react-native/icons/utensils';
import WashingMachine from 'lucide-react-native/icons/washing-machine';
import WavesLadder from 'lucide-react-native/icons/waves-ladder';
import { choreWords } from '../../i18n/en/chores';
import type { Look } from '../../ui/IconDisc';

export interface Picture extends Look {
  /** What records store. */
  readonly key: string;
  readonly name: string;
}

export interface Pictures {
  readonly all: readonly Picture[];
  /** An unknown key, as a newer backup may hold, gets the general picture. */
  of(key: string): Picture;
}

function pictures<K extends string>(names: Record<K | 'other', string>, looks: Record<K | 'other', Look>): Pictures {
  const pictureOf = (key: K | 'other'): Picture => ({ key, name: names[key], ...looks[key] });
  const all = (Object.keys(names) as K[]).map(pictureOf);
  return { all, of: (key) => all.find((picture) => picture.key === key) ?? pictureOf('other') };
}

export const CHORE_PICTURES = pictures(choreWords.chorePictures, {
  bed: { icon: Bed, color: 'blue' },
  teeth: { icon: Toothbrush, color: 'teal' },
  clothes: { icon: Shirt, color: 'pink' },
  bag: { icon: Backpack, color: 'red' },
  lunch: { icon: Sandwich, color: 'green' },
  shoes: { icon: SportShoe, color: 'orange' },
  homework: { icon: Pencil, color: 'gold' },
  reading: { icon: BookOpen, color: 'purple' },
  music: { icon: Music, color: 'pink' },
  toys: { icon: Blocks, color: 'red' },
  bath: { icon: Bath, color: 'blue' },
  medicine: { icon: Pill, color: 'teal' },
  table: { icon: Utensils, color: 'orange' },
  cooking: { icon: ChefHat, color: 'red' },
  dishes: { icon: Bubbles, color: 'blue' },
  laundry: { icon: WashingMachine, color: 'purple' },
  sweeping: { icon: BrushCleaning, color: 'gold' },
  cleaning: { icon: SprayCan, color: 'teal' },
  bins: { icon: Trash, color: 'purple' },
  recycling: { icon: Recycle, color: 'green' },
  dog: { icon: Dog, color: 'orange' },
  cat: { icon: Cat, color: 'pink' },
  fish: { icon: Fish, color: 'blue' },
  rabbit: { icon: Rabbit, color: 'purple' },
  plants: { icon: Sprout, color: 'green' },
  car: { icon: Car, color: 'red' },
  shopping: { icon: ShoppingBag, color: 'teal' },
  other: { icon: Sparkles, color: 'gold' },
});

export const REWARD_PICTURES = pictures(choreWords.rewardPictures, {
  iceCream: { icon: IceCreamCone, color: 'pink' },
  film: { icon: Popcorn, color: 'red' },
  games: { icon: Gamepad2, color: 'purple' },
  money: { icon: PiggyBank, color: 'pink' },
  outing: { icon: FerrisWheel, color: 'teal' },
  pizza: { icon: Pizza, color: 'orange' },
  book: { icon: BookOpen, color: 'purple' },
  toy: { icon: Blocks, color: 'red' },
  lateNight: { icon: MoonStar, color: 'blue' },
  sweets: { icon: Candy, color: 'green' },
  swimming: { icon: WavesLadder, color: 'blue' },
  other: { icon: Gift, color: 'red' },
});
