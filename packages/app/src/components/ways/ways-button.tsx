import type { RouteCheckAnswer, ThroughPoint } from '@motorway-traffic/shared'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions } from 'react-native'

import { formatDistance, formatDuration } from '../../lib/format'
import { sizes } from '../../theme'
import { Box, Text } from '../ui/primitives'
import { Tappable } from '../ui/tappable'

import { travelTimeOf } from './compare-ways'
import type { Ways } from './use-ways'
import { WaysDialog } from './ways-dialog'

// What "4 Std. 10 Min." takes on one line.
const MIN_WIDTH = 2.5 * sizes.touch

interface WaysButtonProps {
    answer: RouteCheckAnswer
    ways: Ways
    onChoose: (through: ThroughPoint[]) => void
}

/** The time and length of the way on show. It opens the comparison. */
export const WaysButton = ({ answer, ways, onChoose }: WaysButtonProps): ReactElement => {
    const { t } = useTranslation('ways')
    const { fontScale } = useWindowDimensions()
    const [open, setOpen] = useState(false)
    const [duration, distance] = [formatDuration(travelTimeOf(answer)), formatDistance(answer.route.distanceM)]
    const others = ways.all.length > 1 ? t('others', { count: ways.all.length - 1 }) : t('title')
    return (
        <>
            <Tappable
                aria-label={`${t('compare')}. ${duration}, ${distance}. ${others}`}
                onPress={() => setOpen(true)}
                flexGrow={1}
                flexBasis={MIN_WIDTH * fontScale}
                justifyContent="center"
            >
                <Box flexDirection="row" flexWrap="wrap" alignItems="baseline" columnGap="s">
                    <Text variant="heading">{duration}</Text>
                    <Text variant="detail">{distance}</Text>
                </Box>
                <Text variant="detailStrong" color="routeLine">
                    {others} ›
                </Text>
            </Tappable>
            {open && (
                <WaysDialog
                    ways={ways}
                    onChoose={(through) => {
                        setOpen(false)
                        onChoose(through)
                    }}
                    onClose={() => setOpen(false)}
                />
            )}
        </>
    )
}
