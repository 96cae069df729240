import {
    type Answer,
    type JudgedTrip,
    judgeTrip,
    positionKey,
    type RouteOptionsRequest,
    SECTIONS,
    type TripContext,
    withDefaults,
} from '@motorway-traffic/shared'

import { answerStamp } from '../../common/answer-stamp.ts'
import type { Caller } from '../../common/caller.ts'
import { type Clock, toInstant } from '../../common/clock.ts'
import { digestOf } from '../../common/digest.ts'
import { nameByTown } from '../../sources/map/places/name-by-town.ts'
import type { PlaceIndex } from '../../sources/map/places/place-index.ts'
import type { LegQuery } from '../../sources/map/routing/find-leg.ts'
import type { FoundLeg } from '../../sources/map/routing/route-reader.ts'
import type { Router } from '../../sources/map/routing/router.ts'
import { COLD_START_WAIT_MS, type Feed } from '../../sources/operator/feed.ts'

import { createEntryIndex } from './matching/entry-index.ts'
import { createRoutePlanner, type PlannedRoute, type RoutePlanner } from './route-planner.ts'
import { createTownFinder } from './town-finder.ts'
import { legsToDrive, noWayFailure, pointsToDrive, wantedDeparture } from './trip-request.ts'

export interface RouteCheckParts {
    router: Router
    feed: Feed
    places: PlaceIndex
    clock: Clock
}

/** One way to make the trip, judged at the trip's departure. */
export interface JudgedWay extends JudgedTrip, Pick<TripContext, 'sections'> {
    legs: readonly LegQuery[]
    route: PlannedRoute
    uncoveredRoads: string[]
    stamp: Answer & { departAt: string }
}

/** Finds and judges ways for one request. */
export interface TripChecker extends Pick<RoutePlanner, 'findLeg'> {
    routeKey: string
    /** As asked for, with the through points. */
    legs: readonly LegQuery[]
    /** Null when there is no way. */
    judge: (legs: readonly LegQuery[]) => Promise<JudgedWay | null>
    /** Does the work of judging a way of this one leg ahead of time. */
    prepare: (leg: FoundLeg) => Promise<void>
    /** Says why there is no way. */
    refuse: () => Promise<never>
}

export const createTripOpener = ({
    router,
    feed,
    places,
    clock,
}: RouteCheckParts): ((request: RouteOptionsRequest, caller: Caller) => TripChecker) => {
    const index = createEntryIndex(nameByTown(places))
    feed.watch(index.apply)
    const plannerFor = createRoutePlanner(router, index, createTownFinder(places))

    return (request, caller) => {
        const points = pointsToDrive(request)
        const wantedMs = wantedDeparture(request, clock())
        const vehicle = request.vehicle ?? null
        const topSpeedKmh = vehicle === null ? undefined : withDefaults(vehicle).topSpeedKmh
        // One deadline for all ways, so that a cold start still answers in time.
        const deadlineMs = performance.now() + COLD_START_WAIT_MS

        const { findLeg, plan } = plannerFor(caller)

        const judge: TripChecker['judge'] = async (legs) => {
            const found = (await Promise.all(legs.map(findLeg))).flatMap(([best]) => best ?? [])
            if (found.length < legs.length) return null
            const route = await plan(found, topSpeedKmh)
            const { roads } = route.line
            const sections = await feed.load(roads, SECTIONS, Math.max(0, deadlineMs - performance.now()))
            caller.signal.throwIfAborted()
            const uncoveredRoads = feed.notCovered(roads)
            const nowMs = clock()
            const departMs = Math.max(wantedMs, nowMs)
            const context = { roads, uncoveredRoads, durationS: route.durationS, vehicle, sections, nowMs, departMs }
            const stamp = { ...answerStamp(feed.source, nowMs), departAt: toInstant(departMs) }
            return { legs, route, sections, uncoveredRoads, stamp, ...judgeTrip(route.entries(), context) }
        }

        return {
            routeKey: digestOf(points.map(positionKey).join(';')),
            legs: legsToDrive(points, request),
            findLeg,
            judge,
            prepare: async (leg) => void (await plan([leg], topSpeedKmh)).entries(),
            refuse: async () => {
                throw noWayFailure(points, await router.findFault(points, caller))
            },
        }
    }
}

export const secondsOf = ({ route, verdict }: JudgedWay): number => route.durationS + verdict.delayS
