import { type RouteCheckAnswer, type RouteItem, SECTIONS } from '@motorway-traffic/shared'
import { useEffect, useEffectEvent, useMemo } from 'react'

import { useSettings } from '../../stores/settings'

import { type Finding, findingsOf } from './findings'
import { listContent, type ListContent } from './list-rows'
import { type ListActions, type ListState, useListState } from './use-list-state'

const NONE: never[] = []
const NOTHING_LEFT_OUT = {}

interface RouteListSource {
    /** What is open and selected starts afresh when this changes. */
    wayId: string
    answer: RouteCheckAnswer | undefined
    nowMs: number
    /** Items that were not there when the route was last opened. */
    newIds?: readonly string[]
    /** The same check with what is on the other side or not passed. `load` also tries again. */
    nearby: { items: readonly RouteItem[] | undefined; failure: string | undefined; load: () => void }
}

export interface RouteListModel extends ListContent, Required<RouteListSource>, ListState, ListActions {
    /** All that is met, whatever the chips hide. */
    met: readonly Finding[]
}

/** The rows of a route's list, and what the list, the strip and the map share. */
export const useRouteList = ({ wayId, answer, nowMs, newIds = NONE, nearby }: RouteListSource): RouteListModel => {
    const items = answer?.items ?? NONE
    // By hand: the compiler would work these out again with every chip, and each row would render again.
    const found = useMemo(() => findingsOf(items, nowMs), [items, nowMs])
    const [state, actions] = useListState(wayId, found.met)
    const { openFolds } = state
    // Never deferred: FlashList changes its layouts while rendering, so an interrupted render can corrupt them.
    const sections = useSettings((settings) => settings.shownSections)

    const leftOut = answer?.leftOut ?? NOTHING_LEFT_OUT
    const isWhole = SECTIONS.every((section) => (answer?.leftOut[section] ?? 0) === 0)
    const content = listContent(found, { sections, openFolds, leftOut, beside: isWhole ? items : nearby.items })

    const needsMore = !isWhole && openFolds.includes('nearby') && nearby.items === undefined
    const load = useEffectEvent(nearby.load)
    useEffect(() => {
        if (needsMore) load()
    }, [needsMore])

    return { ...state, ...actions, ...content, answer, nowMs, newIds, nearby, met: found.met }
}
