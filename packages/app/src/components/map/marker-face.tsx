import type { ReactElement } from 'react'

import { sizes, theme } from '../../theme'
import { SECTION_LOOKS } from '../roads/section-looks'
import { Disc } from '../ui/disc'
import { Box, Text } from '../ui/primitives'

import type { Cluster } from './clusters'

const { xs } = theme.spacing

const sizeOf = ({ muted }: Cluster['lead']): 'small' | 'regular' => (muted ? 'small' : 'regular')

/** A cluster of several kinds shows a second disc behind the first, so that its count is not read as all of one. */
export const MarkerFace = ({ cluster: { lead, other, count, selected } }: { cluster: Cluster }): ReactElement => (
    <Box
        width={sizes.touch}
        height={sizes.touch}
        alignItems="center"
        justifyContent="center"
        borderRadius="round"
        backgroundColor={selected ? 'halo' : 'none'}
        collapsable={false}
    >
        {other !== undefined && (
            <Box position="absolute" right={0}>
                <Disc {...SECTION_LOOKS[other.section]} />
            </Box>
        )}
        <Disc {...SECTION_LOOKS[lead.section]} muted={lead.muted} size={selected ? 'large' : sizeOf(lead)} />
        {count > 1 && (
            <Box
                position="absolute"
                top={xs}
                right={xs}
                paddingHorizontal="xs"
                borderRadius="round"
                backgroundColor="white"
            >
                <Text variant="caption" color="ink" allowFontScaling={false}>
                    {count}
                </Text>
            </Box>
        )}
    </Box>
)

/** The destination is solid; the start and the stops are rings. */
export const PointFace = ({ isLast }: { isLast: boolean }): ReactElement => (
    <Box
        width={sizes.map.point}
        height={sizes.map.point}
        borderRadius="round"
        borderWidth={sizes.map.pointRing}
        borderColor={isLast ? 'ink' : 'white'}
        backgroundColor={isLast ? 'white' : 'ink'}
    />
)

export const PositionFace = (): ReactElement => (
    <Box padding="s" borderRadius="round" backgroundColor="halo" collapsable={false}>
        <Box
            width={sizes.map.point}
            height={sizes.map.point}
            borderRadius="round"
            borderWidth={sizes.ring}
            borderColor="white"
            backgroundColor="sign"
        />
    </Box>
)
