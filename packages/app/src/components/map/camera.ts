import { type LatLon, memoByIdentity, toWorld, type Xy } from '@motorway-traffic/shared'

import { sizes } from '../../theme'

const WORLD_POINTS_AT_ZOOM_0 = 256
export const MIN_ZOOM = 3
export const MAX_ZOOM = 16

/** Looks at a place on the Mercator unit square. Zoom levels are Google's. */
export interface Camera extends Xy {
    zoom: number
}

/** The map's size, and how much of it is covered by what floats over it. */
export interface Frame {
    width: number
    height: number
    top: number
    bottom: number
}

export const toWorldLine = memoByIdentity((positions: readonly LatLon[]) => positions.map(toWorld))

// The worklets also run on the UI thread, during a gesture.

export const scaleAt = (zoom: number): number => {
    'worklet'
    return WORLD_POINTS_AT_ZOOM_0 * 2 ** zoom
}

const clamp = (value: number, least: number, most: number): number => {
    'worklet'
    return Math.min(Math.max(value, least), most)
}

export const centreOf = ({ width, height, top, bottom }: Frame): Xy => {
    'worklet'
    return { x: width / 2, y: (top + height - bottom) / 2 }
}

export const toScreen = (world: Xy, camera: Camera, frame: Frame): Xy => {
    'worklet'
    const centre = centreOf(frame)
    const scale = scaleAt(camera.zoom)
    return { x: centre.x + (world.x - camera.x) * scale, y: centre.y + (world.y - camera.y) * scale }
}

export const panBy = (camera: Camera, drag: Xy): Camera => {
    'worklet'
    const scale = scaleAt(camera.zoom)
    return { x: clamp(camera.x - drag.x / scale, 0, 1), y: clamp(camera.y - drag.y / scale, 0, 1), zoom: camera.zoom }
}

/** What lies under `anchor` on the screen stays there. */
export const zoomBy = (camera: Camera, levels: number, frame: Frame, anchor?: Xy): Camera => {
    'worklet'
    const zoom = clamp(camera.zoom + levels, MIN_ZOOM, MAX_ZOOM)
    const shrink = 1 - 2 ** (zoom - camera.zoom)
    const centre = centreOf(frame)
    const { x, y } = anchor ?? centre
    return panBy({ x: camera.x, y: camera.y, zoom }, { x: (x - centre.x) * shrink, y: (y - centre.y) * shrink })
}

export const fromScreen = ({ x, y }: Xy, camera: Camera, frame: Frame): Xy => ({
    x: camera.x + (x - centreOf(frame).x) / scaleAt(camera.zoom),
    y: camera.y + (y - centreOf(frame).y) / scaleAt(camera.zoom),
})

export const isSameCamera = (first: Camera | null, second: Camera): boolean =>
    first?.x === second.x && first.y === second.y && first.zoom === second.zoom

export const isInView = ({ x, y }: Xy, { width, height, top, bottom }: Frame, margin = 0): boolean =>
    x >= -margin && x <= width + margin && y >= top - margin && y <= height - bottom + margin

const rangeOf = (values: readonly number[]): { middle: number; span: number } => {
    const least = values.reduce((first, second) => Math.min(first, second), 1)
    const most = values.reduce((first, second) => Math.max(first, second), 0)
    return { middle: (least + most) / 2, span: Math.abs(most - least) }
}

/** Shows all positions in the uncovered part, clear of the buttons at the side and with room for names. */
export const fitCamera = (positions: readonly LatLon[], frame: Frame, closestZoom: number): Camera => {
    const world = toWorldLine(positions)
    const [across, down] = [rangeOf(world.map(({ x }) => x)), rangeOf(world.map(({ y }) => y))]
    const width = Math.max(frame.width - 2 * sizes.map.sideRoom, sizes.touch)
    const height = Math.max(frame.height - frame.top - frame.bottom - 2 * sizes.map.nameRoom, sizes.touch)
    const zoom = Math.log2(Math.min(width / across.span, height / down.span) / WORLD_POINTS_AT_ZOOM_0)
    return { x: across.middle, y: down.middle, zoom: clamp(zoom, MIN_ZOOM, closestZoom) }
}
