import { feedbackCategorySchema, type FeedbackRequest, feedbackRequestSchema } from '@motorway-traffic/shared'
import { Platform } from 'react-native'
import { z } from 'zod'
import { create } from 'zustand'

import { postFeedback } from '../../api/feedback'
import type { RequestFailure } from '../../api/request-failure'
import { appVersion } from '../../lib/app-version'
import { createQueue } from '../../lib/queue'
import { storedRecord } from '../../lib/storage'

const draftSchema = z.object({
    category: feedbackCategorySchema,
    message: z.string(),
    replyTo: z.string().nullable(),
    appVersion: z.string(),
    status: z.enum(['draft', 'sending', 'sent', 'failed']),
})
type FeedbackDraft = z.infer<typeof draftSchema>

const BLANK: FeedbackDraft = { category: 'question', message: '', replyTo: null, appVersion, status: 'draft' }

interface FeedbackState {
    draft: FeedbackDraft
    storage: 'unread' | 'working' | 'unreadable' | 'unwritable'
    failure?: RequestFailure
}

export const useFeedbackDraft = create<FeedbackState>(() => ({ draft: BLANK, storage: 'unread' }))
const { getState, setState } = useFeedbackDraft

const record = storedRecord('feedback-draft:1', draftSchema)
const inTurn = createQueue()

export const restoreFeedback = (): Promise<void> =>
    inTurn(async () => {
        if (getState().storage !== 'unread') return
        const draft = (await record.read()) ?? BLANK
        // The app was closed before the backend answered.
        setState({ draft: draft.status === 'sending' ? { ...draft, status: 'failed' } : draft, storage: 'working' })
    }).catch(() => setState({ storage: 'unreadable' }))

const keep = (draft: FeedbackDraft): void => {
    setState({ draft })
    // Writing would replace a message that could not be read.
    if (getState().storage === 'unreadable') return
    inTurn(() => (draft.status === 'sent' ? record.remove() : record.write(draft))).then(
        () => setState({ storage: 'working' }),
        () => setState({ storage: 'unwritable' })
    )
}

export const editFeedback = (change: Partial<Pick<FeedbackDraft, 'category' | 'message' | 'replyTo'>>): void => {
    const draft = { ...getState().draft, ...change }
    keep(draft.message === '' ? { ...draft, status: 'draft' } : draft)
}

export const checkFeedback = (draft: FeedbackDraft): z.ZodSafeParseResult<FeedbackRequest> =>
    feedbackRequestSchema.safeParse({ ...draft, osName: Platform.OS })

export const sendFeedback = async (): Promise<void> => {
    const { draft } = getState()
    const request = checkFeedback(draft).data
    if (request === undefined || draft.status === 'sending') return
    keep({ ...draft, status: 'sending' })
    try {
        await postFeedback(request)
        keep({ ...BLANK, status: 'sent' })
    } catch (failure) {
        setState({ failure: failure as RequestFailure })
        keep({ ...getState().draft, status: 'failed' })
    }
}

export const closeThanks = (): void => {
    if (getState().draft.status === 'sent') setState({ draft: BLANK })
}
