import { useState } from 'react'

import { type Camera, fitCamera, type Frame, isSameCamera } from './camera'
import type { MapFocus, MapScene } from './map-scene'

interface Steering {
    sceneId: string
    focusId: unknown
    /** Null for the whole view. */
    camera: Camera | null
}

interface SteerableCamera {
    camera: Camera
    move: (camera: Camera) => void
    /** Undefined while the whole scene is shown. */
    showAll: (() => void) | undefined
}

/** Frames the focus, or else the scene, until the user steers; a new focus or scene takes over again. */
export const useCamera = (
    scene: MapScene,
    focus: MapFocus | undefined,
    frame: Frame,
    closestZoom: number
): SteerableCamera => {
    const [steering, setSteering] = useState<Steering>()
    const [sceneId, focusId] = [scene.id, focus?.id]
    const whole = fitCamera(scene.extent, frame, closestZoom)
    const framed = focus === undefined ? whole : fitCamera(focus.positions, frame, closestZoom)
    const isSteered = steering?.sceneId === sceneId && steering.focusId === focusId
    // Taken apart, so that the camera keeps its identity while it stands still.
    const { x, y, zoom } = isSteered ? (steering.camera ?? whole) : framed
    const steer = (camera: Camera | null): void => setSteering({ sceneId, focusId, camera })
    return {
        camera: { x, y, zoom },
        move: steer,
        showAll: isSameCamera(whole, { x, y, zoom }) ? undefined : () => steer(null),
    }
}
