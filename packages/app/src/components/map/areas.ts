import type { LatLon, Xy } from '@motorway-traffic/shared'

import { sizes, theme } from '../../theme'

import { type Camera, type Frame, isInView, scaleAt, toScreen, toWorldLine } from './camera'

const { xs, s } = theme.spacing

/** On the screen, centred on x and y. */
export interface Area extends Xy {
    width: number
    height: number
}

export interface MapView {
    camera: Camera
    frame: Frame
    /** A still map has none. */
    buttons?: readonly Area[]
}

export const squareAt = ({ x, y }: Xy, side: number): Area => ({ x, y, width: side, height: side })

export const overlap = (first: Area, second: Area, gap = 0): boolean =>
    Math.abs(first.x - second.x) < (first.width + second.width) / 2 + gap &&
    Math.abs(first.y - second.y) < (first.height + second.height) / 2 + gap

/** Small squares a few points apart, on the part of a line that is in view. */
export const areasAlong = (positions: readonly LatLon[], { camera, frame }: MapView): Area[] => {
    const step = s / scaleAt(camera.zoom)
    const areas: Area[] = []
    let last: Xy | undefined
    for (const vertex of toWorldLine(positions)) {
        const steps =
            last === undefined ? 1 : Math.floor((Math.abs(vertex.x - last.x) + Math.abs(vertex.y - last.y)) / step)
        if (steps === 0) continue
        const [from, to] = [toScreen(last ?? vertex, camera, frame), toScreen(vertex, camera, frame)]
        last = vertex
        if (!isInView(to, frame, steps * s)) continue
        for (let share = 1; share > 0; share -= 1 / steps) {
            areas.push(squareAt({ x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share }, xs))
        }
    }
    return areas
}

export const BUTTONS_INSET = { right: theme.spacing.xs, bottom: theme.spacing.l }

export const buttonsArea = ({ width, height, bottom }: Frame, count: number): Area => ({
    x: width - BUTTONS_INSET.right - sizes.touch / 2,
    y: height - bottom - BUTTONS_INSET.bottom - (count * sizes.touch) / 2,
    width: sizes.touch,
    height: count * sizes.touch,
})

export const actionArea = ({ height, bottom }: Frame): Area =>
    squareAt(
        { x: theme.spacing.m + sizes.touch / 2, y: height - bottom - theme.spacing.xl - sizes.touch / 2 },
        sizes.touch
    )
