import type { KnownFacility } from '@motorway-traffic/shared'
import type { LucideIcon } from 'lucide-react-native'
import Accessibility from 'lucide-react-native/icons/accessibility'
import Baby from 'lucide-react-native/icons/baby'
import Bed from 'lucide-react-native/icons/bed'
import Cross from 'lucide-react-native/icons/cross'
import Dog from 'lucide-react-native/icons/dog'
import Droplet from 'lucide-react-native/icons/droplet'
import Dumbbell from 'lucide-react-native/icons/dumbbell'
import Fence from 'lucide-react-native/icons/fence'
import Fuel from 'lucide-react-native/icons/fuel'
import HeartPulse from 'lucide-react-native/icons/heart-pulse'
import Info from 'lucide-react-native/icons/info'
import Radar from 'lucide-react-native/icons/radar'
import ReceiptEuro from 'lucide-react-native/icons/receipt-euro'
import ShoppingBag from 'lucide-react-native/icons/shopping-bag'
import ShowerHead from 'lucide-react-native/icons/shower-head'
import Siren from 'lucide-react-native/icons/siren'
import Stethoscope from 'lucide-react-native/icons/stethoscope'
import Store from 'lucide-react-native/icons/store'
import Toilet from 'lucide-react-native/icons/toilet'
import Trash from 'lucide-react-native/icons/trash'
import Trees from 'lucide-react-native/icons/trees'
import Umbrella from 'lucide-react-native/icons/umbrella'
import Utensils from 'lucide-react-native/icons/utensils'
import VolumeOff from 'lucide-react-native/icons/volume-off'

export const FACILITY_ICONS: Record<KnownFacility, LucideIcon> = {
    fuel: Fuel,
    restaurant: Utensils,
    kiosk: Store,
    shop: ShoppingBag,
    toilets: Toilet,
    'accessible-toilets': Accessibility,
    shower: ShowerHead,
    hotel: Bed,
    picnic: Trees,
    playground: Baby,
    'fresh-water': Droplet,
    'first-aid': Cross,
    defibrillator: HeartPulse,
    doctor: Stethoscope,
    police: Siren,
    'toll-terminal': ReceiptEuro,
    shelter: Umbrella,
    'dog-run': Dog,
    fitness: Dumbbell,
    'info-board': Info,
    'parking-sensors': Radar,
    bins: Trash,
    'noise-barrier': VolumeOff,
    'wildlife-fence': Fence,
}
