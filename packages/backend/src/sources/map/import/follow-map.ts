import { SECOND_MS } from '@motorway-traffic/shared'

import type { Logger } from '../../../common/logger.ts'

import { findImportedMap, type ImportedMap, readManifest } from './map-folder.ts'
import { holdTiles } from './old-tiles.ts'

// Polled, since watching a folder fails on network file systems, where copies may share a map.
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

/** Hands over the folder's map at once, if it has one, and again after each import. Returns how to stop. */
export const watchImports = (mapDir: string, log: Logger, take: (map: ImportedMap) => void): (() => void) => {
    let seenFolder: string | undefined
    let isStopped = false
    const look = async (): Promise<void> => {
        const folder = (await readManifest(mapDir))?.folder
        if (folder === undefined || folder === seenFolder) return
        const map = await findImportedMap(mapDir).finally(() => (seenFolder = folder))
        if (map !== null && !isStopped) take(map)
    }
    const poll = setInterval(() => {
        look().catch((error: unknown) => log.error('map-not-renewed', { reason: String(error) }))
    }, POLL_MS).unref()
    return () => {
        isStopped = true
        clearInterval(poll)
    }
}

export const followMap = <Parts extends MapParts>(
    { map, mapDir, log }: { map: ImportedMap; mapDir: string; log: Logger },
    open: (map: ImportedMap) => Parts
): FollowedMap<Parts> => {
    const use = (each: ImportedMap): { map: ImportedMap; parts: Parts } => ({ map: each, parts: open(each) })
    let current = use(map)
    const unclosed = new Set([current])

    const retire = (old: typeof current): void => {
        const freeWhenDeleted = holdTiles(old.map.tilesFile)
        setTimeout(() => {
            if (unclosed.delete(old)) old.parts.close()
            freeWhenDeleted()
        }, OLD_MAP_MS).unref()
    }
    const stop = watchImports(mapDir, log, (next) => {
        if (next.tilesFile !== current.map.tilesFile) {
            const old = current
            current = use(next)
            unclosed.add(current)
            retire(old)
            log.info('map-renewed', { mapDate: next.mapDate })
        } else if (next.notice !== undefined && next.notice !== current.map.notice) {
            log.error('map-not-renewed', { reason: next.notice })
        }
    })

    return {
        current: () => current.parts,
        close: () => {
            stop()
            for (const { parts } of unclosed) parts.close()
            unclosed.clear()
        },
    }
}
