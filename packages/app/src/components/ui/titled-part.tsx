import type { ReactElement, ReactNode } from 'react'

import { Box, Text } from './primitives'

/** A part of a page's content under its heading. */
export const TitledPart = ({ title, children }: { title: string; children: ReactNode }): ReactElement => (
    <Box gap="s">
        <Text variant="label" role="heading">
            {title}
        </Text>
        {children}
    </Box>
)
