import { once } from 'node:events'
import { accessSync, constants, existsSync, readdirSync, readFileSync } from 'node:fs'
import { createServer } from 'node:net'
import { join, resolve } from 'node:path'
import { createSecureContext } from 'node:tls'

import proxyAddress from 'proxy-addr'

import type { BackendSettings } from '../backend.ts'
import { clockStartingAt } from '../common/clock.ts'
import { SetupFailure } from '../common/errors.ts'
import { isWebAddress } from '../common/web-address.ts'
import type { Endpoint } from '../server.ts'
import { findImportedMap, mapDirIn } from '../sources/map/import/map-folder.ts'

import { dataDirOf, prepareDataDir } from './data-dir.ts'
import { explained } from './explained.ts'
import type { Flags } from './flags.ts'

// The bundle and the web build lie side by side in dist/.
const BUNDLED_WEB_DIR = join(import.meta.dirname, 'web')

type CheckedSettings = Omit<BackendSettings, 'log' | 'onProgress'> & {
    /** To import while the map on disk is served. */
    laterMap?: string | undefined
}

const checkSource = async (
    flag: string,
    source: string | undefined,
    open: (path: string) => unknown
): Promise<void> => {
    if (source === undefined) return
    await explained(`Cannot read ${flag} ${source}`, () => (isWebAddress(source) ? new URL(source) : open(source)))
}

const readTls = async ({ 'tls-cert': certFile, 'tls-key': keyFile }: Flags): Promise<Endpoint['tls']> => {
    if (certFile === undefined && keyFile === undefined) return undefined
    if (certFile === undefined || keyFile === undefined) throw new SetupFailure('--tls-cert and --tls-key go together.')
    const cert = await explained(`Cannot read --tls-cert ${certFile}`, () => readFileSync(certFile))
    const key = await explained(`Cannot read --tls-key ${keyFile}`, () => readFileSync(keyFile))
    await explained('--tls-cert and --tls-key are not a PEM certificate and its key', () =>
        createSecureContext({ cert, key })
    )
    return { cert, key }
}

const findWebDir = async (given: string | undefined): Promise<string | undefined> => {
    if (given === undefined) return existsSync(BUNDLED_WEB_DIR) ? BUNDLED_WEB_DIR : undefined
    await explained(`Cannot read index.html in --web-dir ${given}`, () => accessSync(join(given, 'index.html')))
    return resolve(given)
}

const checkPort = ({ host, port }: Flags): Promise<void> =>
    explained(`Cannot listen on --host ${host} --port ${port}`, async () => {
        const probe = createServer((socket) => socket.destroy()).listen(port, host)
        await once(probe, 'listening')
        await once(probe.close(), 'close')
    })

/** Refuses whatever can be seen to be wrong now, rather than after an import that takes an hour. */
export const checkedSettings = async (flags: Flags): Promise<CheckedSettings> => {
    const { map, feed, sample, now, host, port } = flags
    if (sample && (map ?? feed) !== undefined) throw new SetupFailure('--sample cannot go with --map or --feed.')
    const dataDir = dataDirOf(flags)
    // Nothing about a new map may keep a good one from being served.
    const hasGoodMap = (await findImportedMap(mapDirIn(dataDir)).catch(() => null)) !== null
    await checkSource('--map', map, (file) => accessSync(file, constants.R_OK)).catch((error: Error) => {
        if (!hasGoodMap) throw error
        console.error(`${error.message} The map on disk stays in use.`)
    })
    await checkSource('--feed', feed, readdirSync)

    const trustedProxies = flags['trust-proxy']?.split(/\s*,\s*/) ?? []
    await explained('Cannot use --trust-proxy', () => proxyAddress.compile(trustedProxies))
    const tls = await readTls(flags)
    const webDir = await findWebDir(flags['web-dir'])
    await checkPort(flags)
    await prepareDataDir(dataDir)

    const clock = now === undefined ? Date.now : clockStartingAt(now)
    const limit = { perMinute: flags['rate-limit'], trustedProxies }
    return {
        ...(hasGoodMap ? { laterMap: map } : { map }),
        feed,
        sample,
        clock,
        dataDir,
        host,
        port,
        tls,
        webDir,
        limit,
    }
}
