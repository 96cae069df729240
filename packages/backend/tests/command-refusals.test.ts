import { once } from 'node:events'
import { mkdir } from 'node:fs/promises'
import { createServer } from 'node:net'
import { join } from 'node:path'

import { expect, onTestFinished, test } from 'vitest'

import { runCommand } from './support/command.ts'
import { dirForTest } from './support/index.ts'

const expectOneLine = async (args, cause, options = {}) => {
    const env = { MOTORWAY_DATA_DIR: await dirForTest(), MOTORWAY_PORT: '0', ...options.env }
    const { code, stdout, stderr } = await runCommand(args, { ...options, env })
    expect({ code, stdout }).toEqual({ code: 1, stdout: '' })
    expect(stderr).toMatch(/^motorway-traffic: .+\n$/)
    expect(stderr).toContain(cause)
}

test.each([
    [['--colour'], '--colour'],
    [['--map'], '--map'],
    [['germany.osm.pbf'], 'germany.osm.pbf'],
    [['--port', '80a'], '--port'],
    [['--port', '65536'], '--port'],
    [['--rate-limit=-1'], '--rate-limit'],
    [['--now', 'tomorrow'], '--now'],
    [['--now', '2026-06-13T19:46:00'], '--now'],
    [['--now', '2026-02-30T19:46:00Z'], '--now'],
    [['--feed', 'docs'], '--map'],
    [['check', '--feed', 'docs'], '--map'],
    [['import'], '--map'],
    [['import', '--map', 'no-such.osm.pbf'], 'no-such.osm.pbf'],
    [['--sample', '--feed', 'docs'], '--sample'],
    [['--map', 'no-such.osm.pbf', '--feed', 'docs'], 'no-such.osm.pbf'],
    [['--map', 'package.json', '--feed', 'docs'], 'docs'],
    [['--map', 'package.json', '--feed', 'no-such-folder'], 'no-such-folder'],
    [['--data-dir', 'package.json/data'], '--data-dir'],
    [['--web-dir', 'docs'], '--web-dir'],
    [['--trust-proxy', 'true'], '--trust-proxy'],
    [['--tls-cert', 'package.json'], '--tls-key'],
    [['--tls-cert', 'package.json', '--tls-key', 'package.json'], 'PEM'],
    [['feedback', '--data-dir', 'no-such-folder'], 'no-such-folder'],
])('%j gets one line that names %s', (args, cause) => expectOneLine(args, cause))

test('a file that is no map is named', async () => {
    const recording = await dirForTest()
    await mkdir(join(recording, 'A1'))
    await expectOneLine(['--map', 'package.json', '--feed', recording], 'package.json')
})

test('a bad environment variable is named', () => expectOneLine([], 'MOTORWAY_NOW', { env: { MOTORWAY_NOW: '1' } }))

test('a taken port is refused before the map is looked at', async () => {
    const holder = createServer().listen(0, '127.0.0.1')
    onTestFinished(() => void holder.close())
    await once(holder, 'listening')
    const port = String(holder.address().port)

    await expectOneLine(['--port', port, '--map', 'package.json', '--feed', 'docs'], `${port}: address already in use`)
})
