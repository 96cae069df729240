import type { Xy } from '@motorway-traffic/shared'
import type { ReactElement, ReactNode } from 'react'
import { Platform, type ViewStyle } from 'react-native'
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated'

import { type Camera, type Frame, toScreen } from './camera'

// Otherwise a browser paints the map again for each frame.
const OWN_LAYER = Platform.select({ web: { willChange: 'transform' } }) as ViewStyle | undefined

export interface LiveView {
    live: SharedValue<Camera>
    frame: Frame
}

interface PinnedProps extends LiveView {
    /** In the world. */
    at: Xy
    width: number
    height?: number
    /** With it, the content grows and shrinks with the map. */
    drawnAtZoom?: number
    children: ReactNode
}

/** Keeps its middle on a place while the map moves, with no render. */
export const Pinned = (props: PinnedProps): ReactElement => {
    const { live, frame, width, height = width, drawnAtZoom, children } = props
    const { x, y } = props.at
    const following = useAnimatedStyle(() => {
        const camera = live.get()
        const middle = toScreen({ x, y }, camera, frame)
        const scale = 2 ** (camera.zoom - (drawnAtZoom ?? camera.zoom))
        return { transform: [{ translateX: middle.x }, { translateY: middle.y }, { scale }] }
    })
    const place: ViewStyle = { position: 'absolute', left: -width / 2, top: -height / 2, width, height }
    return <Animated.View style={[place, OWN_LAYER, following]}>{children}</Animated.View>
}
