import { METRES_PER_DEGREE, metresPerDegreeEast, type Path } from '@motorway-traffic/shared'

interface Bounds {
    minX: number
    minY: number
    maxX: number
    maxY: number
}

/** The bounds of a path from one of its vertices to a later one. */
export interface Patch extends Bounds {
    firstVertex: number
    lastVertex: number
}

export const patchOf = ({ lats, lons }: Path, firstVertex = 0, lastVertex = lats.length - 1): Patch => {
    let minX = Infinity
    let minY = Infinity
    let maxX = -Infinity
    let maxY = -Infinity
    for (let vertex = firstVertex; vertex <= lastVertex; vertex += 1) {
        minX = Math.min(minX, lons[vertex] ?? minX)
        maxX = Math.max(maxX, lons[vertex] ?? maxX)
        minY = Math.min(minY, lats[vertex] ?? minY)
        maxY = Math.max(maxY, lats[vertex] ?? maxY)
    }
    return { minX, minY, maxX, maxY, firstVertex, lastVertex }
}

export const patchesOf = (path: Path, segmentsEach: number): Patch[] => {
    const end = path.lats.length - 1
    const patches: Patch[] = []
    for (let first = 0; first < end; first += segmentsEach) {
        patches.push(patchOf(path, first, Math.min(end, first + segmentsEach)))
    }
    return patches
}

export const widened = ({ minX, minY, maxX, maxY }: Bounds, marginM: number): Bounds => {
    const marginX = marginM / metresPerDegreeEast(maxY)
    const marginY = marginM / METRES_PER_DEGREE
    return { minX: minX - marginX, minY: minY - marginY, maxX: maxX + marginX, maxY: maxY + marginY }
}

const overlap = (first: Bounds, second: Bounds): boolean =>
    first.minX <= second.maxX && first.maxX >= second.minX && first.minY <= second.maxY && first.maxY >= second.minY

const spans = (values: Float64Array, segment: number, min: number, max: number): boolean => {
    const from = values[segment] ?? NaN
    const to = values[segment + 1] ?? NaN
    return (from >= min || to >= min) && (from <= max || to <= max)
}

/** Of these patches of the path, the segments that may reach into the bounds. */
export const segmentsWithin = ({ lats, lons }: Path, patches: readonly Patch[], bounds: Bounds): number[] => {
    const { minX, minY, maxX, maxY } = bounds
    const segments: number[] = []
    for (const patch of patches) {
        if (!overlap(patch, bounds)) continue
        for (let segment = patch.firstVertex; segment < patch.lastVertex; segment += 1) {
            if (spans(lats, segment, minY, maxY) && spans(lons, segment, minX, maxX)) segments.push(segment)
        }
    }
    return segments
}
