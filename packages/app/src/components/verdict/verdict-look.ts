import type { Verdict, VerdictLevel } from '@motorway-traffic/shared'
import Check from 'lucide-react-native/icons/check'
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark'
import ClockAlert from 'lucide-react-native/icons/clock-alert'
import Truck from 'lucide-react-native/icons/truck'

import { SECTION_LOOKS } from '../roads/section-looks'
import type { DiscLook } from '../ui/disc'

const LEVEL_LOOKS: Record<VerdictLevel, DiscLook> = {
    closed: SECTION_LOOKS.closures,
    unknown: { icon: CircleQuestionMark, fill: 'hairline', ink: 'white' },
    delayed: SECTION_LOOKS.warnings,
    restricted: SECTION_LOOKS.roadworks,
    clear: { icon: Check, fill: 'free', ink: 'ink' },
}

/** The look of the sentence's first statement, so a narrowly missed closure is never green. */
export const verdictLook = ({ level, closeCall, drivingBan, vehicleLimits }: Verdict): DiscLook => {
    if (level === 'closed' || level === 'unknown') return LEVEL_LOOKS[level]
    if (closeCall !== null) return { ...LEVEL_LOOKS.restricted, icon: ClockAlert }
    const isAboutVehicle = drivingBan !== null || (level !== 'delayed' && vehicleLimits.length > 0)
    return isAboutVehicle ? { ...LEVEL_LOOKS.restricted, icon: Truck } : LEVEL_LOOKS[level]
}
