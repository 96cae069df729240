import type { Section } from '@motorway-traffic/shared'

import { sizes } from '../../theme'

import { scaleAt, toWorld, type Xy } from './camera'
import type { MapMarker } from './map-scene'

const WORST_FIRST: readonly Section[] = ['closures', 'warnings', 'roadworks', 'parking', 'charging']

export interface Cluster extends Xy {
    /** The marker that stands for all of them. */
    lead: MapMarker
    count: number
    /** The worst one of another kind, if the count is not all of the lead's. */
    other?: MapMarker
    selected: boolean
}

/** No two clusters are closer than a thumb. The selected marker leads its own, and otherwise the worst does. */
export const clusterMarkers = (markers: readonly MapMarker[], zoom: number, selectedKey?: string): Cluster[] => {
    const rankOf = ({ key, section, muted }: MapMarker): number =>
        key === selectedKey ? -1 : WORST_FIRST.indexOf(section) + (muted ? WORST_FIRST.length : 0)
    const reach = sizes.touch / scaleAt(zoom)
    const clusters: Cluster[] = []
    for (const marker of [...markers].sort((first, second) => rankOf(first) - rankOf(second))) {
        const { x, y } = toWorld(marker.position)
        const host = clusters.find((cluster) => Math.hypot(cluster.x - x, cluster.y - y) < reach)
        if (host === undefined) {
            clusters.push({ x, y, lead: marker, count: 1, selected: marker.key === selectedKey })
        } else {
            host.count += 1
            if (marker.section !== host.lead.section || marker.muted !== host.lead.muted) host.other ??= marker
        }
    }
    return clusters.reverse()
}
