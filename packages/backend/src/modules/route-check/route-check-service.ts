import { isOnOurWay, type RouteCheckRequest, type RouteItem, type Section } from '@motorway-traffic/shared'

import type { PackedAnswer } from './answer-body.ts'
import { secondsOf, type TripChecker } from './trip-checker.ts'
import { avoidClosures } from './ways/avoid-closures.ts'

const countNearby = (items: readonly RouteItem[]): Record<Section, number> => {
    const counts = { warnings: 0, closures: 0, roadworks: 0, parking: 0, charging: 0 }
    for (const item of items) if (!isOnOurWay(item)) counts[item.section] += 1
    return counts
}

export const checkRoute = async (trip: TripChecker, request: RouteCheckRequest): Promise<PackedAnswer> => {
    const asked = (await trip.judge(trip.legs)) ?? (await trip.refuse())
    const { way, detour } =
        request.avoidClosures === true ? await avoidClosures(trip, asked) : { way: asked, detour: null }
    const { route, stamp, verdict, items, sections, uncoveredRoads } = way
    const listsNearby = request.nearby !== false
    return {
        polylineJson: route.polylineJson,
        route: {
            routeKey: trip.routeKey,
            distanceM: route.distanceM,
            durationS: route.durationS,
            durationTrafficS: secondsOf(way),
            roads: route.line.roads,
            legStartsM: route.line.legStartsM.map(Math.round),
            hasFerry: route.legs.some(({ hasFerry }) => hasFerry),
            hasTimedBans: route.legs.some(({ hasTimedBans }) => hasTimedBans),
            fetchedAt: stamp.now,
        },
        ...stamp,
        vehicle: request.vehicle ?? null,
        verdict,
        detour,
        sections,
        uncoveredRoads,
        leftOut: countNearby(listsNearby ? [] : items),
        items: listsNearby ? items : items.filter(isOnOurWay),
    }
}
