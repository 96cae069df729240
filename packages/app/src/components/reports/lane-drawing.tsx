import type { Lane } from '@motorway-traffic/shared'
import type { LucideIcon } from 'lucide-react-native'
import ArrowDown from 'lucide-react-native/icons/arrow-down'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import X from 'lucide-react-native/icons/x'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { type Colour, sizes } from '../../theme'
import { Glyph } from '../ui/glyph'
import { Box, Text } from '../ui/primitives'

import { lanesText } from './lane-text'

const { width, height, barrier } = sizes.lane

const LOOKS: Record<Lane, { width: number; fill: Colour; icon?: LucideIcon; ink?: Colour }> = {
    open: { width, fill: 'mapRoad', icon: ArrowUp, ink: 'white' },
    closed: { width, fill: 'closed', icon: X, ink: 'white' },
    oncoming: { width, fill: 'map', icon: ArrowDown, ink: 'textSoft' },
    shoulder: { width: width / 2, fill: 'hairline' },
    unknown: { width, fill: 'hairline' },
    barrier: { width: barrier, fill: 'outline' },
    edge: { width: sizes.ring, fill: 'white' },
}

/** The road's cross-section as the driver sees it, with the same in words below. */
export const LaneDrawing = ({ lanes }: { lanes: readonly Lane[] }): ReactElement => {
    const { t } = useTranslation('reports', { keyPrefix: 'lanes' })
    return (
        <>
            <Box flexDirection="row" justifyContent="center" gap="xs" height={height} aria-hidden>
                {lanes.map((lane, index) => {
                    const { icon, ink, fill, width: laneWidth } = LOOKS[lane]
                    return (
                        <Box
                            key={index}
                            width={laneWidth}
                            flexShrink={icon === undefined ? 0 : 1}
                            alignItems="center"
                            justifyContent="center"
                            borderRadius="badge"
                            backgroundColor={fill}
                        >
                            {icon !== undefined && <Glyph icon={icon} color={ink} size="large" />}
                        </Box>
                    )
                })}
            </Box>
            <Text variant="detail">{t('summary', { lanes: lanesText(lanes) })}</Text>
        </>
    )
}
