import { type ReactElement, useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard } from 'react-native'

import { closeThanks, restoreFeedback, sendFeedback, useFeedbackDraft } from '../components/feedback/feedback-draft'
import { FeedbackFields } from '../components/feedback/feedback-fields'
import { FeedbackThanks } from '../components/feedback/feedback-thanks'
import { SendFeedback } from '../components/feedback/send-feedback'
import { Button } from '../components/ui/button'
import { Page } from '../components/ui/page'
import type { StackScreen } from '../navigation/screen-params'

export const FeedbackScreen = ({ navigation }: StackScreen<'Feedback'>): ReactElement => {
    const { t } = useTranslation('feedback')
    const { draft, storage } = useFeedbackDraft()
    const [triedToSend, setTriedToSend] = useState(false)

    useEffect(() => {
        void restoreFeedback()
        return closeThanks
    }, [])

    const send = (): void => {
        Keyboard.dismiss()
        setTriedToSend(true)
        void sendFeedback()
    }

    if (storage === 'unread') return <Page title={t('title')} />
    if (draft.status === 'sent') {
        return (
            <Page title={t('title')} footer={<Button label={t('done')} onPress={() => navigation.goBack()} />}>
                <FeedbackThanks />
            </Page>
        )
    }
    return (
        <Page title={t('title')} footer={<SendFeedback onSend={send} />}>
            <FeedbackFields triedToSend={triedToSend} />
        </Page>
    )
}
