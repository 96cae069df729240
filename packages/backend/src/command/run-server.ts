import { once } from 'node:events'

import type { DataSource } from '@motorway-traffic/shared'

import type { Logger } from '../common/logger.ts'
import { watchImports } from '../sources/map/import/follow-map.ts'
import { mapDirIn } from '../sources/map/import/map-folder.ts'

import { checkedSettings } from './checked-settings.ts'
import type { Flags } from './flags.ts'
import { sampleNotice } from './help.ts'
import { loadNativeParts, stopSignal } from './process.ts'
import { importBesideServer } from './run-import.ts'

const NOTICES: Record<DataSource, string> = {
    live: "Traffic comes from the operator's live feed.",
    recorded: 'Traffic comes from a recording: it is partial and not current.',
    sample: sampleNotice(process.env),
}

export const checkStart = async (flags: Flags): ReturnType<typeof checkedSettings> => {
    await loadNativeParts()
    const settings = await checkedSettings(flags)
    await (await import('../open-sources.ts')).checkFeed(settings)
    return settings
}

/** Serves until the process is asked to stop. */
export const runServer = async (flags: Flags, log: Logger): Promise<void> => {
    const { laterMap, ...settings } = await checkStart(flags)
    const { startBackend } = await import('../backend.ts')

    const signal = stopSignal()
    const backend = await startBackend({ ...settings, log, onProgress: console.log, signal })
    console.log(`Listening on ${backend.url}\n${NOTICES[backend.source]}`)
    if (settings.webDir === undefined) console.log('Only the API is served: "npm run build" adds the web app.')
    if (backend.source === 'sample' && !flags.sample) {
        const advice = 'A map has been imported. Start the server again to leave the stand-in and go live.'
        watchImports(mapDirIn(settings.dataDir), log, () => console.log(advice))
    }
    const importing =
        laterMap === undefined || signal.aborted ? null : importBesideServer(laterMap, settings.dataDir, signal, log)
    if (!signal.aborted) await once(signal, 'abort')
    await Promise.all([backend.close(), importing])
}
