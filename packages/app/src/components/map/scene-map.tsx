import { toWorld } from '@motorway-traffic/shared'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform, type ViewStyle } from 'react-native'

import { useConnection } from '../../stores/connection'
import { mapNameShadow, maxTextGrowth, sizes, theme } from '../../theme'
import { Button } from '../ui/button'
import { Box, Text } from '../ui/primitives'

import { actionArea, BUTTONS_INSET, buttonsArea } from './areas'
import { type Frame, zoomBy } from './camera'
import { type Cluster, clusterMarkers } from './clusters'
import { DrawnMap } from './drawn-map'
import { GoogleMap } from './google-map'
import { MapButtons } from './map-buttons'
import type { MapFocus, MapScene } from './map-scene'
import { hasMapsKey } from './maps-key'
import { zoomAlong } from './near-lines'
import { useCamera } from './use-camera'

// A place with no line is shown from further out, among its towns.
const CLOSEST_FIT = { line: 13, place: 11 }
const OPENING_LEVELS = 1.5
// A browser scrolls what is only hidden, to show something in focus, and the map would stay askew.
const CUT_OFF = (Platform.OS === 'web' ? 'clip' : 'hidden') as ViewStyle['overflow']

interface SceneMapProps {
    scene: MapScene
    frame: Frame
    hasAction?: boolean
    focus?: MapFocus
    selectedKey?: string
    /** Without it the map is a still picture. */
    onSelect?: (key: string) => void
}

export const SceneMap = ({ scene, frame, hasAction, focus, selectedKey, onSelect }: SceneMapProps): ReactElement => {
    const { t } = useTranslation('map')
    const [googleFailed, setGoogleFailed] = useState(false)
    const offline = useConnection((connection) => connection.offline)
    // On iOS, Google's map says that it has loaded even when its tiles failed.
    const usesGoogle = hasMapsKey() && !googleFailed && !offline
    const closestFit = scene.lines.length > 0 ? CLOSEST_FIT.line : CLOSEST_FIT.place
    const { camera, move, showAll } = useCamera(scene, focus, frame, closestFit)

    const hasZoom = frame.height - frame.top - frame.bottom >= BUTTONS_INSET.bottom + 3 * sizes.touch
    const ownButtons = buttonsArea(frame, (hasZoom ? 2 : 0) + (showAll === undefined ? 0 : 1))
    const buttons = onSelect && (hasAction === true ? [ownButtons, actionArea(frame)] : [ownButtons])
    const view = { camera, frame, buttons }
    const onChoose = ({ lead, count }: Cluster): void => {
        onSelect?.(lead.key)
        // Google's map on iOS centres a tapped marker whatever it is told, so every map does.
        move(zoomBy({ ...toWorld(lead.position), zoom: camera.zoom }, count > 1 ? OPENING_LEVELS : 0, frame))
    }
    const controls = onSelect && { onMove: move, onChoose }
    const surface = { ...view, scene, clusters: clusterMarkers(scene, view, selectedKey), controls }

    return (
        <Box flex={1} overflow={CUT_OFF} backgroundColor="map" role="group" aria-label={t('map')}>
            {usesGoogle ? <GoogleMap {...surface} onFail={() => setGoogleFailed(true)} /> : <DrawnMap {...surface} />}
            {controls !== undefined && (
                <Box position="absolute" right={BUTTONS_INSET.right} bottom={frame.bottom + BUTTONS_INSET.bottom}>
                    <MapButtons
                        onZoom={hasZoom ? (levels) => move(zoomAlong(scene.extent, camera, levels, frame)) : undefined}
                        onShowAll={showAll}
                    />
                </Box>
            )}
            <Box position="absolute" right={theme.spacing.m} bottom={frame.bottom + sizes.ring} pointerEvents="none">
                <Text variant="caption" maxFontSizeMultiplier={maxTextGrowth.bar} style={mapNameShadow}>
                    {t('credit')}
                </Text>
            </Box>
            {googleFailed && !offline && (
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
