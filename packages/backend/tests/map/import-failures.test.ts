import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { readFile, writeFile } from 'node:fs/promises'
import { createServer } from 'node:http'
import { join } from 'node:path'

import { expect, onTestFinished, test } from 'vitest'

import { SetupFailure } from '../../src/common/errors.ts'
import { writeOsmPbf } from '../../src/sources/stand-in/osm-pbf-writer.ts'

import { setUpImports } from './import-set-up.ts'

const withGoodMap = async () => {
    const imports = await setUpImports()
    await imports.run(await imports.fileWith('Erstedt'))
    const expectRefusal = async (importing: Promise<unknown>, reason: RegExp) => {
        const failure = await importing.catch((error) => error)
        expect(failure).toBeInstanceOf(SetupFailure)
        expect(failure.message).toMatch(reason)
        expect(failure.message).not.toContain('\n')
        expect(await imports.townInUse()).toBe('Erstedt')
        expect(await imports.importFolders()).toHaveLength(1)
    }
    return { ...imports, expectRefusal, next: await imports.fileWith('Zweitau') }
}

test('a bad file is refused with its cause, and the last good map stays', async () => {
    const { dir, run, next, expectRefusal } = await withGoodMap()
    const good = await readFile(next)
    const file = join(dir, 'bad.osm.pbf')
    const nodes = [1, 2].map((id) => ({ id, lat: 50, lon: 8 + id / 100 }))
    const ways = (tags) => [{ id: 1, refs: [1, 2], tags }]

    await expectRefusal(run(file), /there is no/)
    await expectRefusal(run(dir), /not a file/)
    for (const [content, reason] of [
        ['', /empty/],
        ['<html>Not found</html>', /not an \.osm\.pbf/],
        [good.subarray(0, -20), /cut off/],
        [Buffer.from(good).fill(7, good.length - 30, good.length - 10), /damaged/],
    ]) {
        await writeFile(file, content)
        await expectRefusal(run(file), reason)
    }
    for (const [content, reason] of [
        [{ nodes, ways: ways({ highway: 'footway' }) }, /no roads/],
        [{ nodes: [], ways: ways({ highway: 'primary' }) }, /road/],
        [{ nodes: nodes.toReversed(), ways: ways({ highway: 'primary' }) }, /not sorted/],
    ]) {
        await writeOsmPbf(file, content)
        await expectRefusal(run(file), reason)
    }
})

test.each([/Reading/, /road network/, /Writing/])('an import aborted at %s changes nothing', async (step) => {
    const { run, next, expectRefusal } = await withGoodMap()
    const interrupt = new AbortController()
    const onProgress = (line: string) => step.test(line) && interrupt.abort()

    await expectRefusal(run(next, { onProgress, signal: interrupt.signal }), /interrupted/)
})

test('a killed import changes nothing, holds no lock, and the next one clears up after it', async () => {
    const { mapDir, run, next, townInUse, importFolders } = await withGoodMap()
    const script = `
        import { importMap } from '${new URL('../../src/sources/map/import/import-map.ts', import.meta.url)}'
        const onProgress = (line) => line.startsWith('Writing') && process.kill(process.pid, 'SIGKILL')
        await importMap({ ...${JSON.stringify({ source: next, mapDir })}, onProgress })`
    const [, signal] = await once(
        spawn(process.execPath, ['--import=tsx', '--input-type=module', '-e', script]),
        'close'
    )

    expect(signal).toBe('SIGKILL')
    expect(await townInUse()).toBe('Erstedt')
    const before = await importFolders()
    expect(before).toHaveLength(2)

    await run(next)
    expect(await townInUse()).toBe('Zweitau')
    expect((await importFolders()).filter((name) => before.includes(name))).toHaveLength(1)
})

test('a URL is downloaded once for each version, and a failed download changes nothing', async () => {
    const { run, next, fileWith, expectRefusal, townInUse } = await withGoodMap()
    const served = { content: await readFile(next), etag: '"1"', downloads: 0 }
    const server = createServer(({ url, method }, response) => {
        if (url === '/missing') return response.writeHead(404).end()
        if (url === '/planet') return response.writeHead(200, { 'content-length': 2 ** 50 }).end('x')
        response.writeHead(200, { etag: served.etag, 'content-length': served.content.length })
        if (method === 'HEAD') return response.end()
        if (url === '/cut') return response.write(served.content.subarray(0, 50), () => response.destroy())
        served.downloads++
        response.end(served.content)
    }).listen(0, '127.0.0.1')
    onTestFinished(() => void server.close())
    await once(server, 'listening')
    const base = `http://127.0.0.1:${server.address().port}`

    await expectRefusal(run(`${base}/missing`), /404/)
    await expectRefusal(run(`${base}/planet`), /needs about [\d.]+ GB of disk, and [\d.]+ GB are free/)
    await expectRefusal(run(`${base}/cut`), /broke off/)

    await run(`${base}/latest`)
    await run(`${base}/latest`)
    expect([await townInUse(), served.downloads]).toEqual(['Zweitau', 1])

    Object.assign(served, { content: await readFile(await fileWith('Drittlingen')), etag: '"2"' })
    await run(`${base}/latest`)
    expect(await townInUse()).toBe('Drittlingen')

    server.close().closeAllConnections()
    await expect(run(`${base}/latest`)).rejects.toThrow(SetupFailure)
    expect(await townInUse()).toBe('Drittlingen')
})
