import type { ReactElement } from 'react'

import { FindingRow } from '../route-list/finding-row'
import { asideFinding } from '../route-list/findings'

import type { ResultRow } from './list-rows'
import type { ListActions } from './use-list-state'
import { useOpenDetail } from './use-open-detail'

interface ResultRowViewProps {
    row: ResultRow
    selected: boolean
    nowMs: number
    actions: ListActions
}

export const ResultRowView = ({ row, selected, nowMs, actions }: ResultRowViewProps): ReactElement | null => {
    const openDetail = useOpenDetail()
    if (row.type !== 'item' && row.type !== 'project') return null
    return (
        <FindingRow
            finding={asideFinding(row.type === 'item' ? row.entry : row.parts[0])}
            {...{ selected, nowMs, isNew: false }}
            onOpen={openDetail}
            onShowOnMap={({ parts }) => actions.showOnMap(parts)}
        />
    )
}
