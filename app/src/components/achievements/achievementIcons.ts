import type { AchievementCode } from '@drehpunkt/domain';
import type { LucideIcon } from 'lucide-react-native';
import Aperture from 'lucide-react-native/icons/aperture';
import Armchair from 'lucide-react-native/icons/armchair';
import Binoculars from 'lucide-react-native/icons/binoculars';
import BookOpenCheck from 'lucide-react-native/icons/book-open-check';
import Building from 'lucide-react-native/icons/building';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Camera from 'lucide-react-native/icons/camera';
import Car from 'lucide-react-native/icons/car';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import Coins from 'lucide-react-native/icons/coins';
import Compass from 'lucide-react-native/icons/compass';
import Crown from 'lucide-react-native/icons/crown';
import Cylinder from 'lucide-react-native/icons/cylinder';
import Drumstick from 'lucide-react-native/icons/drumstick';
import Feather from 'lucide-react-native/icons/feather';
import Flag from 'lucide-react-native/icons/flag';
import Flame from 'lucide-react-native/icons/flame';
import Footprints from 'lucide-react-native/icons/footprints';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import HandPlatter from 'lucide-react-native/icons/hand-platter';
import Handshake from 'lucide-react-native/icons/handshake';
import Heart from 'lucide-react-native/icons/heart';
import Landmark from 'lucide-react-native/icons/landmark';
import Leaf from 'lucide-react-native/icons/leaf';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import Medal from 'lucide-react-native/icons/medal';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Orbit from 'lucide-react-native/icons/orbit';
import PackageOpen from 'lucide-react-native/icons/package-open';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import ReceiptEuro from 'lucide-react-native/icons/receipt-euro';
import Route from 'lucide-react-native/icons/route';
import Sandwich from 'lucide-react-native/icons/sandwich';
import Shapes from 'lucide-react-native/icons/shapes';
import Signpost from 'lucide-react-native/icons/signpost';
import Sunrise from 'lucide-react-native/icons/sunrise';
import TrainFront from 'lucide-react-native/icons/train-front';
import Trophy from 'lucide-react-native/icons/trophy';
import Utensils from 'lucide-react-native/icons/utensils';
import Zap from 'lucide-react-native/icons/zap';

export const ACHIEVEMENT_ICONS: Record<AchievementCode, LucideIcon> = {
  'first-visit': Utensils,
  'visits-5': Sandwich,
  'visits-10': Heart,
  'visits-25': GraduationCap,
  'visits-50': ChefHat,
  'visits-100': Trophy,
  'visits-250': Crown,
  'shops-3': Footprints,
  'shops-10': Compass,
  'shops-25': Binoculars,
  'shops-50': MapPinned,
  'same-shop-5': Armchair,
  'same-shop-20': Handshake,
  'cities-3': Building,
  'cities-10': TrainFront,
  'states-2': Signpost,
  'states-4': Car,
  'states-8': Route,
  'states-16': Landmark,
  'streak-2': Zap,
  'streak-4': Flame,
  'streak-12': CalendarCheck,
  'streak-26': Medal,
  'streak-52': Orbit,
  'first-durum': Cylinder,
  'first-box': PackageOpen,
  'first-plate': HandPlatter,
  'all-categories': Shapes,
  'all-meats': Drumstick,
  'veggie-5': Leaf,
  'first-photo': Aperture,
  'photo-critic': Camera,
  'comments-10': Feather,
  'first-price': ReceiptEuro,
  'prices-25': Coins,
  'night-owl': MoonStar,
  'early-bird': Sunrise,
  'weekend-10': PartyPopper,
  'first-menu-item': BookOpenCheck,
  'first-shop': Flag,
};
