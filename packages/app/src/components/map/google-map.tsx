import { type LatLon, memoByIdentity, SECOND_MS } from '@motorway-traffic/shared'
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react'
import { StyleSheet } from 'react-native'
import MapView, { type Camera as GoogleCamera, type LatLng, Polyline, PROVIDER_GOOGLE } from 'react-native-maps'

import { theme } from '../../theme'

import { type Camera, fromWorld, isInView, MAX_ZOOM, MIN_ZOOM, toScreen, toWorld } from './camera'
import { GoogleMarker } from './google-marker'
import { GOOGLE_STYLE } from './google-style'
import type { MapLine } from './map-scene'
import { MarkerFace, PointFace } from './marker-face'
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

    // The library reports no errors: a refused key or missing tiles only show as a map that never loads.
    const fail = useEffectEvent(props.onFail)
    useEffect(() => {
        const timer = loaded ? undefined : setTimeout(fail, TIME_LIMIT_MS)
        return () => clearTimeout(timer)
    }, [loaded])

    const { x, y, zoom } = camera
    useEffect(() => {
        const own = cameraOfUser.current
        const isThere = own?.x === x && own.y === y && own.zoom === zoom
        if (!ready || isThere) return
        cameraOfUser.current = null
        map.current?.animateCamera(toGoogleCamera({ x, y, zoom }))
    }, [ready, x, y, zoom, frame.top, frame.bottom])

    const followUser = ({ center, zoom: reached = zoom }: GoogleCamera): void => {
        const moved = { ...toWorld({ lat: center.latitude, lon: center.longitude }), zoom: reached }
        cameraOfUser.current = moved
        controls?.onMove(() => moved)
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
            onRegionChangeComplete={(_, { isGesture }) => {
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
                    onPress={() => controls?.onMove((from) => ({ ...from, ...toWorld(point) }))}
                >
                    <PointFace isLast={index === scene.points.length - 1} />
                </GoogleMarker>
            ))}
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
                        coordinate={toLatLng(cluster.lead.position)}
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
