import { tileToWorld, toWorld, type Xy } from '@motorway-traffic/shared'

import { sizes, theme } from '../../theme'

import { type Area, areasAlong, type MapView, overlap, squareAt } from './areas'
import { isInView, toScreen } from './camera'
import type { MapLine, MapScene } from './map-scene'
import type { TileUse } from './tiles-in-view'

const LETTER_WIDTH_EM = 0.56
const WIDE_LETTERS = /[mwMW]/g
// From here on a town is an area, and its name stands on it.
const DOTS_UNTIL_ZOOM = 10
const { caption, detailStrong } = theme.textVariants
const { xs, s, m, xl } = theme.spacing
/** So many levels after it first shows, a town stands out. */
const CITY_AFTER_LEVELS = 2

export interface PlacedName extends Area {
    kind: 'point' | 'city' | 'town' | 'sign'
    text: string
    /** Towards its place, since the width is only an estimate. */
    align: 'left' | 'center' | 'right'
    /** Where a town lies, if its name stands beside it. */
    dot?: Xy
}

interface Surroundings extends Pick<MapScene, 'points' | 'lines'> {
    /** In the world. */
    markers: readonly Xy[]
    tiles: readonly TileUse[]
}

const nameAt = (kind: PlacedName['kind'], text: string, { x, y }: Xy): PlacedName => {
    const font = kind === 'point' ? detailStrong : caption
    const letters = text.length + (text.match(WIDE_LETTERS)?.length ?? 0) * 0.7
    const width = Math.min(letters * font.fontSize * LETTER_WIDTH_EM + s, sizes.map.nameWidth)
    return { kind, text, x, y, width, height: font.lineHeight, align: 'center' }
}

/** To the right, to the left, below and above. */
const movedAside = (name: PlacedName, gap: number): PlacedName[] => [
    { ...name, align: 'left', x: name.x + name.width / 2 + gap },
    { ...name, align: 'right', x: name.x - name.width / 2 - gap },
    { ...name, y: name.y + name.height / 2 + gap },
    { ...name, y: name.y - name.height / 2 - gap },
]

/** The most important first. A wider tile that stands in names only its own squares. */
const labelsInView = (tiles: readonly TileUse[], { camera, frame }: MapView): PlacedName[] =>
    tiles
        .flatMap(({ tile, squares }) =>
            (['towns', 'signs'] as const).flatMap((list) =>
                tile[list].flatMap(({ text, fromZoom, ...inTile }) => {
                    if (fromZoom > camera.zoom) return []
                    const world = tileToWorld(tile, inTile)
                    const at = toScreen(world, camera, frame)
                    const isOwn = squares.some(
                        ({ z, x, y }) => x === (world.x * 2 ** z) >> 0 && y === (world.y * 2 ** z) >> 0
                    )
                    const town = camera.zoom - fromZoom >= CITY_AFTER_LEVELS ? 'city' : 'town'
                    const kind = list === 'signs' ? 'sign' : town
                    return isOwn && isInView(at, frame) ? [{ ...nameAt(kind, text, at), fromZoom }] : []
                })
            )
        )
        .sort((first, second) => first.fromZoom - second.fromZoom)

/** Start and destination are always named; the stops, and then towns and signs, fill the room that is left. */
export const placeNames = ({ points, lines, markers, tiles }: Surroundings, view: MapView): PlacedName[] => {
    const { camera, frame, buttons } = view
    const dots = points.map((point) => nameAt('point', point.label, toScreen(toWorld(point), camera, frame)))
    const covers = [
        ...markers.map((marker) => squareAt(toScreen(marker, camera, frame), sizes.disc.large)),
        ...dots.map((dot) => squareAt(dot, sizes.map.point)),
        ...(buttons ?? []),
    ]
    const areasOf = (some: readonly MapLine[]): Area[] => some.flatMap(({ positions }) => areasAlong(positions, view))
    const isWay = ({ kind }: MapLine): boolean => kind === 'route' || kind === 'other'
    const stretches = areasOf(lines.filter((line) => !isWay(line)))
    const ways = areasOf(lines.filter(isWay))
    const aboveCredit = { ...frame, top: frame.top + s, bottom: frame.bottom + caption.lineHeight + s }

    const names: PlacedName[] = []
    const isReadable = (name: Area): boolean =>
        name.x > name.width / 2 &&
        name.x < frame.width - name.width / 2 &&
        isInView(name, aboveCredit) &&
        ![...covers, ...names].some((cover) => overlap(name, cover))
    const isOffLines = (name: PlacedName): boolean => {
        // A sign may stand on the way that it names, though not on a report.
        const namesAWay = name.kind === 'sign' && ways.some((part) => overlap(squareAt(name, xs), part))
        return ![stretches, namesAWay ? [] : ways].some((parts) => parts.some((part) => overlap(name, part)))
    }
    const isFree = (name: PlacedName): boolean =>
        isReadable(name) &&
        !names.some((other) => overlap(name, other, name.kind === 'sign' && other.kind === 'sign' ? xl : m)) &&
        isOffLines(name)

    const stops = dots.slice(1, -1)
    for (const dot of [...dots.filter((end) => !stops.includes(end)), ...stops]) {
        if (dot.text === '' || !isInView(dot, frame)) continue
        const isStop = stops.includes(dot)
        const [near = [], ...far] = [m, sizes.disc.regular, sizes.touch].map((gap) => movedAside(dot, gap))
        // Far from its dot, a stop's name would be taken for its neighbour's.
        const lastResort = isStop ? undefined : (far.flat().find(isReadable) ?? near[0])
        const name = near.find(isFree) ?? near.find(isReadable) ?? lastResort
        if (name !== undefined) names.push(name)
    }
    for (const label of labelsInView(tiles, view)) {
        const isRepeat = names.some((name) => name.text === label.text && overlap(name, label, sizes.map.nameWidth))
        const hasDot = label.kind !== 'sign' && camera.zoom < DOTS_UNTIL_ZOOM
        const isDotHidden = hasDot && covers.some((cover) => overlap(squareAt(label, xs), cover))
        const choices = hasDot
            ? movedAside({ ...label, dot: { x: label.x, y: label.y } }, xs + sizes.ring)
            : [label, ...(label.kind === 'sign' ? [] : [xs, xl].flatMap((gap) => movedAside(label, gap)))]
        const name = isRepeat || isDotHidden ? undefined : choices.find(isFree)
        if (name !== undefined) names.push(name)
    }
    return names
}
