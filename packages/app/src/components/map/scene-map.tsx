import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { mapNameShadow, maxTextGrowth, sizes, theme } from '../../theme'
import { Button } from '../ui/button'
import { Box, Text } from '../ui/primitives'

import { type Frame, zoomBy } from './camera'
import { type Cluster, clusterMarkers } from './clusters'
import { DrawnMap } from './drawn-map'
import { GoogleMap } from './google-map'
import { MapButtons } from './map-buttons'
import type { MapFocus, MapScene } from './map-scene'
import { hasMapsKey } from './maps-key'
import { useCamera } from './use-camera'

// Our drawing has only towns to go by, so it stays further out unless a report's line is all there is to show.
const CLOSEST_FIT = { street: 13, route: 10, region: 8 }
const CLUSTER_ZOOM_STEP = 0.25
const OPENING_LEVELS = 1.5

interface SceneMapProps {
    scene: MapScene
    frame: Frame
    focus?: MapFocus
    selectedKey?: string
    /** Without it the map is a still picture. */
    onSelect?: (key: string) => void
}

export const SceneMap = ({ scene, frame, focus, selectedKey, onSelect }: SceneMapProps): ReactElement => {
    const { t } = useTranslation('map')
    const [googleFailed, setGoogleFailed] = useState(false)
    const usesGoogle = hasMapsKey() && !googleFailed
    const stillFit = scene.points.length > 0 ? CLOSEST_FIT.street : CLOSEST_FIT.region
    const drawnFit = onSelect === undefined ? stillFit : CLOSEST_FIT.route
    const { camera, move, showAll } = useCamera(scene, focus, frame, usesGoogle ? CLOSEST_FIT.street : drawnFit)
    const clusterZoom = Math.floor(camera.zoom / CLUSTER_ZOOM_STEP) * CLUSTER_ZOOM_STEP
    const clusters = clusterMarkers(scene.markers, clusterZoom, selectedKey)

    const onChoose = ({ lead, count, x, y }: Cluster): void => {
        onSelect?.(lead.key)
        // Google's map on iOS centres a tapped marker whatever it is told, so every map does.
        move(({ zoom }) => zoomBy({ x, y, zoom }, count > 1 ? OPENING_LEVELS : 0, frame))
    }
    const controls = onSelect === undefined ? undefined : { onMove: move, onChoose }
    const isTall = frame.height - frame.top - frame.bottom >= sizes.map.buttons
    const surface = { scene, clusters, camera, frame, controls }

    return (
        <Box flex={1} overflow="hidden" backgroundColor="mapAbroad" role="group" aria-label={t('map')}>
            {usesGoogle ? <GoogleMap {...surface} onFail={() => setGoogleFailed(true)} /> : <DrawnMap {...surface} />}
            <Box position="absolute" right={theme.spacing.m} bottom={frame.bottom + theme.spacing.xl}>
                {controls !== undefined && (
                    <MapButtons
                        onZoom={isTall ? (levels) => move((from) => zoomBy(from, levels, frame)) : undefined}
                        onShowAll={showAll}
                    />
                )}
            </Box>
            <Box position="absolute" right={theme.spacing.m} bottom={frame.bottom + theme.spacing.xs}>
                <Text variant="caption" maxFontSizeMultiplier={maxTextGrowth.bar} style={mapNameShadow}>
                    {t('credit')}
                </Text>
            </Box>
            {googleFailed && (
                <Box position="absolute" left={theme.spacing.m} top={frame.top + theme.spacing.s}>
                    <Button
                        look="outlined"
                        backgroundColor="page"
                        icon={RefreshCw}
                        label={t('failed')}
                        onPress={() => setGoogleFailed(false)}
                    />
                </Box>
            )}
        </Box>
    )
}
