import type { RouteItem } from '@motorway-traffic/shared'
import { useState } from 'react'

import { keyOf } from './list-rows'

interface ListState {
    nearbyOpen: boolean
    openProjects: readonly string[]
    selectedKey?: string
    /** What the map was asked to show. A new array each time, so that asking again moves it again. */
    focus?: readonly RouteItem[]
    /** Set when a marker was chosen, whose row the list then scrolls to. */
    reveal?: { key: string }
}

export interface ListActions {
    toggleNearby: () => void
    toggleProject: (key: string) => void
    showOnMap: (entries: readonly [RouteItem, ...RouteItem[]]) => void
    showInList: (key: string) => void
}

const UNTOUCHED: ListState = { nearbyOpen: false, openProjects: [] }

/** What is open and selected in the list and on the map. Another trip starts afresh. */
export const useListState = (tripId: string): [ListState, ListActions] => {
    const [held, setHeld] = useState({ tripId, state: UNTOUCHED })
    const change = (changed: (state: ListState) => Partial<ListState>): void =>
        setHeld((before) => {
            const state = before.tripId === tripId ? before.state : UNTOUCHED
            return { tripId, state: { ...state, ...changed(state) } }
        })
    const actions: ListActions = {
        toggleNearby: () => change(({ nearbyOpen }) => ({ nearbyOpen: !nearbyOpen })),
        toggleProject: (key) =>
            change(({ openProjects: open }) => ({
                openProjects: open.includes(key) ? open.filter((other) => other !== key) : [...open, key],
            })),
        showOnMap: (entries) => change(() => ({ selectedKey: keyOf(entries[0]), focus: [...entries] })),
        showInList: (key) => change(() => ({ selectedKey: key, reveal: { key } })),
    }
    return [held.tripId === tripId ? held.state : UNTOUCHED, actions]
}
