import type { FoundLeg, LegQuery } from '../../../sources/map/routing/find-leg.ts'
import type { JudgedWay, TripChecker } from '../trip-checker.ts'

import { differencesOf, totalM } from './differences.ts'
import { legFollowing } from './through-points.ts'

interface Candidate {
    index: number
    plain: LegQuery
    best: FoundLeg
    other: FoundLeg
}

const extraS = ({ best, other }: Candidate): number => other.durationS - best.durationS

/** The engine finds alternatives only between two points, so each changes one leg of the trip. */
export const findAlternatives = async (
    trip: TripChecker,
    usualLegs: readonly LegQuery[],
    count: number
): Promise<JudgedWay[]> => {
    const byLeg = await Promise.all(
        usualLegs.map(async (plain, index) => {
            const [best, ...others] = await trip.findLeg({ ...plain, alternates: count })
            if (best === undefined) return []
            return others.map((other) => {
                const stretches = differencesOf(other.shape.path, best.shape.path)
                return { index, plain, best, other, stretches }
            })
        })
    )
    // By the time lost for each metre that is new, or a short leg's side streets would always win.
    const price = (each: (typeof byLeg)[number][number]): number => (extraS(each) + 60) / totalM(each.stretches)
    const cheapest = byLeg
        .flat()
        .sort((first, second) => price(first) - price(second))
        .slice(0, count)
    const ways = await Promise.all(
        cheapest.map(async ({ index, plain, other, stretches }) => {
            const leg = await legFollowing(trip, { plain, line: other.shape.path, stretches })
            return leg === null ? null : trip.judge(usualLegs.with(index, leg))
        })
    )
    return ways.filter((way) => way !== null)
}
