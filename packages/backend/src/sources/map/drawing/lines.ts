import { lengthOf, sum, type Xy } from '@motorway-traffic/shared'
import simplify from 'simplify-js'

import { addToGroup, leastBy } from '../../../common/collections.ts'

type Line = Xy[]

const NOWHERE = { x: NaN, y: NaN }
const ROW = 2 ** 20
const NEIGHBOURS = [-ROW, 0, ROW].flatMap((row) => [row - 1, row, row + 1])

const stepFrom = (from = NOWHERE, to = NOWHERE): Xy => ({ x: to.x - from.x, y: to.y - from.y })

export const lineLength = (line: Line): number => sum(line.slice(1).map((to, at) => lengthOf(stepFrom(line[at], to))))

/** Points along a line, evenly spread and at most `spacing` apart, half a step in from each end. */
export const pointsAlong = (line: Line, spacing: number): Xy[] => {
    const length = lineLength(line)
    const step = length / Math.ceil(length / spacing)
    const points: Xy[] = []
    let ahead = step / 2
    line.slice(1).forEach((to, at) => {
        const { x, y } = stepFrom(line[at], to)
        const segment = lengthOf({ x, y })
        for (; ahead < segment; ahead += step) {
            points.push({ x: to.x - x * (1 - ahead / segment), y: to.y - y * (1 - ahead / segment) })
        }
        ahead -= segment
    })
    return points
}

/** Joins pieces that meet into long lines, straight on at junctions, since only long lines simplify well. */
export const joinPieces = (pieces: readonly Line[], tolerance: number): Line[] => {
    const keyOf = ({ x, y } = NOWHERE): number => x * ROW + y
    const byEnd = new Map<number, Line[]>()
    for (const piece of pieces) for (const end of [piece[0], piece.at(-1)]) addToGroup(byEnd, keyOf(end), piece)
    const unused = new Set(pieces)

    const extend = (line: Line): Line => {
        for (;;) {
            const end = keyOf(line.at(-1))
            const heading = stepFrom(line.at(-2), line.at(-1))
            const leaving = (piece: Line): Line => (keyOf(piece[0]) === end ? piece : piece.toReversed())
            const next = leastBy(byEnd.get(end) ?? [], (piece) => {
                if (!unused.has(piece)) return Infinity
                const step = stepFrom(...leaving(piece).slice(0, 2))
                const onward = (heading.x * step.x + heading.y * step.y) / lengthOf(step)
                return onward < 0 ? Infinity : -onward
            })
            if (next === undefined) return line
            unused.delete(next)
            line.push(...leaving(next).slice(1))
        }
    }
    const lines: Line[] = []
    for (const piece of unused) {
        unused.delete(piece)
        lines.push(simplify(extend(extend([...piece]).reverse()), tolerance, true))
    }
    return lines
}

/** Leaves out what a longer line within about `gap` would hide, which is mostly a motorway's second carriageway. */
export const withoutTwins = (lines: readonly Line[], gap: number): Line[] => {
    const drawn = new Set<number>()
    const cellsOf = (segment: Line): number[] =>
        [...segment, ...pointsAlong(segment, gap)].map(({ x, y }) => Math.round(x / gap) * ROW + Math.round(y / gap))
    const isHidden = (cell: number): boolean => NEIGHBOURS.some((offset) => drawn.has(cell + offset))
    return lines
        .map((line) => ({ line, length: lineLength(line) }))
        .sort((first, second) => second.length - first.length)
        .flatMap(({ line }) => {
            const runs: Line[] = []
            const cells: number[] = []
            line.slice(1).forEach((to, at) => {
                const from = line[at] ?? to
                const crossed = cellsOf([from, to])
                if (crossed.every(isHidden)) return
                cells.push(...crossed)
                const run = runs.at(-1)
                if (run?.at(-1) === from) run.push(to)
                else runs.push([from, to])
            })
            for (const cell of cells) drawn.add(cell)
            return runs
        })
}

/** Steps between whole numbers are short, and compress well. */
export const toPathData = (lines: readonly Line[]): string =>
    lines
        .map((line) => {
            const whole = line.map(({ x, y }) => ({ x: Math.round(x), y: Math.round(y) }))
            const steps = whole.slice(1).map((to, at) => stepFrom(whole[at], to))
            return `M${whole[0]?.x} ${whole[0]?.y}l${steps.map(({ x, y }) => `${x} ${y}`).join(' ')}`
        })
        .join('')
        .replaceAll(' -', '-')
