import { setImmediate as nextTurn } from 'node:timers/promises'

import { type LatLon, MAX_ROUTE_OPTIONS } from '@motorway-traffic/shared'

import type { LegQuery } from '../../../sources/map/routing/find-leg.ts'
import type { FoundLeg } from '../../../sources/map/routing/route-reader.ts'
import type { JudgedWay, TripChecker } from '../trip-checker.ts'

import { differencesOf } from './differences.ts'
import { passesAny } from './obstacles.ts'
import { totalM } from './stretches.ts'
import { legFollowing, type WantedLeg } from './through-points.ts'

const COUNT = MAX_ROUTE_OPTIONS - 1
const SMALLEST_LOSS_S = 60

/** The engine finds alternatives only between two points, so each changes one leg of the trip. */
interface Alternative extends WantedLeg {
    found: FoundLeg
    legIndex: number
    /** The time lost for each metre that is new. By time alone, a short leg's side streets would always win. */
    price: number
}

/** The search that finds them. */
export const withAlternates = (leg: LegQuery): LegQuery => ({ ...leg, alternates: COUNT })

const alternativesFor = async (
    trip: TripChecker,
    plain: LegQuery,
    legIndex: number,
    avoid?: readonly LatLon[]
): Promise<Alternative[]> => {
    const [[usual], [, ...others]] = await Promise.all([
        trip.findLeg(plain),
        trip.findLeg(withAlternates({ ...plain, avoid })),
    ])
    if (usual === undefined) return []
    return others.map((found) => {
        const line = found.shape.path
        const stretches = differencesOf(line, usual.shape.path)
        const price = Math.max(SMALLEST_LOSS_S, found.durationS - usual.durationS) / totalM(stretches)
        return { found, legIndex, price, plain, line, stretches }
    })
}

/** Those that keep off the places to avoid. If too few do, those of a search that avoids them are added. */
export const alternativesAvoiding = async (
    trip: TripChecker,
    plain: LegQuery,
    legIndex: number,
    avoid: readonly LatLon[]
): Promise<Alternative[]> => {
    const [any, avoiding] = await Promise.all([
        alternativesFor(trip, plain, legIndex),
        avoid.length === 0 ? [] : alternativesFor(trip, plain, legIndex, avoid),
    ])
    const open = any.filter(({ line }) => !passesAny(line, avoid))
    const more = avoiding.filter(({ line }) => open.every((each) => each.line.lengthM !== line.lengthM))
    return (open.length === COUNT ? open : [...open, ...more]).map((alternative) => ({ ...alternative, avoid }))
}

/** The best few, each put into the legs of `base`, for which a trip without stops need not wait. */
export const judgeAlternatives = async (
    trip: TripChecker,
    alternatives: readonly Alternative[],
    base: () => Promise<JudgedWay>
): Promise<(JudgedWay | null)[]> => {
    const cheapest = alternatives.toSorted((first, second) => first.price - second.price).slice(0, COUNT)
    return Promise.all(
        cheapest.map(async (alternative) => {
            const hasStops = trip.legs.length > 1
            const [leg] = await Promise.all([
                legFollowing(trip, alternative),
                // Its through points mostly give the very same line, so that is looked up while they are tried.
                hasStops ? null : nextTurn().then(() => trip.prepare(alternative.found)),
            ])
            if (leg === null) return null
            return trip.judge(hasStops ? (await base()).legs.with(alternative.legIndex, leg) : [leg])
        })
    )
}
