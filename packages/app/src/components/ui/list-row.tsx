import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactElement, ReactNode } from 'react'

import { sizes } from '../../theme'

import { Glyph } from './glyph'
import { Box, Text } from './primitives'
import { Tappable, type TappableProps } from './tappable'

interface ListRowProps extends TappableProps {
    title: string
    /** The quiet second line. */
    detail?: string
    badge?: ReactNode
    /** In place of the chevron; null for nothing. */
    trailing?: ReactNode
}

/** A bare row above a hairline. Children are further lines under the title. */
export const ListRow = ({ title, detail, badge, trailing, children, ...props }: ListRowProps): ReactElement => (
    <Tappable
        flexDirection="row"
        alignItems="center"
        gap="m"
        paddingHorizontal="l"
        paddingVertical="m"
        borderBottomWidth={sizes.hairline}
        borderColor="hairline"
        pressedColor="recessed"
        {...props}
    >
        {badge}
        <Box flex={1}>
            <Text>{title}</Text>
            {detail !== undefined && detail !== '' && (
                <Text variant="detail" color="textQuiet">
                    {detail}
                </Text>
            )}
            {children}
        </Box>
        {trailing === undefined ? <Glyph icon={ChevronRight} color="textQuiet" /> : trailing}
    </Tappable>
)
