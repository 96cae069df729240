import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { Way } from '../../lib/trip'
import { Button } from '../ui/button'
import { Dialog } from '../ui/dialog'
import { Text } from '../ui/primitives'

export interface Closure {
    sentence: string
    /** `take` shows that way, and gives it. */
    wayRound?: { name: string; take: () => Way }
}

interface ClosedQuestionProps {
    closure: Closure | undefined
    onHandOver: (wayRound?: Way) => void
    onClose: () => void
}

export const ClosedQuestion = ({ closure, onHandOver, onClose }: ClosedQuestionProps): ReactElement => {
    const { t } = useTranslation(['handOff', 'common'])
    const wayRound = closure?.wayRound
    return (
        <Dialog
            title={t('closed')}
            onClose={onClose}
            actions={<Button look="plain" label={t('common:cancel')} onPress={onClose} />}
        >
            <Text>{closure?.sentence}</Text>
            {wayRound !== undefined && (
                <Button
                    label={t('takeWayRound', { name: wayRound.name })}
                    onPress={() => onHandOver(wayRound.take())}
                />
            )}
            <Button look="outlined" label={t('openAnyway')} onPress={() => onHandOver()} />
        </Dialog>
    )
}
