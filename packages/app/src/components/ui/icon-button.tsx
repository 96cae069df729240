import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'

import { Glyph } from './glyph'
import { Tappable, type TappableProps } from './tappable'

interface IconButtonProps extends Omit<TappableProps, 'children'> {
    icon: LucideIcon
    label: string
    /** Smaller and dimmer, for use inside a field. */
    quiet?: boolean
}

export const IconButton = ({ icon, label, quiet = false, ...props }: IconButtonProps): ReactElement => (
    <Tappable aria-label={label} alignItems="center" justifyContent="center" {...props}>
        {quiet ? <Glyph icon={icon} color="textQuiet" /> : <Glyph icon={icon} color="text" size="large" />}
    </Tappable>
)
