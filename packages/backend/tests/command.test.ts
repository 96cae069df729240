import { execFileSync } from 'node:child_process'
import { readdirSync, readFileSync } from 'node:fs'
import { get } from 'node:https'
import { join } from 'node:path'
import { json } from 'node:stream/consumers'

import { expect, test } from 'vitest'

import { version } from '../../../package.json'
import { readCommand } from '../src/command/command-line.ts'
import { FLAGS } from '../src/command/flags.ts'

import { runCommand, serveCommand } from './support/command.ts'
import { dirForTest, preparedDataDir } from './support/index.ts'
import { FEEDBACK, KOELN_TO_BERLIN, rawRequest } from './support/requests.ts'

const serveStandIn = async (args = []) => {
    const dataDir = await dirForTest(preparedDataDir)
    return { ...(await serveCommand(['--data-dir', dataDir, ...args])), dataDir }
}

test('the help and the manual list every flag with its variable', async () => {
    const { code, stdout } = await runCommand(['--help'])
    const manual = readFileSync(new URL('../../../docs/production.md', import.meta.url), 'utf8')

    expect(code).toBe(0)
    for (const { name, variable } of FLAGS) {
        for (const text of [stdout, manual]) expect(text).toMatch(new RegExp(`--${name}\\b.+${variable}`))
    }
    expect((await runCommand(['--version'])).stdout).toBe(`${version}\n`)
})

test('a flag wins over its variable, and an empty variable is not set', () => {
    const environment = { MOTORWAY_PORT: '1', MOTORWAY_RATE_LIMIT: '0', MOTORWAY_SAMPLE: 'false', MOTORWAY_HOST: '' }
    expect(readCommand(['--port=2'], environment).flags).toEqual({
        port: 2,
        'rate-limit': 0,
        sample: false,
        host: '127.0.0.1',
    })
    expect(readCommand(['--sample'], { MOTORWAY_MAP: 'germany.osm.pbf' }).flags).not.toHaveProperty('map')
})

test('with no map the stand-in runs on the given clock and says how to go live', async () => {
    const server = await serveStandIn(['--now', '2026-06-13T19:46+02:00'])

    expect((await server.get('/health')).body).toMatchObject({
        source: 'sample',
        now: expect.stringMatching(/13T17:46/),
    })
    expect(server.output.stdout).toMatch(/stand-in[^]+motorway-traffic --map https:\S+\.osm\.pbf/)
})

test.each(['SIGINT', 'SIGTERM'])('%s lets a request in progress finish', async (signal) => {
    const server = await serveStandIn()
    await server.setSwitches({ delaysMs: { parking: 1500, charging: 300 } })
    const slow = server.get('/parking?roadId=A1')
    await server.get('/charging?roadId=A1')

    const [{ code }, { status }] = await Promise.all([server.stop(signal), slow])

    expect({ code, status }).toEqual({ code: 0, status: 200 })
})

test('it serves https from a certificate', async () => {
    const cwd = await dirForTest()
    const subject = '-subj /CN=test -addext subjectAltName=IP:127.0.0.1'
    const create = `req -x509 -newkey rsa:2048 -nodes -days 1 -keyout key.pem -out cert.pem ${subject}`
    execFileSync('openssl', create.split(' '), { cwd, stdio: 'ignore' })
    const server = await serveStandIn(['--tls-cert', join(cwd, 'cert.pem'), '--tls-key', join(cwd, 'key.pem')])

    const ca = readFileSync(join(cwd, 'cert.pem'))
    const answer = await new Promise((resolve, reject) =>
        get(`${server.url}/health`, { ca }, resolve).on('error', reject)
    )

    expect(await json(answer)).toMatchObject({ source: 'sample' })
})

test('no coordinates, searches, client addresses or feedback reach the output, and no route the disk', async () => {
    const server = await serveStandIn(['--trust-proxy', 'loopback', '--rate-limit', '10'])
    const filesBefore = readdirSync(server.dataDir, { recursive: true })
    const labelled = KOELN_TO_BERLIN.points.map((point) => ({ ...point, label: 'Geheimweg' }))
    const headers = { 'X-Forwarded-For': '192.0.2.77', 'Content-Type': 'application/json' }

    await server.post('/route-check', { points: labelled, avoidClosures: true })
    await server.post('/route-check', { points: [labelled[0], { lat: 41.90278, lon: 12.49636 }] })
    await server.request('/route-check', { method: 'POST', headers, body: '{"label": Geheimweg' })
    await rawRequest(server.url, 'GET /places?q=Geheimweg 1 HTTP/1.1\r\n\r\n')
    for (let n = 0; n < 11; n++) await server.request('/places?q=Geheimweg', { headers })
    expect(readdirSync(server.dataDir, { recursive: true })).toEqual(filesBefore)
    await server.post('/feedback', { ...FEEDBACK, message: 'I live at Geheimweg', replyTo: 'geheimweg@example.org' })
    const { stdout, stderr } = await server.stop('SIGTERM')

    const output = (stdout + stderr).replace(server.url, '')
    expect(output).not.toMatch(/geheimweg|50\.93|6\.959|52\.51|13\.38|41\.90|12\.49|192\.0\.2|127\.0\.0/i)
})
