import { randomUUID } from 'expo-crypto'
import { create } from 'zustand'

import { createQueue } from '../lib/queue'
import { type SavedRoute, savedRouteSchema, suggestedName } from '../lib/saved-route'
import { keysUnder, readRecords, storedRecord } from '../lib/storage'

const ANY_FORMAT = 'route:'
const THIS_FORMAT = `${ANY_FORMAT}1:`

interface SavedRoutes {
    /** Newest first. */
    routes: SavedRoute[]
    readFailed: boolean
    /** Damaged, or in the format of a later release. They stay in the storage as they are. */
    unreadableCount: number
}

export const useSavedRoutes = create<SavedRoutes>(() => ({ routes: [], readFailed: false, unreadableCount: 0 }))

export const useSavedRoute = (id: string | undefined): SavedRoute | undefined =>
    useSavedRoutes(({ routes }) => routes.find((route) => route.id === id))

export const findSavedRoute = (id: string): SavedRoute | undefined =>
    useSavedRoutes.getState().routes.find((route) => route.id === id)

// A key for each route: no write touches another route, whether or not that one could be read.
const recordOf = (id: string): ReturnType<typeof storedRecord<SavedRoute>> =>
    storedRecord(`${THIS_FORMAT}${id}`, savedRouteSchema)

const inTurn = createQueue()

export const restoreRoutes = (): Promise<void> =>
    inTurn(async () => {
        const keys = await keysUnder(ANY_FORMAT)
        const known = keys.filter((key) => key.startsWith(THIS_FORMAT))
        const routes = await readRecords(known, savedRouteSchema)
        routes.sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt))
        useSavedRoutes.setState({ routes, readFailed: false, unreadableCount: keys.length - routes.length })
    }).catch(() => useSavedRoutes.setState({ readFailed: true }))

/** Resolves to the new route's id. Like every change, it shows in the list only once it is stored. */
export const saveRoute = (name: string, { points, through }: Pick<SavedRoute, 'points' | 'through'>): Promise<string> =>
    inTurn(async () => {
        const now = new Date().toISOString()
        const route = savedRouteSchema.parse({
            ...{ id: randomUUID(), name, points, through },
            ...{ createdAt: now, updatedAt: now, lastCheckedAt: null },
        })
        await recordOf(route.id).write(route)
        useSavedRoutes.setState(({ routes }) => ({ routes: [route, ...routes] }))
        return route.id
    })

const amendRoute = (id: string, change: Partial<SavedRoute>): Promise<void> =>
    inTurn(async () => {
        const amended = savedRouteSchema.parse({ ...findSavedRoute(id), ...change })
        await recordOf(id).write(amended)
        useSavedRoutes.setState(({ routes }) => ({ routes: routes.map((old) => (old.id === id ? amended : old)) }))
    })

export type RouteChange = Partial<Pick<SavedRoute, 'name' | 'points' | 'through' | 'throughBack' | 'usualTimes'>>

/** Through points belong to the old points, and so does a name that was only suggested. */
const whatFollowsPoints = (old: SavedRoute | undefined, { points }: RouteChange): RouteChange => {
    if (old === undefined || points === undefined) return {}
    const name = old.name === suggestedName(old.points) ? suggestedName(points) : old.name
    return { name, through: [], throughBack: [] }
}

export const updateRoute = (id: string, change: RouteChange): Promise<void> =>
    amendRoute(id, { ...whatFollowsPoints(findSavedRoute(id), change), ...change, updatedAt: new Date().toISOString() })

export const markRouteChecked = (id: string, lastCheckedAt: string): Promise<void> => amendRoute(id, { lastCheckedAt })

export const deleteRoute = (id: string): Promise<void> =>
    inTurn(async () => {
        await recordOf(id).remove()
        useSavedRoutes.setState(({ routes }) => ({ routes: routes.filter((route) => route.id !== id) }))
    })
