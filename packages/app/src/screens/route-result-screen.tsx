import type { RoutePoint } from '@motorway-traffic/shared'
import { type ReactElement, useState } from 'react'
import { useWindowDimensions } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { HandOffButton } from '../components/hand-off/hand-off-button'
import { ResultStage } from '../components/route-result/result-stage'
import { RouteBar } from '../components/route-result/route-bar'
import { TripSummary } from '../components/route-result/trip-summary'
import { useTrip } from '../components/route-result/use-trip'
import { SaveRouteButton } from '../components/saved-routes/save-route-button'
import { Box } from '../components/ui/primitives'
import { useNow } from '../hooks/use-now'
import type { StackScreen } from '../navigation/screen-params'
import { sizes, theme } from '../theme'

const reversed = (points: readonly RoutePoint[]): RoutePoint[] =>
    [...points].reverse().map((point, order) => ({ ...point, order }))

export const RouteResultScreen = ({ route: { params }, navigation }: StackScreen<'RouteResult'>): ReactElement => {
    const nowMs = useNow()
    const insets = useSafeAreaInsets()
    const window = useWindowDimensions()
    const [stage, setStage] = useState({
        width: window.width,
        height: window.height - sizes.sheet.footer - insets.bottom,
    })

    // The way back is not the saved route, and new points from the editor are never reversed.
    const [reversedPoints, setReversedPoints] = useState<RoutePoint[]>()
    const isReversed = reversedPoints === params.points
    const points = isReversed ? reversed(params.points) : params.points
    const savedRouteId = isReversed ? undefined : params.savedRouteId

    const trip = useTrip(points, savedRouteId, nowMs)
    const edit = (): void => navigation.navigate('RouteEditor', { points, savedRouteId })
    const barTop = insets.top + theme.spacing.m

    return (
        <Box flex={1} backgroundColor="page">
            <Box position="absolute" zIndex={1} top={barTop} left={theme.spacing.m} right={theme.spacing.m}>
                <RouteBar
                    points={points}
                    refreshing={trip.check.refreshing}
                    onEdit={edit}
                    onReverse={() => setReversedPoints(isReversed ? undefined : params.points)}
                    onRefresh={trip.refresh}
                />
            </Box>
            <Box
                id="result-stage"
                flex={1}
                overflow="hidden"
                onLayout={({ nativeEvent: { layout } }) => setStage({ width: layout.width, height: layout.height })}
            >
                <ResultStage
                    trip={trip}
                    nowMs={nowMs}
                    width={stage.width}
                    height={stage.height}
                    top={barTop + sizes.touch}
                    summary={<TripSummary trip={trip} nowMs={nowMs} onEdit={edit} />}
                />
            </Box>
            <Box
                flexDirection="row"
                gap="s"
                paddingHorizontal="l"
                paddingTop="s"
                borderTopWidth={sizes.hairline}
                borderColor="hairline"
                style={{ paddingBottom: insets.bottom + theme.spacing.s }}
            >
                <SaveRouteButton
                    points={points}
                    savedRouteId={savedRouteId}
                    onSaved={(id) => navigation.setParams({ points, savedRouteId: id })}
                />
                <Box flex={1}>
                    <HandOffButton points={trip.check.points} detour={trip.check.data?.detour} />
                </Box>
            </Box>
        </Box>
    )
}
