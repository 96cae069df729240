import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'

import { type Colour, sizes, theme } from '../../theme'

// Not from a style sheet: on the web, Lucide's own classes would replace that one's.
const RIGID = { flexShrink: 0 }

interface GlyphProps {
    icon: LucideIcon
    color?: Colour
    size?: keyof typeof sizes.glyph
}

/** Decoration only: the text beside it, or its control's label, carries the meaning. */
export const Glyph = ({ icon: Icon, color = 'textSoft', size = 'regular' }: GlyphProps): ReactElement => (
    <Icon aria-hidden color={theme.colors[color]} size={sizes.glyph[size]} style={RIGID} />
)
