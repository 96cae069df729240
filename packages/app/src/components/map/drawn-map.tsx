import type { ReactElement } from 'react'
import type { ViewStyle } from 'react-native'

import { mapNameShadow, sizes, theme } from '../../theme'
import { Box, Text } from '../ui/primitives'
import { Tappable } from '../ui/tappable'

import { isInView, toScreen, toWorld, toWorldLine, type Xy } from './camera'
import { DrawnLines } from './drawn-lines'
import { MapGestures } from './map-gestures'
import { MarkerFace, PointFace } from './marker-face'
import { type PlacedName, placeNames } from './place-names'
import { clusterLabel, type SurfaceProps } from './surface'

const centredOn = ({ x, y }: Xy, width: number, height = width): ViewStyle => ({
    position: 'absolute',
    left: 0,
    top: 0,
    width,
    transform: [{ translateX: x - width / 2 }, { translateY: y - height / 2 }],
})

const Name = ({ name }: { name: PlacedName }): ReactElement => (
    <>
        {name.dot !== undefined && (
            <Box
                height={theme.spacing.xs}
                borderRadius="round"
                backgroundColor="textQuiet"
                style={centredOn(name.dot, theme.spacing.xs)}
            />
        )}
        <Box style={centredOn(name, name.width, name.height)} aria-hidden>
            <Text
                variant={name.dot === undefined ? 'detailStrong' : 'caption'}
                textAlign={name.align}
                numberOfLines={1}
                allowFontScaling={false}
                selectable={false}
                style={mapNameShadow}
            >
                {name.label}
            </Text>
        </Box>
    </>
)

/** The map of the web build, and of a phone that cannot show Google's. */
export const DrawnMap = ({ scene, clusters, camera, frame, controls }: SurfaceProps): ReactElement => {
    const shown = clusters
        .map((cluster) => ({ cluster, ...toScreen(cluster, camera, frame) }))
        .filter((at) => isInView(at, frame))
    const route = toWorldLine(scene.extent)
    const names = placeNames(
        { points: scene.points, markers: shown, route, hasButtons: controls !== undefined },
        camera,
        frame
    )
    const picture = (
        <>
            <DrawnLines lines={scene.lines} camera={camera} frame={frame} />
            {scene.points.map((point, index) => (
                <Box key={index} style={centredOn(toScreen(toWorld(point), camera, frame), sizes.map.point)}>
                    <PointFace isLast={index === scene.points.length - 1} />
                </Box>
            ))}
            {names.map((name, index) => (
                <Name key={name.dot === undefined ? index : name.label} name={name} />
            ))}
            {shown.map(({ cluster, ...at }) => (
                <Box key={cluster.lead.key} style={centredOn(at, sizes.touch)}>
                    {controls === undefined ? (
                        <MarkerFace cluster={cluster} />
                    ) : (
                        <Tappable aria-label={clusterLabel(cluster)} onPress={() => controls.onChoose(cluster)}>
                            <MarkerFace cluster={cluster} />
                        </Tappable>
                    )}
                </Box>
            ))}
        </>
    )
    return controls === undefined ? (
        picture
    ) : (
        <MapGestures frame={frame} onMove={controls.onMove}>
            {picture}
        </MapGestures>
    )
}
