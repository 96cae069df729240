import type { Section } from '@motorway-traffic/shared'
import Ban from 'lucide-react-native/icons/ban'
import SquareParking from 'lucide-react-native/icons/square-parking'
import TrafficCone from 'lucide-react-native/icons/traffic-cone'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import Zap from 'lucide-react-native/icons/zap'

import type { DiscLook } from '../ui/disc'

export const SECTION_LOOKS: Record<Section, DiscLook> = {
    warnings: { icon: TriangleAlert, fill: 'warning', ink: 'ink' },
    closures: { icon: Ban, fill: 'closed', ink: 'white' },
    roadworks: { icon: TrafficCone, fill: 'works', ink: 'ink' },
    parking: { icon: SquareParking, fill: 'sign', ink: 'white' },
    charging: { icon: Zap, fill: 'free', ink: 'ink' },
}
