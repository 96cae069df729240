import { once } from 'node:events'

import type { DataSource } from '@motorway-traffic/shared'

import type { Logger } from '../common/logger.ts'

import { checkedSettings } from './checked-settings.ts'
import { explained } from './explained.ts'
import type { Flags } from './flags.ts'
import { sampleNotice } from './help.ts'

const NOTICES: Record<DataSource, string> = {
    live: "Traffic comes from the operator's live feed.",
    recorded: 'Traffic comes from a recording: it is partial and not current.',
    sample: sampleNotice(process.env),
}

const loadNativeParts = (): Promise<unknown> =>
    explained('This needs Linux with glibc (x64 or arm64), macOS on Apple silicon, or WSL on Windows', () =>
        Promise.all([import('@valhallajs/valhallajs'), import('libsql')])
    )

// The handlers stay on: Ctrl-C under npm arrives twice, from the terminal and from npm.
const stopSignal = (): AbortSignal => {
    const stop = new AbortController()
    for (const name of ['SIGINT', 'SIGTERM']) process.on(name, () => stop.abort())
    return stop.signal
}

// The backend is imported late, so that an unsupported platform gets one line and not a stack trace.
export const checkStart = async (flags: Flags): ReturnType<typeof checkedSettings> => {
    await loadNativeParts()
    const settings = await checkedSettings(flags)
    await (await import('../open-sources.ts')).checkFeed(settings)
    return settings
}

/** Serves until the process is asked to stop. */
export const runServer = async (flags: Flags, log: Logger): Promise<void> => {
    const settings = await checkStart(flags)
    const { startBackend } = await import('../backend.ts')

    const signal = stopSignal()
    const backend = await startBackend({ ...settings, log, onProgress: console.log, signal })
    console.log(`Listening on ${backend.url}\n${NOTICES[backend.source]}`)
    if (settings.webDir === undefined) console.log('Only the API is served: "npm run build" adds the web app.')
    if (!signal.aborted) await once(signal, 'abort')
    await backend.close()
}
