import { fromWorld, type LatLon, memoByIdentity, SECOND_MS, toWorld } from '@motorway-traffic/shared'
import { useIsFocused } from '@react-navigation/native'
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import MapView, { type Camera as GoogleCamera, type LatLng, Polyline, PROVIDER_GOOGLE } from 'react-native-maps'

import { useConnection } from '../../stores/connection'
import { theme } from '../../theme'

import { type Camera, isInView, isSameCamera, MAX_ZOOM, MIN_ZOOM, toScreen } from './camera'
import { GoogleMarker } from './google-marker'
import { GOOGLE_STYLE } from './google-style'
import type { MapLine } from './map-scene'
import { MarkerFace, PointFace, PositionFace } from './marker-face'
import { clusterLabel, STROKES, type SurfaceProps } from './surface'

const TIME_LIMIT_MS = 10 * SECOND_MS

const toLatLng = ({ lat, lon }: LatLon): LatLng => ({ latitude: lat, longitude: lon })

const toLatLngs = memoByIdentity((positions: readonly LatLon[]) => positions.map(toLatLng))

const toGoogleCamera = ({ zoom, ...centre }: Camera): GoogleCamera => ({
    center: toLatLng(fromWorld(centre)),
    zoom,
    heading: 0,
    pitch: 0,
})

const GoogleLines = ({ lines }: { lines: readonly MapLine[] }): ReactElement[] =>
    lines.flatMap(({ kind, positions, onPress }, index) =>
        STROKES[kind].map(({ color, width }, layer) => (
            <Polyline
                key={`${index}-${color}`}
                coordinates={toLatLngs(positions)}
                strokeColor={theme.colors[color]}
                strokeWidth={width}
                zIndex={2 * index + layer}
                tappable={onPress !== undefined}
                onPress={onPress}
            />
        ))
    )

export const GoogleMap = (props: SurfaceProps & { onFail: () => void }): ReactElement | null => {
    const { scene, clusters, camera, frame, controls } = props
    const map = useRef<MapView>(null)
    const cameraOfUser = useRef<Camera>(null)
    const [ready, setReady] = useState(false)
    const [loaded, setLoaded] = useState(false)
    const [moving, setMoving] = useState(false)
    const isOnTop = useIsFocused()
    const inBackground = useConnection((connection) => connection.inBackground)
    const { t } = useTranslation('map')

    // The library reports no errors: a refused key only shows as a map that never loads. A healthy one does not
    // finish loading either while it is covered or kept moving.
    const isDue = !loaded && !moving && isOnTop && !inBackground
    const fail = useEffectEvent(props.onFail)
    useEffect(() => {
        const timer = isDue ? setTimeout(fail, TIME_LIMIT_MS) : undefined
        return () => clearTimeout(timer)
    }, [isDue])

    const { x, y, zoom } = camera
    useEffect(() => {
        if (!ready || isSameCamera(cameraOfUser.current, { x, y, zoom })) return
        cameraOfUser.current = null
        map.current?.animateCamera(toGoogleCamera({ x, y, zoom }))
    }, [ready, x, y, zoom, frame.top, frame.bottom])

    const followUser = ({ center, zoom: reached = zoom }: GoogleCamera): void => {
        const moved = { ...toWorld({ lat: center.latitude, lon: center.longitude }), zoom: reached }
        cameraOfUser.current = moved
        controls?.onMove(moved)
    }

    return (
        <MapView
            ref={map}
            provider={PROVIDER_GOOGLE}
            style={StyleSheet.absoluteFill}
            customMapStyle={GOOGLE_STYLE}
            initialCamera={toGoogleCamera(camera)}
            // Padding keeps Google's logo above the sheet. Android has no map to pad until it is ready.
            mapPadding={ready ? { top: frame.top, bottom: frame.bottom, left: 0, right: 0 } : undefined}
            minZoomLevel={MIN_ZOOM}
            maxZoomLevel={MAX_ZOOM}
            scrollEnabled={controls !== undefined}
            zoomEnabled={controls !== undefined}
            pointerEvents={controls === undefined ? 'none' : 'auto'}
            rotateEnabled={false}
            pitchEnabled={false}
            toolbarEnabled={false}
            moveOnMarkerPress={false}
            onMapReady={() => setReady(true)}
            onMapLoaded={() => setLoaded(true)}
            onRegionChangeStart={(_, { isGesture }) => setMoving(isGesture === true)}
            onRegionChangeComplete={(_, { isGesture }) => {
                setMoving(false)
                // It is rejected only when the map has gone meanwhile.
                if (isGesture === true) map.current?.getCamera().then(followUser, () => undefined)
            }}
        >
            <GoogleLines lines={scene.lines} />
            {scene.points.map((point, index) => (
                <GoogleMarker
                    key={`${scene.id}-${index}`}
                    coordinate={toLatLng(point)}
                    title={point.label}
                    onPress={() => controls?.onMove({ ...toWorld(point), zoom })}
                >
                    <PointFace isLast={index === scene.points.length - 1} />
                </GoogleMarker>
            ))}
            {scene.position !== undefined && (
                <GoogleMarker coordinate={toLatLng(scene.position)} accessibilityLabel={t('position')}>
                    <PositionFace />
                </GoogleMarker>
            )}
            {clusters
                .filter((cluster) => isInView(toScreen(cluster, camera, frame), frame, frame.width))
                .map((cluster, index) => (
                    <GoogleMarker
                        key={[
                            cluster.lead.key,
                            cluster.lead.muted,
                            cluster.other?.key,
                            cluster.count,
                            cluster.selected,
                        ].join()}
                        coordinate={toLatLng(fromWorld(cluster))}
                        zIndex={index + 1}
                        accessibilityLabel={clusterLabel(cluster)}
                        onPress={() => controls?.onChoose(cluster)}
                    >
                        <MarkerFace cluster={cluster} />
                    </GoogleMarker>
                ))}
        </MapView>
    )
}
