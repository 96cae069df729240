import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'

import { type Colour, sizes, theme } from '../../theme'

import { Box } from './primitives'

interface GlyphProps {
    icon: LucideIcon
    color?: Colour
    size?: keyof typeof sizes.glyph
}

/** Decoration only: the text beside it, or its control's label, carries the meaning. */
export const Glyph = ({ icon: Icon, color = 'textSoft', size = 'regular' }: GlyphProps): ReactElement => (
    <Box aria-hidden>
        <Icon color={theme.colors[color]} size={sizes.glyph[size]} />
    </Box>
)
