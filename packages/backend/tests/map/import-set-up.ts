import { readdir } from 'node:fs/promises'
import { join } from 'node:path'

import { importMap } from '../../src/sources/map/import/import-map.ts'
import { findImportedMap } from '../../src/sources/map/import/map-folder.ts'
import { openPlaceIndex } from '../../src/sources/map/places/place-index.ts'
import { copyImportOf } from '../support/data-dirs.ts'
import { dirForTest } from '../support/index.ts'

import { saveOneTown } from './invented-map.ts'

export const setUpImports = async () => {
    const dir = await dirForTest()
    const mapDir = join(dir, 'map')
    const lines: string[] = []
    const run = (source: string, options = {}) =>
        importMap({ source, mapDir, onProgress: (line) => lines.push(line), ...options })
    return {
        dir,
        mapDir,
        lines,
        fileWith: (town: string) => saveOneTown(join(dir, `${town}.osm.pbf`), town),
        run,
        /** For a test that is about what happens after the first import. */
        startWith: (file: string) => copyImportOf(file, mapDir).then(() => run(file)),
        importFolders: async () => (await readdir(mapDir)).filter((name) => /^import-\w{8}-/.test(name)),
        townInUse: async () => {
            const places = openPlaceIndex((await findImportedMap(mapDir))!.placesFile)
            const [{ detail }] = places.search('Dorfstraße')
            places.close()
            return detail
        },
    }
}
