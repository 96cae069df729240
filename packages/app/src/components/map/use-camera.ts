import { useState } from 'react'

import { type Camera, fitCamera, type Frame } from './camera'
import type { MapFocus, MapScene } from './map-scene'

interface Steering {
    sceneId: string
    focusId: unknown
    /** Null for the whole view. */
    camera: Camera | null
}

interface SteerableCamera {
    camera: Camera
    move: (move: (camera: Camera) => Camera) => void
    showAll: () => void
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
    const cameraAfter = (steered: Steering | undefined): Camera =>
        steered?.sceneId === sceneId && steered.focusId === focusId ? (steered.camera ?? whole) : framed
    // Taken apart, so that the camera keeps its identity while it stands still.
    const { x, y, zoom } = cameraAfter(steering)
    return {
        camera: { x, y, zoom },
        move: (move) => setSteering((steered) => ({ sceneId, focusId, camera: move(cameraAfter(steered)) })),
        showAll: () => setSteering({ sceneId, focusId, camera: null }),
    }
}
