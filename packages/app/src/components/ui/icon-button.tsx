import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { ActivityIndicator } from 'react-native'

import { theme } from '../../theme'

import { Glyph } from './glyph'
import { Tappable, type TappableProps } from './tappable'

interface IconButtonProps extends Omit<TappableProps, 'children'> {
    icon: LucideIcon
    label: string
    /** Smaller and dimmer, for use inside a field. */
    quiet?: boolean
    busy?: boolean
}

export const IconButton = ({ icon, label, quiet = false, busy = false, ...props }: IconButtonProps): ReactElement => (
    <Tappable aria-label={label} aria-busy={busy} alignItems="center" justifyContent="center" {...props}>
        {busy ? (
            <ActivityIndicator color={theme.colors.text} aria-hidden />
        ) : (
            <Glyph icon={icon} color={quiet ? 'textQuiet' : 'text'} size={quiet ? 'regular' : 'large'} />
        )}
    </Tappable>
)
