import { t } from 'i18next'
import type { ReactElement } from 'react'
import { useWindowDimensions } from 'react-native'

import { formatClock, joinFacts } from '../../lib/format'
import { maxTextGrowth, sizes } from '../../theme'
import { Headline, SummaryLine } from '../reports/summary-lines'
import { SECTION_LOOKS } from '../roads/section-looks'
import { TruckBadge } from '../services/truck-badge'
import { Disc } from '../ui/disc'
import { Box, Text } from '../ui/primitives'
import { Tappable, type TappableProps } from '../ui/tappable'

import { headlineOf, kilometreText, placeOf, remarkOf, unspokenKind } from './finding-text'
import type { Finding } from './findings'
import type { OpenDetail } from './use-open-detail'

const BESIDE: TappableProps = { alignItems: 'flex-end', justifyContent: 'center', minWidth: sizes.placeColumn }
const BELOW: TappableProps = { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: 's' }

// Where no junction is named, the operator's title stands in, which can be a paragraph.
const MAX_PLACE_LINES = 3

interface FindingRowProps {
    finding: Finding
    selected: boolean
    isNew: boolean
    nowMs: number
    onOpen: OpenDetail
    onShowOnMap: (finding: Finding) => void
}

/** Effect and place open the detail. Kilometre and time, beside them, show it on the map. */
export const FindingRow = ({ finding, selected, isNew, nowMs, onOpen, onShowOnMap }: FindingRowProps): ReactElement => {
    // Large text needs the whole width for the row's own words.
    const isBelow = useWindowDimensions().fontScale > maxTextGrowth.bar
    const { lead, parts, distinct, section, weight, period } = finding
    const [headline, place, remark] = [headlineOf(finding), placeOf(finding), remarkOf(finding, nowMs)]
    const [kilometre, time] = [kilometreText(parts[0].alongM), period === undefined && formatClock(parts[0].passAt)]
    const flag = isNew ? t('routeList:new') : undefined
    const kind = unspokenKind(finding)
    const others = distinct.filter((part) => part !== lead)
    return (
        <Box
            flexDirection={isBelow ? 'column' : 'row'}
            borderTopWidth={sizes.hairline}
            borderTopColor="hairline"
            borderLeftWidth={sizes.selectionBar}
            borderLeftColor={selected ? 'routeLine' : 'none'}
            backgroundColor={selected || period !== undefined ? 'recessed' : 'none'}
            testID={selected ? 'selected-row' : 'result-row'}
        >
            <Tappable
                aria-label={kind.length === 0 ? undefined : joinFacts(...kind, flag, ...headline, place, remark)}
                onPress={() => onOpen(lead, others)}
                flex={isBelow ? undefined : 1}
                flexDirection="row"
                alignItems="center"
                gap="m"
                paddingLeft="m"
                paddingRight="xs"
                paddingVertical="s"
            >
                <Disc {...SECTION_LOOKS[section]} muted={weight !== 'marked'} />
                <Box flex={1}>
                    <Headline phrases={headline} flag={flag} />
                    <SummaryLine text={place} numberOfLines={isBelow ? undefined : MAX_PLACE_LINES} />
                    <SummaryLine
                        text={remark}
                        color={weight === 'aside' && period === undefined ? 'textQuiet' : 'works'}
                    />
                    {lead.section === 'parking' && lead.item.liveTruckFree !== null && <TruckBadge area={lead.item} />}
                </Box>
            </Tappable>
            <Tappable
                aria-label={t('routeList:showOnMap', { where: joinFacts(kilometre, time) })}
                onPress={() => onShowOnMap(finding)}
                paddingRight="l"
                {...(isBelow ? BELOW : BESIDE)}
            >
                <Text variant="detailStrong" color="routeLine">
                    {kilometre}
                </Text>
                {time !== false && <Text variant="detail">{time}</Text>}
            </Tappable>
        </Box>
    )
}
