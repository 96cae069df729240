import { sum } from '../common/sum.ts'

export interface Delay {
    alongM: number
    untilM: number
    delayS: number
}

// Reports that follow each other share an end point, give or take the precision of their lines.
const TOUCHING_M = 100

const follows = (earlier: Delay, later: Delay): boolean =>
    later.alongM > earlier.alongM + TOUCHING_M &&
    later.alongM >= earlier.untilM - TOUCHING_M &&
    later.untilM > earlier.untilM

const totalOf = (delays: readonly Delay[]): number => sum(delays.map((delay) => delay.delayS))

const largest = (chains: readonly Delay[][]): Delay[] =>
    chains.reduce((best, chain) => (totalOf(chain) > totalOf(best) ? chain : best), [])

/** One jam is often reported twice, so only the largest sum over reports that do not overlap counts. */
export const countedDelays = (byDistance: readonly Delay[]): Delay[] => {
    const endingWith = new Map<Delay, Delay[]>()
    for (const delay of byDistance) {
        const before = [...endingWith].filter(([last]) => follows(last, delay)).map(([, chain]) => chain)
        endingWith.set(delay, [...largest(before), delay])
    }
    return largest([...endingWith.values()])
}

/** The time lost before the route reaches `atM`; inside a jam, the part of it that lies behind. */
export const delayBefore = (delays: readonly Delay[], atM: number): number =>
    sum(
        delays.map(({ alongM, untilM, delayS }) =>
            atM <= alongM ? 0 : delayS * Math.min(1, (atM - alongM) / (untilM - alongM))
        )
    )
