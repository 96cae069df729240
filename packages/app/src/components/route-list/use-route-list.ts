import { type RouteCheckAnswer, type RouteItem, SECTIONS } from '@motorway-traffic/shared'
import { useEffect, useEffectEvent, useState } from 'react'

import { useSettings } from '../../stores/settings'

import { type Finding, findingsOf } from './findings'
import { type Fold, listContent, type ListContent } from './list-rows'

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

interface ListState {
    wayId: string
    openFolds: readonly Fold[]
    selectedKey?: string
    /** What the map was asked to show. A new array each time, so that asking again moves it again. */
    focus?: readonly RouteItem[]
    /** The row to scroll to. A new object each time, likewise. */
    reveal?: { key: string }
}

export interface RouteListModel extends ListContent, Required<RouteListSource>, ListState {
    /** All that is met, whatever the chips hide. */
    met: readonly Finding[]
    toggleFold: (fold: Fold) => void
    showOnMap: (finding: Finding) => void
    showInList: (key: string) => void
}

/** The rows of a route's list, and what the list, the strip and the map share. */
export const useRouteList = ({ wayId, answer, nowMs, newIds = NONE, nearby }: RouteListSource): RouteListModel => {
    const [state, setState] = useState<ListState>({ wayId, openFolds: NONE })
    if (state.wayId !== wayId) setState({ wayId, openFolds: NONE })
    const { openFolds } = state
    // Never deferred: FlashList changes its layouts while rendering, so an interrupted render can corrupt them.
    const sections = useSettings((settings) => settings.shownSections)

    const items = answer?.items ?? NONE
    const leftOut = answer?.leftOut ?? NOTHING_LEFT_OUT
    const isWhole = SECTIONS.every((section) => (answer?.leftOut[section] ?? 0) === 0)
    const found = findingsOf(items, nowMs)
    const content = listContent(found, { sections, openFolds, leftOut, beside: isWhole ? items : nearby.items })

    const needsMore = !isWhole && openFolds.includes('nearby') && nearby.items === undefined
    const load = useEffectEvent(nearby.load)
    useEffect(() => {
        if (needsMore) load()
    }, [needsMore])

    return {
        ...state,
        ...content,
        ...{ answer, nowMs, newIds, nearby, met: found.met },
        toggleFold: (fold) =>
            setState((before) =>
                before.openFolds.includes(fold)
                    ? { ...before, openFolds: before.openFolds.filter((other) => other !== fold), reveal: undefined }
                    : { ...before, openFolds: [...before.openFolds, fold], reveal: { key: fold } }
            ),
        showOnMap: ({ key, parts }) => setState((before) => ({ ...before, selectedKey: key, focus: [...parts] })),
        showInList: (key) => {
            const isQuiet = found.met.some((finding) => finding.key === key && finding.weight === 'quiet')
            setState((before) => ({
                ...before,
                openFolds: isQuiet ? [...before.openFolds, 'quiet'] : before.openFolds,
                selectedKey: key,
                reveal: { key },
            }))
        },
    }
}
