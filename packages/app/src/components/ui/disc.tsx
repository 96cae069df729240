import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'

import { type Colour, sizes } from '../../theme'

import { Glyph } from './glyph'
import { Box } from './primitives'

export interface DiscLook {
    icon: LucideIcon
    fill: Colour
    ink: Colour
}

interface DiscProps extends DiscLook {
    /** Drawn hollow, for what does not apply. */
    muted?: boolean
    size?: keyof typeof sizes.disc
}

export const Disc = ({ icon, fill, ink, muted = false, size = 'regular' }: DiscProps): ReactElement => (
    <Box
        width={sizes.disc[size]}
        height={sizes.disc[size]}
        alignItems="center"
        justifyContent="center"
        borderRadius="round"
        borderWidth={size === 'small' ? sizes.hairline : sizes.ring}
        borderColor={muted ? 'outline' : 'white'}
        backgroundColor={muted ? 'recessed' : fill}
    >
        <Glyph icon={icon} color={muted ? 'textSoft' : ink} size={size === 'large' ? 'regular' : 'small'} />
    </Box>
)
