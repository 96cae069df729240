import { existsSync } from 'node:fs'

import type { Clock } from './common/clock.ts'
import { SetupFailure } from './common/errors.ts'
import type { Logger } from './common/logger.ts'
import { type FollowedMap, followMap, type MapParts, unchangingMap } from './sources/map/import/follow-map.ts'
import { importMap } from './sources/map/import/import-map.ts'
import { findImportedMap, type ImportedMap, mapDirIn } from './sources/map/import/map-folder.ts'
import type { Feed } from './sources/operator/feed.ts'
import { DEFAULT_FEED_ADDRESS, openFeed, type Pace, recordedReplies } from './sources/operator/index.ts'
import { openStandIn, type StandIn } from './sources/stand-in/stand-in.ts'

export interface SourceSettings {
    dataDir: string
    map?: string | undefined
    feed?: string | undefined
    sample?: boolean | undefined
    pace?: Pace | undefined
    clock: Clock
    log: Logger
    onProgress: (line: string) => void
    signal?: AbortSignal | undefined
}

interface Sources {
    /** Opens the map, and each one that is imported later. */
    followMap: <Parts extends MapParts>(open: (map: ImportedMap) => Parts) => FollowedMap<Parts>
    feed: Feed
    standIn: StandIn | null
}

const realMap = async ({ dataDir, map, onProgress, signal }: SourceSettings): Promise<ImportedMap | null> => {
    const mapDir = mapDirIn(dataDir)
    return map === undefined ? findImportedMap(mapDir) : importMap({ source: map, mapDir, onProgress, signal })
}

/** What is wrong with the feed and can be told before the import. */
export const checkFeed = async ({
    dataDir,
    map,
    feed,
}: Pick<SourceSettings, 'dataDir' | 'map' | 'feed'>): Promise<void> => {
    if (feed === undefined) return
    // Real reports on the schematic map would give wrong answers.
    if (map === undefined && (await findImportedMap(mapDirIn(dataDir))) === null) {
        throw new SetupFailure('--feed needs a real map, and none has been imported: add --map with an .osm.pbf file.')
    }
    if (existsSync(feed)) await recordedReplies(feed)
}

export const openSources = async (settings: SourceSettings): Promise<Sources> => {
    const { dataDir, feed, pace, clock, log, onProgress } = settings
    const map = settings.sample === true ? null : await realMap(settings)
    if (map !== null) {
        if (map.notice !== undefined) onProgress(map.notice)
        const address = feed ?? DEFAULT_FEED_ADDRESS
        return {
            followMap: (open) => followMap({ map, mapDir: mapDirIn(dataDir), log }, open),
            feed: await openFeed({ address, dataDir, pace, clock, log }),
            standIn: null,
        }
    }
    const standIn = await openStandIn({ dataDir, clock, log, onProgress })
    return { followMap: (open) => unchangingMap(open(standIn.map)), feed: standIn.feed, standIn }
}
