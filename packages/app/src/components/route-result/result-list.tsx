import type { FlashListRef } from '@shopify/flash-list'
import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react'

import { PlaceholderRows } from '../ui/placeholder-rows'
import { PullList } from '../ui/pull-list'

import { type ResultRow, showsItem } from './list-rows'
import { ResultRowView } from './result-row-view'
import type { ListActions } from './use-list-state'
import type { Trip } from './use-trip'

// About one row, half the default: rows are tall, and each one drawn ahead delays the first view.
const ROOM_AHEAD = 125

interface ResultListProps {
    trip: Trip
    header: ReactElement
    rows: readonly ResultRow[]
    selectedKey: string | undefined
    reveal: { key: string } | undefined
    nowMs: number
    actions: ListActions
}

export const ResultList = ({
    trip,
    header,
    rows,
    selectedKey,
    reveal,
    nowMs,
    actions,
}: ResultListProps): ReactElement => {
    const list = useRef<FlashListRef<ResultRow>>(null)
    const scrollTo = useEffectEvent((key: string) => {
        const index = rows.findIndex((row) => showsItem(row, key))
        if (index >= 0) void list.current?.scrollToIndex({ index })
    })
    useEffect(() => {
        if (reveal !== undefined) scrollTo(reveal.key)
    }, [reveal])
    useEffect(() => list.current?.scrollToOffset({ offset: 0 }), [trip.id])

    const { data, failure } = trip.check
    return (
        <PullList
            ref={list}
            testID="result-list"
            drawDistance={ROOM_AHEAD}
            data={rows}
            keyExtractor={({ key }) => key}
            getItemType={(row) => (row.type === 'item' ? row.entry.section : row.type)}
            renderItem={({ item: row }) => (
                <ResultRowView row={row} selected={showsItem(row, selectedKey)} nowMs={nowMs} actions={actions} />
            )}
            ListHeaderComponent={header}
            ListEmptyComponent={data === undefined && failure === undefined ? <PlaceholderRows /> : null}
            busy={trip.check.refreshing}
            refresh={trip.refresh}
        />
    )
}
