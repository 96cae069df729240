import { type ReactElement, useState } from 'react'
import { useWindowDimensions } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { HandOffButton } from '../components/hand-off/hand-off-button'
import { ResultStage } from '../components/route-result/result-stage'
import { RouteBar } from '../components/route-result/route-bar'
import { TripSummary } from '../components/route-result/trip-summary'
import { useChangeTrip } from '../components/route-result/use-change-trip'
import { SaveRouteButton } from '../components/saved-routes/save-route-button'
import { Box } from '../components/ui/primitives'
import { useNow } from '../hooks/use-now'
import { useRouteCheck } from '../hooks/use-route-check'
import { wayBack, wayKey } from '../lib/trip'
import type { StackScreen } from '../navigation/screen-params'
import { sizes, theme } from '../theme'

export const RouteResultScreen = (screen: StackScreen<'RouteResult'>): ReactElement => {
    const { navigation } = screen
    const { trip, savedRouteId } = screen.route.params
    const nowMs = useNow()
    const insets = useSafeAreaInsets()
    const window = useWindowDimensions()
    const [stage, setStage] = useState({
        width: window.width,
        height: window.height - sizes.sheet.footer - insets.bottom,
    })

    const change = useChangeTrip(screen)
    const check = useRouteCheck(trip)
    const { points } = trip
    const edit = (): void => navigation.navigate('RouteEditor', { trip, savedRouteId })
    const barTop = insets.top + theme.spacing.m

    return (
        <Box flex={1} backgroundColor="page">
            <Box position="absolute" zIndex={1} top={barTop} left={theme.spacing.m} right={theme.spacing.m}>
                <RouteBar
                    points={points}
                    refreshing={check.refreshing}
                    onEdit={edit}
                    onReverse={() => change(wayBack(trip))}
                    onRefresh={check.refresh}
                />
            </Box>
            <Box
                id="result-stage"
                flex={1}
                overflow="hidden"
                onLayout={({ nativeEvent: { layout } }) => setStage({ width: layout.width, height: layout.height })}
            >
                <ResultStage
                    trip={{ id: wayKey(trip), check, refresh: check.refresh }}
                    nowMs={nowMs}
                    width={stage.width}
                    height={stage.height}
                    top={barTop + sizes.touch}
                    summary={<TripSummary trip={trip} check={check} onChange={change} nowMs={nowMs} onEdit={edit} />}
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
                    onSaved={(id) => navigation.setParams({ savedRouteId: id })}
                />
                <Box flex={1}>
                    <HandOffButton way={trip} />
                </Box>
            </Box>
        </Box>
    )
}
