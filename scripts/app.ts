import { networkInterfaces } from 'node:os'
import { createInterface } from 'node:readline'
import type { Readable } from 'node:stream'

import { buildBackend } from './lib/build-backend.ts'
import { EXPO_ENV } from './lib/expo.ts'
import { APP_DIR, BACKEND_BUNDLE, tool, USER_DIR } from './lib/paths.ts'
import { exitCodeOf, launch } from './lib/processes.ts'

// A home or office network is likelier to hold the phone than a VPN's or Docker's.
const lanAddress = (): string => {
    const addresses = Object.values(networkInterfaces())
        .flatMap((entries) => entries ?? [])
        .filter(({ family, internal }) => family === 'IPv4' && !internal)
        .map(({ address }) => address)
    return addresses.find((address) => address.startsWith('192.168.')) ?? addresses[0] ?? '127.0.0.1'
}

const startExpo = async (backendUrl: URL): Promise<void> => {
    const host = process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? lanAddress()
    if (backendUrl.hostname === '0.0.0.0') backendUrl.hostname = host
    console.log(`The phone will call ${backendUrl.origin}`)
    const env = { ...EXPO_ENV, REACT_NATIVE_PACKAGER_HOSTNAME: host, EXPO_PUBLIC_API_URL: backendUrl.origin }
    const expo = launch(tool('expo'), ['start'], { cwd: APP_DIR, env })
    backend.on('exit', () => expo.kill())
    process.exitCode = await exitCodeOf(expo)
    backend.kill()
}

await buildBackend()
const backend = launch(process.execPath, [BACKEND_BUNDLE, '--host', '0.0.0.0', ...process.argv.slice(2)], {
    cwd: USER_DIR,
    stdio: ['ignore', 'pipe', 'inherit'],
})
createInterface(backend.stdout as Readable).on('line', (line) => {
    console.log(line)
    const [, url] = /^Listening on (\S+)/.exec(line) ?? []
    if (url !== undefined) void startExpo(new URL(url))
})
if ((await exitCodeOf(backend)) !== 0) process.exitCode = 1
