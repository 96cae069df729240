import type { Xy } from '@motorway-traffic/shared'
import { type ReactElement, type ReactNode, useRef } from 'react'
import { StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import type { SharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import { type Camera, type Frame, panBy, zoomBy } from './camera'
import { useWheel } from './use-wheel'

interface MapGesturesProps {
    /** Follows the fingers, without React. */
    live: SharedValue<Camera>
    frame: Frame
    onEnd: (camera: Camera) => void
    onTap: (at: Xy) => void
    children: ReactNode
}

export const MapGestures = ({ live, frame, onEnd, onTap, children }: MapGesturesProps): ReactElement => {
    const view = useRef<View>(null)
    useWheel(
        view,
        (levels, anchor) => live.set(zoomBy(live.get(), levels, frame, anchor)),
        () => onEnd(live.get())
    )

    // Marked, because the React Compiler moves callbacks to where Babel may not take them for worklets.
    const end = (): void => {
        'worklet'
        scheduleOnRN(onEnd, live.get())
    }
    const pan = Gesture.Pan()
        .averageTouches(true)
        .onChange(({ changeX, changeY }) => {
            'worklet'
            live.set(panBy(live.get(), { x: changeX, y: changeY }))
        })
        .onEnd(end)
    const pinch = Gesture.Pinch()
        .onChange(({ scaleChange, focalX, focalY }) => {
            'worklet'
            live.set(zoomBy(live.get(), Math.log2(scaleChange), frame, { x: focalX, y: focalY }))
        })
        .onEnd(end)
    const tap = Gesture.Tap().onStart(({ x, y }) => {
        'worklet'
        scheduleOnRN(onTap, { x, y })
    })
    return (
        <GestureDetector gesture={Gesture.Race(Gesture.Simultaneous(pan, pinch), tap)}>
            <View ref={view} collapsable={false} style={StyleSheet.absoluteFill}>
                {children}
            </View>
        </GestureDetector>
    )
}
