import type { LatLon, Section } from '@motorway-traffic/shared'

export interface MapMarker {
    key: string
    section: Section
    position: LatLon
    /** Its name for screen readers, worded only for the few markers that are drawn. */
    describe: () => string
    /** It costs this trip nothing. */
    muted: boolean
}

export interface MapLine {
    /** `other` is a way that is not the one shown, and `moving` a stretch with works somewhere along it. */
    kind: 'route' | 'other' | 'moving' | Section
    positions: readonly LatLon[]
    onPress?: () => void
}

export interface MapPoint extends LatLon {
    label: string
}

/** A part of the scene to move to. */
export interface MapFocus {
    /** The map moves when this changes, and not when the positions are worked out again. */
    id: unknown
    positions: readonly LatLon[]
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
    /** Where the phone is. */
    position?: LatLon
}
