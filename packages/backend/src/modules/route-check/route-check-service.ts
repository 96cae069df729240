import {
    isOnOurWay,
    judgeTrip,
    type LatLon,
    type RouteCheckRequest,
    SECTIONS,
    type TripContext,
} from '@motorway-traffic/shared'

import { answerStamp } from '../../common/answer-stamp.ts'
import { type Clock, toInstant } from '../../common/clock.ts'
import { digestOf } from '../../common/digest.ts'
import type { PlaceIndex } from '../../sources/map/places/place-index.ts'
import { MAX_SNAP_DISTANCE_M } from '../../sources/map/routing/engine-config.ts'
import type { Router } from '../../sources/map/routing/router.ts'
import { COLD_START_WAIT_MS, type Feed } from '../../sources/operator/feed.ts'

import type { PackedAnswer } from './answer-body.ts'
import { createEntryIndex } from './matching/entry-index.ts'
import { createRoutePlanner, pointsKey } from './route-planner.ts'
import { createTownFinder } from './town-finder.ts'
import { pointFailure, pointsToDrive, type TripPoint, wantedDeparture } from './trip-request.ts'
import { findWayRound, type Trip } from './way-round.ts'

export interface RouteCheckParts {
    router: Router
    feed: Feed
    places: PlaceIndex
    clock: Clock
}

type CheckedTrip = Trip & TripContext

export const createRouteCheck = ({
    router,
    feed,
    places,
    clock,
}: RouteCheckParts): ((request: RouteCheckRequest) => Promise<PackedAnswer>) => {
    const index = createEntryIndex()
    feed.watch(index.apply)
    const plan = createRoutePlanner(router, index, createTownFinder(places))

    const refuse = async (points: readonly TripPoint[]): Promise<never> => {
        const { pointIndex, isOffMap } = await router.findFault(points)
        throw isOffMap
            ? pointFailure(
                  'point-off-map',
                  points[pointIndex],
                  `is more than ${MAX_SNAP_DISTANCE_M / 1000} km from a road on our map`
              )
            : pointFailure('point-unreachable', points[pointIndex], 'cannot be reached by road')
    }

    return async (request) => {
        const points = pointsToDrive(request)
        const wantedMs = wantedDeparture(request, clock())
        // One deadline for the usual route and all ways round, so that a cold start still answers in time.
        const deadlineMs = performance.now() + COLD_START_WAIT_MS

        const check = async (avoid?: readonly LatLon[]): Promise<CheckedTrip | null> => {
            const route = await plan(points, avoid)
            if (route === null) return null
            const sections = await feed.load(route.roads, SECTIONS, Math.max(0, deadlineMs - performance.now()))
            const nowMs = clock()
            const context = { roads: route.roads, sections, nowMs, departMs: Math.max(wantedMs, nowMs) }
            return { route, ...context, ...judgeTrip(route.entries(), context) }
        }

        const usual = (await check()) ?? (await refuse(points))
        const { trip, detour } =
            request.avoidClosures === true ? await findWayRound(usual, check) : { trip: usual, detour: null }
        const { route, verdict, items, sections, nowMs, departMs } = trip
        const isLeftOut = request.nearby === false ? items.filter((item) => !isOnOurWay(item)) : []
        const { polyline, distanceM, durationS, roads } = route
        return {
            polyline,
            route: {
                routeKey: digestOf(pointsKey(points)),
                distanceM,
                durationS,
                durationTrafficS: durationS + verdict.delayS,
                roads,
                legStartsM: route.line.legStartsM.map(Math.round),
                hasFerry: route.hasFerry,
                hasTimedBans: route.hasTimedBans,
                fetchedAt: toInstant(nowMs),
            },
            ...answerStamp(feed.source, nowMs),
            departAt: toInstant(departMs),
            vehicle: request.vehicle ?? null,
            verdict,
            detour,
            uncoveredRoads: [],
            leftOut: Object.fromEntries(
                SECTIONS.map((section) => [section, isLeftOut.filter((item) => item.section === section).length])
            ) as PackedAnswer['leftOut'],
            sections,
            items: request.nearby === false ? items.filter(isOnOurWay) : items,
        }
    }
}
