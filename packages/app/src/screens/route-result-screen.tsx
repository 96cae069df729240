import { type ReactElement, useState } from 'react'
import { useWindowDimensions } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { FromHereButton } from '../components/from-here/from-here-button'
import { ResultFooter } from '../components/route-result/result-footer'
import { ResultStage } from '../components/route-result/result-stage'
import { RouteBar } from '../components/route-result/route-bar'
import { TripSummary } from '../components/route-result/trip-summary'
import { useChangeTrip } from '../components/route-result/use-change-trip'
import { Box } from '../components/ui/primitives'
import { useWays } from '../components/ways/use-ways'
import { useNow } from '../hooks/use-now'
import { useRouteCheck } from '../hooks/use-route-check'
import { wayBack } from '../lib/trip'
import type { StackScreen } from '../navigation/screen-params'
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
    const change = useChangeTrip(navigation, trip)
    const edit = (): void => navigation.navigate('RouteEditor', params)
    const barTop = insets.top + theme.spacing.m
    const shown = { trip, check, onChange: change }

    return (
        <Box flex={1} backgroundColor="page">
            <Box position="absolute" zIndex={1} top={barTop} left={theme.spacing.m} right={theme.spacing.m}>
                <RouteBar check={check} onEdit={edit} onReverse={() => change(wayBack(trip))} />
            </Box>
            <Box
                id="result-stage"
                flex={1}
                overflow="hidden"
                onLayout={({ nativeEvent: { layout } }) => setStage({ width: layout.width, height: layout.height })}
            >
                <ResultStage
                    {...shown}
                    {...stage}
                    ways={ways}
                    newIds={undefined}
                    nowMs={nowMs}
                    top={barTop + sizes.touch}
                    summary={<TripSummary {...shown} ways={ways} nowMs={nowMs} onEdit={edit} />}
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
                savedRouteId={savedRouteId}
                suggestion={ways.suggestion}
                onSaved={(id) => navigation.setParams({ savedRouteId: id })}
            />
        </Box>
    )
}
