import type { FlashListRef } from '@shopify/flash-list'
import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react'
import { useTranslation } from 'react-i18next'

import { useHandler } from '../../hooks/use-handler'
import { sizes } from '../../theme'
import { PlaceholderRows } from '../ui/placeholder-rows'
import { Box, Text } from '../ui/primitives'
import { PullList } from '../ui/pull-list'
import { RetryCard } from '../ui/retry-card'

import { FindingRow } from './finding-row'
import { type Finding, isNew } from './findings'
import { FoldRow } from './fold-row'
import type { ListRow } from './list-rows'
import { RouteStrip } from './route-strip'
import { SectionChips } from './section-chips'
import { useOpenDetail } from './use-open-detail'
import type { RouteListModel } from './use-route-list'

// A cell, because FlashList fills the whole view with rows below a header of its own, most of them out of sight.
type Cell = ListRow | { type: 'header'; key: 'header'; content: ReactElement }

interface RouteListProps {
    list: RouteListModel
    /** Stands above the strip and the chips. */
    header: ReactElement
    isLoading: boolean
    refreshing: boolean
    refresh: () => void
    /** A row was asked for on the map, which must then be in view. */
    onShowOnMap: () => void
}

export const RouteList = ({
    list,
    header,
    isLoading,
    refreshing,
    refresh,
    onShowOnMap,
}: RouteListProps): ReactElement => {
    const { t } = useTranslation('routeList')
    const { wayId, answer, rows, findings, met, selectedKey, reveal, nowMs, newIds } = list
    const { failure, load } = list.nearby
    const { toggleFold, showOnMap, showInList } = list
    const openDetail = useOpenDetail(answer)

    const content = (
        <>
            {header}
            {answer !== undefined && (
                <>
                    <RouteStrip findings={findings} route={answer.route} onChoose={showInList} />
                    <SectionChips answer={answer} met={met} />
                </>
            )}
            {isLoading && <PlaceholderRows />}
        </>
    )
    const cells: Cell[] = [{ type: 'header', key: 'header', content }, ...rows]
    const scroller = useRef<FlashListRef<Cell>>(null)
    const scrollTo = useEffectEvent((key: string) => {
        const index = cells.findIndex((row) => row.key === key)
        if (index >= 0) void scroller.current?.scrollToIndex({ index })
    })
    // Again once what is nearby has come, since only then is the list long enough.
    const isPending = rows.some(({ type }) => type === 'pending')
    useEffect(() => {
        if (reveal !== undefined) scrollTo(reveal.key)
    }, [reveal, isPending])
    useEffect(() => scroller.current?.scrollToOffset({ offset: 0 }), [wayId])

    const focusOn = useHandler((finding: Finding) => {
        onShowOnMap()
        showOnMap(finding)
    })
    const renderRow = ({ item: row }: { item: Cell }): ReactElement => {
        switch (row.type) {
            case 'header':
                return row.content
            case 'finding':
                return (
                    <FindingRow
                        finding={row.finding}
                        selected={row.key === selectedKey}
                        isNew={isNew(row.finding, newIds)}
                        nowMs={nowMs}
                        onOpen={openDetail}
                        onShowOnMap={focusOn}
                    />
                )
            case 'fold':
                return <FoldRow row={row} newIds={newIds} nowMs={nowMs} onToggle={toggleFold} />
            case 'filtered':
                return (
                    <Text variant="detail" color="textQuiet" paddingHorizontal="l" paddingVertical="m">
                        {t('filteredOut', { count: row.count })}
                    </Text>
                )
            case 'pending':
                return failure === undefined ? (
                    <PlaceholderRows />
                ) : (
                    <Box paddingHorizontal="l" paddingBottom="m">
                        <RetryCard message={failure} onRetry={load} />
                    </Box>
                )
        }
    }

    return (
        <PullList
            ref={scroller}
            testID="result-list"
            drawDistance={sizes.rowsAhead}
            data={cells}
            keyExtractor={({ key }) => key}
            getItemType={({ type }) => type}
            renderItem={renderRow}
            busy={refreshing}
            refresh={refresh}
        />
    )
}
