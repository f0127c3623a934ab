import type { Amenity } from '@drehpunkt/domain';
import type { LucideIcon } from 'lucide-react-native';
import Armchair from 'lucide-react-native/icons/armchair';
import CreditCard from 'lucide-react-native/icons/credit-card';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Wifi from 'lucide-react-native/icons/wifi';

export const AMENITY_ICONS: Record<Amenity, LucideIcon> = {
  halal: MoonStar,
  wifi: Wifi,
  cardPayment: CreditCard,
  seating: Armchair,
};
