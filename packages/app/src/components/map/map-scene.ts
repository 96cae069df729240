import type { LatLon, ReportSection, Section } from '@motorway-traffic/shared'

export interface MapMarker {
    key: string
    section: Section
    position: LatLon
    label: string
    /** Nearby, but not on the way. */
    muted: boolean
}

export interface MapLine {
    /** `bypassed` is the usual route while a way round is shown. */
    kind: 'route' | 'bypassed' | ReportSection
    positions: readonly LatLon[]
}

export interface MapPoint extends LatLon {
    label: string
}

/** All that a map shows, whoever draws it. */
export interface MapScene {
    /** The map returns to the whole view when this changes. */
    id: string
    /** What the whole view takes in. */
    extent: readonly LatLon[]
    /** The last is drawn on top. */
    lines: readonly MapLine[]
    markers: readonly MapMarker[]
    /** Start, stops and destination. */
    points: readonly MapPoint[]
}
