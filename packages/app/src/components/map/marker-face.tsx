import type { ReactElement } from 'react'

import { sizes } from '../../theme'
import { SECTION_LOOKS } from '../reports/section-looks'
import { Disc } from '../ui/disc'
import { Box, Text } from '../ui/primitives'

import type { Cluster } from './clusters'

export const MarkerFace = ({ cluster: { lead, alike, selected } }: { cluster: Cluster }): ReactElement => (
    <Box
        width={sizes.touch}
        height={sizes.touch}
        alignItems="center"
        justifyContent="center"
        borderRadius="round"
        backgroundColor={selected ? 'halo' : 'none'}
        collapsable={false}
    >
        <Disc {...SECTION_LOOKS[lead.section]} muted={lead.muted} size={selected ? 'large' : 'regular'} />
        {alike > 1 && (
            <Box
                position="absolute"
                top={0}
                right={0}
                paddingHorizontal="xs"
                borderRadius="round"
                backgroundColor="ink"
            >
                <Text variant="caption" color="text" allowFontScaling={false}>
                    {alike}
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
