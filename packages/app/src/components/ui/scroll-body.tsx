import type { ReactElement, ReactNode } from 'react'
import { ScrollView } from 'react-native'

import { Box } from './primitives'

/** A page's scrolling content, inside the gutter. */
export const ScrollBody = ({ children }: { children: ReactNode }): ReactElement => (
    <ScrollView keyboardShouldPersistTaps="handled" tabIndex={0}>
        <Box padding="l" gap="l">
            {children}
        </Box>
    </ScrollView>
)
