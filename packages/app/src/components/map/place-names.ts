import { sizes, theme } from '../../theme'

import { type Camera, type Frame, isInView, scaleAt, toScreen, toWorld, type Xy } from './camera'
import type { MapPoint } from './map-scene'
import { TOWNS } from './towns'

const LETTER_WIDTH_EM = 0.6
const { caption, detailStrong } = theme.textVariants
const { xs, s, m } = theme.spacing

/** Centred on x and y. */
interface Area extends Xy {
    width: number
    height: number
}

export interface PlacedName extends Area {
    label: string
    /** Towards its place, since the width is only an estimate. */
    align: 'left' | 'center' | 'right'
    /** Where a town lies. The route's points have marks of their own. */
    dot?: Xy
}

interface Surroundings {
    points: readonly MapPoint[]
    /** On the screen. */
    markers: readonly Xy[]
    /** In the world. */
    route: readonly Xy[]
    hasButtons: boolean
}

const overlap = (first: Area, second: Area, gap = 0): boolean =>
    Math.abs(first.x - second.x) < (first.width + second.width) / 2 + gap &&
    Math.abs(first.y - second.y) < (first.height + second.height) / 2 + gap

/** The name to the right of, to the left of, below and above a place. */
const namesAround = (
    label: string,
    { x, y }: Xy,
    font: typeof caption | typeof detailStrong,
    gap: number
): PlacedName[] => {
    const width = Math.min(label.length * font.fontSize * LETTER_WIDTH_EM + s, sizes.map.nameWidth)
    const name = { label, x, y, width, height: font.lineHeight }
    return [
        { ...name, align: 'left', x: x + width / 2 + gap },
        { ...name, align: 'right', x: x - width / 2 - gap },
        { ...name, align: 'center', y: y + name.height / 2 + gap },
        { ...name, align: 'center', y: y - name.height / 2 - gap },
    ]
}

const routeAreas = (route: readonly Xy[], camera: Camera, frame: Frame): Area[] => {
    const step = s / scaleAt(camera.zoom)
    const samples: Xy[] = []
    for (const vertex of route) {
        const last = samples.at(-1)
        if (last === undefined || Math.abs(vertex.x - last.x) + Math.abs(vertex.y - last.y) > step) samples.push(vertex)
    }
    return samples
        .map((vertex) => ({ ...toScreen(vertex, camera, frame), width: xs, height: xs }))
        .filter((area) => isInView(area, frame))
}

/** Start and destination are always named; the stops, and then towns, fill the room that is left. */
export const placeNames = (around: Surroundings, camera: Camera, frame: Frame): PlacedName[] => {
    const { buttons } = sizes.map
    const buttonArea = {
        x: frame.width - m - sizes.touch / 2,
        y: frame.height - frame.bottom - buttons / 2,
        width: sizes.touch,
        height: buttons,
    }
    const covers = [
        ...around.markers.map((at) => ({ ...at, width: sizes.disc.large, height: sizes.disc.large })),
        ...(around.hasButtons ? [buttonArea] : []),
    ]
    const route = routeAreas(around.route, camera, frame)
    const aboveCredit = { ...frame, top: frame.top + s, bottom: frame.bottom + caption.lineHeight + s }
    const names: PlacedName[] = []
    const isReadable = (name: Area): boolean =>
        name.x > name.width / 2 &&
        name.x < frame.width - name.width / 2 &&
        isInView(name, aboveCredit) &&
        ![...covers, ...names].some((cover) => overlap(name, cover))
    const isFree = (name: Area): boolean =>
        isReadable(name) &&
        !names.some((other) => overlap(name, other, m)) &&
        !route.some((part) => overlap(name, part))

    const stops = around.points.slice(1, -1)
    for (const point of [...around.points.filter((end) => !stops.includes(end)), ...stops]) {
        const at = toScreen(toWorld(point), camera, frame)
        if (!isInView(at, frame)) continue
        const isStop = stops.includes(point)
        // Far from its dot, a stop's name would be taken for its neighbour's.
        const gaps = isStop ? [m, sizes.disc.small] : [m, sizes.disc.regular, sizes.touch]
        const choices = gaps.flatMap((gap) => namesAround(point.label, at, detailStrong, gap))
        const name = choices.find(isFree) ?? choices.find(isReadable) ?? (isStop ? undefined : choices[0])
        if (name !== undefined) names.push(name)
    }
    for (const town of TOWNS) {
        const dot = toScreen(toWorld(town), camera, frame)
        if (!isInView(dot, aboveCredit) || around.points.some(({ label }) => label.startsWith(town.label))) continue
        const name = namesAround(town.label, dot, caption, s).slice(0, 2).find(isFree)
        if (name !== undefined) names.push({ ...name, dot })
    }
    return names
}
