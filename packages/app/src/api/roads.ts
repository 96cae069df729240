import {
    type ChargingAnswer,
    chargingAnswerSchema,
    isLiveCountStale,
    type ParkingAnswer,
    parkingAnswerSchema,
    REPORTS_FRESH_MS,
    type ReportsAnswer,
    reportsAnswerSchema,
    type RoadsAnswer,
    roadsAnswerSchema,
    SECTION_OF_KIND,
    SERVICES_FRESH_MS,
} from '@motorway-traffic/shared'
import type { z } from 'zod'

import { type CachedCall, cacheKey, keepLastGood } from './cached-call'
import { callBackend } from './client'

const listing = <Result extends RoadsAnswer | ReportsAnswer | ParkingAnswer | ChargingAnswer>(
    path: string,
    schema: z.ZodType<Result>,
    roadId?: string
): Pick<CachedCall<Result>, 'key' | 'schema' | 'ask'> => ({
    key: cacheKey(path, roadId ?? ''),
    schema,
    ask: () => callBackend({ path, schema, query: roadId === undefined ? undefined : { roadId } }),
})

/** A site with no count may have one by now, unless it takes no trucks. */
const countsAreDue = ({ items, now }: ParkingAnswer, nowMs: number): boolean =>
    items.some((area) => area.truckSpaces !== 0 && isLiveCountStale(area.liveUpdatedAt ?? now, nowMs))

export const roadsCall = (): CachedCall<RoadsAnswer> => ({
    ...listing('/roads', roadsAnswerSchema),
    freshMs: SERVICES_FRESH_MS,
})

export const reportsCall = (roadId: string): CachedCall<ReportsAnswer> => ({
    ...listing('/reports', reportsAnswerSchema, roadId),
    freshMs: REPORTS_FRESH_MS,
    merge: (next, previous) => keepLastGood(next, previous, ({ id, kind }) => ({ id, section: SECTION_OF_KIND[kind] })),
})

export const parkingCall = (roadId: string): CachedCall<ParkingAnswer> => ({
    ...listing('/parking', parkingAnswerSchema, roadId),
    freshMs: SERVICES_FRESH_MS,
    isOutdated: countsAreDue,
    merge: (next, previous) => keepLastGood(next, previous, ({ id }) => ({ id, section: 'parking' })),
})

export const chargingCall = (roadId: string): CachedCall<ChargingAnswer> => ({
    ...listing('/charging', chargingAnswerSchema, roadId),
    freshMs: SERVICES_FRESH_MS,
    merge: (next, previous) => keepLastGood(next, previous, ({ id }) => ({ id, section: 'charging' })),
})
