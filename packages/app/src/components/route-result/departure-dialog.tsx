import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { formatDay, formatMoment, formatWeekday, isSameDay } from '../../lib/format'
import { Button } from '../ui/button'
import { Dialog } from '../ui/dialog'
import { Box } from '../ui/primitives'

import { departureSlots, possibleDeparture } from './departure-slots'
import { SlotGrid } from './slot-grid'

const twoDigits = (value: number): string => String(value).padStart(2, '0')

interface DepartureDialogProps {
    departAt: string | null
    nowMs: number
    onChoose: (departAt: string | null) => void
    onClose: () => void
}

export const DepartureDialog = ({ departAt, nowMs, onChoose, onClose }: DepartureDialogProps): ReactElement => {
    const { t } = useTranslation('routeResult', { keyPrefix: 'departure' })
    const { t: common } = useTranslation()
    const [wantedMs, setWantedMs] = useState(departAt === null ? nowMs : Date.parse(departAt))
    const chosenMs = possibleDeparture(wantedMs, nowMs)
    const { days, hours, minutes } = departureSlots(chosenMs, nowMs)
    return (
        <Dialog title={t('title')} onClose={onClose}>
            <SlotGrid
                label={t('day')}
                slots={days}
                columns={5}
                textOf={({ value, instantMs }) => ({
                    text: String(value),
                    above: isSameDay(instantMs, nowMs) ? t('today') : formatWeekday(instantMs),
                    spoken: formatDay(instantMs),
                })}
                onChoose={setWantedMs}
            />
            <SlotGrid
                label={t('hour')}
                slots={hours}
                columns={6}
                textOf={({ value }) => ({ text: twoDigits(value) })}
                onChoose={setWantedMs}
            />
            <SlotGrid
                label={t('minute')}
                slots={minutes}
                columns={4}
                textOf={({ value }) => ({ text: `:${twoDigits(value)}` })}
                onChoose={setWantedMs}
            />
            <Box gap="s">
                <Button
                    label={t('confirm', { time: formatMoment(chosenMs, nowMs) })}
                    onPress={() => onChoose(new Date(chosenMs).toISOString())}
                />
                <Box flexDirection="row" flexWrap="wrap" gap="s">
                    <Button look="plain" flexGrow={1} label={common('cancel')} onPress={onClose} />
                    <Button look="outlined" flexGrow={1} label={t('now')} onPress={() => onChoose(null)} />
                </Box>
            </Box>
        </Dialog>
    )
}
