import { existsSync } from 'node:fs'
import { mkdir, readdir } from 'node:fs/promises'
import { join } from 'node:path'

import type { FeedbackRequest } from '@motorway-traffic/shared'
import PQueue from 'p-queue'

import { ApiFailure } from '../../common/errors.ts'
import { flush } from '../../common/flush.ts'
import type { Logger } from '../../common/logger.ts'
import { readValid } from '../../common/read-valid.ts'
import { writeWhole } from '../../common/write-whole.ts'

import { fileNameOf, type StoredFeedback, storedFeedbackSchema, toStored } from './stored-feedback.ts'

export const MAX_STORED_FEEDBACK = 10_000

export interface FeedbackStore {
    /** Resolves once the message would survive a power cut. */
    add: (request: FeedbackRequest, nowMs: number) => Promise<void>
    /** Oldest first. */
    readAll: () => Promise<StoredFeedback[]>
}

/** One file for each message, which appears whole or not at all. */
export const openFeedbackStore = (dataDir: string, log: Logger): FeedbackStore => {
    const dir = join(dataDir, 'feedback')
    // One write at a time: the count stays exact, and a slow disk holds only one of the threads that routing uses.
    const writes = new PQueue({ concurrency: 1 })
    const storedNames = async (): Promise<string[]> => (await readdir(dir)).filter((name) => name.endsWith('.json'))

    const write = async (feedback: StoredFeedback): Promise<void> => {
        if ((await mkdir(dir, { recursive: true, mode: 0o700 })) !== undefined) await flush(dataDir)
        const names = await storedNames()
        const name = fileNameOf(feedback)
        if (!names.includes(name)) {
            if (names.length >= MAX_STORED_FEEDBACK) {
                log.warn('feedback-full', { stored: names.length })
                throw new ApiFailure('feedback-full', 'There is no room for more feedback. Try again later.')
            }
            await writeWhole(join(dir, name), `${JSON.stringify(feedback)}\n`, { mode: 0o600, flush: true })
        }
        await flush(dir)
    }

    return {
        add: (request, nowMs) => writes.add(() => write(toStored(request, nowMs))),
        readAll: async () => {
            const messages: StoredFeedback[] = []
            for (const name of existsSync(dir) ? await storedNames() : []) {
                const message = await readValid(join(dir, name), storedFeedbackSchema)
                if (message === null) log.warn('feedback-unreadable', { file: name })
                else messages.push(message)
            }
            return messages.sort((first, second) => first.receivedAt.localeCompare(second.receivedAt))
        },
    }
}
