import { randomUUID } from 'node:crypto'
import { existsSync } from 'node:fs'
import { mkdir, readdir, rm } from 'node:fs/promises'
import { join } from 'node:path'

import { z } from 'zod'

import { SetupFailure } from '../../../common/errors.ts'
import { flush } from '../../../common/flush.ts'
import { readValid } from '../../../common/read-valid.ts'
import { writeWhole } from '../../../common/write-whole.ts'

import { findFaultInFiles } from './map-files.ts'

/** Raise it when the tiles' options, the place index's layout or its spelling rules change. */
const MAP_FORMAT = 3
/** The released formats, which must stay readable, and what each lacks. */
const OLDER_FORMATS: Partial<Record<number, string>> = {
    2: 'exits, interchanges and rest areas by name, fuller names for towns that share theirs, and truer times on motorways with no speed limit',
}
const MANIFEST_FILE = 'imported-map.json'
const IMPORT_FOLDER = /^import-[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/

export interface ImportedMap {
    tilesFile: string
    placesFile: string
    mapDate: string | null
    /** One line for whoever runs the server, where this map is not all that it could be. */
    notice?: string | undefined
}

const importSchema = z.object({
    format: z.int(),
    folder: z.string().regex(IMPORT_FOLDER),
    mapDate: z.string().nullable(),
})
type Import = z.infer<typeof importSchema>

const manifestSchema = importSchema.extend({
    previous: importSchema.optional(),
    origin: z.object({ address: z.string(), stamp: z.string().nullable(), sha256: z.string() }),
})
type Manifest = z.infer<typeof manifestSchema>

export const mapDirIn = (dataDir: string): string => join(dataDir, 'map')

export const mapIn = (mapDir: string, { folder, mapDate }: Omit<Import, 'format'>): ImportedMap => ({
    tilesFile: join(mapDir, folder, 'tiles.tar'),
    placesFile: join(mapDir, folder, 'places.sqlite'),
    mapDate,
})

export const readManifest = (mapDir: string): Promise<Manifest | null> =>
    readValid(join(mapDir, MANIFEST_FILE), manifestSchema)

const faultOf = async (mapDir: string, imported: Import): Promise<string | null> =>
    imported.format === MAP_FORMAT || imported.format in OLDER_FORMATS
        ? findFaultInFiles(mapIn(mapDir, imported))
        : 'it is from another release'

/** Whether importing the same file again would bring nothing. */
export const isUpToDate = async (mapDir: string, manifest: Manifest): Promise<boolean> =>
    manifest.format === MAP_FORMAT && (await faultOf(mapDir, manifest)) === null

/** The last import, or the one before if that alone is whole. */
export const lastGoodImport = async (mapDir: string, manifest: Manifest): Promise<Import | undefined> => {
    for (const each of [manifest, manifest.previous]) {
        if (each !== undefined && (await faultOf(mapDir, each)) === null) return importSchema.parse(each)
    }
    return undefined
}

export const findImportedMap = async (mapDir: string): Promise<ImportedMap | null> => {
    if (!existsSync(join(mapDir, MANIFEST_FILE))) return null
    const unusable = (fault: string | null): string => `The map in ${mapDir} cannot be used: ${fault}.`
    const advice = 'Import it again with --map.'
    const manifest = await readManifest(mapDir)
    if (manifest === null) throw new SetupFailure(`${unusable(`${MANIFEST_FILE} is damaged`)} ${advice}`)

    const good = await lastGoodImport(mapDir, manifest)
    if (good?.folder !== manifest.folder) {
        const problem = unusable(await faultOf(mapDir, manifest))
        if (good === undefined) throw new SetupFailure(`${problem} ${advice}`)
        return { ...mapIn(mapDir, good), notice: `${problem} The map before it is served. ${advice}` }
    }
    const lacks = OLDER_FORMATS[good.format]
    if (lacks === undefined) return mapIn(mapDir, good)
    const notice = `An earlier release imported this map. Importing it again would add ${lacks}.`
    return { ...mapIn(mapDir, good), notice }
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

/** The previous map stays, for the requests in progress on it and in case the new one is damaged. */
export const removeLeftovers = async (mapDir: string): Promise<void> => {
    const manifest = await readManifest(mapDir)
    const mayHideAGoodMap = manifest === null && existsSync(join(mapDir, MANIFEST_FILE))
    if (mayHideAGoodMap) return
    for (const name of await readdir(mapDir)) {
        if (IMPORT_FOLDER.test(name) && name !== manifest?.folder && name !== manifest?.previous?.folder) {
            await rm(join(mapDir, name), { recursive: true, force: true, maxRetries: 3 })
        }
    }
}
