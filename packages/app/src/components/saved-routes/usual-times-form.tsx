import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { isMyLocation } from '../../lib/my-location'
import type { SavedRoute, UsualTime, UsualTimes } from '../../lib/saved-route'
import { DIRECTIONS } from '../../lib/saved-ways'
import { updateRoute } from '../../stores/saved-routes'
import { Button } from '../ui/button'
import { ConfirmButtons } from '../ui/confirm-buttons'
import { ErrorText } from '../ui/error-text'
import { Text } from '../ui/primitives'

import { clockText, readClockTime } from './clock-time'
import { type TypedUsualTime, UsualTimeFields } from './usual-time-fields'

const WORKDAYS = [1, 2, 3, 4, 5]
const SUGGESTED: UsualTimes = {
    out: { days: WORKDAYS, hour: 7, minute: 0 },
    back: { days: WORKDAYS, hour: 17, minute: 0 },
}

const asTyped = ({ days, ...time }: UsualTime): TypedUsualTime => ({ days, time: clockText(time) })

/** A direction without days needs no time. */
const asRead = ({ days, time }: TypedUsualTime, before: UsualTime): UsualTime | undefined => {
    const read = readClockTime(time) ?? (days.length === 0 ? before : undefined)
    return read && { ...read, days: [...days].sort() }
}

export const UsualTimesForm = ({ route, onClose }: { route: SavedRoute; onClose: () => void }): ReactElement => {
    const { t } = useTranslation('savedRoutes')
    const initial = route.usualTimes ?? SUGGESTED
    const [typed, setTyped] = useState({ out: asTyped(initial.out), back: asTyped(initial.back) })
    const [progress, setProgress] = useState<'typing' | 'refused' | 'failed'>('typing')
    const read = { out: asRead(typed.out, initial.out), back: asRead(typed.back, initial.back) }
    const ends = { out: route.points.at(-1), back: route.points[0] }

    const store = (usualTimes: UsualTimes | null): void =>
        void updateRoute(route.id, { usualTimes }).then(onClose, () => setProgress('failed'))
    const submit = (): void => {
        const { out, back } = read
        if (out === undefined || back === undefined) return setProgress('refused')
        store(out.days.length + back.days.length === 0 ? null : { out, back })
    }
    return (
        <>
            {DIRECTIONS.map((direction) => (
                <UsualTimeFields
                    key={direction}
                    direction={direction}
                    place={ends[direction]?.label ?? ''}
                    value={typed[direction]}
                    error={progress === 'refused' && read[direction] === undefined ? t('badTime') : undefined}
                    onChange={(value) => setTyped({ ...typed, [direction]: value })}
                />
            ))}
            {route.points.some(isMyLocation) && <Text variant="detail">{t('usualFromSavedPosition')}</Text>}
            {progress === 'failed' && <ErrorText>{t('saveFailed')}</ErrorText>}
            <ConfirmButtons label={t('confirmSave')} onConfirm={submit} onCancel={onClose} />
            {route.usualTimes !== null && <Button look="plain" label={t('removeTimes')} onPress={() => store(null)} />}
        </>
    )
}
