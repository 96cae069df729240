import { randomUUID } from 'node:crypto'
import { existsSync } from 'node:fs'
import { mkdir, readdir, rm } from 'node:fs/promises'
import { join } from 'node:path'

import { z } from 'zod'

import { SetupFailure } from '../../../common/errors.ts'
import { flush } from '../../../common/flush.ts'
import { readValid } from '../../../common/read-valid.ts'
import { writeWhole } from '../../../common/write-whole.ts'

/** Raise it when the tiles' options, the place index's layout or its spelling rules change. */
const MAP_FORMAT = 2
const MANIFEST_FILE = 'imported-map.json'
const IMPORT_FOLDER = /^import-[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/

export interface ImportedMap {
    tilesFile: string
    placesFile: string
    mapDate: string | null
}

const manifestSchema = z.object({
    format: z.int(),
    folder: z.string().regex(IMPORT_FOLDER),
    previousFolder: z.string().nullable(),
    mapDate: z.string().nullable(),
    origin: z.object({ address: z.string(), stamp: z.string().nullable(), sha256: z.string() }),
})
type Manifest = z.infer<typeof manifestSchema>

export const mapIn = (mapDir: string, { folder, mapDate }: Pick<Manifest, 'folder' | 'mapDate'>): ImportedMap => ({
    tilesFile: join(mapDir, folder, 'tiles.tar'),
    placesFile: join(mapDir, folder, 'places.sqlite'),
    mapDate,
})

export const readManifest = (mapDir: string): Promise<Manifest | null> =>
    readValid(join(mapDir, MANIFEST_FILE), manifestSchema)

export const isUsable = (mapDir: string, manifest: Manifest): boolean => {
    const { tilesFile, placesFile } = mapIn(mapDir, manifest)
    return manifest.format === MAP_FORMAT && existsSync(tilesFile) && existsSync(placesFile)
}

export const findImportedMap = async (mapDir: string): Promise<ImportedMap | null> => {
    if (!existsSync(join(mapDir, MANIFEST_FILE))) return null
    const manifest = await readManifest(mapDir)
    if (manifest !== null && isUsable(mapDir, manifest)) return mapIn(mapDir, manifest)
    const fault = manifest === null || manifest.format === MAP_FORMAT ? 'is damaged' : 'is from another release'
    throw new SetupFailure(`The map in ${mapDir} ${fault}. Import it again with --map.`)
}

export const createImportFolder = async (mapDir: string): Promise<string> => {
    const folder = `import-${randomUUID()}`
    await mkdir(join(mapDir, folder))
    return folder
}

/** So that a power cut cannot leave a manifest that names half-written files. */
export const flushFolder = async (folder: string): Promise<void> => {
    for (const name of await readdir(folder, { recursive: true })) await flush(join(folder, name))
}

/** The one step that switches maps, and it is atomic. */
export const writeManifest = (mapDir: string, manifest: Omit<Manifest, 'format'>): Promise<void> =>
    writeWhole(join(mapDir, MANIFEST_FILE), JSON.stringify({ ...manifest, format: MAP_FORMAT }), { flush: true })

/** The previous map stays, since a server that started before the import still reads its tiles. */
export const removeLeftovers = async (mapDir: string): Promise<void> => {
    const manifest = await readManifest(mapDir)
    const mayHideAGoodMap = manifest === null && existsSync(join(mapDir, MANIFEST_FILE))
    if (mayHideAGoodMap) return
    for (const name of await readdir(mapDir)) {
        if (IMPORT_FOLDER.test(name) && name !== manifest?.folder && name !== manifest?.previousFolder) {
            await rm(join(mapDir, name), { recursive: true, force: true, maxRetries: 3 })
        }
    }
}
