import { type LatLon, memoByIdentity } from '@motorway-traffic/shared'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import Svg, { G, Path } from 'react-native-svg'
import simplify from 'simplify-js'
import germany from 'world-countries/data/deu.geo.json'

import { sizes, theme } from '../../theme'

import { type Camera, type Frame, scaleAt, toScreen, toWorld, toWorldLine, type Xy } from './camera'
import type { MapLine } from './map-scene'
import { STROKES } from './surface'

const TOLERANCE_POINTS = 0.4
// Paths start near the middle of the country, as phones draw with single precision.
const ORIGIN = toWorld({ lat: 51, lon: 10 })

const OUTLINE = germany.features
    .flatMap(({ geometry }) => geometry.coordinates.flat())
    .map((ring) => ring.map(([lon = 0, lat = 0]) => toWorld({ lat, lon })))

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
        d={OUTLINE.map((ring) => `${toPath(ring, level)}Z`).join('')}
        fill={theme.colors.map}
        stroke={theme.colors.mapRoad}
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
    camera: Camera
    frame: Frame
}

/** Paths are built once for each half level of zoom; a gesture only moves and scales them. */
export const DrawnLines = ({ lines, camera, frame }: DrawnLinesProps): ReactElement => {
    const level = Math.round(camera.zoom * 2) / 2
    const { x, y } = toScreen(ORIGIN, camera, frame)
    return (
        <Svg width={frame.width} height={frame.height} style={StyleSheet.absoluteFill} aria-hidden>
            <G transform={`translate(${x} ${y}) scale(${2 ** (camera.zoom - level)})`}>
                <Land level={level} />
                <Lines lines={lines} level={level} />
            </G>
        </Svg>
    )
}
