import { t } from 'i18next'

import { type Colour, sizes } from '../../theme'

import type { MapView } from './areas'
import type { Camera } from './camera'
import type { Cluster } from './clusters'
import type { MapLine, MapScene } from './map-scene'

/** What Google's map and our own drawing both take. */
export interface SurfaceProps extends MapView {
    scene: MapScene
    /** The most important last. */
    clusters: readonly Cluster[]
    /** Without it the map is a still picture. */
    controls?: {
        onMove: (camera: Camera) => void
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
    parking: [],
    charging: [],
    other: edged('mapOtherWay', line - sizes.hairline, 'mapAbroad'),
    route: edged('routeLine', line, 'ink'),
    moving: [{ color: 'works', width: line / 2 }],
    roadworks: [{ color: 'works', width: stretch }],
    warnings: [{ color: 'warning', width: stretch }],
    closures: edged('closed', stretch, 'white'),
}

export const clusterLabel = ({ lead, count }: Cluster): string =>
    count === 1 ? lead.describe() : t('map:cluster', { label: lead.describe(), more: count - 1 })
