import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { ActivityIndicator } from 'react-native'

import { type Colour, sizes, theme } from '../../theme'

import { Glyph } from './glyph'
import { Text } from './primitives'
import { Tappable, type TappableProps } from './tappable'

const LOOKS = {
    main: { ink: 'white', box: { backgroundColor: 'action', pressedColor: 'actionPressed' } },
    outlined: { ink: 'text', box: { borderWidth: sizes.hairline, borderColor: 'outline' } },
    plain: { ink: 'routeLine', box: {} },
} satisfies Record<string, { ink: Colour; box: TappableProps }>

interface ButtonProps extends Omit<TappableProps, 'children'> {
    label: string
    /** A screen has one `main` button at most. */
    look?: keyof typeof LOOKS
    icon?: LucideIcon
    busy?: boolean
    maxFontSizeMultiplier?: number
}

export const Button = ({
    label,
    look = 'main',
    icon,
    busy = false,
    maxFontSizeMultiplier,
    ...props
}: ButtonProps): ReactElement => {
    const { ink, box } = LOOKS[look]
    return (
        <Tappable
            flexDirection="row"
            alignItems="center"
            justifyContent="center"
            gap="s"
            paddingHorizontal="l"
            paddingVertical="s"
            borderRadius="card"
            aria-busy={busy}
            disabled={busy}
            {...box}
            {...props}
        >
            {busy && <ActivityIndicator color={theme.colors[ink]} aria-hidden />}
            {!busy && icon !== undefined && <Glyph icon={icon} color={ink} />}
            <Text
                variant="strong"
                color={ink}
                textAlign="center"
                maxFontSizeMultiplier={maxFontSizeMultiplier}
                style={{ flexShrink: 1 }}
            >
                {label}
            </Text>
        </Tappable>
    )
}
