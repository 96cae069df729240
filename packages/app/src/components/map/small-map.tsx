import { type FeedEntry, isReportEntry } from '@motorway-traffic/shared'
import { type ReactElement, useState } from 'react'

import { sizes } from '../../theme'
import { Box } from '../ui/primitives'

import type { MapScene } from './map-scene'
import { SceneMap } from './scene-map'

const sceneOf = (entry: FeedEntry): MapScene => {
    const { id, lat, lon } = entry.item
    const name = isReportEntry(entry) ? entry.item.title : entry.item.name
    const isDrawn = isReportEntry(entry) && entry.item.extentKind === 'line'
    return {
        id,
        extent: [{ lat, lon }, ...(isReportEntry(entry) ? entry.item.extentCoords : [])],
        lines: isDrawn ? [{ kind: entry.section, positions: entry.item.extentCoords }] : [],
        markers: [{ key: id, section: entry.section, position: { lat, lon }, describe: () => name, muted: false }],
        points: [],
    }
}

/** Where one report, rest area or charger lies. It stays still, so that the page around it scrolls. */
export const SmallMap = ({ entry }: { entry: FeedEntry }): ReactElement => {
    const [width, setWidth] = useState(0)
    const height = sizes.map.smallHeight
    return (
        <Box
            height={height}
            borderRadius="card"
            overflow="hidden"
            backgroundColor="map"
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
            {width > 0 && <SceneMap scene={sceneOf(entry)} frame={{ width, height, top: 0, bottom: 0 }} />}
        </Box>
    )
}
