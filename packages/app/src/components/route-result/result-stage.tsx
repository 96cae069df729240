import { type ReactElement, useDeferredValue, useState } from 'react'
import { StyleSheet } from 'react-native'

import { useSettings } from '../../stores/settings'
import { sizes, theme } from '../../theme'
import { Box } from '../ui/primitives'

import { listRows, shownItems } from './list-rows'
import { ResultList } from './result-list'
import { ResultSheet, type SheetStop } from './result-sheet'
import { RouteMap } from './route-map'
import { type ListActions, useListState } from './use-list-state'
import type { Trip } from './use-trip'

const HALF_SHARE = 0.6
const NO_ITEMS: never[] = []

interface ResultStageProps {
    trip: Trip
    nowMs: number
    width: number
    height: number
    /** Where the bar that floats over the map ends. */
    top: number
    summary: ReactElement
}

/** The map and the sheet over it, which show the same items and follow each other's selection. */
export const ResultStage = ({ trip, nowMs, width, height, top, summary }: ResultStageProps): ReactElement => {
    const [stop, setStop] = useState<SheetStop>('half')
    const [{ nearbyOpen, openProjects, selectedKey, focus, reveal }, listActions] = useListState(trip.id)
    // Never deferred: FlashList changes its layouts while rendering, so an interrupted render can corrupt them.
    const sections = useSettings((settings) => settings.shownSections)
    const items = trip.check.data?.items ?? NO_ITEMS

    const actions: ListActions = {
        ...listActions,
        showOnMap: (entries) => {
            setStop('half')
            listActions.showOnMap(entries)
        },
    }
    const showInList = (key: string): void => {
        setStop('half')
        listActions.showInList(key)
    }

    const half = Math.round(height * HALF_SHARE)
    const heights = {
        low: Math.min(sizes.sheet.low, half - 1),
        half,
        full: Math.max(height - top - theme.spacing.xxl, half + 1),
    }
    const bottom = stop === 'low' ? heights.low : half
    // The sheet holds the answer, so it is painted first. The map waits for the first outcome, and then stays.
    const [hasMap, setHasMap] = useState(false)
    if (!hasMap && (trip.check.data ?? trip.check.failure) !== undefined) setHasMap(true)
    const map = useDeferredValue(
        hasMap && (
            <RouteMap
                tripId={trip.id}
                points={trip.check.points}
                route={trip.check.data?.route}
                items={shownItems(items, sections, nearbyOpen)}
                frame={{ width, height, top, bottom }}
                focus={focus}
                selectedKey={selectedKey}
                onSelect={showInList}
            />
        ),
        false
    )
    return (
        <>
            <Box backgroundColor="mapAbroad" style={StyleSheet.absoluteFill}>
                {map}
            </Box>
            <ResultSheet stageHeight={height} heights={heights} stop={stop} onStop={setStop}>
                <ResultList
                    trip={trip}
                    header={summary}
                    rows={listRows(items, { sections, nearbyOpen, openProjects })}
                    selectedKey={selectedKey}
                    reveal={reveal}
                    nowMs={nowMs}
                    actions={actions}
                />
            </ResultSheet>
        </>
    )
}
