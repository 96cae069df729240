import { roadDisplayName } from '@motorway-traffic/shared'
import type { ReactElement } from 'react'

import { sizes } from '../../theme'
import { Box, Text } from '../ui/primitives'

export const RoadSign = ({ roadId, small = false }: { roadId: string; small?: boolean }): ReactElement => (
    <Box
        minWidth={small ? sizes.signHeight : sizes.signWidth}
        minHeight={small ? undefined : sizes.signHeight}
        alignItems="center"
        justifyContent="center"
        paddingHorizontal="xs"
        borderRadius="badge"
        borderWidth={sizes.hairline}
        borderColor="white"
        backgroundColor="sign"
    >
        <Text variant={small ? 'captionStrong' : 'detailStrong'} color="white" numberOfLines={1}>
            {roadDisplayName(roadId)}
        </Text>
    </Box>
)
