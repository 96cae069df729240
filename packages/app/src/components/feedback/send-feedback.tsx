import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { useConnection } from '../../stores/connection'
import { failureMessage } from '../status/failure-message'
import { Button } from '../ui/button'
import { ErrorText } from '../ui/error-text'

import { useFeedbackDraft } from './feedback-draft'

export const SendFeedback = ({ onSend }: { onSend: () => void }): ReactElement => {
    const { t } = useTranslation(['feedback', 'common'])
    const { draft, failure } = useFeedbackDraft()
    const offline = useConnection((connection) => connection.offline)
    const failed = draft.status === 'failed'
    const cause = (): string => {
        if (failure === undefined || (failure.reason === 'offline' && !offline)) return t('interrupted')
        return failure.reason === 'feedback-full' ? t('full') : failureMessage(failure)
    }
    return (
        <>
            {failed && <ErrorText>{`${t('failed')}. ${cause()}`}</ErrorText>}
            <Button label={failed ? t('common:retry') : t('send')} busy={draft.status === 'sending'} onPress={onSend} />
        </>
    )
}
