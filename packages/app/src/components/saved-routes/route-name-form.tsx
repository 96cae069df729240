import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { MAX_ROUTE_NAME_LENGTH, routeNameProblem, tidyRouteName } from '../../lib/saved-route'
import { ConfirmButtons } from '../ui/confirm-buttons'
import { TextField } from '../ui/text-field'

interface RouteNameFormProps {
    initialName: string
    /** The form closes once this resolves, and keeps the name if it rejects. */
    onSave: (name: string) => Promise<void>
    onClose: () => void
}

export const RouteNameForm = ({ initialName, onSave, onClose }: RouteNameFormProps): ReactElement => {
    const { t } = useTranslation('savedRoutes')
    const [typed, setTyped] = useState(initialName)
    const [progress, setProgress] = useState<'typing' | 'refused' | 'saving' | 'failed'>('typing')
    const name = tidyRouteName(typed)
    const problem = routeNameProblem(name)

    const submit = (): void => {
        if (progress === 'saving') return
        setProgress(problem === undefined ? 'saving' : 'refused')
        if (problem === undefined) onSave(name).then(onClose, () => setProgress('failed'))
    }
    const error = (): string | undefined => {
        if (problem === undefined) return progress === 'failed' ? t('saveFailed') : undefined
        const tellNow = problem === 'tooLong' || progress === 'refused'
        return tellNow ? t(`nameProblem.${problem}`, { max: MAX_ROUTE_NAME_LENGTH }) : undefined
    }
    return (
        <>
            <TextField
                label={t('name')}
                value={typed}
                onChangeText={setTyped}
                onSubmitEditing={submit}
                error={error()}
                autoFocus
                selectTextOnFocus
                enterKeyHint="done"
                submitBehavior="submit"
            />
            <ConfirmButtons
                label={t('confirmSave')}
                busy={progress === 'saving'}
                onConfirm={submit}
                onCancel={onClose}
            />
        </>
    )
}
