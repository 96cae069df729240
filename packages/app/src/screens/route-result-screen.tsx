import { type ReactElement, useState } from 'react'
import { useWindowDimensions } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { FromHereButton } from '../components/from-here/from-here-button'
import { ResultFooter } from '../components/route-result/result-footer'
import { ResultStage } from '../components/route-result/result-stage'
import { RouteBar } from '../components/route-result/route-bar'
import { TripSummary } from '../components/route-result/trip-summary'
import { useChangeTrip } from '../components/route-result/use-change-trip'
import { useRouteChanges } from '../components/saved-routes/use-route-changes'
import { Box } from '../components/ui/primitives'
import { useWays } from '../components/ways/use-ways'
import { useHandler } from '../hooks/use-handler'
import { useNow } from '../hooks/use-now'
import { useRouteCheck } from '../hooks/use-route-check'
import { waysOf } from '../lib/saved-ways'
import { pointsKey, wayBack } from '../lib/trip'
import type { StackScreen } from '../navigation/screen-params'
import { useSavedRoute } from '../stores/saved-routes'
import { sizes, theme } from '../theme'

export const RouteResultScreen = ({ navigation, route: { params } }: StackScreen<'RouteResult'>): ReactElement => {
    const { trip, savedRouteId } = params
    const nowMs = useNow()
    const insets = useSafeAreaInsets()
    const window = useWindowDimensions()
    const [stage, setStage] = useState({
        width: window.width,
        height: window.height - sizes.sheet.footer - insets.bottom,
    })

    const check = useRouteCheck(trip)
    const ways = useWays(trip, check)
    const { newIds, gone } = useRouteChanges(trip, savedRouteId, check.received)
    const change = useChangeTrip(navigation, trip)
    const edit = useHandler(() => navigation.navigate('RouteEditor', params))
    const savedRoute = useSavedRoute(savedRouteId)
    const reverse = useHandler(() => {
        const back = wayBack(trip)
        const kept = savedRoute && waysOf(savedRoute).find(({ points }) => pointsKey(points) === pointsKey(back.points))
        change({ ...back, through: kept?.through ?? back.through })
    })
    const barTop = insets.top + theme.spacing.m
    const shown = { trip, savedRouteId, check, onChange: change }

    return (
        <Box flex={1} backgroundColor="page">
            <Box position="absolute" zIndex={1} top={barTop} left={theme.spacing.m} right={theme.spacing.m}>
                <RouteBar check={check} onEdit={edit} onReverse={reverse} />
            </Box>
            <Box
                id="result-stage"
                flex={1}
                overflow="hidden"
                onLayout={({ nativeEvent: { layout } }) => setStage({ width: layout.width, height: layout.height })}
            >
                <ResultStage
                    {...stage}
                    trip={trip}
                    check={check}
                    onChange={change}
                    ways={ways}
                    newIds={newIds}
                    nowMs={nowMs}
                    top={barTop + sizes.touch}
                    summary={<TripSummary {...shown} ways={ways} gone={gone} nowMs={nowMs} onEdit={edit} />}
                    action={
                        check.received !== undefined && (
                            <FromHereButton
                                trip={trip}
                                answer={check.received}
                                onRest={(rest) => navigation.setParams({ trip: rest, savedRouteId: undefined })}
                            />
                        )
                    }
                />
            </Box>
            <ResultFooter
                {...shown}
                suggestion={ways.suggestion}
                onSaved={(id) => navigation.setParams({ savedRouteId: id })}
            />
        </Box>
    )
}
