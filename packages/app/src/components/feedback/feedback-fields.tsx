import {
    feedbackCategorySchema,
    feedbackLength,
    MAX_FEEDBACK_LENGTH,
    MIN_FEEDBACK_LENGTH,
} from '@motorway-traffic/shared'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { sizes } from '../../theme'
import { ErrorText } from '../ui/error-text'
import { Box, Text } from '../ui/primitives'
import { ScrollBody } from '../ui/scroll-body'
import { SegmentedControl } from '../ui/segmented-control'
import { TextField } from '../ui/text-field'

import { checkFeedback, editFeedback, useFeedbackDraft } from './feedback-draft'

/** What is merely unfinished counts as an error only once the user has `triedToSend`. */
export const FeedbackFields = ({ triedToSend }: { triedToSend: boolean }): ReactElement => {
    const { t } = useTranslation('feedback')
    const { draft, storage } = useFeedbackDraft()
    const issues = (checkFeedback(draft).error?.issues ?? []).filter(({ code }) => triedToSend || code === 'too_big')
    const messageIssue = issues.find(({ path }) => path[0] === 'message')
    const lengthRule =
        messageIssue?.code === 'too_big'
            ? t('tooLong', { limit: MAX_FEEDBACK_LENGTH })
            : t('tooShort', { limit: MIN_FEEDBACK_LENGTH })
    const sending = draft.status === 'sending'
    return (
        <ScrollBody>
            <Box gap="xs">
                <Text variant="label" aria-hidden>
                    {t('categoryLabel')}
                </Text>
                <SegmentedControl
                    label={t('categoryLabel')}
                    options={feedbackCategorySchema.options.map((value) => ({ value, label: t(`category.${value}`) }))}
                    value={draft.category}
                    onChange={(category) => editFeedback({ category })}
                />
            </Box>
            <Box gap="xs">
                <TextField
                    label={t('message')}
                    value={draft.message}
                    onChangeText={(message) => editFeedback({ message })}
                    error={messageIssue === undefined ? undefined : lengthRule}
                    readOnly={sending}
                    multiline
                    style={{ height: sizes.messageField, textAlignVertical: 'top' }}
                />
                <Text variant="caption" textAlign="right">
                    {t('counter', { length: feedbackLength(draft.message), limit: MAX_FEEDBACK_LENGTH })}
                </Text>
            </Box>
            <TextField
                label={t('replyTo')}
                value={draft.replyTo ?? ''}
                onChangeText={(address) => editFeedback({ replyTo: address === '' ? null : address })}
                error={issues.some(({ path }) => path[0] === 'replyTo') ? t('badAddress') : undefined}
                placeholder={t('replyPlaceholder')}
                readOnly={sending}
                inputMode="email"
                autoComplete="email"
                autoCapitalize="none"
                autoCorrect={false}
            />
            <Text variant="detail" color="textQuiet">
                {t('privacy')}
            </Text>
            {storage !== 'working' && <ErrorText>{t('notKept')}</ErrorText>}
        </ScrollBody>
    )
}
