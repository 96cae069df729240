import { distanceBetween, lengthOf, type Report, type Vector, vectorBetween } from '@motorway-traffic/shared'

/** `forward` is the way that the backend's list runs. */
export type Direction = 'forward' | 'backward'

export interface RoadDirections {
    /** The town that each direction leads to. */
    towards: Record<Direction, string>
    /** Undefined where the report does not say, or its line leaves it in doubt. */
    of: (report: Report) => Direction | undefined
}

// Far enough apart that the loops of an interchange do not bend the road's course.
const COURSE_STEP_M = 5000
const LEAST_CERTAINTY = 0.3

const lineOf = ({ extentCoords: [first, ...rest] }: Report): Vector | undefined => {
    const last = rest.at(-1)
    return first === undefined || last === undefined ? undefined : vectorBetween(first, last)
}

/** Which way the list runs at each of its reports; nothing if they all lie in one spot. */
const coursesOf = (reports: readonly Report[]): (Vector | undefined)[] => {
    const marks: Report[] = []
    const markIndexes = reports.map((report) => {
        const last = marks.at(-1)
        if (last === undefined || distanceBetween(last, report) > COURSE_STEP_M) marks.push(report)
        return marks.length - 1
    })
    return markIndexes.map((index) => {
        const [from, to] = [marks[Math.max(index - 1, 0)], marks[Math.min(index + 1, marks.length - 1)]]
        return from === undefined || to === undefined || from === to ? undefined : vectorBetween(from, to)
    })
}

/**
 * The operator names directions by the next large towns, thirty pairs on the A 1. Each pair is sorted into one of the
 * road's two directions by how its reports' lines, and those of its reverse, run against the order of the list.
 */
export const roadDirections = (reports: readonly Report[]): RoadDirections | undefined => {
    const directed = reports.filter(({ direction }) => direction !== null)
    const anyLine = directed.map(lineOf).find((line) => line !== undefined)
    const votes = new Map<string, { sum: number; count: number }>()
    const vote = (pair: string, cosine: number): void => {
        const { sum, count } = votes.get(pair) ?? { sum: 0, count: 0 }
        votes.set(pair, { sum: sum + cosine, count: count + 1 })
    }
    const courses = coursesOf(directed)
    for (const [index, report] of directed.entries()) {
        const [line, course] = [lineOf(report), courses[index] ?? anyLine]
        if (line === undefined || course === undefined || lengthOf(line) === 0) continue
        const cosine = (line.x * course.x + line.y * course.y) / (lengthOf(line) * lengthOf(course))
        vote(`${report.direction?.from}>${report.direction?.to}`, cosine)
        vote(`${report.direction?.to}>${report.direction?.from}`, -cosine)
    }

    const of = ({ direction, inBothDirections }: Report): Direction | undefined => {
        const pair = direction === null || inBothDirections ? undefined : votes.get(`${direction.from}>${direction.to}`)
        if (pair === undefined || !(Math.abs(pair.sum / pair.count) >= LEAST_CERTAINTY)) return undefined
        return pair.sum > 0 ? 'forward' : 'backward'
    }
    const townOf = (report: Report | undefined, direction: Direction): string | undefined =>
        report === undefined ? undefined : report.direction?.[of(report) === direction ? 'to' : 'from']
    const sorted = directed.filter((report) => of(report) !== undefined)
    const [forward, backward] = [townOf(sorted.at(-1), 'forward'), townOf(sorted[0], 'backward')]
    if (forward === undefined || backward === undefined || forward === backward) return undefined
    return { towards: { forward, backward }, of }
}
