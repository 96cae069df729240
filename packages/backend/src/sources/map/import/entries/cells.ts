import type { LatLon } from '@motorway-traffic/shared'

import { groupBy } from '../../../../common/collections.ts'

// In Germany a cell is about 550 m each way.
const CELL_DEGREES = { lat: 0.005, lon: 0.008 }
const CELLS_PER_ROW = 360 / CELL_DEGREES.lon

export const cellOf = ({ lat, lon }: LatLon): number =>
    Math.floor(lat / CELL_DEGREES.lat) * CELLS_PER_ROW + Math.floor(lon / CELL_DEGREES.lon)

const stepsWithin = (reach: number): number[] => {
    const range = Array.from({ length: 2 * reach + 1 }, (_, index) => index - reach)
    return range
        .flatMap((row) => range.map((column) => ({ row, column })))
        .sort((a, b) => Math.hypot(a.row, a.column) - Math.hypot(b.row, b.column))
        .map(({ row, column }) => row * CELLS_PER_ROW + column)
}

const TOUCHING = stepsWithin(1)
const NEARBY = stepsWithin(2)

/** The value of the position's own cell, or else of the nearest within two cells. */
export const findNearby = <Value>(cells: ReadonlyMap<number, Value>, position: LatLon): Value | undefined => {
    const cell = cellOf(position)
    const step = NEARBY.find((offset) => cells.has(cell + offset))
    return step === undefined ? undefined : cells.get(cell + step)
}

/** Splits positions into groups whose cells touch. */
export const splitAtGaps = <Item extends LatLon>(items: Item[]): Item[][] => {
    if (items.length === 1) return [items]
    const unvisited = groupBy(items, cellOf)
    const groups: Item[][] = []
    for (const start of unvisited.keys()) {
        const reached = new Set([start])
        for (const cell of reached) {
            for (const step of TOUCHING) if (unvisited.has(cell + step)) reached.add(cell + step)
        }
        groups.push([...reached].flatMap((cell) => unvisited.get(cell) ?? []))
        for (const cell of reached) unvisited.delete(cell)
    }
    return groups
}
