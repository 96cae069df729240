import { roadRankSchema, type RoadRank, tileKey, tileToWorld } from '@motorway-traffic/shared'
import { type ReactElement, useId } from 'react'
import { ClipPath, G, Path } from 'react-native-svg'

import { type Colour, sizes, theme } from '../../theme'

import { type Camera, type Frame, scaleAt, toScreen } from './camera'
import type { TileUse } from './tiles-in-view'

const COLOURS: Record<RoadRank, Colour> = {
    motorway: 'mapMotorway',
    trunk: 'mapRoad',
    primary: 'mapRoad',
    secondary: 'mapMinorRoad',
    tertiary: 'mapMinorRoad',
    street: 'mapMinorRoad',
}
const LEAST_FIRST = [...roadRankSchema.options].reverse()

/** Roads have their plain width at zoom 9, half of it at zoom 5 and twice it from zoom 13. */
const widthFactorAt = (zoom: number): number => 2 ** ((Math.min(zoom, 13) - 9) / 4)

interface DrawnRoadsProps extends TileUse {
    camera: Camera
    frame: Frame
}

export const DrawnRoads = ({ tile, squares, camera, frame }: DrawnRoadsProps): ReactElement => {
    const clipId = useId()
    const corner = toScreen(tileToWorld(tile, { x: 0, y: 0 }), camera, frame)
    const scale = scaleAt(camera.zoom - tile.z) / tile.size
    const outlines = squares.map((square) => {
        const { x, y } = toScreen(tileToWorld({ ...square, size: 1 }, { x: 0, y: 0 }), camera, frame)
        const side = scaleAt(camera.zoom - square.z)
        return `M${x} ${y}h${side}v${side}h${-side}z`
    })
    const isStandIn = squares.some(({ z }) => z !== tile.z)
    return (
        <>
            {isStandIn && (
                <ClipPath id={clipId}>
                    <Path d={outlines.join('')} />
                </ClipPath>
            )}
            <G clipPath={isStandIn ? `url(#${clipId})` : undefined}>
                <G transform={`translate(${corner.x} ${corner.y}) scale(${scale})`} testID={`tile-${tileKey(tile)}`}>
                    {LEAST_FIRST.filter((rank) => rank in tile.roads).map((rank) => (
                        <Path
                            key={rank}
                            d={tile.roads[rank]}
                            fill="none"
                            stroke={theme.colors[COLOURS[rank]]}
                            strokeWidth={(sizes.map.road[rank] * widthFactorAt(camera.zoom)) / scale}
                            strokeLinejoin="round"
                        />
                    ))}
                </G>
            </G>
        </>
    )
}
