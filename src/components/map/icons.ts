import type { LucideIcon } from 'lucide-react-native';
import Armchair from 'lucide-react-native/icons/armchair';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpLeft from 'lucide-react-native/icons/arrow-up-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Banknote from 'lucide-react-native/icons/banknote';
import CircleDollarSign from 'lucide-react-native/icons/circle-dollar-sign';
import CornerUpLeft from 'lucide-react-native/icons/corner-up-left';
import CornerUpRight from 'lucide-react-native/icons/corner-up-right';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Elevator from 'lucide-react-native/icons/elevator';
import Flag from 'lucide-react-native/icons/flag';
import Footprints from 'lucide-react-native/icons/footprints';
import Landmark from 'lucide-react-native/icons/landmark';
import Redo2 from 'lucide-react-native/icons/redo-2';
import SquareParking from 'lucide-react-native/icons/square-parking';
import Stairs from 'lucide-react-native/icons/stairs-arrow-up-right';
import Toilet from 'lucide-react-native/icons/toilet';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Utensils from 'lucide-react-native/icons/utensils';
import type { PoiType } from '@/domain/map/pois';
import type { Maneuver } from '@/domain/routing';

export const POI_ICONS: Record<PoiType, LucideIcon> = {
  parking: SquareParking,
  restroom: Toilet,
  atm: Banknote,
  wager_window: CircleDollarSign,
  concession: Utensils,
  landmark: Landmark,
  seat_section: Armchair,
  gate: DoorOpen,
};

export const MANEUVER_ICONS: Record<Maneuver, LucideIcon> = {
  depart: Footprints,
  straight: ArrowUp,
  slight_left: ArrowUpLeft,
  left: CornerUpLeft,
  sharp_left: Undo2,
  slight_right: ArrowUpRight,
  right: CornerUpRight,
  sharp_right: Redo2,
  elevator: Elevator,
  stairs: Stairs,
  escalator: Stairs,
  arrive: Flag,
};
