import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { joinFacts } from '../../lib/format'
import { sizes } from '../../theme'
import { Headline, SummaryLine } from '../reports/summary-lines'
import { SECTION_LOOKS } from '../roads/section-looks'
import { Disc } from '../ui/disc'
import { Glyph } from '../ui/glyph'
import { Box } from '../ui/primitives'
import { Tappable } from '../ui/tappable'

import type { MotorwayEntry } from './motorway-entries'

export const MotorwayEntryRow = ({ entry, onPress }: { entry: MotorwayEntry; onPress: () => void }): ReactElement => {
    const { t } = useTranslation('reports')
    const { reports, section, plannedFor, words } = entry
    const count = reports.length > 1 && t('reportCount', { count: reports.length })
    return (
        <Tappable
            onPress={onPress}
            flexDirection="row"
            alignItems="center"
            gap="m"
            paddingLeft="l"
            paddingRight="s"
            paddingVertical="s"
            borderBottomWidth={sizes.hairline}
            borderColor="hairline"
            pressedColor="recessed"
        >
            <Disc {...SECTION_LOOKS[section]} muted={plannedFor !== undefined} />
            <Box flex={1}>
                <Headline phrases={words.effects} />
                <SummaryLine text={words.where} />
                <SummaryLine text={words.title} color="textQuiet" numberOfLines={words.where === '' ? undefined : 1} />
                <SummaryLine text={words.remark} color="works" />
                <SummaryLine text={joinFacts(words.schedule, count)} color="textQuiet" />
            </Box>
            <Glyph icon={ChevronRight} color="textQuiet" />
        </Tappable>
    )
}
