import { OVERVIEW_TILE, toWorld, type Xy } from '@motorway-traffic/shared'
import { type ReactElement, useEffect, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { useSharedValue } from 'react-native-reanimated'

import { sizes } from '../../theme'
import { Box } from '../ui/primitives'
import { Tappable } from '../ui/tappable'

import { overlap, squareAt } from './areas'
import { type Camera, fromScreen, isInView, isSameCamera, toScreen } from './camera'
import { DrawnLines } from './drawn-lines'
import { DrawnNames } from './drawn-names'
import { MapGestures } from './map-gestures'
import { MarkerFace, PointFace, PositionFace } from './marker-face'
import { lineAt } from './near-lines'
import { type LiveView, Pinned } from './pinned'
import { placeNames } from './place-names'
import { clusterLabel, type SurfaceProps } from './surface'
import { levelFor, squaresInView, tilesFor } from './tiles-in-view'
import { useTiles } from './use-tiles'

/** How far the picture reaches beyond the view, for a drag to uncover. */
const MARGIN = 256

/** Roads, lines and names for one camera. A gesture only moves and scales it. */
const Picture = ({ scene, clusters, camera, frame, buttons, live }: SurfaceProps & LiveView): ReactElement => {
    const level = levelFor(camera, frame)
    const held = useTiles(level === OVERVIEW_TILE.z ? [] : squaresInView(level, camera, frame))
    const margin = buttons === undefined ? 0 : MARGIN
    const [width, height] = [frame.width + 2 * margin, frame.height - frame.top - frame.bottom + 2 * margin]
    const whole = { width, height, top: 0, bottom: 0 }
    const tiles = tilesFor(held, squaresInView(level, camera, whole))
    const names = placeNames({ ...scene, markers: clusters, tiles }, { camera, frame, buttons })
    // A style that is already animated would follow a new camera only a frame after the content does.
    const key = [camera.x, camera.y, camera.zoom].join()
    return (
        <Pinned key={key} live={live} frame={frame} at={camera} width={width} height={height} drawnAtZoom={camera.zoom}>
            <DrawnLines lines={scene.lines} tiles={tiles} camera={camera} frame={whole} />
            <DrawnNames names={names} offset={{ x: margin, y: margin - frame.top }} />
        </Pinned>
    )
}

/** The map of the web build, and of a phone that cannot show Google's. */
export const DrawnMap = (props: SurfaceProps): ReactElement => {
    const { scene, clusters, camera, frame, controls } = props
    const { t } = useTranslation('map')
    const live = useSharedValue(camera)
    const cameraOfUser = useRef<Camera>(null)
    const { x, y, zoom } = camera
    useEffect(() => {
        // The next gesture may have begun by now.
        if (isSameCamera(cameraOfUser.current, { x, y, zoom })) return
        cameraOfUser.current = null
        live.set({ x, y, zoom })
    }, [live, x, y, zoom])

    const view = { live, frame }
    const shown = clusters.filter((cluster) => isInView(toScreen(cluster, camera, frame), frame))
    const layers = (
        <>
            <Picture {...props} clusters={shown} live={live} />
            {scene.points.map((point, index) => (
                <Pinned key={index} {...view} at={toWorld(point)} width={sizes.map.point}>
                    <PointFace isLast={index === scene.points.length - 1} />
                </Pinned>
            ))}
            {scene.position !== undefined && (
                <Pinned {...view} at={toWorld(scene.position)} width={sizes.touch}>
                    <Box flex={1} alignItems="center" justifyContent="center" role="img" aria-label={t('position')}>
                        <PositionFace />
                    </Box>
                </Pinned>
            )}
            {shown.map((cluster) => (
                <Pinned key={cluster.lead.key} {...view} at={cluster} width={sizes.touch}>
                    {controls === undefined ? (
                        <MarkerFace cluster={cluster} />
                    ) : (
                        <Tappable aria-label={clusterLabel(cluster)} onPress={() => controls.onChoose(cluster)}>
                            <MarkerFace cluster={cluster} />
                        </Tappable>
                    )}
                </Pinned>
            ))}
        </>
    )
    if (controls === undefined) return layers

    const onEnd = (moved: Camera): void => {
        cameraOfUser.current = moved
        controls.onMove(moved)
    }
    const onTap = (at: Xy): void => {
        const isOnMarker = shown.some((cluster) =>
            overlap(squareAt(toScreen(cluster, camera, frame), sizes.touch), squareAt(at, 0))
        )
        if (!isOnMarker) lineAt(scene.lines, fromScreen(at, camera, frame), zoom)?.onPress?.()
    }
    return (
        <MapGestures {...view} onEnd={onEnd} onTap={onTap}>
            {layers}
        </MapGestures>
    )
}
