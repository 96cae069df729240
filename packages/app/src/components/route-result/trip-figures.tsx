import { type RouteCheckAnswer } from '@motorway-traffic/shared'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { formatDistance, formatDuration } from '../../lib/format'
import { Box, Text } from '../ui/primitives'

/** The duration as the figure, its units small so that German fits too, over the distance. */
export const TripFigures = ({ answer: { route, verdict } }: { answer: RouteCheckAnswer }): ReactElement => {
    const { t } = useTranslation('routeResult')
    const isLeast = verdict.delayIncomplete || verdict.unchecked.includes('warnings')
    const duration = `${isLeast ? `${t('atLeast')} ` : ''}${formatDuration(route.durationTrafficS)}`
    return (
        <Box flexShrink={1}>
            <Text variant="figure">
                {duration.split(/(\d+)/).map((piece, index) =>
                    index % 2 === 1 ? (
                        piece
                    ) : (
                        <Text key={index} variant="detailStrong" style={{ lineHeight: undefined }}>
                            {piece}
                        </Text>
                    )
                )}
            </Text>
            <Text variant="detail">{formatDistance(route.distanceM)}</Text>
        </Box>
    )
}
