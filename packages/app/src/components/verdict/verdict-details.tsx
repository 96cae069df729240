import type { RouteCheckAnswer, RouteItem } from '@motorway-traffic/shared'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Dialog } from '../ui/dialog'
import { Box, Text } from '../ui/primitives'

import { BreakList } from './break-list'
import type { Statement } from './statement'
import { verdictCaveats } from './verdict-caveats'

interface VerdictDetailsProps {
    answer: RouteCheckAnswer
    statements: readonly Statement[]
    onOpen: (entry: RouteItem) => void
    onClose: () => void
}

/** Every statement in full, a truck's breaks, and the caveats. */
export const VerdictDetails = ({ answer, statements, onOpen, onClose }: VerdictDetailsProps): ReactElement => {
    const { t } = useTranslation(['verdict', 'common'])
    return (
        <Dialog title={t('details')} onClose={onClose}>
            <Box gap="s">
                {statements.map(({ sentence }) => (
                    <Text key={sentence}>{sentence}</Text>
                ))}
            </Box>
            <BreakList
                answer={answer}
                onOpen={(entry) => {
                    onClose()
                    onOpen(entry)
                }}
            />
            <Box gap="s">
                {verdictCaveats(answer).map((caveat) => (
                    <Text key={caveat} variant="detail">
                        {caveat}
                    </Text>
                ))}
            </Box>
        </Dialog>
    )
}
