import type { ReactElement } from 'react'

import { Text } from './primitives'

/** Above a group of rows that run from edge to edge. */
export const GroupHeading = ({ title }: { title: string }): ReactElement => (
    <Text variant="label" role="heading" paddingHorizontal="l" paddingTop="xl" paddingBottom="s">
        {title}
    </Text>
)
