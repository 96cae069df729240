import type { BoxProps } from '@shopify/restyle'
import { type ReactElement, type ReactNode, useState } from 'react'
import { Pressable, type PressableProps, type ViewProps } from 'react-native'

import { type Colour, PRESSED_OPACITY, sizes, type Theme } from '../../theme'

import { noteTap } from './tap-shield'
import { withBoxStyle } from './theme-props'

const BUTTON = { role: 'button', minHeight: sizes.touch, minWidth: sizes.touch }

type PlainPressableProps = Omit<PressableProps, 'style' | 'children'> & {
    style?: ViewProps['style']
    children?: ReactNode
}

export type TappableProps = BoxProps<Theme> & PlainPressableProps & { pressedColor?: Colour }

/** Every control is built on this: large enough for a thumb, and it shows that it was pressed. */
export const Tappable = ({ pressedColor, onPress, ...props }: TappableProps): ReactElement => {
    const [pressed, setPressed] = useState(false)
    const pressedLook = pressedColor === undefined ? { opacity: PRESSED_OPACITY } : { backgroundColor: pressedColor }
    return (
        <Pressable
            {...withBoxStyle({ ...BUTTON, ...props, ...(pressed ? pressedLook : {}) })}
            onPress={(event) => {
                noteTap()
                onPress?.(event)
            }}
            onPressIn={() => setPressed(true)}
            onPressOut={() => setPressed(false)}
        />
    )
}
