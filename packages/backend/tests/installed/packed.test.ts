import { execFile } from 'node:child_process'
import { mkdir, rm, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { promisify } from 'node:util'

import { afterAll, expect, test } from 'vitest'

import { buildNetwork } from '../../src/sources/stand-in/map/network.ts'
import { toOsmContent } from '../../src/sources/stand-in/map/osm-content.ts'
import { writeOsmPbf } from '../../src/sources/stand-in/osm-pbf-writer.ts'
import { ROOT, runCommand, serveCommand } from '../support/command.ts'
import { emptyDir } from '../support/data-dirs.ts'
import { KOELN_TO_BERLIN } from '../support/requests.ts'

const cwd = await emptyDir()
afterAll(() => rm(cwd, { recursive: true }))

const run = promisify(execFile)
const { stdout: tarball } = await run('npm', ['pack', '--silent', '--pack-destination', cwd], { cwd: ROOT })
await run('npm', ['install', '--prefix', cwd, '--prefer-offline', '--no-audit', `./${tarball.trim()}`], { cwd })
const installed = { cwd, command: [join(cwd, 'node_modules/.bin/motorway-traffic')] }

test('it checks a route on the stand-in and serves the web app', async () => {
    const server = await serveCommand(['--data-dir', 'sample-data'], installed)

    const { body } = await server.post('/route-check', KOELN_TO_BERLIN)
    const [, script] = /<script src="([^"]+)"/.exec(await (await fetch(server.url)).text())
    const { status, headers } = await fetch(server.url + script, {
        method: 'HEAD',
        headers: { 'Accept-Encoding': 'br' },
    })

    expect(body).toMatchObject({ source: 'sample', route: { roads: expect.arrayContaining(['A1', 'A2']) } })
    expect([status, headers.get('Content-Encoding')]).toEqual([200, 'br'])
})

test('it imports a map, checks a route on a recording, and needs no --map the next time', async () => {
    await writeOsmPbf(join(cwd, 'map.osm.pbf'), toOsmContent(buildNetwork()))
    await mkdir(join(cwd, 'recording'))
    await writeFile(join(cwd, 'recording/roads.json'), JSON.stringify({ roads: ['A1', 'A2'] }))

    for (const mapFlag of [['--map', 'map.osm.pbf'], []]) {
        const server = await serveCommand(['--data-dir', 'data', '--feed', 'recording', ...mapFlag], installed)
        const { body } = await server.post('/route-check', KOELN_TO_BERLIN)
        expect(body).toMatchObject({ source: 'recorded', route: { roads: expect.arrayContaining(['A1', 'A2']) } })
        expect((await server.put('/stand-in', {})).status).toBe(404)
        expect((await server.stop('SIGTERM')).code).toBe(0)
    }
    const sample = await serveCommand(['--data-dir', 'data', '--sample'], installed)
    expect((await sample.get('/health')).body.source).toBe('sample')
})

test('an unsupported platform gets one line, and still the help', async () => {
    await writeFile(join(cwd, 'pretend.cjs'), "require('node:os').arch = () => 'riscv64'")
    const elsewhere = { ...installed, env: { NODE_OPTIONS: '--require ./pretend.cjs' } }

    const { code, stderr } = await runCommand(['--data-dir', 'data', '--sample', '--port', '0'], elsewhere)

    expect(code).toBe(1)
    expect(stderr).toMatch(/^motorway-traffic: .+riscv64.+\n$/)
    expect((await runCommand(['--help'], elsewhere)).code).toBe(0)
})
