import { accessSync, constants } from 'node:fs'

import type { Logger } from '../common/logger.ts'
import { describeFeedback } from '../modules/feedback/describe-feedback.ts'
import { openFeedbackStore } from '../modules/feedback/feedback-store.ts'

import { explained } from './explained.ts'

export const printFeedback = async (dataDir: string, log: Logger): Promise<void> => {
    const messages = await explained(`Cannot read the feedback in ${dataDir}`, () => {
        accessSync(dataDir, constants.R_OK)
        return openFeedbackStore(dataDir, log).readAll()
    })
    const text = messages.length === 0 ? `No feedback in ${dataDir}.` : messages.map(describeFeedback).join('\n')
    // The process exits next, which would cut off what a pipe has not taken yet.
    await new Promise((resolve) => process.stdout.on('error', resolve).write(`${text}\n`, resolve))
}
