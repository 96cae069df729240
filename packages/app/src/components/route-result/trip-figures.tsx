import type { RouteCheckAnswer } from '@motorway-traffic/shared'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { formatDistance, formatDuration } from '../../lib/format'
import { sizes } from '../../theme'
import { RoadSign } from '../roads/road-sign'
import { Box, Text } from '../ui/primitives'

/** Duration and distance, over the motorways in driving order. */
export const TripFigures = ({ answer: { route, verdict } }: { answer: RouteCheckAnswer }): ReactElement => {
    const { t } = useTranslation('routeResult')
    const duration = formatDuration(route.durationTrafficS)
    const isLeast = verdict.delayIncomplete || verdict.unchecked.includes('warnings')
    return (
        <Box flexGrow={1} flexShrink={1} flexBasis={sizes.figuresColumn} gap="xs">
            <Box flexDirection="row" flexWrap="wrap" alignItems="baseline" columnGap="s">
                <Text variant="heading">{isLeast ? t('atLeast', { duration }) : duration}</Text>
                <Text variant="detail">{formatDistance(route.distanceM)}</Text>
            </Box>
            <Box flexDirection="row" flexWrap="wrap" gap="xs">
                {route.roads.map((roadId, index) => (
                    <RoadSign key={index} roadId={roadId} small />
                ))}
            </Box>
        </Box>
    )
}
