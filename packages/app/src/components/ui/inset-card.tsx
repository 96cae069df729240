import type { ComponentProps, ReactElement } from 'react'

import { Box } from './primitives'

export const InsetCard = (props: ComponentProps<typeof Box>): ReactElement => (
    <Box backgroundColor="recessed" borderRadius="card" padding="l" gap="s" {...props} />
)
