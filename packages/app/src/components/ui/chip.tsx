import Check from 'lucide-react-native/icons/check'
import type { ReactElement } from 'react'

import { sizes } from '../../theme'

import { Glyph } from './glyph'
import { Box, Text } from './primitives'
import { Tappable, type TappableProps } from './tappable'

interface ChipProps extends Omit<TappableProps, 'children'> {
    label: string
    active: boolean
}

export const Chip = ({ label, active, ...props }: ChipProps): ReactElement => (
    <Tappable role="checkbox" aria-checked={active} justifyContent="center" paddingVertical="xs" {...props}>
        <Box
            flexDirection="row"
            alignItems="center"
            justifyContent="center"
            gap="xs"
            paddingHorizontal="m"
            paddingVertical="s"
            borderRadius="input"
            borderWidth={sizes.hairline}
            borderColor="outline"
            backgroundColor={active ? 'hairline' : 'none'}
        >
            {active && <Glyph icon={Check} color="text" size="small" />}
            <Text variant="detail" color={active ? 'text' : 'textSoft'} style={{ flexShrink: 1 }}>
                {label}
            </Text>
        </Box>
    </Tappable>
)
