import { SECOND_MS } from '@motorway-traffic/shared'

import type { Logger } from '../../../common/logger.ts'

import { findImportedMap, type ImportedMap } from './map-folder.ts'

// Polled, since watching a folder fails on network file systems, where copies share a map.
const POLL_MS = SECOND_MS
/** Far longer than any request that began on the old map can take. */
const OLD_MAP_MS = 120 * SECOND_MS

/** All that a server builds on one map, its caches included. */
export interface MapParts {
    close: () => void
}

export interface FollowedMap<Parts> {
    /** Ask once for each request, so that it sees one map throughout. */
    current: () => Parts
    close: () => void
}

export const unchangingMap = <Parts extends MapParts>(parts: Parts): FollowedMap<Parts> => ({
    current: () => parts,
    close: () => parts.close(),
})

export const followMap = <Parts extends MapParts>(
    { map, mapDir, log }: { map: ImportedMap; mapDir: string; log: Logger },
    open: (map: ImportedMap) => Parts
): FollowedMap<Parts> => {
    let parts = open(map)
    let seen = map.tilesFile
    const unclosed = new Set([parts])

    const look = async (): Promise<void> => {
        const next = await findImportedMap(mapDir).catch(() => null)
        if (next === null || next.tilesFile === seen || unclosed.size === 0) return
        seen = next.tilesFile
        const old = parts
        parts = open(next)
        unclosed.add(parts)
        setTimeout(() => unclosed.delete(old) && old.close(), OLD_MAP_MS).unref()
        log.info('map-renewed', { mapDate: next.mapDate })
    }
    const poll = setInterval(() => {
        look().catch((error: unknown) => log.error('map-not-renewed', { reason: String(error) }))
    }, POLL_MS).unref()

    return {
        current: () => parts,
        close: () => {
            clearInterval(poll)
            for (const each of unclosed) each.close()
            unclosed.clear()
        },
    }
}
