import { setImmediate as nextTurn } from 'node:timers/promises'

import { memoByIdentity, type PlacedEntry } from '@motorway-traffic/shared'

import type { Caller } from '../../common/caller.ts'
import { digestOf } from '../../common/digest.ts'
import type { LegQuery } from '../../sources/map/routing/find-leg.ts'
import type { FoundLeg } from '../../sources/map/routing/route-reader.ts'
import { joinPaths, type Route } from '../../sources/map/routing/route.ts'
import type { Router } from '../../sources/map/routing/router.ts'

import { packPolyline } from './answer-body.ts'
import { displayLine } from './geometry/display-line.ts'
import { measureRoute, type RouteLine } from './geometry/route-line.ts'
import type { TownFinder } from './matching/by-direction.ts'
import type { EntryIndex } from './matching/entry-index.ts'
import { createRouteMatcher } from './matching/route-matcher.ts'
import { recentOnes, remembering } from './recent-results.ts'
import { type SignedStretch, signedStretches } from './ways/signs.ts'

/** All of a route check that does not depend on the time. */
export interface PlannedRoute {
    legs: FoundLeg[]
    distanceM: number
    durationS: number
    polylineJson: Buffer
    line: RouteLine
    signs: SignedStretch[]
    entries: () => PlacedEntry[]
}

export interface RoutePlanner {
    /** The best way first. Empty when there is none. */
    findLeg: (leg: LegQuery) => Promise<FoundLeg[]>
    plan: (legs: FoundLeg[], topSpeedKmh: number | undefined) => Promise<PlannedRoute>
}

/** The same for whichever search found the leg. */
const keyOf = memoByIdentity(({ shape, durationS }: FoundLeg) => digestOf(`${Math.round(durationS)} ${shape.encoded}`))

export const createRoutePlanner = (
    router: Router,
    index: EntryIndex,
    findTown: TownFinder
): ((caller: Caller) => RoutePlanner) => {
    const recentLegs = recentOnes<FoundLeg[]>((legs) => legs)
    const recentRoutes = recentOnes<PlannedRoute>(({ legs }) => legs)

    const planOver = async (legs: FoundLeg[], tracing: Promise<Route>): Promise<PlannedRoute> => {
        // Written while the engine looks up the roads, once that has been handed to it.
        const writing = nextTurn().then(() => packPolyline(displayLine(joinPaths(legs.map(({ shape }) => shape.path)))))
        const [route, polylineJson] = await Promise.all([tracing, writing])
        const line = measureRoute(route)
        return {
            legs,
            distanceM: Math.round(line.track.lengthM),
            durationS: Math.round(line.durationS),
            polylineJson,
            line,
            signs: signedStretches(route.edges, line),
            entries: createRouteMatcher(line, index, findTown),
        }
    }

    return (caller) => {
        const [knownLeg, knownRoute] = [remembering(recentLegs), remembering(recentRoutes)]
        return {
            findLeg: (leg) => knownLeg(leg, () => router.findLeg(leg, caller)),
            plan: (legs, topSpeedKmh) =>
                knownRoute([legs.map(keyOf), topSpeedKmh], () =>
                    planOver(legs, router.trace(legs, topSpeedKmh, caller))
                ),
        }
    }
}
