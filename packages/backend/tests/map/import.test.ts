import { existsSync } from 'node:fs'
import { copyFile, mkdir, readFile, rm, stat, truncate, writeFile } from 'node:fs/promises'
import { join } from 'node:path'

import { expect, test } from 'vitest'

import { SetupFailure } from '../../src/common/errors.ts'
import { findImportedMap } from '../../src/sources/map/import/map-folder.ts'

import { setUpImports } from './import-set-up.ts'
import { saveOneTown } from './invented-map.ts'

test('a map is imported with progress, and found again later', async () => {
    const { mapDir, lines, run, fileWith, townInUse } = await setUpImports()
    expect(await findImportedMap(mapDir)).toBeNull()

    const imported = await run(await fileWith('Erstedt'))

    expect(lines.length).toBeGreaterThan(5)
    expect(await findImportedMap(mapDir)).toEqual(imported)
    expect(await townInUse()).toBe('Erstedt')
})

test('the same file is not imported twice, even as a copy, but new content under its name is', async () => {
    const { dir, lines, run, fileWith, townInUse } = await setUpImports()
    const file = await fileWith('Erstedt')
    const imported = await run(file)
    await copyFile(file, join(dir, 'copy.osm.pbf'))
    lines.length = 0

    expect(await run(file)).toEqual(imported)
    expect(await run(join(dir, 'copy.osm.pbf'))).toEqual(imported)
    expect(lines).toEqual([])

    await run(await saveOneTown(file, 'Zweitau'))
    expect(await townInUse()).toBe('Zweitau')
})

test('imports at once into one folder share the work', async () => {
    const { run, fileWith, importFolders } = await setUpImports()
    const file = await fileWith('Erstedt')

    const [one, ...others] = await Promise.all([run(file), run(file), run(file)])

    expect(others).toEqual([one, one])
    expect(await importFolders()).toHaveLength(1)
})

test('the map before stays for servers that still use it, older ones go, and what is not ours stays', async () => {
    const { mapDir, run, fileWith } = await setUpImports()
    const notOurs = ['import-notes', 'tiles'].map((name) => join(mapDir, name))
    for (const folder of notOurs) await mkdir(folder, { recursive: true })

    const maps = []
    for (const town of ['Erstedt', 'Zweitau', 'Drittlingen']) maps.push(await run(await fileWith(town)))

    expect(maps.map(({ tilesFile }) => existsSync(tilesFile))).toEqual([false, true, true])
    expect(notOurs.map(existsSync)).toEqual([true, true])
})

const cutOff = async (file: string, bytes: number) => truncate(file, (await stat(file)).size - bytes)

test.each([
    [
        'from another release',
        async (manifest) =>
            writeFile(manifest, (await readFile(manifest, 'utf8')).replace(/"format":\d+/, '"format":-1')),
    ],
    ['with an unreadable manifest', (manifest) => writeFile(manifest, '{')],
    ['whose tiles lack their last block', (_, { tilesFile }) => cutOff(tilesFile, 512)],
    ['whose tiles are cut off', (_, { tilesFile }) => truncate(tilesFile, 2048)],
    ['whose tiles are empty', (_, { tilesFile }) => truncate(tilesFile)],
    ['whose index lacks a page', (_, { placesFile }) => cutOff(placesFile, 4096)],
    ['that lost its index', (_, { placesFile }) => rm(placesFile)],
])('a map %s is refused, and importing its file again mends it', async (_, spoil) => {
    const { mapDir, run, startWith, fileWith, townInUse } = await setUpImports()
    const file = await fileWith('Erstedt')
    await spoil(join(mapDir, 'imported-map.json'), await startWith(file))

    await expect(findImportedMap(mapDir)).rejects.toThrow(SetupFailure)
    await run(file)
    expect(await townInUse()).toBe('Erstedt')
})

test('a damaged map gives way to the one before, which the next import then keeps', async () => {
    const { mapDir, run, startWith, fileWith, townInUse } = await setUpImports()
    const first = await startWith(await fileWith('Erstedt'))
    await cutOff((await run(await fileWith('Zweitau'))).tilesFile, 1)

    expect((await findImportedMap(mapDir)).notice).toMatch(/tiles\.tar is cut off.+The map before it is served/)
    expect(await townInUse()).toBe('Erstedt')

    await run(await fileWith('Drittlingen'))
    expect(existsSync(first.tilesFile)).toBe(true)
})
