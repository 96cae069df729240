import { readdir, readFile, writeFile } from 'node:fs/promises'
import { join } from 'node:path'

/** What the law advises where there is no limit. */
const ADVISORY_KMH = 130

// Byte offsets in graphtileheader.h, directededge.h and edgeinfo.h. Valhalla keeps them within a major version.
const HEADER = { size: 272, counts: 40, transitionCount: 48, edgeInfoStart: 104 }
const NODE_SIZE = 32
const TRANSITION_SIZE = 8
const EDGE = { size: 48, infoStart: 8, speed: 16, use: 21, roadClass: 22 }
const INFO_SPEED_LIMIT = 6
const NO_LIMIT = 255
const PLAIN_ROAD = 0
const TRUNK_CLASS = 1

const raiseInTile = (tile: Buffer): boolean => {
    const bits = (at: number, first: number, count: number): number =>
        (tile.readUInt32LE(at) >>> first) & (2 ** count - 1)
    const nodeCount = bits(HEADER.counts, 0, 21)
    const edgeCount = bits(HEADER.counts + 2, 5, 21)
    const firstEdge = HEADER.size + nodeCount * NODE_SIZE + bits(HEADER.transitionCount, 0, 22) * TRANSITION_SIZE
    const firstInfo = tile.readUInt32LE(HEADER.edgeInfoStart)

    let isChanged = false
    for (let edge = firstEdge; edge < firstEdge + edgeCount * EDGE.size; edge += EDGE.size) {
        // Slip roads often carry the tag too.
        if (bits(edge + EDGE.use, 0, 6) !== PLAIN_ROAD || bits(edge + EDGE.roadClass, 6, 3) > TRUNK_CLASS) continue
        if (tile.readUInt8(firstInfo + bits(edge + EDGE.infoStart, 0, 25) + INFO_SPEED_LIMIT) !== NO_LIMIT) continue
        tile.writeUInt8(ADVISORY_KMH, edge + EDGE.speed)
        isChanged = true
    }
    return isChanged
}

/**
 * Valhalla drives `maxspeed=none` at 105 km/h, slower than a limit of 120, and has no setting for it that spares the
 * limits. This must run before the builder adds its shortcuts, which take their speed from these edges.
 */
export const raiseUnlimitedSpeeds = async (tileDir: string): Promise<void> => {
    for (const name of await readdir(tileDir, { recursive: true })) {
        if (!name.endsWith('.gph')) continue
        const tile = await readFile(join(tileDir, name))
        if (raiseInTile(tile)) await writeFile(join(tileDir, name), tile)
    }
}
