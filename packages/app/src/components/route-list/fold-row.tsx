import { t } from 'i18next'
import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronUp from 'lucide-react-native/icons/chevron-up'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import type { ReactElement } from 'react'

import { sizes } from '../../theme'
import { Headline, SummaryLine } from '../reports/summary-lines'
import { SECTION_LOOKS } from '../roads/section-looks'
import { Disc } from '../ui/disc'
import { Glyph } from '../ui/glyph'
import { Box } from '../ui/primitives'
import { Tappable } from '../ui/tappable'

import { comingText } from './finding-text'
import { isNew } from './findings'
import type { Fold, ListRow } from './list-rows'

const DISCS: Record<Fold, ReactElement> = {
    coming: <Disc {...SECTION_LOOKS.closures} icon={CalendarClock} />,
    quiet: <Disc {...SECTION_LOOKS.roadworks} muted />,
    nearby: <Disc {...SECTION_LOOKS.roadworks} icon={Ellipsis} muted />,
}

interface FoldRowProps {
    row: Extract<ListRow, { type: 'fold' }>
    newIds: readonly string[]
    nowMs: number
    onToggle: (fold: Fold) => void
}

export const FoldRow = ({
    row: { fold, count, findings, open },
    newIds,
    nowMs,
    onToggle,
}: FoldRowProps): ReactElement => {
    const title = t(`routeList:fold.${fold}`, { count })
    const [soonest] = findings
    const hasNew = fold !== 'nearby' && findings.some((finding) => isNew(finding, newIds))
    const hint = (): string => {
        if (fold !== 'coming') return t(`routeList:hint.${fold}`)
        if (open || soonest === undefined) return t('routeList:hint.coming')
        return comingText(soonest, nowMs)
    }
    return (
        <Tappable
            aria-expanded={open}
            onPress={() => onToggle(fold)}
            flexDirection="row"
            alignItems="center"
            gap="m"
            paddingHorizontal="l"
            paddingVertical="s"
            borderTopWidth={sizes.hairline}
            borderColor="hairline"
            pressedColor="recessed"
        >
            {DISCS[fold]}
            <Box flex={1}>
                <Headline
                    phrases={fold === 'coming' && count > 1 ? [title, String(count)] : [title]}
                    flag={hasNew ? t('routeList:new') : undefined}
                />
                <SummaryLine text={hint()} color={fold === 'coming' && !open ? 'works' : 'textQuiet'} />
            </Box>
            <Glyph icon={open ? ChevronUp : ChevronDown} />
        </Tappable>
    )
}
