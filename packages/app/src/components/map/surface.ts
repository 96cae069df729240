import { t } from 'i18next'

import { type Colour, sizes } from '../../theme'

import type { Camera, Frame } from './camera'
import type { Cluster } from './clusters'
import type { MapLine, MapScene } from './map-scene'

/** What Google's map and our own drawing both take. */
export interface SurfaceProps {
    scene: MapScene
    /** The most important last. */
    clusters: readonly Cluster[]
    camera: Camera
    frame: Frame
    /** Without it the map is a still picture. */
    controls?: {
        onMove: (move: (camera: Camera) => Camera) => void
        onChoose: (cluster: Cluster) => void
    }
}

interface Stroke {
    color: Colour
    width: number
}

const { line, stretch } = sizes.map
const edged = (color: Colour, width: number, edge: Colour): Stroke[] => [
    { color: edge, width: width + 2 * sizes.hairline },
    { color, width },
]

export const STROKES: Record<MapLine['kind'], Stroke[]> = {
    other: [{ color: 'outline', width: line }],
    route: edged('routeLine', line, 'ink'),
    roadworks: [{ color: 'works', width: stretch }],
    warnings: [{ color: 'warning', width: stretch }],
    closures: edged('closed', stretch, 'white'),
}

export const clusterLabel = ({ lead, count }: Cluster): string =>
    count === 1 ? lead.describe() : t('map:cluster', { label: lead.describe(), more: count - 1 })
