import { type ReactElement, type ReactNode, useRef } from 'react'
import { StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'

import { type Camera, type Frame, panBy, type Xy, zoomBy } from './camera'
import { useWheel } from './use-wheel'

interface MapGesturesProps {
    frame: Frame
    onMove: (move: (camera: Camera) => Camera) => void
    children: ReactNode
}

export const MapGestures = ({ frame, onMove, children }: MapGesturesProps): ReactElement => {
    const view = useRef<View>(null)
    const zoom = (levels: number, anchor: Xy): void => onMove((camera) => zoomBy(camera, levels, frame, anchor))
    useWheel(view, zoom)

    const pan = Gesture.Pan()
        .runOnJS(true)
        .averageTouches(true)
        .onChange(({ changeX, changeY }) => onMove((camera) => panBy(camera, { x: changeX, y: changeY })))
    const pinch = Gesture.Pinch()
        .runOnJS(true)
        .onChange(({ scaleChange, focalX, focalY }) => zoom(Math.log2(scaleChange), { x: focalX, y: focalY }))
    return (
        <GestureDetector gesture={Gesture.Simultaneous(pan, pinch)}>
            <View ref={view} collapsable={false} style={StyleSheet.absoluteFill}>
                {children}
            </View>
        </GestureDetector>
    )
}
