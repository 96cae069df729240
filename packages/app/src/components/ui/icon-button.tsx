import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'

import { floatingShadow } from '../../theme'

import { Glyph } from './glyph'
import { Tappable, type TappableProps } from './tappable'

const FLOATING: TappableProps = { backgroundColor: 'page', borderRadius: 'card', style: floatingShadow }

interface IconButtonProps extends Omit<TappableProps, 'children'> {
    icon: LucideIcon
    label: string
    /** On a card of its own, for use over the map. */
    floating?: boolean
    /** Smaller and dimmer, for use inside a field. */
    quiet?: boolean
}

export const IconButton = ({
    icon,
    label,
    floating = false,
    quiet = false,
    ...props
}: IconButtonProps): ReactElement => (
    <Tappable aria-label={label} alignItems="center" justifyContent="center" {...(floating ? FLOATING : {})} {...props}>
        {quiet ? <Glyph icon={icon} color="textQuiet" /> : <Glyph icon={icon} color="text" size="large" />}
    </Tappable>
)
