import Database from 'libsql'
import { createOSMStream } from 'osm-pbf-parser-node'

import { buildTiles } from './build-tiles.ts'
import type { ImportJob } from './import-job.ts'

interface MapFiles {
    file: string
    scratchDir: string
    tileDir: string
    placesFile: string
}

export const buildMap = async ({ file, tileDir, placesFile }: MapFiles, job: ImportJob): Promise<string | null> => {
    await buildTiles(file, tileDir, job)
    const db = new Database(placesFile)
    db.exec('CREATE TABLE places (label, lat, lon, population); BEGIN')
    const insert = db.prepare('INSERT INTO places VALUES (?, ?, ?, ?)')
    for await (const item of createOSMStream(file)) {
        const { tags, lat, lon } = item as { tags?: Record<string, string>; lat?: number; lon?: number }
        if (tags?.place !== undefined && lat !== undefined)
            insert.run(tags.name, lat, lon, Number(tags.population ?? 0))
    }
    db.exec('COMMIT')
    db.close()
    return null
}
