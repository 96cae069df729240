import { join } from 'node:path'

import type { Clock } from './common/clock.ts'
import { SetupFailure } from './common/errors.ts'
import type { Logger } from './common/logger.ts'
import { findImportedMap, type ImportedMap, importMap } from './sources/map/import/index.ts'
import type { Feed } from './sources/operator/feed.ts'
import { DEFAULT_FEED_ADDRESS, openFeed } from './sources/operator/index.ts'
import { openStandIn, type StandIn } from './sources/stand-in/index.ts'

export interface SourceSettings {
    dataDir: string
    map?: string | undefined
    feed?: string | undefined
    sample?: boolean | undefined
    clock: Clock
    log: Logger
    onProgress: (line: string) => void
    signal?: AbortSignal | undefined
}

export interface Sources {
    map: ImportedMap
    feed: Feed
    standIn: StandIn | null
}

const realMap = async ({ dataDir, map, onProgress, signal }: SourceSettings): Promise<ImportedMap | null> => {
    const mapDir = join(dataDir, 'map')
    return map === undefined ? findImportedMap(mapDir) : importMap({ source: map, mapDir, onProgress, signal })
}

/** A real map goes with a real feed, and the schematic one with the sample feed. They are never mixed. */
export const openSources = async (settings: SourceSettings): Promise<Sources> => {
    const { dataDir, feed, clock, log, onProgress } = settings
    const map = settings.sample === true ? null : await realMap(settings)
    if (map !== null) {
        const address = feed ?? DEFAULT_FEED_ADDRESS
        return { map, feed: await openFeed({ address, dataDir, clock, log }), standIn: null }
    }
    if (feed !== undefined) {
        throw new SetupFailure('--feed needs a real map, and none has been imported: add --map with an .osm.pbf file.')
    }
    const standIn = await openStandIn({ dataDir, clock, log, onProgress })
    return { map: standIn.map, feed: standIn.feed, standIn }
}
