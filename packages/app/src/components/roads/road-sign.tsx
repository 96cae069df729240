import { roadDisplayName } from '@motorway-traffic/shared'
import type { ReactElement } from 'react'

import { sizes } from '../../theme'
import { Box, Text } from '../ui/primitives'

export const RoadSign = ({ roadId }: { roadId: string }): ReactElement => (
    <Box
        minWidth={sizes.signWidth}
        minHeight={sizes.signHeight}
        alignItems="center"
        justifyContent="center"
        paddingHorizontal="xs"
        borderRadius="badge"
        borderWidth={sizes.hairline}
        borderColor="white"
        backgroundColor="sign"
    >
        <Text variant="detailStrong" color="white" numberOfLines={1}>
            {roadDisplayName(roadId)}
        </Text>
    </Box>
)
