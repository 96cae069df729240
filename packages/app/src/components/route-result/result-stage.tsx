import { type ReactElement, type ReactNode, useDeferredValue, useState } from 'react'
import { StyleSheet } from 'react-native'

import type { RouteCheck } from '../../hooks/use-route-check'
import { isAtPhone } from '../../lib/my-location'
import { type Trip, wayKey } from '../../lib/trip'
import { sizes, theme } from '../../theme'
import { RouteList } from '../route-list/route-list'
import { useRouteList } from '../route-list/use-route-list'
import { Box } from '../ui/primitives'
import type { Ways } from '../ways/use-ways'

import { ResultSheet, type SheetStop } from './result-sheet'
import { RouteMap } from './route-map'
import type { ChangeTrip } from './use-change-trip'
import { useNearby } from './use-nearby'

// Room for the verdict, the figures, the strip, the chips and three rows on a phone of ordinary size.
const HALF_SHARE = 0.68

interface ResultStageProps {
    trip: Trip
    check: RouteCheck
    ways: Ways
    newIds: ReadonlySet<string>
    nowMs: number
    width: number
    height: number
    /** Where the bar that floats over the map ends. */
    top: number
    summary: ReactElement
    /** Floats over the map, just above the sheet. */
    action: ReactNode
    onChange: ChangeTrip
}

/** The map and the sheet over it, which show the same items and follow each other's selection. */
export const ResultStage = (props: ResultStageProps): ReactElement => {
    const { trip, check, ways, newIds, nowMs, width, height, top, summary, action, onChange } = props
    const { data: answer, failure, points } = check
    const [stop, setStop] = useState<SheetStop>('half')
    const wayId = wayKey(trip)
    const list = useRouteList({ wayId, answer, nowMs, newIds: [...newIds], nearby: useNearby(trip) })
    const { findings, focus, selectedKey, showInList } = list
    const showMap = (): void => setStop('half')
    const hasAction = Boolean(action)

    const half = Math.round(height * HALF_SHARE)
    const heights = {
        low: Math.min(sizes.sheet.low, half - 1),
        half,
        full: Math.max(height - top - theme.spacing.xxl, half + 1),
    }
    const bottom = stop === 'low' ? heights.low : half
    const otherWays = ways.all.flatMap((way) =>
        way === ways.shown || way.option === undefined
            ? []
            : { polyline: way.option.line, onPress: () => onChange({ through: way.through }) }
    )
    // The sheet holds the answer, so it is painted first. The map waits for the first outcome, and then stays.
    const [hasMap, setHasMap] = useState(false)
    if (!hasMap && (answer ?? failure) !== undefined) setHasMap(true)
    const map = useDeferredValue(
        hasMap && (
            <RouteMap
                tripId={wayId}
                points={points}
                route={answer?.route}
                otherWays={otherWays}
                avoided={ways.avoided.map(({ item }) => item)}
                position={check.usedSavedPosition ? undefined : points.find(isAtPhone)}
                findings={findings}
                hasAction={hasAction}
                frame={{ width, height, top, bottom }}
                focus={focus}
                selectedKey={selectedKey}
                onSelect={(key) => {
                    showMap()
                    showInList(key)
                }}
            />
        ),
        false
    )
    return (
        <>
            <Box backgroundColor="mapAbroad" style={StyleSheet.absoluteFill}>
                {map}
            </Box>
            <Box position="absolute" left={theme.spacing.m} bottom={bottom + theme.spacing.xl}>
                {action}
            </Box>
            <ResultSheet stageHeight={height} heights={heights} stop={stop} onStop={setStop}>
                <RouteList
                    list={list}
                    header={summary}
                    isLoading={answer === undefined && failure === undefined}
                    refreshing={check.refreshing}
                    refresh={check.refresh}
                    onShowOnMap={showMap}
                />
            </ResultSheet>
        </>
    )
}
