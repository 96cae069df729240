import { mkdir } from 'node:fs/promises'
import { uptime } from 'node:os'
import { join } from 'node:path'

import { HOUR_MS, SECOND_MS } from '@motorway-traffic/shared'
import { z } from 'zod'

import { digestOf } from '../../../common/digest.ts'
import type { Logger } from '../../../common/logger.ts'
import { readValid } from '../../../common/read-valid.ts'
import type { SteadyClock } from '../../../common/steady-clock.ts'
import { writeWhole } from '../../../common/write-whole.ts'
import { reasonOf } from '../failure-reason.ts'

const VERSION = 1

const factsSchema = z.object({
    digest: z.string(),
    etag: z.string().nullable(),
    /** When this text first came. */
    arrivedMs: z.number(),
    /** When the operator last said that it still holds. */
    answeredMs: z.number(),
})
export type ReplyFacts = z.infer<typeof factsSchema>

const stampFileSchema = factsSchema.extend({
    version: z.literal(VERSION),
    /** The machine's uptime at `answeredMs`. */
    uptimeMs: z.number().optional(),
})
type StampFile = z.infer<typeof stampFileSchema>
const copyFileSchema = stampFileSchema.extend({ text: z.string() })

/** Too old for a verdict. */
const UNKNOWN_AGE_MS = HOUR_MS

const uptimeMs = (): number => Math.round(uptime() * SECOND_MS)

/** The clock may have been set back since the copy was written. The machine's uptime cannot be. */
const ageMsOf = (saved: StampFile, clockMs: number): number => {
    const byClockMs = clockMs - saved.answeredMs
    const nowUpMs = uptimeMs()
    const thenUpMs = saved.uptimeMs ?? nowUpMs
    const byUptimeMs = nowUpMs >= thenUpMs ? nowUpMs - thenUpMs : nowUpMs
    return Math.max(byClockMs < 0 ? UNKNOWN_AGE_MS : byClockMs, byUptimeMs)
}

export interface SavedCopies {
    /** Null if there is none, or none that is whole. */
    read: (name: string) => Promise<{ text: string; facts: ReplyFacts } | null>
    /** Without a text, only the times are renewed, which spares the disk a list that has not changed. */
    write: (name: string, facts: ReplyFacts, text?: string) => Promise<void>
}

/** The operator's replies as they came, so that a later release reads them with its own adapter. */
export const openSavedCopies = (dataDir: string, base: URL, clock: SteadyClock, log: Logger): SavedCopies => {
    const folder = join(dataDir, 'feed', digestOf(base.href))
    const copyFile = (name: string): string => join(folder, `${name}.json`)
    const stampFile = (name: string): string => join(folder, `${name}.stamp.json`)
    let isFailing = false

    return {
        read: async (name) => {
            const copy = await readValid(copyFile(name), copyFileSchema)
            if (copy === null || digestOf(copy.text) !== copy.digest) return null
            const renewed = await readValid(stampFile(name), stampFileSchema)
            const isRenewed = renewed?.digest === copy.digest && renewed.answeredMs >= copy.answeredMs
            const saved = isRenewed ? renewed : copy
            const nowMs = clock.now()
            const answeredMs = nowMs - ageMsOf(saved, clock.toClock(nowMs))
            const arrivedMs = answeredMs - (saved.answeredMs - saved.arrivedMs)
            return { text: copy.text, facts: { ...factsSchema.parse(saved), arrivedMs, answeredMs } }
        },
        write: async (name, facts, text) => {
            const saved: StampFile = {
                ...facts,
                version: VERSION,
                arrivedMs: clock.toClock(facts.arrivedMs),
                answeredMs: clock.toClock(facts.answeredMs),
                uptimeMs: uptimeMs() - (clock.now() - facts.answeredMs),
            }
            const file = text === undefined ? stampFile(name) : copyFile(name)
            try {
                await mkdir(folder, { recursive: true })
                await writeWhole(file, JSON.stringify({ ...saved, text }))
                isFailing = false
            } catch (error) {
                if (!isFailing) log.warn('feed-copy-not-saved', { list: name, reason: reasonOf(error) })
                isFailing = true
            }
        },
    }
}
