import type { RouteCheckAnswer } from '@motorway-traffic/shared'
import type { ReactElement } from 'react'

import { formatDistance, formatDuration } from '../../lib/format'
import { Box, Text } from '../ui/primitives'
import { travelTimeOf } from '../ways/compare-ways'

export const TripFigures = ({ answer }: { answer: RouteCheckAnswer }): ReactElement => (
    <Box flexGrow={1}>
        <Text variant="heading">{formatDuration(travelTimeOf(answer))}</Text>
        <Text variant="detail">{formatDistance(answer.route.distanceM)}</Text>
    </Box>
)
