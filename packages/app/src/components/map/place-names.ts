import { sum } from '@motorway-traffic/shared'

import { sizes, theme } from '../../theme'

import { type Camera, type Frame, isInView, toScreen, toWorld, type Xy } from './camera'
import type { MapPoint } from './map-scene'
import { TOWNS } from './towns'

const LETTER_WIDTH_EM = 0.62
const { caption, detailStrong } = theme.textVariants

interface Area extends Xy {
    width: number
    height: number
}

/** Centred on x and y. */
export interface PlacedName extends Area {
    label: string
    isTown: boolean
}

const overlap = (first: Area, second: Area, gap: number): boolean =>
    Math.abs(first.x - second.x) < (first.width + second.width) / 2 + gap &&
    Math.abs(first.y - second.y) < (first.height + second.height) / 2 + gap

const sizeOf = (label: string, font: { fontSize: number; lineHeight: number }): Omit<Area, keyof Xy> => ({
    width: Math.min(label.length * font.fontSize * LETTER_WIDTH_EM + theme.spacing.s, sizes.map.nameWidth),
    height: font.lineHeight,
})

/** The route's points are named on the side away from the route; towns fill the room that is left. */
export const placeNames = (
    points: readonly MapPoint[],
    markers: readonly Xy[],
    camera: Camera,
    frame: Frame
): PlacedName[] => {
    const locate = (point: MapPoint): Xy & { label: string } => ({
        ...toScreen(toWorld(point), camera, frame),
        label: point.label,
    })
    const located = points.map(locate)
    const middleY = sum(located.map(({ y }) => y)) / located.length
    const names = located
        .filter((point) => isInView(point, frame))
        .map(({ x, y, label }): PlacedName => {
            const size = sizeOf(label, detailStrong)
            const inside = Math.min(Math.max(x, size.width / 2), frame.width - size.width / 2)
            return { label, isTown: false, ...size, x: inside, y: y + (y < middleY ? -1 : 1) * size.height }
        })

    const discs = [...markers, ...located].map((at) => ({ ...at, width: sizes.disc.large, height: sizes.disc.regular }))
    for (const town of TOWNS.map(locate)) {
        const name = { ...town, ...sizeOf(town.label, caption), isTown: true }
        const isFree =
            isInView(name, frame, -name.height / 2) &&
            !names.some((other) => other.label === name.label || overlap(name, other, theme.spacing.m)) &&
            !discs.some((disc) => overlap(name, disc, 0))
        if (isFree) names.push(name)
    }
    return names
}
