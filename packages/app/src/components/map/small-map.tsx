import { type FeedEntry, isReportEntry, shownSection } from '@motorway-traffic/shared'
import { type ReactElement, useState } from 'react'

import { sizes, theme } from '../../theme'
import { Box, Text } from '../ui/primitives'

import { bearingText } from './bearing-text'
import type { MapScene } from './map-scene'
import { SceneMap } from './scene-map'
import { useOverview } from './use-tiles'

const sceneOf = (entry: FeedEntry): MapScene => {
    const { id, lat, lon } = entry.item
    const name = isReportEntry(entry) ? entry.item.title : entry.item.name
    const extent = isReportEntry(entry) ? entry.item.extentCoords : []
    const section = shownSection(entry)
    const isDrawn = isReportEntry(entry) && entry.item.extentKind === 'line'
    return {
        id,
        extent: [{ lat, lon }, ...extent],
        lines: isDrawn ? [{ kind: section, positions: extent }] : [],
        markers: [{ key: id, section, position: { lat, lon }, describe: () => name, muted: false }],
        points: extent.length > 1 ? extent.slice(-1).map((end) => ({ ...end, label: '' })) : [],
    }
}

/** Where one report, rest area or charger lies. It stays still, so that the page around it scrolls. */
export const SmallMap = ({ entry }: { entry: FeedEntry }): ReactElement => {
    const [width, setWidth] = useState(0)
    const overview = useOverview()
    const height = sizes.map.smallHeight
    return (
        <Box gap="xs">
            <Box
                height={height}
                borderRadius="card"
                overflow="hidden"
                backgroundColor="map"
                onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
            >
                {width > 0 && <SceneMap scene={sceneOf(entry)} frame={{ width, height, top: 0, bottom: 0 }} />}
            </Box>
            <Text variant="detail" color="textQuiet" style={{ minHeight: theme.textVariants.detail.lineHeight }}>
                {overview && bearingText(entry.item, overview)}
            </Text>
        </Box>
    )
}
