import { REPORTS_FRESH_MS, type RouteOption, routeOptionsAnswerSchema, type RoutePoint } from '@motorway-traffic/shared'
import { z } from 'zod'

import { pointsKey, throughKey, type Trip, vehicleKey } from '../lib/trip'

import { type CachedCall, cacheKey } from './cached-call'
import { callBackend } from './client'
import { requestFor } from './route-check'

const PATH = '/route-options'

const heldOptionsSchema = routeOptionsAnswerSchema.extend({
    keptKey: z.string().describe('The way that was shown when they were asked for.'),
})
export type HeldOptions = z.infer<typeof heldOptionsSchema>

/** On a newer map the backend may describe a kept way by other points. */
export const optionFor = ({ options, keptKey }: HeldOptions, { through }: Trip): RouteOption | undefined =>
    options.find((option) => throughKey(option.through) === throughKey(through)) ??
    options.find(({ isKept }) => isKept && keptKey === throughKey(through))

// About a hundred metres, so that a phone's wandering position asks nothing new.
const roughKey = (points: readonly RoutePoint[]): string =>
    points.map(({ lat, lon }) => `${lat.toFixed(3)},${lon.toFixed(3)}`).join(';')

/** Begins the key of all options between these points, wherever the user was. */
export const routeOptionsKeyPrefix = (points: readonly RoutePoint[]): string => cacheKey(PATH, pointsKey(points), '')

/** `located` are the trip's points as they were checked. */
export const locatedOptionsKey = ({ points, vehicle }: Trip, located: RoutePoint[]): string =>
    `${routeOptionsKeyPrefix(points)}${roughKey(located)}|${vehicleKey(vehicle)}|`

/** The same ways serve every departure that meets the same closures on the usual route. */
export const routeOptionsCall = (
    trip: Trip,
    located: RoutePoint[],
    closureIds: readonly string[]
): CachedCall<HeldOptions> => ({
    key: `${locatedOptionsKey(trip, located)}${closureIds.join()}`,
    schema: heldOptionsSchema,
    ask: async () => {
        const body = { ...requestFor({ ...trip, points: located }, trip.vehicle), departAt: trip.departAt }
        const answer = await callBackend({ path: PATH, schema: routeOptionsAnswerSchema, body })
        return { ...answer, keptKey: throughKey(trip.through) }
    },
    freshMs: REPORTS_FRESH_MS,
    isOutdated: (held) => optionFor(held, trip) === undefined,
})
