import type { RouteItem } from '@motorway-traffic/shared'
import { useState } from 'react'

import { useHandler } from '../../hooks/use-handler'

import type { Finding } from './findings'
import type { Fold } from './list-rows'

export interface ListState {
    wayId: string
    openFolds: readonly Fold[]
    selectedKey?: string
    /** What the map was asked to show. A new array each time, so that asking again moves it again. */
    focus?: readonly RouteItem[]
    /** The row to scroll to. A new object each time, likewise. */
    reveal?: { key: string }
}

export interface ListActions {
    toggleFold: (fold: Fold) => void
    showOnMap: (finding: Finding) => void
    showInList: (key: string) => void
}

/** What is open and selected in the list and on the map. Another way starts afresh. */
export const useListState = (wayId: string, met: readonly Finding[]): [ListState, ListActions] => {
    const [state, setState] = useState<ListState>({ wayId, openFolds: [] })
    if (state.wayId !== wayId) setState({ wayId, openFolds: [] })
    const change = (changed: (openFolds: readonly Fold[]) => Partial<ListState>): void =>
        setState((before) => ({ ...before, ...changed(before.openFolds) }))

    const toggleFold = (fold: Fold): void =>
        change((open) =>
            open.includes(fold)
                ? { openFolds: open.filter((other) => other !== fold), reveal: undefined }
                : { openFolds: [...open, fold], reveal: { key: fold } }
        )
    const showOnMap = ({ key, parts }: Finding): void => change(() => ({ selectedKey: key, focus: [...parts] }))
    const showInList = useHandler((key: string) => {
        const isQuiet = met.some((finding) => finding.key === key && finding.weight === 'quiet')
        change((open) => ({ openFolds: isQuiet ? [...open, 'quiet'] : open, selectedKey: key, reveal: { key } }))
    })
    return [state, { toggleFold, showOnMap, showInList }]
}
