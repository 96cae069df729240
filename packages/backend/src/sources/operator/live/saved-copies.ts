import { mkdir } from 'node:fs/promises'
import { join } from 'node:path'

import { z } from 'zod'

import { digestOf } from '../../../common/digest.ts'
import type { Logger } from '../../../common/logger.ts'
import { readValid } from '../../../common/read-valid.ts'
import { writeWhole } from '../../../common/write-whole.ts'
import { reasonOf } from '../failure-reason.ts'

const VERSION = 1

const stampSchema = z.object({
    digest: z.string(),
    etag: z.string().nullable(),
    /** When this text first came. */
    arrivedMs: z.number(),
    /** When the operator last said that it still holds. */
    answeredMs: z.number(),
})
export type Stamp = z.infer<typeof stampSchema>

const stampFileSchema = stampSchema.extend({ version: z.literal(VERSION) })
const copyFileSchema = stampFileSchema.extend({ text: z.string() })

export interface SavedCopies {
    /** Null if there is none, or none that is whole. */
    read: (name: string) => Promise<{ text: string; stamp: Stamp } | null>
    /** Without a text, only the stamp is renewed, which spares the disk a list that has not changed. */
    write: (name: string, stamp: Stamp, text?: string) => Promise<void>
}

/** The operator's replies as they came, so that a later release reads them with its own adapter. */
export const openSavedCopies = (dataDir: string, base: URL, log: Logger): SavedCopies => {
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
            return { text: copy.text, stamp: stampSchema.parse(isRenewed ? renewed : copy) }
        },
        write: async (name, stamp, text) => {
            const file = text === undefined ? stampFile(name) : copyFile(name)
            try {
                await mkdir(folder, { recursive: true })
                await writeWhole(file, JSON.stringify({ version: VERSION, ...stamp, text }))
                isFailing = false
            } catch (error) {
                if (!isFailing) log.warn('feed-copy-not-saved', { list: name, reason: reasonOf(error) })
                isFailing = true
            }
        },
    }
}
