import type { ReactElement } from 'react'

import type { Colour } from '../../theme'

import { Box, Text } from './primitives'

interface FactLineProps {
    label: string
    value: string
    color?: Colour
}

export const FactLine = ({ label, value, color = 'text' }: FactLineProps): ReactElement => (
    <Box flexDirection="row" flexWrap="wrap" justifyContent="space-between" alignItems="baseline" columnGap="l">
        <Text variant="detail">{label}</Text>
        <Text color={color} style={{ flexShrink: 1 }}>
            {value}
        </Text>
    </Box>
)
