import type { Verdict, VerdictLevel } from '@motorway-traffic/shared'
import Check from 'lucide-react-native/icons/check'
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark'
import ClockAlert from 'lucide-react-native/icons/clock-alert'

import { SECTION_LOOKS } from '../reports/section-looks'
import type { DiscLook } from '../ui/disc'

const LEVEL_LOOKS: Record<VerdictLevel, DiscLook> = {
    closed: SECTION_LOOKS.closures,
    unknown: { icon: CircleQuestionMark, fill: 'hairline', ink: 'white' },
    delayed: SECTION_LOOKS.warnings,
    restricted: SECTION_LOOKS.roadworks,
    clear: { icon: Check, fill: 'free', ink: 'ink' },
}

const CLOSE_CALL_LOOK: DiscLook = { icon: ClockAlert, fill: 'works', ink: 'ink' }

/** The look of the sentence's first statement, so a narrowly missed closure is never green. */
export const verdictLook = ({ level, closeCall }: Verdict): DiscLook =>
    closeCall !== null && (level === 'clear' || level === 'restricted') ? CLOSE_CALL_LOOK : LEVEL_LOOKS[level]
