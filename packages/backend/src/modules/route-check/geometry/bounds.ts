import {
    METRES_PER_DEGREE,
    metresPerDegreeEast,
    type Path,
    type Track,
    type Vector,
    lengthOf,
    vectorBetween,
    vertexOf,
} from '@motorway-traffic/shared'

interface Bounds {
    minX: number
    minY: number
    maxX: number
    maxY: number
}

/** The bounds of a path from one of its vertices to a later one. */
export interface PathBox extends Bounds {
    firstVertex: number
    lastVertex: number
}

export const boxOf = ({ lats, lons }: Path, firstVertex = 0, lastVertex = lats.length - 1): PathBox => {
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

export const boxesAlong = (path: Path, segmentsEach: number): PathBox[] => {
    const end = path.lats.length - 1
    const boxes: PathBox[] = []
    for (let first = 0; first < end; first += segmentsEach) {
        boxes.push(boxOf(path, first, Math.min(end, first + segmentsEach)))
    }
    return boxes
}

const NEARLY_STRAIGHT = 0.97

/** Where the track heads within the box, as a vector of length 1. Null where it bends too much to have one course. */
export const courseIn = (track: Track, { firstVertex, lastVertex }: PathBox): Vector | null => {
    const chord = vectorBetween(vertexOf(track, firstVertex), vertexOf(track, lastVertex))
    const chordM = lengthOf(chord)
    const lengthM = (track.verticesM[lastVertex] ?? NaN) - (track.verticesM[firstVertex] ?? NaN)
    return chordM > NEARLY_STRAIGHT * lengthM ? { x: chord.x / chordM, y: chord.y / chordM } : null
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

/** Of these boxes of the path, the segments that may reach into the bounds. */
export const segmentsWithin = ({ lats, lons }: Path, boxes: readonly PathBox[], bounds: Bounds): number[] => {
    const { minX, minY, maxX, maxY } = bounds
    const segments: number[] = []
    for (const box of boxes) {
        if (!overlap(box, bounds)) continue
        for (let segment = box.firstVertex; segment < box.lastVertex; segment += 1) {
            if (spans(lats, segment, minY, maxY) && spans(lons, segment, minX, maxX)) segments.push(segment)
        }
    }
    return segments
}
