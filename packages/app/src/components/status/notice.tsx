import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement, ReactNode } from 'react'

import { type Colour, sizes } from '../../theme'
import { Glyph } from '../ui/glyph'
import { Box, Text } from '../ui/primitives'

interface NoticeProps {
    icon: LucideIcon
    title: string
    detail?: string
    action?: ReactNode
    color?: Colour
}

/** A strip above content that says how far to trust it. */
export const Notice = ({ icon, title, detail, action, color = 'works' }: NoticeProps): ReactElement => (
    <Box
        flexDirection="row"
        alignItems="center"
        gap="s"
        minHeight={sizes.touch}
        paddingLeft="m"
        paddingRight={action === undefined ? 'm' : 'none'}
        borderRadius="card"
        backgroundColor="recessed"
    >
        <Glyph icon={icon} color={color} />
        <Box flex={1} paddingVertical="s" role="status" accessible>
            <Text variant="detailStrong">{title}</Text>
            {detail !== undefined && <Text variant="detail">{detail}</Text>}
        </Box>
        {action}
    </Box>
)
