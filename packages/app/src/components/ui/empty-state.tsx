import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'

import { Glyph } from './glyph'
import { Box, Text } from './primitives'

interface EmptyStateProps {
    icon: LucideIcon
    title: string
    /** What to do next. */
    hint?: string
}

/** Only for a load that succeeded: a failure must not read as "nothing there". */
export const EmptyState = ({ icon, title, hint }: EmptyStateProps): ReactElement => (
    <Box flexGrow={1} alignItems="center" justifyContent="center" gap="s" paddingHorizontal="l" paddingVertical="xxl">
        <Glyph icon={icon} color="textQuiet" size="hero" />
        <Text variant="heading" textAlign="center">
            {title}
        </Text>
        {hint !== undefined && (
            <Text variant="detail" textAlign="center">
                {hint}
            </Text>
        )}
    </Box>
)
