import type { LatLon } from '@motorway-traffic/shared'
import { useState } from 'react'

import { type Camera, fitCamera, type Frame } from './camera'
import type { MapScene } from './map-scene'

interface Steering {
    sceneId: string
    focus: readonly LatLon[] | undefined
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
    focus: readonly LatLon[] | undefined,
    frame: Frame,
    closestZoom: number
): SteerableCamera => {
    const [steering, setSteering] = useState<Steering>()
    const sceneId = scene.id
    const whole = fitCamera(scene.extent, frame, closestZoom)
    const framed = focus === undefined ? whole : fitCamera(focus, frame, closestZoom)
    const cameraAfter = (steered: Steering | undefined): Camera =>
        steered?.sceneId === sceneId && steered.focus === focus ? (steered.camera ?? whole) : framed
    return {
        camera: cameraAfter(steering),
        move: (move) => setSteering((steered) => ({ sceneId, focus, camera: move(cameraAfter(steered)) })),
        showAll: () => setSteering({ sceneId, focus, camera: null }),
    }
}
