import { type LatLon, memoByIdentity, tileKey, toWorld, type Xy } from '@motorway-traffic/shared'
import type { ReactElement } from 'react'
import Svg, { G, Path, Rect } from 'react-native-svg'
import simplify from 'simplify-js'
import germany from 'world-countries/data/deu.geo.json'

import { sizes, theme } from '../../theme'

import { type Camera, type Frame, scaleAt, toScreen, toWorldLine } from './camera'
import { DrawnRoads } from './drawn-roads'
import type { MapLine } from './map-scene'
import { STROKES } from './surface'
import type { TileUse } from './tiles-in-view'

const TOLERANCE_POINTS = 0.4
// Any nearer, the outline would be seen to miss the coast and the border.
const OUTLINE_UNTIL_ZOOM = 10
// Paths start near the middle of the country, as phones draw with single precision.
const ORIGIN = toWorld({ lat: 51, lon: 10 })

const OUTLINE = germany.features
    .flatMap(({ geometry }) => geometry.coordinates.flat())
    .map((ring) => ring.map(([lon = 0, lat = 0]) => ({ lat, lon })))

const toPath = (line: readonly Xy[], level: number): string => {
    const scale = scaleAt(level)
    const scaled = line.map(({ x, y }) => ({ x: (x - ORIGIN.x) * scale, y: (y - ORIGIN.y) * scale }))
    return `M${simplify(scaled, TOLERANCE_POINTS)
        .map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`)
        .join('L')}`
}

const pathsOf = memoByIdentity<readonly LatLon[], Map<number, string>>(() => new Map())

// The route's own line outlasts every chip and tick of the clock.
const pathAt = (positions: readonly LatLon[], level: number): string => {
    const path = pathsOf(positions).get(level) ?? toPath(toWorldLine(positions), level)
    pathsOf(positions).set(level, path)
    return path
}

const Land = ({ level }: { level: number }): ReactElement => (
    <Path
        d={OUTLINE.map((ring) => `${pathAt(ring, level)}Z`).join('')}
        fill={theme.colors.map}
        stroke={theme.colors.mapMinorRoad}
        strokeWidth={sizes.hairline}
        strokeLinejoin="round"
    />
)

const Lines = ({ lines, level }: { lines: readonly MapLine[]; level: number }): ReactElement[] =>
    [...new Set(lines.map(({ kind }) => kind))].flatMap((kind) => {
        const path = lines
            .filter((line) => line.kind === kind)
            .map(({ positions }) => pathAt(positions, level))
            .join('')
        return STROKES[kind].map(({ color, width }) => (
            <Path
                key={`${kind}-${color}`}
                testID={`line-${kind}`}
                d={path}
                fill="none"
                stroke={theme.colors[color]}
                strokeWidth={width}
                strokeLinecap="round"
                strokeLinejoin="round"
            />
        ))
    })

interface DrawnLinesProps {
    lines: readonly MapLine[]
    tiles: readonly TileUse[]
    camera: Camera
    frame: Frame
}

/** The land, its roads and the scene's lines. Paths are built once for each half level of zoom. */
export const DrawnLines = ({ lines, tiles, camera, frame }: DrawnLinesProps): ReactElement => {
    const level = Math.round(camera.zoom * 2) / 2
    const { x, y } = toScreen(ORIGIN, camera, frame)
    const transform = `translate(${x} ${y}) scale(${2 ** (camera.zoom - level)})`
    return (
        <Svg width={frame.width} height={frame.height} aria-hidden>
            {camera.zoom < OUTLINE_UNTIL_ZOOM && (
                <>
                    <Rect width={frame.width} height={frame.height} fill={theme.colors.mapAbroad} />
                    <G transform={transform}>
                        <Land level={level} />
                    </G>
                </>
            )}
            {tiles.map((use) => (
                <DrawnRoads key={tileKey(use.tile)} {...use} camera={camera} frame={frame} />
            ))}
            <G transform={transform}>
                <Lines lines={lines} level={level} />
            </G>
        </Svg>
    )
}
