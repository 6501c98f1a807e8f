import type { Aisle } from '@weeknight/core/foods/aisles.ts';
import type { LucideIcon } from 'lucide-react-native';
import Beef from 'lucide-react-native/icons/beef';
import BottleWine from 'lucide-react-native/icons/bottle-wine';
import CakeSlice from 'lucide-react-native/icons/cake-slice';
import Can from 'lucide-react-native/icons/can';
import Carrot from 'lucide-react-native/icons/carrot';
import Croissant from 'lucide-react-native/icons/croissant';
import CupSoda from 'lucide-react-native/icons/cup-soda';
import Leaf from 'lucide-react-native/icons/leaf';
import Milk from 'lucide-react-native/icons/milk';
import Nut from 'lucide-react-native/icons/nut';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Snowflake from 'lucide-react-native/icons/snowflake';
import SprayCan from 'lucide-react-native/icons/spray-can';
import Wheat from 'lucide-react-native/icons/wheat';

const AISLE_ICONS: Record<Aisle, LucideIcon> = {
  Produce: Carrot,
  'Dairy and Eggs': Milk,
  'Meat and Seafood': Beef,
  Bakery: Croissant,
  'Pasta and Grains': Wheat,
  'Cans and Jars': Can,
  'Oils and Condiments': BottleWine,
  Spices: Leaf,
  Baking: CakeSlice,
  'Snacks and Nuts': Nut,
  Frozen: Snowflake,
  Drinks: CupSoda,
  Household: SprayCan,
  Other: ShoppingBasket,
};

/** An aisle that only a newer server knows has the icon of "Other". */
export function getAisleIcon(aisle: Aisle): LucideIcon {
  return Object.hasOwn(AISLE_ICONS, aisle) ? AISLE_ICONS[aisle] : AISLE_ICONS.Other;
}
